import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {callOperation} from './authorization/operations';
import {
  buildRound,
  buildStop,
  postRecord,
  readStoredData,
} from './authorization/scenario';
import {sendMessage} from './support/chat';
import {
  buildBill,
  buildItem,
  createBill,
  redeemInvite,
  startWithCrew,
} from './support/nights';

/** `addRecord(index)` must succeed `freeCount` times, then fail with `expectedMessage` and store nothing. */
async function expectCapacity(server, freeCount, expectedMessage, addRecord) {
  const responses = await Promise.all(
    Array.from({length: freeCount}, (_, index) => addRecord(index)),
  );
  expect(responses.map(response => response.status)).toEqual(
    Array(freeCount).fill(200),
  );
  const initialData = await readStoredData(server);

  const {body} = await addRecord(freeCount);

  expect(body.error).toEqual({
    code: 'limit_exceeded',
    message: expectedMessage,
  });
  expect(await readStoredData(server)).toEqual(initialData);
}

it('limits a night to 100 members', async () => {
  const {server, ada, nightId} = await startWithCrew();
  const invitations = await Promise.all(
    Array.from({length: 98}, async () => {
      const invitee = await server.createUser('Ivy');
      return {invitee, invite: await redeemInvite(ada, nightId, invitee)};
    }),
  );

  await expectCapacity(
    server,
    97,
    'members per night is limited to 100',
    index => {
      const {invitee, invite} = invitations[index];
      return invitee.post(`/invites/${invite.id}/accept`);
    },
  );
});

it('limits a night to 100 guests', async () => {
  const {server, ada, nightPath} = await startWithCrew();

  await expectCapacity(server, 100, 'guests per night is limited to 100', () =>
    ada.post(`${nightPath}/guests`, {id: randomUUID(), displayName: 'Gus'}),
  );
});

it('limits a night to 50 stops', async () => {
  const {server, ada, nightPath} = await startWithCrew();

  await expectCapacity(server, 50, 'stops per night is limited to 50', () =>
    ada.post(`${nightPath}/stops`, buildStop()),
  );
});

it('limits a night to 500 rounds across its stops', async () => {
  const {server, ada, nightPath} = await startWithCrew();
  const stopIds = [
    await postRecord(ada, `${nightPath}/stops`, buildStop()),
    await postRecord(ada, `${nightPath}/stops`, buildStop()),
  ];

  await expectCapacity(
    server,
    500,
    'rounds per night is limited to 500',
    index => ada.post(`/stops/${stopIds[index % 2]}/rounds`, buildRound(ada)),
  );
});

it('limits a night to 50 bills', async () => {
  const {server, ada, nightPath} = await startWithCrew();

  await expectCapacity(server, 50, 'bills per night is limited to 50', () =>
    ada.post(`${nightPath}/bills`, buildBill(ada)),
  );
});

it('limits a bill to 300 items when quantities are split', async () => {
  const {server, ada, nightId} = await startWithCrew();
  const items = Array.from({length: 299}, () => buildItem(1, 2));
  await createBill(ada, nightId, {mode: 'itemised', total: 598, items});

  await expectCapacity(server, 1, 'items per bill is limited to 300', index =>
    ada.post(`/bill-items/${items[index].id}/split`, {
      newItemIds: [randomUUID()],
    }),
  );
});

it('limits a user to 20 reactions on a message', async () => {
  const {server, ada, nightId} = await startWithCrew();
  const message = await sendMessage(ada, nightId, 'Here');

  await expectCapacity(
    server,
    20,
    'reactions per user and message is limited to 20',
    index =>
      callOperation(ada, 'EMIT reaction:toggle', {
        body: {
          messageId: message.id,
          emoji: String.fromCodePoint(0x1f600 + index),
          isActive: true,
        },
      }),
  );
});
