import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import {connect, createServer} from 'node:net';
import path from 'node:path';
import {pipeline} from 'node:stream';
import sharp from 'sharp';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {startMailbox} from '../../dev/mailbox';
import {createSmtpMailer} from '../../src/mail/mailer';
import {startWithCrew} from '../support/nights';
import {startTestServer} from '../support/testServer';
import {
  listCorruptions,
  PROCESS_TEST_TIMEOUT_MS,
  queryValues,
  startProcessWithNight,
  uploadPhoto,
} from './support';

vi.setConfig({testTimeout: PROCESS_TEST_TIMEOUT_MS});

describe('an SMTP outage', () => {
  const EMAIL = 'ada@example.com';

  /** `smtp.handleConnection` can be replaced while the server runs. */
  async function startWithSmtp(smtp) {
    const smtpServer = createServer(socket => smtp.handleConnection(socket));
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void smtpServer.close());
    const {anonymous} = await startTestServer({
      environment: {LOG_LEVEL: 'silent'},
      mailer: createSmtpMailer({
        SMTP_URL: `smtp://127.0.0.1:${smtpServer.address().port}`,
        MAIL_FROM: 'hello@nightjar.example',
      }),
    });
    return {
      anonymous,
      requestMail: () =>
        anonymous.post('/auth/magic', {email: EMAIL, birthDate: '1995-05-05'}),
    };
  }

  it.each([
    ['drops the connection', socket => socket.resetAndDestroy()],
    ['refuses service', socket => socket.end('421 Service not available\r\n')],
    ['never answers', socket => socket.resume()],
  ])('is reported when the SMTP server %s', async (_name, handleConnection) => {
    const {requestMail} = await startWithSmtp({handleConnection});

    const {body} = await requestMail().expect(503);

    expect(body.error.code).toBe('mail_unavailable');
  });

  it('does not prevent signing in afterwards', async () => {
    const mailbox = await startMailbox();
    onTestFinished(() => mailbox.close());
    const smtp = {handleConnection: socket => socket.resetAndDestroy()};
    const {anonymous, requestMail} = await startWithSmtp(smtp);
    await requestMail().expect(503);

    smtp.handleConnection = socket =>
      pipeline(
        socket,
        connect(new URL(mailbox.url).port, '127.0.0.1'),
        socket,
        () => {},
      );
    await requestMail().expect(200);

    await anonymous
      .post('/auth/verify', {email: EMAIL, code: mailbox.mails[0].code})
      .expect(200);
  });
});

describe('a full disk', () => {
  const MAX_MESSAGE_COUNT = 1000;
  const STORAGE_ERROR = {
    code: 'storage_unavailable',
    message: 'storage is full or not writable; nothing was saved',
  };

  /** The kernel refuses to extend any file past 1 MB. */
  async function startWithFileSizeLimit() {
    const context = await startProcessWithNight();
    await context.server.restart('SIGTERM', {fileSizeLimit: 2048});
    return context;
  }

  async function sendUntilRefused(user, nightId) {
    const socket = await user.connectSocket();
    const acknowledgedIds = [];
    while (acknowledgedIds.length < MAX_MESSAGE_COUNT) {
      const message = {id: randomUUID(), nightId, body: 'a'.repeat(4000)};
      const response = await socket.emitWithAck('message:send', message);
      if (response.error) {
        return {acknowledgedIds, refusedMessage: message, response};
      }
      acknowledgedIds.push(message.id);
    }
    throw new Error(`none of ${MAX_MESSAGE_COUNT} messages was refused`);
  }

  it('is reported when SQLite fails with SQLITE_FULL', async () => {
    const {server, ada, nightId} = await startWithCrew({
      environment: {LOG_LEVEL: 'silent'},
    });
    // SQLite raises the limit to the current page count.
    server.db.$client.pragma('max_page_count = 1');

    const {response} = await sendUntilRefused(ada, nightId);

    expect(response).toEqual({status: 503, error: STORAGE_ERROR});
  });

  it('is reported when the commit cannot be written', async () => {
    const {ada, nightId} = await startWithFileSizeLimit();

    const {response} = await sendUntilRefused(ada, nightId);

    expect(response).toEqual({status: 503, error: STORAGE_ERROR});
    await ada.get(`/nights/${nightId}`).expect(200);
  });

  it('corrupts nothing', async () => {
    const {server, ada, nightId} = await startWithFileSizeLimit();
    await sendUntilRefused(ada, nightId);

    await server.restart('SIGKILL');

    expect(listCorruptions(server.dataDirectory)).toEqual([]);
  });

  it('stores the refused write once there is space', async () => {
    const {server, ada, nightId} = await startWithFileSizeLimit();
    const {acknowledgedIds, refusedMessage} = await sendUntilRefused(
      ada,
      nightId,
    );

    await server.restart('SIGKILL');
    const socket = await ada.connectSocket();
    await socket.emitWithAck('message:send', refusedMessage);

    expect(
      queryValues(
        server.dataDirectory,
        "SELECT id FROM messages WHERE kind = 'text' ORDER BY sequence",
      ),
    ).toEqual([...acknowledgedIds, refusedMessage.id]);
  });

  it('refuses a photo and leaves no partial file', async () => {
    const {server, ada, nightId} = await startWithFileSizeLimit();
    const noise = {type: 'gaussian', mean: 128, sigma: 90};
    const image = await sharp({
      create: {width: 2048, height: 2048, channels: 3, noise},
    })
      .jpeg()
      .toBuffer();

    const {body} = await uploadPhoto(ada, nightId, image);

    expect(body.error).toEqual(STORAGE_ERROR);
    expect(readdirSync(path.join(server.dataDirectory, 'photos'))).toEqual([]);
  });
});
