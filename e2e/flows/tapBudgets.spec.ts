import {randomUUID} from 'node:crypto';
import {expect, test} from '../support/fixtures';
import {createCrew, createNight, LIVE_START} from '../support/nights';

/** Each control must be on screen already, so that no scrolling hides in the count. */
async function tapFromNightsTab(app, taps) {
  await app.openTab('Nights');
  for (const [name, role] of taps) {
    await expect(app.getControl(name, role)).toBeInViewport();
    await app.tap(name, role);
  }
}

async function createLiveNight(server) {
  const {users, nightId} = await createCrew(server, ['Ada', 'Ben'], {
    startsAt: LIVE_START,
  });
  const [ada, ben] = users;
  const stop = await ada.request(`POST /nights/${nightId}/stops`, {
    id: randomUUID(),
    placeName: 'The Anchor',
    at: LIVE_START,
  });
  await ada.request(`POST /stops/${stop.id}/rounds`, {
    id: randomUUID(),
    buyerId: ada.id,
    amount: 1400,
    currency: 'GBP',
    drinks: 2,
    isOnBill: false,
    boughtAt: LIVE_START,
  });
  return {ada, ben, readNight: () => ben.request(`GET /nights/${nightId}`)};
}

test('starting a night takes 2 taps', async ({openApp, server}) => {
  const ada = await server.createUser('Ada');

  await tapFromNightsTab(await openApp(ada), [['New night'], ['Create night']]);

  await expect
    .poll(async () => (await ada.request('GET /nights')).nights)
    .toHaveLength(1);
});

test('answering an invite as Going takes 2 taps', async ({openApp, server}) => {
  const {ada, ben} = await createLiveNight(server);
  const nightId = await createNight(ada);
  await ada.request(`POST /nights/${nightId}/invites`, {userIds: [ben.id]});

  await tapFromNightsTab(await openApp(ben), [['Accept'], ['Going', 'radio']]);

  await expect
    .poll(
      async () =>
        (await ada.request(`GET /nights/${nightId}`)).members[1]?.rsvp,
    )
    .toBe('going');
});

test('saying "running late" takes 3 taps', async ({openApp, server}) => {
  const {ben, readNight} = await createLiveNight(server);

  await tapFromNightsTab(await openApp(ben), [
    [/^Payday/],
    ['Running late'],
    ['5 min'],
  ]);

  await expect
    .poll(async () => (await readNight()).members[1].lateMinutes)
    .toBe(5);
});

test('repeating a round takes 2 taps', async ({openApp, server}) => {
  const {ben, readNight} = await createLiveNight(server);

  await tapFromNightsTab(await openApp(ben), [[/^Payday/], ['Same again']]);

  await expect
    .poll(async () => (await readNight()).rounds.at(-1))
    .toMatchObject({buyerId: ben.id, amount: 1400});
});

test('marking home takes 2 taps', async ({openApp, server}) => {
  const {ben, readNight} = await createLiveNight(server);

  await tapFromNightsTab(await openApp(ben), [[/^Payday/], ['Made it home']]);

  await expect
    .poll(async () => (await readNight()).members[1].homeAt)
    .not.toBeNull();
});
