import {randomUUID} from 'node:crypto';
import {readdirSync} from 'node:fs';
import {CHAT_COOLDOWN_MS} from '../../src/modules/notifications/chatCooldown';
import {buildImage, sendMessage, sendPhoto} from '../support/chat';
import {
  buildItem,
  createBill,
  createNight,
  joinNight,
  redeemInvite,
} from '../support/nights';
import {startTestServer} from '../support/testServer';

/** What only the night's current members may read. */
export const PRIVATE_CONTENT = {
  messageBody: 'Meet under the station clock',
  billTitle: 'Dumplings for the table',
  placeName: 'The Lamb and Flag',
  address: '33 Rose Street',
  lat: 51.511712,
  lng: -0.125634,
};

export function createImage(width?, height?) {
  return buildImage(width, height).png().toBuffer();
}

export function buildStop(overrides = {}) {
  const {placeName, address, lat, lng} = PRIVATE_CONTENT;
  return {
    id: randomUUID(),
    at: '2027-01-28T20:00:00Z',
    placeName,
    address,
    lat,
    lng,
    ...overrides,
  };
}

export function buildRound(buyer, overrides = {}) {
  return {
    id: randomUUID(),
    buyerId: buyer.id,
    amount: 1800,
    currency: 'GBP',
    drinks: 3,
    isOnBill: false,
    boughtAt: '2027-01-28T20:10:00Z',
    ...overrides,
  };
}

/** `seenPaymentCount` is high enough that no earlier payment conflicts. */
export function buildPayment(sender, recipient, overrides = {}) {
  return {
    id: randomUUID(),
    senderId: sender.id,
    recipientId: recipient.id,
    amount: 500,
    currency: 'GBP',
    seenPaymentCount: 1000,
    ...overrides,
  };
}

/** Resolves with the id of the created record. */
export async function postRecord(client, path, record) {
  return (await client.post(path, record).expect(200)).body.id;
}

export function uploadPhoto(client, path, bytes) {
  return client.put(path).attach('photo', bytes, 'photo.png');
}

export function getPhoto(client, photoUrl) {
  return client.get(photoUrl).query({token: client.photoToken});
}

export async function createItemisedBill(payer, nightId, overrides = {}) {
  const item = buildItem(650, 2);
  const billId = await createBill(payer, nightId, {
    title: PRIVATE_CONTENT.billTitle,
    mode: 'itemised',
    total: 1300,
    items: [item],
    ...overrides,
  });
  return {billId, itemId: item.id};
}

/** Adds one record of each kind as `author`, and resolves with their ids by path parameter. */
export async function populateNight(author, nightId) {
  const nightPath = `/nights/${nightId}`;
  const guest = {id: randomUUID(), displayName: 'Gus'};
  const stopId = await postRecord(author, `${nightPath}/stops`, buildStop());
  await sendPhoto(author, nightId);
  const {messages} = await author.getJson(`${nightPath}/photos`);
  const message = await sendMessage(
    author,
    nightId,
    PRIVATE_CONTENT.messageBody,
  );

  return {
    nightId,
    stopId,
    messageId: message.id,
    photoId: messages[0].photoUrl.split('/').at(-1),
    guestId: await postRecord(author, `${nightPath}/guests`, guest),
    roundId: await postRecord(
      author,
      `/stops/${stopId}/rounds`,
      buildRound(author),
    ),
    paymentId: await postRecord(
      author,
      `${nightPath}/payments`,
      buildPayment(guest, author),
    ),
    ...(await createItemisedBill(author, nightId)),
  };
}

/** A night in planning with one client per role. `author` is a member who created every record in `ids`. */
export async function startScenario(serverOptions = {}) {
  const server = await startTestServer(serverOptions);
  const [stranger, invitee, removed, member, host, author] = await Promise.all(
    ['Sam', 'Ivy', 'Rex', 'Mia', 'Hal', 'Ada'].map(name =>
      server.createUser(name),
    ),
  );
  const nightId = await createNight(host);
  await Promise.all(
    [removed, member, author].map(client => joinNight(host, nightId, client)),
  );
  const ids = await populateNight(author, nightId);
  server.clock.time += CHAT_COOLDOWN_MS;
  await host.delete(`/nights/${nightId}/members/${removed.id}`).expect(200);
  const invite = await redeemInvite(host, nightId, invitee);

  return {
    server,
    signedOut: server.anonymous,
    stranger,
    invitee,
    removed,
    member,
    host,
    author,
    ids: {...ids, inviteId: invite.id, userId: author.id},
  };
}

/** Every row of every table, and the photo files. Queued behind the notifications that follow an acknowledgement. */
export function readStoredData({db, context, dataDirectory}) {
  const selectAll = query => db.$client.prepare(query).all();
  const tables = selectAll(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return context.commitQueue.enqueueWrite(() => ({
    rows: Object.fromEntries(
      tables.map(({name}) => [name, selectAll(`SELECT * FROM "${name}"`)]),
    ),
    photoFiles: readdirSync(dataDirectory, {recursive: true}).filter(name =>
      name.endsWith('.jpg'),
    ),
  }));
}
