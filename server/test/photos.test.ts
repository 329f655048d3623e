import {randomUUID} from 'node:crypto';
import {existsSync, readdirSync} from 'node:fs';
import sharp from 'sharp';
import {expect, it} from 'vitest';
import {buildImage, listChatMessages, sendPhoto} from './support/chat';
import {createBill, startWithCrew} from './support/nights';

async function startWithPhoto(bytes?) {
  const crew = await startWithCrew();
  await sendPhoto(crew.ada, crew.nightId, bytes);
  const [{photoUrl}] = await listChatMessages(crew.ada, crew.nightId);
  return {
    ...crew,
    readPhoto: member =>
      crew.server.anonymous.get(`${photoUrl}?token=${member.photoToken}`),
  };
}

it('serves a photo upright', async () => {
  const {ben, readPhoto} = await startWithPhoto(
    await buildImage(40, 20).withMetadata({orientation: 6}).toBuffer(),
  );

  expect(await sharp((await readPhoto(ben)).body).metadata()).toMatchObject({
    width: 20,
    height: 40,
  });
});

it('removes EXIF metadata', async () => {
  const {ben, readPhoto} = await startWithPhoto(
    await buildImage()
      .withExif({IFD3: {GPSLatitude: '51/1 30/1 0/1'}})
      .toBuffer(),
  );

  expect(
    (await sharp((await readPhoto(ben)).body).metadata()).exif,
  ).toBeUndefined();
});

it('returns 404 to a removed member', async () => {
  const {ada, ben, nightPath, readPhoto} = await startWithPhoto();

  await ada.delete(`${nightPath}/members/${ben.id}`);

  await readPhoto(ben).expect(404);
});

it('does not accept the photo token as a session', async () => {
  const {server, ada} = await startWithCrew();

  await server.anonymous
    .get('/me')
    .auth(ada.photoToken, {type: 'bearer'})
    .expect(401);
});

it('stores nothing for a file that is not an image', async () => {
  const {server, ada, nightId} = await startWithCrew();

  const {body} = await sendPhoto(ada, nightId, Buffer.from('not an image'));

  expect(body.error.code).toBe('invalid_photo');
  expect(existsSync(`${server.dataDirectory}/photos`)).toBe(false);
});

it('keeps one file when an upload is replayed', async () => {
  const {server, ada, nightPath} = await startWithCrew();
  const [bytes, messageId] = [await buildImage().toBuffer(), randomUUID()];
  const uploadPhoto = () =>
    ada
      .put(`${nightPath}/photos/${messageId}`)
      .set('Idempotency-Key', 'upload')
      .attach('photo', bytes, 'photo.jpg')
      .expect(200);

  await uploadPhoto();
  await uploadPhoto();

  expect(readdirSync(`${server.dataDirectory}/photos`)).toHaveLength(1);
});

it('serves a bill’s receipt to the crew', async () => {
  const {server, ada, ben, nightId, nightPath} = await startWithCrew();

  await ada
    .put(`/bills/${await createBill(ada, nightId)}/receipt`)
    .attach('photo', await buildImage().toBuffer(), 'receipt.jpg');

  const [{receiptPhotoUrl}] = (await ben.getJson(nightPath)).bills;
  await server.anonymous
    .get(`${receiptPhotoUrl}?token=${ben.photoToken}`)
    .expect('Content-Type', 'image/jpeg');
});
