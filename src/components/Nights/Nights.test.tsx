import {fireEvent, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../test/createFakeServices';
import {buildEvent, buildInvite, buildNight} from '../../../test/fixtures';
import {
  advanceTime,
  enterText,
  getControl,
  renderNight,
  renderTab,
  tapControl,
} from '../../../test/renderApp';

it('shows cached nights at start-up while every request is unanswered', async () => {
  const services = createFakeServices({night: buildNight()});
  await renderTab(services, 'Nights');
  screen.unmount();
  services.api.request = () => new Promise(() => {});

  await renderTab(services, 'Nights');

  expect(screen.getByText('Payday')).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  const services = createFakeServices();
  services.api.setFailure('GET /nights', 'internal_error', 500);
  await renderTab(services, 'Nights');
  services.api.setResponse('GET /nights', {
    nights: [buildNight()],
    nextCursor: null,
  });

  await tapControl('Retry');

  expect(screen.getByText('Payday')).toBeOnTheScreen();
});

it('creates one night on a double tap', async () => {
  const services = createFakeServices();
  services.api.setResponse('POST /nights', {id: 'night', revision: 1});
  await renderTab(services, 'Nights');
  await tapControl('New night');

  const button = getControl('Create night');
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(services.api.getCalls('POST /nights')).toHaveLength(1);
});

it('names the limit when the title is too long', async () => {
  await renderTab(createFakeServices(), 'Nights');
  await tapControl('New night');

  await enterText('Title', 'x'.repeat(121));
  await tapControl('Create night');

  expect(screen.getByText('Use at most 120 characters.')).toBeOnTheScreen();
});

it('renders an RSVP before the server answers', async () => {
  const services = createFakeServices({night: buildNight()});
  services.api.delayResponse('PUT /nights/{nightId}/rsvp');
  await renderNight(services);

  await tapControl('Maybe', 'radio');

  expect(getControl('Going 1, Maybe 1, Can’t 0')).toBeOnTheScreen();
});

it('explains a refused write', async () => {
  const services = createFakeServices({night: buildNight()});
  services.api.setFailure('PUT /nights/{nightId}/rsvp', 'not_a_member', 403);
  await renderNight(services);
  await tapControl('Maybe', 'radio');

  await tapControl(/1 change wasn’t saved/);

  expect(
    screen.getByText('You’re no longer part of this night.'),
  ).toBeOnTheScreen();
});

it('turns a night live by the clock', async () => {
  const services = createFakeServices({night: buildNight()});
  await renderNight(services);

  services.clock.now = () => Date.parse('2027-01-28T20:00:00Z');
  await advanceTime(1000);

  expect(screen.getByText('Live')).toBeOnTheScreen();
});

it('sends nothing when a decline is undone', async () => {
  const services = createFakeServices();
  services.api.setResponse('GET /invites', {invites: [buildInvite()]});
  await renderTab(services, 'Nights');

  await tapControl('Decline');
  await tapControl('Undo');
  await advanceTime(6000);

  expect(services.api.getCalls('POST /invites/{inviteId}/decline')).toEqual([]);
});

it('hides an invite that expired while cached', async () => {
  const services = createFakeServices();
  services.api.setResponse('GET /invites', {
    invites: [buildInvite({expiresAt: '2027-01-28T17:59:00.000Z'})],
  });

  await renderTab(services, 'Nights');

  expect(screen.queryByText('Invite from Ben')).toBeNull();
});

it('leads from a night to the tickets of its event', async () => {
  const services = createFakeServices({night: buildNight({eventId: 'event'})});
  services.api.setResponse('GET /nights/{nightId}/event', {
    event: buildEvent(),
  });
  await renderNight(services);

  await tapControl(/The Paper Duchess/);

  expect(getControl('Book tickets')).toBeOnTheScreen();
});
