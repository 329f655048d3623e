import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {
  emitEvent,
  flushEvents,
  listChatMessages,
  sendMessage,
} from './support/chat';
import {startWithCrew} from './support/nights';
import {waitForEvent} from './support/TestClient';

it('emits message:new to the crew', async () => {
  const {ada, ben, nightId} = await startWithCrew();
  const event = waitForEvent(await ben.connectSocket(), 'message:new');

  const {id, revision} = await sendMessage(ada, nightId, '<b>Hi</b>');

  expect(await event).toMatchObject({
    nightId,
    revision,
    message: {id, body: '<b>Hi</b>'},
  });
});

it('stores a resent message once', async () => {
  const {ada, nightId} = await startWithCrew();
  const message = {id: randomUUID(), nightId, body: 'Hello'};
  const acknowledgement = await emitEvent(ada, 'message:send', message);

  expect(await emitEvent(ada, 'message:send', message)).toEqual(
    acknowledgement,
  );
  expect(await listChatMessages(ada, nightId)).toHaveLength(1);
});

it('lists an old message after afterRevision once it has a new reaction', async () => {
  const {ada, ben, nightId} = await startWithCrew();
  const {id: messageId} = await sendMessage(ada, nightId);
  const {revision} = await sendMessage(ada, nightId);

  await emitEvent(ben, 'reaction:toggle', {
    messageId,
    emoji: '❤️',
    isActive: true,
  });

  expect(
    await listChatMessages(ada, nightId, `?afterRevision=${revision}`),
  ).toMatchObject([{id: messageId, reactions: {'❤️': [ben.id]}}]);
});

it('lists a deletion after afterRevision', async () => {
  const {ada, ben, nightId} = await startWithCrew();
  const {id, revision} = await sendMessage(ada, nightId);

  await ada.delete(`/messages/${id}`);

  expect(
    await listChatMessages(ben, nightId, `?afterRevision=${revision}`),
  ).toMatchObject([{id, isDeleted: true, body: null}]);
});

it('pages back through history without a repeat or a gap', async () => {
  const {ada, nightId, nightPath} = await startWithCrew();
  const expectedBodies = Array.from(
    {length: 70},
    (_, index) => `Message ${index}`,
  );
  for (const body of expectedBodies) {
    await sendMessage(ada, nightId, body);
  }

  const {messages, olderCursor} = await ada.getJson(`${nightPath}/messages`);
  const olderMessages = await listChatMessages(
    ada,
    nightId,
    `?beforeSequence=${olderCursor}`,
  );

  expect([...olderMessages, ...messages].map(message => message.body)).toEqual(
    expectedBodies,
  );
});

it('counts other members’ messages after the read marker as unread', async () => {
  const {ada, ben, nightId, nightPath} = await startWithCrew();
  const {revision} = await sendMessage(ada, nightId);
  await sendMessage(ada, nightId);
  await sendMessage(ben, nightId);

  await ben.put(`${nightPath}/read-marker`, {sequence: revision});

  expect((await ben.getJson(nightPath)).unreadCount).toBe(1);
});

it('sends a removed member no further message', async () => {
  const {ada, ben, nightId, nightPath} = await startWithCrew();
  const socket = await ben.connectSocket();
  await ada.delete(`${nightPath}/members/${ben.id}`);

  await sendMessage(ada, nightId);
  await flushEvents(socket);

  expect(socket.events.map(event => event.name)).toEqual(['night:update']);
});

it('clears lateMinutes on "I’m here"', async () => {
  const {ada, nightId, nightPath} = await startWithCrew();
  await emitEvent(ada, 'late', {nightId, minutes: 15});

  await emitEvent(ada, 'late', {nightId, minutes: null});

  expect((await ada.getJson(nightPath)).members[0].lateMinutes).toBeNull();
});

it.each([
  ['2027-01-28T17:30:00Z', '2027-01-28T17:30:00.000Z'],
  ['2027-01-28T23:00:00Z', '2027-01-28T18:00:00.000Z'],
])('stores a home tap at %s as %s', async (tappedAt, expectedHomeAt) => {
  const {ada, nightId, nightPath} = await startWithCrew();

  await emitEvent(ada, 'home', {nightId, tappedAt});

  expect((await ada.getJson(nightPath)).members[0].homeAt).toBe(expectedHomeAt);
});

it('ignores a second home', async () => {
  const {ada, nightId} = await startWithCrew();
  await emitEvent(ada, 'home', {nightId});

  await emitEvent(ada, 'home', {nightId});

  expect(await listChatMessages(ada, nightId)).toHaveLength(1);
});
