import {HOUR_MS} from '@nightjar/domain';
import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {flushEvents} from '../support/chat';
import {
  createBill,
  createNight,
  joinNight,
  redeemInvite,
} from '../support/nights';
import {OPERATIONS} from './operations';
import {
  PRIVATE_CONTENT,
  buildPayment,
  createImage,
  getPhoto,
  readStoredData,
  startScenario,
  uploadPhoto,
} from './scenario';
import {callWithValidInput} from './validInputs';

/** The parts of `PRIVATE_CONTENT` that any GET route returns to `client`. */
async function listReadableContent(scenario, client) {
  const reads = OPERATIONS.filter(operation => operation.startsWith('GET '));
  const responses = await Promise.all(
    reads.map(operation => callWithValidInput(scenario, client, operation)),
  );
  const text = responses.map(response => response.text).join();
  return Object.keys(PRIVATE_CONTENT).filter(key =>
    text.includes(PRIVATE_CONTENT[key]),
  );
}

/** The names of the events that a registered device of `client` receives while `act` runs. */
async function recordEvents({server}, client, act) {
  await client.put('/me/push-token', {token: randomUUID()}).expect(200);
  const socket = await client.connectSocket();
  await act();
  await server.context.commitQueue.enqueueWrite(() => undefined);
  await flushEvents(socket);
  return socket.events.map(event => event.name);
}

async function uploadAvatar(client) {
  return (
    await uploadPhoto(client, '/me/photo', await createImage()).expect(200)
  ).body.photoUrl;
}

function blockUser(client, blockedClient) {
  return client.put(`/me/blocks/${blockedClient.id}`).expect(200);
}

it.each([
  ['stranger', []],
  ['invitee', []],
  ['removed', []],
  [
    'member',
    ['messageBody', 'billTitle', 'placeName', 'address', 'lat', 'lng'],
  ],
])(
  'all reads together give the role %s the content %j',
  async (role, expectedKeys) => {
    const scenario = await startScenario();

    expect(await listReadableContent(scenario, scenario[role])).toEqual(
      expectedKeys,
    );
  },
);

it.each([
  ['stranger', []],
  ['invitee', []],
  ['removed', []],
  ['member', ['message:new', 'notification:new']],
])(
  'a new message sends the role %s the events %j',
  async (role, expectedNames) => {
    const scenario = await startScenario();

    const names = await recordEvents(scenario, scenario[role], () =>
      callWithValidInput(scenario, scenario.author, 'EMIT message:send'),
    );

    expect(names).toEqual(expectedNames);
  },
);

describe('a former member', () => {
  it('sees their own transfer and no other content', async () => {
    const scenario = await startScenario();
    const {author, member, removed, ids} = scenario;
    await createBill(author, ids.nightId, {
      participantIds: [member.id, removed.id],
    });

    const {nights} = await removed.getJson('/me/former-nights');

    expect(nights[0].transfers).toEqual([
      {
        senderId: removed.id,
        recipientId: author.id,
        amount: 3000,
        currency: 'GBP',
      },
    ]);
    expect(await listReadableContent(scenario, removed)).toEqual([]);
  });

  it('settles their own transfer', async () => {
    const {author, removed, ids} = await startScenario();
    await createBill(author, ids.nightId, {participantIds: [removed.id]});

    await removed
      .post(
        `/nights/${ids.nightId}/payments`,
        buildPayment(removed, author, {amount: 6000}),
      )
      .expect(200);

    expect((await removed.getJson('/me/transfers')).transfers).toEqual([]);
  });

  it.each([
    [0, 'before', 0],
    [1, 'after', 3 * HOUR_MS],
  ])(
    'has %d nights in their stats if they left %s the start',
    async (expectedCount, _name, elapsedMs) => {
      const {server, member, ids} = await startScenario();
      server.clock.time += elapsedMs;
      await member
        .delete(`/nights/${ids.nightId}/members/${member.id}`)
        .expect(200);

      server.clock.time += 3 * HOUR_MS;

      expect(
        (await member.getJson(`/users/${member.id}/stats?month=2027-01`))
          .nights,
      ).toBe(expectedCount);
    },
  );

  it("cannot raise the night's revision with an unblock that changes nothing", async () => {
    const {server, host, removed} = await startScenario();
    const initialData = await readStoredData(server);

    await removed.delete(`/me/blocks/${host.id}`).expect(200);

    expect(await readStoredData(server)).toEqual(initialData);
  });
});

describe.each([
  ['the reader', ({member, author}) => blockUser(member, author)],
  ['the sender', ({member, author}) => blockUser(author, member)],
])('a block by %s', (_name, createBlock) => {
  async function startWithBlock() {
    const scenario = await startScenario();
    await createBlock(scenario);
    return scenario;
  }

  it('hides chat photos', async () => {
    const {member, ids} = await startWithBlock();

    await getPhoto(member, `/photos/${ids.photoId}`).expect(404);
  });

  it('drops message events and notifications', async () => {
    const scenario = await startWithBlock();

    const names = await recordEvents(scenario, scenario.member, () =>
      callWithValidInput(scenario, scenario.author, 'EMIT message:send'),
    );

    expect(names).toEqual([]);
  });
});

describe('an invitee', () => {
  it("reads the host's profile photo", async () => {
    const {host, invitee} = await startScenario();

    await getPhoto(invitee, await uploadAvatar(host)).expect(200);
  });

  it("whom the host blocked cannot read the host's profile photo", async () => {
    const {host, stranger, invitee} = await startScenario();
    const nightId = await createNight(stranger);
    await joinNight(stranger, nightId, host);
    await joinNight(stranger, nightId, invitee);
    await stranger
      .delete(`/nights/${nightId}/members/${invitee.id}`)
      .expect(200);

    await blockUser(host, invitee);

    await getPhoto(invitee, await uploadAvatar(host)).expect(404);
  });

  it('keeps a direct invite after opening the link', async () => {
    const {host, member} = await startScenario();
    const nightId = await createNight(host);
    await host
      .post(`/nights/${nightId}/invites`, {userIds: [member.id]})
      .expect(200);

    await redeemInvite(host, nightId, member);

    expect((await host.getJson(`/nights/${nightId}`)).invitedUserIds).toEqual([
      member.id,
    ]);
  });
});
