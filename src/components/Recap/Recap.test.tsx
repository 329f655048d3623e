import {screen, within} from '@testing-library/react-native';
import {createFakeServices} from '../../../test/createFakeServices';
import {
  BEN,
  buildBill,
  buildLiveNight,
  buildRound,
  buildStoredStop,
} from '../../../test/fixtures';
import {getControl, renderNight, tapControl} from '../../../test/renderApp';

async function openRecap(blockedPeople = []) {
  const night = buildLiveNight({
    endedAt: '2027-01-28T17:30:00.000Z',
    stops: [buildStoredStop()],
    rounds: [buildRound()],
    bills: [buildBill({mode: 'equal'})],
  });
  const services = createFakeServices({night});
  services.api.setResponse('GET /me/blocks', {people: blockedPeople});
  await renderNight(services);
  await tapControl('See the recap');
}

it('shows the group total and only the viewer’s own spending', async () => {
  await openRecap();

  expect(screen.getAllByText(/£/).map(text => text.props.children)).toEqual([
    '£44.00',
    'You spent £15.00',
  ]);
});

it('shares a picture without amounts', async () => {
  await openRecap();

  await tapControl('Share the recap');

  expect(
    within(screen.getByLabelText('Picture of the recap')).queryByText(/£/),
  ).toBeNull();
});

it('leaves blocked people out of "Get the crew back"', async () => {
  await openRecap([BEN]);

  await tapControl('Get the crew back');

  expect(getControl('Create night')).toBeOnTheScreen();
});
