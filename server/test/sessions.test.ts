import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request} from 'node:http';
import {describe, expect, it} from 'vitest';
import {
  createImage,
  readStoredData,
  startScenario,
} from './authorization/scenario';
import {startWithCrew} from './support/nights';
import {waitForEvent} from './support/TestClient';

/** Sends the headers now. The returned function sends the body and resolves with the status. */
async function startPhotoUpload(client) {
  const form = new FormData();
  form.set('photo', new Blob([await createImage()]), 'photo.png');
  const encodedForm = new Response(form);
  const upload = request(`${client.url}/me/photo`, {
    method: 'PUT',
    agent: false,
    headers: {
      Authorization: `Bearer ${client.token}`,
      'Content-Type': encodedForm.headers.get('Content-Type'),
      Expect: '100-continue',
    },
  });
  await once(upload, 'continue');

  return async () => {
    upload.end(Buffer.from(await encodedForm.arrayBuffer()));
    const [response] = await once(upload, 'response');
    return response.resume().statusCode;
  };
}

describe.each([
  ['signing out', client => client.post('/auth/sign-out').expect(200)],
  ['deleting the account', client => client.delete('/me').expect(200)],
])('%s', (_name, endSession) => {
  it("closes the session's open sockets", async () => {
    const {ada} = await startWithCrew();
    const sockets = [await ada.connectSocket(), await ada.connectSocket()];
    const reasons = Promise.all(
      sockets.map(socket => waitForEvent(socket, 'disconnect')),
    );

    await endSession(ada);

    expect(await reasons).toEqual([
      'io server disconnect',
      'io server disconnect',
    ]);
  });

  it('refuses a new handshake', async () => {
    const {ada} = await startWithCrew();

    await endSession(ada);

    await expect(ada.connectSocket()).rejects.toThrow('unauthorized');
  });

  it('revokes the photo token', async () => {
    const {member, ids} = await startScenario();

    await endSession(member);

    await member
      .get(`/photos/${ids.photoId}?token=${member.photoToken}`)
      .expect(401);
  });

  it('refuses an upload that was in progress', async () => {
    const {server, ada} = await startWithCrew();
    const finishUpload = await startPhotoUpload(ada);

    await endSession(ada);

    expect(await finishUpload()).toBe(401);
    expect((await readStoredData(server)).photoFiles).toEqual([]);
  });
});

it("keeps the sockets of the user's other sessions open at sign-out", async () => {
  const {server, ada, nightId} = await startWithCrew();
  const otherSession = await server.createUser('Ada', ada.email);
  const socket = await otherSession.connectSocket();

  await ada.post('/auth/sign-out').expect(200);

  expect(
    await socket.emitWithAck('home', {id: randomUUID(), nightId}),
  ).toHaveProperty('revision');
});

it("closes the sockets of the user's other sessions at deletion", async () => {
  const {server, ada} = await startWithCrew();
  const otherSession = await server.createUser('Ada', ada.email);
  const reason = waitForEvent(await otherSession.connectSocket(), 'disconnect');

  await ada.delete('/me').expect(200);

  expect(await reason).toBe('io server disconnect');
});
