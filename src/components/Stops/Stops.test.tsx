import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../../test/createFakeServices';
import {
  buildLiveNight,
  buildRound,
  buildStoredStop,
} from '../../../test/fixtures';
import {enterText, renderNight, tapControl} from '../../../test/renderApp';

async function openStop(overrides = {}) {
  const stops = [
    buildStoredStop(),
    buildStoredStop({
      id: 'second',
      order: 1,
      placeName: 'Kebab',
      at: '2027-01-28T22:00:00.000Z',
    }),
  ];
  const services = createFakeServices({
    night: buildLiveNight({stops, rounds: [buildRound()], ...overrides}),
  });
  await renderNight(services);
  await tapControl(/The Anchor/);
  return services;
}

it('saves a free-text stop with a round while venues are unavailable', async () => {
  const services = createFakeServices({night: buildLiveNight()});
  services.api.setFailure('GET /venues', 'network_error');
  await renderNight(services);
  await tapControl('Add stop');

  await enterText('A venue, or any place', 'Ben’s kitchen');
  await tapControl(/Use “Ben’s kitchen”/);
  await enterText('Amount', '12,50');
  await tapControl('Save stop');

  expect(screen.getByText('Ben’s kitchen')).toBeOnTheScreen();
  expect(screen.getByText('£12.50')).toBeOnTheScreen();
});

it('asks for the amount of a round whose buyer was chosen', async () => {
  await openStop({rounds: []});
  await tapControl('Add a round');
  await tapControl('Ben', 'radio');

  await tapControl('Save stop');

  expect(screen.getByText('Enter an amount like 12.50.')).toBeOnTheScreen();
});

it('sends only the field that changed', async () => {
  const {api} = await openStop();

  await tapControl('Increase Drinks each');
  await tapControl('Save stop');

  expect(api.getCalls('PATCH /stops/{stopId}')[0].body).toEqual({drinks: 1});
});

it('moves a stop later', async () => {
  const {api} = await openStop();

  await tapControl('Move later');
  await tapControl('Save stop');

  expect(api.getCalls('PATCH /stops/{stopId}')[0].body).toEqual({order: 1});
});

it('puts 01:00 on the day after the night’s start', async () => {
  const {api} = await openStop();

  await enterText('Time', '01:00');
  await tapControl('Save stop');

  expect(api.getCalls('PATCH /stops/{stopId}')[0].body.at).toBe(
    '2027-01-29T01:00:00.000Z',
  );
});

it('saves the user’s own count without changing the stop', async () => {
  const {api} = await openStop();

  await tapControl('Increase Your drinks');
  await tapControl('Save stop');

  expect(api.getCalls('PUT /stops/{stopId}/own-drinks')[0].body).toEqual({
    drinks: 1,
  });
  expect(api.getCalls('PATCH /stops/{stopId}')).toEqual([]);
});

it('deletes a removed round', async () => {
  const {api} = await openStop();

  await tapControl('Remove this round');
  await tapControl('Save stop');

  expect(api.getCalls('DELETE /rounds/{roundId}')[0].path).toEqual({
    roundId: 'round',
  });
});

it('asks before discarding edits', async () => {
  await openStop();
  await tapControl('Increase Drinks each');

  await tapControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
