import {expect, it} from 'vitest';
import {flushEvents} from './support/chat';
import {startWithCrew} from './support/nights';
import {createRound, createStop} from './support/stops';

it('renumbers the stops when one moves', async () => {
  const {ada, nightId, nightPath} = await startWithCrew();
  const [firstId, secondId] = [
    await createStop(ada, nightId),
    await createStop(ada, nightId),
  ];

  await ada.patch(`/stops/${secondId}`, {order: 0});

  expect((await ada.getJson(nightPath)).stops).toMatchObject([
    {id: secondId, order: 0},
    {id: firstId, order: 1},
  ]);
});

it('lets the buyer edit a round that someone else logged', async () => {
  const {ben, cleo, nightId} = await startWithCrew();
  const roundId = await createRound(ben, await createStop(ben, nightId), {
    buyerId: cleo.id,
  });

  await cleo.patch(`/rounds/${roundId}`, {amount: 2000}).expect(200);
});

it('deletes a stop’s rounds with it', async () => {
  const {ada, nightId, nightPath} = await startWithCrew();
  const stopId = await createStop(ada, nightId);
  await createRound(ada, stopId);

  await ada.delete(`/stops/${stopId}`);

  expect((await ada.getJson(nightPath)).rounds).toEqual([]);
});

it('changes nothing that another member sees when a drink count is overridden', async () => {
  const {ada, ben, nightId, nightPath} = await startWithCrew();
  const stopId = await createStop(ada, nightId, {drinks: 2});
  const expectedNight = await ada.getJson(nightPath);
  const socket = await ada.connectSocket();

  await ben.put(`/stops/${stopId}/own-drinks`, {drinks: 7}).expect(200);
  await ben.getJson(nightPath);
  await flushEvents(socket);

  expect(await ada.getJson(nightPath)).toEqual(expectedNight);
  expect(socket.events).toEqual([]);
});

it('moves the stops of a rescheduled night', async () => {
  const {ada, nightId, nightPath} = await startWithCrew();
  await createStop(ada, nightId, {at: '2027-01-28T22:30:00Z'});

  await ada.patch(nightPath, {startsAt: '2027-01-29T20:00:00Z'}).expect(200);

  expect((await ada.getJson(nightPath)).stops[0].at).toBe(
    '2027-01-29T22:30:00.000Z',
  );
});
