import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {reports} from '../../src/db/schema/reports';
import {
  CONSOLE_ENVIRONMENT,
  createImage,
  signInOperator,
} from '../support/console';
import {startWithCrew} from '../support/nights';
import {waitForEvent} from '../support/TestClient';

/** Ben has sent two messages. Ada has reported the second, or else his profile. */
async function startWithReport({isProfile = false} = {}) {
  const {server, ada, ben, nightId} = await startWithCrew({
    environment: CONSOLE_ENVIRONMENT,
  });
  const socket = await ben.connectSocket();
  const messageId = randomUUID();
  await socket.emitWithAck('message:send', {
    id: randomUUID(),
    nightId,
    body: 'Private remark',
  });
  await socket.emitWithAck('message:send', {
    id: messageId,
    nightId,
    body: 'Buy followers',
  });
  await ben
    .put('/me/photo')
    .attach('photo', await createImage(), 'ben.png')
    .expect(200);
  await ada
    .post('/reports', {
      userId: ben.id,
      messageId: isProfile ? undefined : messageId,
      reason: 'spam',
    })
    .expect(200);
  return {
    server,
    ben,
    socket,
    operator: await signInOperator(server),
    reportPath: `/admin/reports/${server.db.select().from(reports).get().id}`,
    async getMessageBody() {
      const {messages} = await ada.getJson(
        `/nights/${nightId}/messages?afterRevision=0`,
      );
      return messages.find(message => message.id === messageId).body;
    },
  };
}

async function getSignInStatus(server, {email}) {
  return (
    await server.anonymous.post('/auth/verify', {
      email,
      code: await server.requestCode(email),
    })
  ).status;
}

describe('a message report', () => {
  it('shows nothing but the reported message', async () => {
    const {operator} = await startWithReport();
    const page = await operator.getPage('/admin/reports');
    expect(page).toContain('Buy followers');
    expect(page).not.toMatch(/Private remark|Payday|Ada/);
  });

  it.each([
    [{status: 'dismissed'}, 'Buy followers'],
    [{status: 'removed'}, null],
    [{status: 'suspended'}, 'Buy followers'],
    [{status: 'suspended', removeContent: 'on'}, null],
  ])(
    'resolved with %o leaves the body %s',
    async (resolution, expectedBody) => {
      const {operator, reportPath, getMessageBody} = await startWithReport();
      await operator.submitForm(reportPath, resolution).expect(303);
      expect(await getMessageBody()).toBe(expectedBody);
    },
  );

  it('cannot be resolved twice', async () => {
    const {operator, reportPath, getMessageBody} = await startWithReport();
    await operator.submitForm(reportPath, {status: 'dismissed'});
    await operator.submitForm(reportPath, {status: 'removed'});
    expect(await getMessageBody()).toBe('Buy followers');
  });
});

describe('a profile report', () => {
  it('serves the photo only while it is open', async () => {
    const {operator, reportPath} = await startWithReport({isProfile: true});
    await operator.agent
      .get(`${reportPath}/photo`)
      .expect('Content-Type', 'image/jpeg');
    await operator.submitForm(reportPath, {status: 'dismissed'});
    await operator.agent.get(`${reportPath}/photo`).expect(404);
  });

  it('resets the name and photo on removal', async () => {
    const {operator, reportPath, ben} = await startWithReport({
      isProfile: true,
    });
    await operator.submitForm(reportPath, {status: 'removed'});
    expect(await ben.getJson('/me')).toMatchObject({
      displayName: 'Nightjar member',
      photoUrl: null,
    });
  });
});

describe('a suspension', () => {
  it("closes the user's sockets", async () => {
    const {operator, reportPath, socket} = await startWithReport();
    const disconnection = waitForEvent(socket, 'disconnect');
    await operator.submitForm(reportPath, {status: 'suspended'});
    expect(await disconnection).toBe('io server disconnect');
  });

  it("revokes the user's sessions", async () => {
    const {operator, reportPath, ben} = await startWithReport();
    await operator.submitForm(reportPath, {status: 'suspended'});
    await ben.get('/me').expect(401);
  });

  it('refuses sign-in until it is lifted', async () => {
    const {server, operator, reportPath, ben} = await startWithReport();
    await operator.submitForm(reportPath, {status: 'suspended'});
    expect(await getSignInStatus(server, ben)).toBe(403);
    await operator.submitForm(`/admin/reports/suspensions/${ben.id}/lift`);
    expect(await getSignInStatus(server, ben)).toBe(200);
  });
});
