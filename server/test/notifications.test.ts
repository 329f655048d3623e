import {DAY_MS} from '@nightjar/domain';
import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {emitEvent, flushEvents, sendMessage} from './support/chat';
import {createBill, createNight, startWithCrew} from './support/nights';
import {waitForEvent} from './support/TestClient';

/** Ada's device is registered, and the clock has moved past her sign-in. */
async function startWithDevice() {
  const crew = await startWithCrew();
  await crew.ada.put('/me/push-token', {token: randomUUID()}).expect(200);
  crew.server.clock.time += 1000;
  return crew;
}

async function receiveStoredPayloads(member, auth?) {
  const socket = await member.connectSocket(auth);
  await flushEvents(socket);
  return socket.events
    .filter(event => event.name === 'notification:new')
    .map(event => event.payload);
}

it.each([
  ['message', ({ben, nightId}) => sendMessage(ben, nightId)],
  ['rsvp', ({ben, nightPath}) => ben.put(`${nightPath}/rsvp`, {rsvp: 'cant'})],
  ['late', ({ben, nightId}) => emitEvent(ben, 'late', {nightId, minutes: 5})],
  ['home', ({ben, nightId}) => emitEvent(ben, 'home', {nightId})],
  [
    'homeReminder',
    ({ada, ben, nightPath}) =>
      ben.post(`${nightPath}/home-reminders`, {userId: ada.id}),
  ],
  ['bill', ({ben, nightId}) => createBill(ben, nightId)],
  [
    'invite',
    async ({ada, ben}) =>
      ben.post(`/nights/${await createNight(ben)}/invites`, {
        userIds: [ada.id],
      }),
  ],
])(
  'delivers a %s notification to a connected device',
  async (expectedKind, causeNotification) => {
    const crew = await startWithDevice();
    const notification = waitForEvent(
      await crew.ada.connectSocket(),
      'notification:new',
    );

    await causeNotification(crew);

    expect((await notification).payload).toMatchObject({
      actor: {displayName: 'Ben'},
      detail: {kind: expectedKind},
    });
  },
);

it('notifies once for a burst of messages', async () => {
  const {ada, ben, nightId} = await startWithDevice();

  await sendMessage(ben, nightId, 'First');
  await sendMessage(ben, nightId, 'Second');

  expect(await receiveStoredPayloads(ada)).toMatchObject([
    {detail: {excerpt: 'First'}},
  ]);
});

it('notifies the sender of a message about an immediate reply', async () => {
  const {ada, ben, nightId} = await startWithDevice();

  await sendMessage(ada, nightId, 'Where are you?');
  await sendMessage(ben, nightId, 'Outside');

  expect(await receiveStoredPayloads(ada)).toMatchObject([
    {detail: {excerpt: 'Outside'}},
  ]);
});

it('delivers the latest missed message at the next connection', async () => {
  const {server, ada, ben, nightId} = await startWithDevice();

  await sendMessage(ben, nightId, 'First');
  server.clock.time += 10_000;
  await sendMessage(ben, nightId, 'Second');

  expect(await receiveStoredPayloads(ada)).toMatchObject([
    {detail: {excerpt: 'Second'}},
  ]);
});

it('states the debt in a payment reminder', async () => {
  const {ada, ben, nightId, nightPath} = await startWithDevice();
  await createBill(ben, nightId);

  await ben.post(`${nightPath}/payment-reminders`, {
    senderId: ada.id,
    currency: 'GBP',
  });

  expect(
    (await receiveStoredPayloads(ada)).map(payload => payload.detail),
  ).toContainEqual({kind: 'paymentReminder', amount: 2000, currency: 'GBP'});
});

it('does not repeat a notification up to notifiedAt', async () => {
  const {server, ada, ben, nightId} = await startWithDevice();
  await sendMessage(ben, nightId);

  expect(
    await receiveStoredPayloads(ada, {
      notifiedAt: new Date(server.clock.time).toISOString(),
    }),
  ).toEqual([]);
});

it('does not deliver an expired notification', async () => {
  const {server, ada, ben, nightId} = await startWithDevice();
  await sendMessage(ben, nightId);

  server.clock.time += DAY_MS;

  expect(await receiveStoredPayloads(ada)).toEqual([]);
});

it('respects a muted topic', async () => {
  const {ada, ben, nightId} = await startWithDevice();
  await ada.patch('/me', {mutedTopics: ['chat']});

  await sendMessage(ben, nightId);

  expect(await receiveStoredPayloads(ada)).toEqual([]);
});

it('drops notifications between a blocked pair', async () => {
  const {ada, ben, nightId} = await startWithDevice();
  await ben.put(`/me/blocks/${ada.id}`);

  await sendMessage(ben, nightId);

  expect(await receiveStoredPayloads(ada)).toEqual([]);
});

it('withdraws the notification of a deleted message', async () => {
  const {ada, ben, nightId} = await startWithDevice();
  const {id} = await sendMessage(ben, nightId);

  await ben.delete(`/messages/${id}`);

  expect(await receiveStoredPayloads(ada)).toEqual([]);
});

it('drops the stored notification of a deleted bill', async () => {
  const {ada, ben, nightId} = await startWithDevice();
  const billId = await createBill(ben, nightId);

  await ben.delete(`/bills/${billId}`).expect(200);

  expect(await receiveStoredPayloads(ada)).toEqual([]);
});
