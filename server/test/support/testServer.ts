import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {onTestFinished} from 'vitest';
import {createApp} from '../../src/app';
import {readConfig} from '../../src/config';
import {createDependencies} from '../../src/dependencies';
import {TestClient} from './TestClient';

/** A Thursday at 18:00 in London. */
export const START_TIME = Date.parse('2027-01-28T18:00:00Z');

/** The real app on a migrated temporary database, with a stopped clock and an in-memory mailer. It closes with the test. */
export async function startTestServer({environment = {}, ...overrides} = {}) {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'nightjar-test-'));
  const config = readConfig({
    PUBLIC_URL: 'https://nightjar.example',
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'hello@nightjar.example',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    DATA_DIRECTORY: dataDirectory,
    ...environment,
  });
  const clock = {time: START_TIME, now: () => clock.time};
  const mails = [];
  const app = createApp({
    ...createDependencies(config, clock),
    mailer: {sendMail: async mail => mails.push(mail)},
    ...overrides,
  });
  const url = `http://127.0.0.1:${await app.listen()}`;
  onTestFinished(async () => {
    await app.close();
    rmSync(dataDirectory, {recursive: true});
  });

  const anonymous = new TestClient(url);

  async function requestCode(email) {
    await anonymous
      .post('/auth/magic', {email, birthDate: '1995-05-05'})
      .expect(200);
    return mails
      .findLast(mail => mail.to === email.trim().toLowerCase())
      .text.match(/code=(\w+)/)[1];
  }

  async function createUser(
    displayName,
    email = `${randomUUID()}@example.com`,
  ) {
    const {body} = await anonymous
      .post('/auth/verify', {email, code: await requestCode(email)})
      .expect(200);
    const client = new TestClient(url, body);
    await client.patch('/me', {displayName, homeCity: 'london'}).expect(200);
    return client;
  }

  return {
    url,
    context: app.context,
    db: app.context.db,
    dataDirectory,
    clock,
    mails,
    anonymous,
    requestCode,
    createUser,
  };
}
