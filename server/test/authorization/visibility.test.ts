import {HOUR_MS} from '@nightjar/domain';
import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {
  createBill,
  createNight,
  issueLinkCode,
  joinNight,
  redeemInvite,
} from '../support/nights';
import {OPERATIONS, callOperation} from './operations';
import {
  PRIVATE_CONTENT,
  buildPayment,
  createImage,
  createItemisedBill,
  readStoredData,
  sendMessage,
  startScenario,
  uploadPhoto,
} from './scenario';
import {buildValidInput} from './validInputs';

async function callAs(scenario, client, operation) {
  return callOperation(
    client,
    operation,
    await buildValidInput(operation, scenario, client),
  );
}

/** The parts of `PRIVATE_CONTENT` that any GET route returns to `client`. */
async function listReadableContent(scenario, client) {
  const reads = OPERATIONS.filter(operation => operation.startsWith('GET '));
  const responses = await Promise.all(
    reads.map(operation => callAs(scenario, client, operation)),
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
  // The refusal of an empty payload arrives after every earlier event.
  await socket.emitWithAck('home');
  return socket.events.map(event => event.name);
}

async function uploadAvatar(client) {
  return (
    await uploadPhoto(client, '/me/photo', await createImage()).expect(200)
  ).body.photoUrl;
}

function getPhoto(client, photoUrl) {
  return client.get(photoUrl).query({token: client.photoToken});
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
      callAs(scenario, scenario.author, 'EMIT message:send'),
    );

    expect(names).toEqual(expectedNames);
  },
);

describe('a former member', () => {
  it('receives only the removal on a socket that was already open', async () => {
    const scenario = await startScenario();
    const {host, member, ids} = scenario;

    const names = await recordEvents(scenario, member, async () => {
      await host
        .delete(`/nights/${ids.nightId}/members/${member.id}`)
        .expect(200);
      await sendMessage(host, ids.nightId, 'New plan');
    });

    expect(names).toEqual(['night:update']);
  });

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

  it('hides messages', async () => {
    const scenario = await startWithBlock();

    expect(await listReadableContent(scenario, scenario.member)).not.toContain(
      'messageBody',
    );
  });

  it('hides chat photos', async () => {
    const {member, ids} = await startWithBlock();

    await getPhoto(member, `/photos/${ids.photoId}`).expect(404);
  });

  it('hides the home status', async () => {
    const scenario = await startWithBlock();
    const {author, member, ids} = scenario;
    await callAs(scenario, author, 'EMIT home');

    const {members} = await member.getJson(`/nights/${ids.nightId}`);

    expect(members.map(({homeAt}) => homeAt)).toEqual([null, null, null]);
  });

  it('drops message events and notifications', async () => {
    const scenario = await startWithBlock();

    const names = await recordEvents(scenario, scenario.member, () =>
      callAs(scenario, scenario.author, 'EMIT message:send'),
    );

    expect(names).toEqual([]);
  });

  it('drops an invite silently', async () => {
    const {author, member} = await startWithBlock();

    await author
      .post(`/nights/${await createNight(author)}/invites`, {
        userIds: [member.id],
      })
      .expect(200);

    expect((await member.getJson('/invites')).invites).toEqual([]);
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

  it('whom the host blocked sees the link as expired', async () => {
    const {host, member} = await startScenario();
    const linkCode = await issueLinkCode(host, await createNight(host));

    await blockUser(host, member);

    await member.post('/invites/redeem', {linkCode}).expect(410);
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

describe("another member's draft", () => {
  async function startWithDraft() {
    const scenario = await startScenario();
    const {author, host, ids} = scenario;
    const draftIds = await createItemisedBill(author, ids.nightId, {
      state: 'draft',
      payerId: host.id,
    });
    return {...scenario, ids: {...ids, ...draftIds}};
  }

  it.each(['GET /nights/{nightId}', 'GET /me/export'])(
    'is absent from %s',
    async operation => {
      const scenario = await startWithDraft();

      const {text} = await callAs(scenario, scenario.host, operation);

      expect(text).not.toContain(scenario.ids.billId);
    },
  );

  it.each(
    OPERATIONS.filter(operation => /\{billId\}|\/claims\//.test(operation)),
  )('is not found by %s, even for its payer', async operation => {
    const scenario = await startWithDraft();

    expect((await callAs(scenario, scenario.host, operation)).status).toBe(404);
  });

  it('has an unreadable receipt', async () => {
    const scenario = await startWithDraft();
    const {author, host, ids} = scenario;
    await callAs(scenario, author, 'PUT /bills/{billId}/receipt');
    const {bills} = await author.getJson(`/nights/${ids.nightId}`);

    await getPhoto(host, bills.at(-1).receiptPhotoUrl).expect(404);
  });
});

it("leaves none of a deleted user's address, name, messages or photos in storage", async () => {
  const scenario = await startScenario();
  const {server, author, member} = scenario;
  const displayName = 'Ada Lovelace';
  await author.patch('/me', {displayName}).expect(200);
  await uploadAvatar(author);
  await callAs(scenario, author, 'EMIT message:send');
  await callAs(scenario, author, 'PUT /bills/{billId}/receipt');
  await callAs(scenario, member, 'POST /reports');

  await author.delete('/me').expect(200);

  const databaseBytes = server.db.$client.serialize();
  const personalData = [author.email, displayName, PRIVATE_CONTENT.messageBody];
  expect(personalData.filter(text => databaseBytes.includes(text))).toEqual([]);
  expect((await readStoredData(server)).photoFiles).toEqual([]);
});
