import {DAY_MS} from '@nightjar/domain';
import {expect, it} from 'vitest';
import {buildNight, createNight, startWithCrew} from './support/nights';
import {waitForEvent} from './support/TestClient';
import {START_TIME, startTestServer} from './support/testServer';

it('makes the creator a Going host', async () => {
  const {ada, nightPath} = await startWithCrew();

  expect((await ada.getJson(nightPath)).members[0]).toMatchObject({
    userId: ada.id,
    role: 'host',
    rsvp: 'going',
  });
});

it('creates one night when the request is repeated', async () => {
  const ada = await (await startTestServer()).createUser('Ada');
  const night = buildNight();

  await Promise.all([
    ada.post('/nights', night).expect(200),
    ada.post('/nights', night).expect(200),
  ]);

  expect((await ada.getJson('/nights')).nights).toHaveLength(1);
});

it('ends a night 12 hours after startsAt', async () => {
  const {server, ada, nightPath} = await startWithCrew();

  server.clock.time += DAY_MS;

  expect(await ada.getJson(nightPath)).toMatchObject({
    state: 'ended',
    endedAt: '2027-01-29T08:00:00.000Z',
  });
});

it('returns 409 when a live night is cancelled', async () => {
  const {ada, nightPath} = await startWithCrew();
  await ada.post(`${nightPath}/start`);

  await ada.post(`${nightPath}/cancel`).expect(409);
});

it('judges a queued cancellation by tappedAt', async () => {
  const {server, ada, nightPath} = await startWithCrew();
  server.clock.time = Date.parse('2027-01-28T21:00:00Z');

  await ada.post(`${nightPath}/cancel`, {tappedAt: '2027-01-28T19:00:00Z'});

  expect((await ada.getJson(nightPath)).state).toBe('cancelled');
});

it('returns 409 when the time of a live night is edited', async () => {
  const {ada, nightPath} = await startWithCrew();
  await ada.post(`${nightPath}/start`);

  await ada.patch(nightPath, {startsAt: '2027-01-29T20:00:00Z'}).expect(409);
});

it('emits rsvp:update to the crew', async () => {
  const {ada, ben, nightId, nightPath} = await startWithCrew();
  const event = waitForEvent(await ada.connectSocket(), 'rsvp:update');

  const {body} = await ben.put(`${nightPath}/rsvp`, {rsvp: 'maybe'});

  expect(await event).toEqual({
    nightId,
    userId: ben.id,
    rsvp: 'maybe',
    revision: body.revision,
  });
});

it('ignores a replay that arrives after a later edit', async () => {
  const {ada, nightPath} = await startWithCrew();
  const sendMaybe = () =>
    ada
      .put(`${nightPath}/rsvp`, {rsvp: 'maybe'})
      .set('Idempotency-Key', 'first')
      .expect(200);
  await sendMaybe();
  await ada.put(`${nightPath}/rsvp`, {rsvp: 'cant'});

  await sendMaybe();

  expect((await ada.getJson(nightPath)).members[0].rsvp).toBe('cant');
});

it('passes hosting to the earliest member when the host leaves', async () => {
  const {ada, ben, nightPath} = await startWithCrew();

  await ada.delete(`${nightPath}/members/${ada.id}`);

  expect((await ben.getJson(nightPath)).hostId).toBe(ben.id);
});

it('increments the revision when a member changes their name', async () => {
  const {ada, ben, nightPath} = await startWithCrew();
  const {revision} = await ada.getJson(nightPath);

  await ben.patch('/me', {displayName: 'Benedict'});

  expect((await ada.getJson(nightPath)).revision).toBe(revision + 1);
});

it('pages through nights with equal start times without a repeat or a gap', async () => {
  const ada = await (await startTestServer()).createUser('Ada');
  const expectedIds = await Promise.all(
    Array.from({length: 35}, () => createNight(ada)),
  );

  const firstPage = await ada.getJson('/nights');
  const secondPage = await ada.getJson(
    `/nights?cursor=${firstPage.nextCursor}`,
  );

  expect(
    [...firstPage.nights, ...secondPage.nights].map(night => night.id).sort(),
  ).toEqual(expectedIds.sort());
});

it('lists the daylight saving transitions of a city', async () => {
  const {cities} = await (await startTestServer()).anonymous.getJson('/cities');

  const {transitions} = cities.find(city => city.id === 'budapest');

  expect(
    transitions.filter(({at}) => Date.parse(at) > START_TIME).slice(0, 2),
  ).toEqual([
    {at: '2027-03-28T01:00:00.000Z', offsetMinutes: 120},
    {at: '2027-10-31T01:00:00.000Z', offsetMinutes: 60},
  ]);
});
