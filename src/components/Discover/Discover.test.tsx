import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../test/createFakeServices';
import {buildEvent} from '../../../test/fixtures';
import {renderApp, tapControl} from '../../../test/renderApp';

async function openEvent(overrides) {
  const services = createFakeServices();
  services.api.setResponse('GET /events', {
    events: [buildEvent(overrides)],
    nextCursor: null,
  });
  await renderApp(services);
  await tapControl(/The Paper Duchess/);
  return {getWebViewProps: () => services.views.WebView.mock.lastCall?.[0]};
}

it('switches an empty list to the other window in one tap', async () => {
  const services = createFakeServices();
  await renderApp(services);

  await tapControl('See this weekend');

  expect(services.api.getCalls('GET /events').at(-1).query).toMatchObject({
    city: 'london',
    window: 'weekend',
  });
});

it('searches stays at the venue for the night of an event after midnight', async () => {
  const {getWebViewProps} = await openEvent({
    startsAt: '2027-01-29T00:30:00.000Z',
  });

  await tapControl(/Stays nearby/);

  expect(getWebViewProps().url).toContain(
    'latitude=51.51&longitude=-0.13&checkin=2027-01-28&checkout=2027-01-29',
  );
});

it('shows the real host of a ticket link', async () => {
  await openEvent({ticketUrl: 'https://bank.example@tickets.example/buy'});

  await tapControl('Book tickets');

  expect(screen.getByText('tickets.example')).toBeOnTheScreen();
});

it('does not load a ticket link that is not a web address', async () => {
  const {getWebViewProps} = await openEvent({
    ticketUrl: 'file:///tickets.html',
  });

  await tapControl('Book tickets');

  expect(getWebViewProps()).toBeUndefined();
});

it('shows an error state when the page fails to load', async () => {
  const {getWebViewProps} = await openEvent();
  await tapControl('Book tickets');

  act(() => getWebViewProps().onError());

  expect(screen.getByText('This page didn’t open')).toBeOnTheScreen();
});
