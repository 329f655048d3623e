import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {expect, it} from 'vitest';
import {
  buildImage,
  emitEvent,
  listChatMessages,
  sendMessage,
  sendPhoto,
} from './support/chat';
import {
  createBill,
  createNight,
  joinNight,
  startWithCrew,
} from './support/nights';

const PERSONAL_VALUES = {
  name: 'Zebedee',
  email: 'zeb.quill@example.com',
  message: 'my secret plan',
  handle: 'zquillpay',
  title: 'Solo birthday',
  draft: 'Private draft',
  emoji: '🦩',
};

async function startWithActiveUser() {
  const crew = await startWithCrew();
  const {server, ada, nightId} = crew;
  const zeb = await server.createUser(
    PERSONAL_VALUES.name,
    PERSONAL_VALUES.email,
  );
  await joinNight(ada, nightId, zeb);
  await zeb
    .patch('/me', {paymentHandles: {paypal: PERSONAL_VALUES.handle}})
    .set('Idempotency-Key', 'profile');
  await zeb
    .put('/me/photo')
    .attach('photo', await buildImage().toBuffer(), 'me.jpg');
  await createNight(zeb, {title: PERSONAL_VALUES.title});
  await createBill(zeb, nightId, {
    state: 'draft',
    title: PERSONAL_VALUES.draft,
  });
  await createBill(ada, nightId, {total: 8000});
  await sendPhoto(zeb, nightId);
  await emitEvent(zeb, 'reaction:toggle', {
    messageId: (await sendMessage(ada, nightId)).id,
    emoji: PERSONAL_VALUES.emoji,
    isActive: true,
  });
  const message = await sendMessage(zeb, nightId, PERSONAL_VALUES.message);
  await ada.post('/reports', {
    userId: zeb.id,
    messageId: message.id,
    reason: 'spam',
  });
  await server.requestCode(PERSONAL_VALUES.email);
  return {...crew, zeb, message};
}

/** Searches the raw bytes of the database and its log, which cover every table and free page. */
function findStoredValues({dataDirectory}) {
  const files = readdirSync(dataDirectory, {withFileTypes: true}).filter(
    entry => entry.isFile(),
  );
  const bytes = Buffer.concat(
    files.map(file => readFileSync(path.join(dataDirectory, file.name))),
  );
  return Object.values(PERSONAL_VALUES).filter(value => bytes.includes(value));
}

it('leaves no name, address or content in the database files', async () => {
  const {server, zeb} = await startWithActiveUser();
  expect(findStoredValues(server)).toEqual(Object.values(PERSONAL_VALUES));

  await zeb.delete('/me').expect(200);

  expect(findStoredValues(server)).toEqual([]);
});

it('leaves no file in the photo directory', async () => {
  const {server, zeb} = await startWithActiveUser();

  await zeb.delete('/me');

  expect(readdirSync(path.join(server.dataDirectory, 'photos'))).toEqual([]);
});

it('reports the messages as deleted at the next synchronisation', async () => {
  const {ben, zeb, nightId, message} = await startWithActiveUser();

  await zeb.delete('/me');

  expect(
    await listChatMessages(ben, nightId, `?afterRevision=${message.revision}`),
  ).toContainEqual(expect.objectContaining({id: message.id, isDeleted: true}));
});

it('keeps an anonymous share that the payer can settle', async () => {
  const {ada, zeb, nightPath} = await startWithActiveUser();
  await zeb.delete('/me');

  await ada.post(`${nightPath}/payments`, {
    id: randomUUID(),
    senderId: zeb.id,
    recipientId: ada.id,
    amount: 2000,
    currency: 'GBP',
    seenPaymentCount: 0,
  });

  expect((await ada.getJson(nightPath)).bills[0].shares).toContainEqual({
    userId: zeb.id,
    amount: 2000,
    settled: true,
  });
});

it('exports everything that the user added', async () => {
  const {zeb} = await startWithActiveUser();

  const exportedText = JSON.stringify(await zeb.getJson('/me/export'));

  expect(
    Object.values(PERSONAL_VALUES).filter(
      value => !exportedText.includes(value),
    ),
  ).toEqual([]);
});

it('exports nothing private of another member', async () => {
  const {ben} = await startWithActiveUser();

  const exportedText = JSON.stringify(await ben.getJson('/me/export'));

  expect(
    Object.values(PERSONAL_VALUES).filter(value =>
      exportedText.includes(value),
    ),
  ).toEqual([]);
});
