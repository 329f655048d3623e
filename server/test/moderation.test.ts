import {expect, it} from 'vitest';
import {reports} from '../src/db/schema/reports';
import {
  emitEvent,
  flushEvents,
  listChatMessages,
  sendMessage,
} from './support/chat';
import {createNight, issueLinkCode, startWithCrew} from './support/nights';

async function startWithBlock() {
  const crew = await startWithCrew();
  await crew.ada.put(`/me/blocks/${crew.ben.id}`).expect(200);
  return crew;
}

it.each([
  ['ada', 'ben'],
  ['ben', 'ada'],
])('hides messages from %s to %s', async (sender, reader) => {
  const crew = await startWithBlock();
  const socket = await crew[reader].connectSocket();

  await sendMessage(crew[sender], crew.nightId);
  await flushEvents(socket);

  expect([
    ...socket.events,
    ...(await listChatMessages(crew[reader], crew.nightId)),
  ]).toEqual([]);
});

it('hides home status from a blocked person', async () => {
  const {ada, ben, nightId, nightPath} = await startWithBlock();

  await emitEvent(ada, 'home', {nightId});

  expect((await ben.getJson(nightPath)).members[0].homeAt).toBeNull();
});

it('drops an invite silently', async () => {
  const {ada, ben} = await startWithBlock();

  await ben
    .post(`/nights/${await createNight(ben)}/invites`, {userIds: [ada.id]})
    .expect(200);

  expect((await ada.getJson('/invites')).invites).toEqual([]);
});

it('shows the link as expired to someone whom the host blocked', async () => {
  const {ada, ben} = await startWithBlock();

  await ben
    .post('/invites/redeem', {
      linkCode: await issueLinkCode(ada, await createNight(ada)),
    })
    .expect(410);
});

it('stores a reported message’s text for the operator', async () => {
  const {server, ada, ben, nightId} = await startWithCrew();
  const {id: messageId} = await sendMessage(ben, nightId, 'Buy followers');

  await ada.post('/reports', {userId: ben.id, messageId, reason: 'spam'});

  expect(server.db.select().from(reports).all()).toMatchObject([
    {messageId, content: 'Buy followers', status: 'open'},
  ]);
});
