import {MINUTE_MS} from '@nightjar/domain';
import {expect, it, onTestFinished} from 'vitest';
import {startMailbox} from '../dev/mailbox';
import {readConfig} from '../src/config';
import {signInCodes} from '../src/db/schema/auth';
import {users} from '../src/db/schema/users';
import {createSmtpMailer} from '../src/mail/mailer';
import {startTestServer} from './support/testServer';

const email = 'ada@example.com';

it('returns 403 under_age and stores nothing for a 17-year-old', async () => {
  const {anonymous, db} = await startTestServer();

  const {body} = await anonymous
    .post('/auth/magic', {email, birthDate: '2009-01-29'})
    .expect(403);

  expect(body.error.code).toBe('under_age');
  expect([
    ...db.select().from(users).all(),
    ...db.select().from(signInCodes).all(),
  ]).toEqual([]);
});

it('checks the age on the date in timeZone', async () => {
  const {anonymous} = await startTestServer();

  await anonymous
    .post('/auth/magic', {
      email,
      birthDate: '2009-01-29',
      timeZone: 'Asia/Tokyo',
    })
    .expect(200);
});

it('names the field of a malformed address', async () => {
  const {anonymous} = await startTestServer();

  const {body} = await anonymous
    .post('/auth/magic', {
      email: 'a@example.com,b@example.com',
      birthDate: '1995-05-05',
    })
    .expect(400);

  expect(body.error.field).toBe('email');
});

it('delivers the link over SMTP', async () => {
  const mailbox = await startMailbox();
  onTestFinished(() => mailbox.close());
  const {anonymous} = await startTestServer({
    mailer: createSmtpMailer({
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'hello@nightjar.example',
    }),
  });

  await anonymous.post('/auth/magic', {email, birthDate: '1995-05-05'});

  expect(mailbox.mails[0].link).toMatch(
    /^https:\/\/nightjar.example\/sign-in\?email=ada%40example.com&code=\w{10}$/,
  );
});

it('accepts the code in lower case with a hyphen', async () => {
  const {anonymous, requestCode} = await startTestServer();
  const code = (await requestCode(email)).toLowerCase();

  await anonymous
    .post('/auth/verify', {email, code: `${code.slice(0, 5)}-${code.slice(5)}`})
    .expect(200);
});

it('treats addresses that differ in case and padding as one account', async () => {
  const {createUser} = await startTestServer();

  const [first, second] = [
    await createUser('Ada', email),
    await createUser('Ada', ' ADA@Example.com '),
  ];

  expect(second.id).toBe(first.id);
});

it('rejects a used code', async () => {
  const {anonymous, requestCode} = await startTestServer();
  const code = await requestCode(email);
  await anonymous.post('/auth/verify', {email, code});

  await anonymous.post('/auth/verify', {email, code}).expect(400);
});

it('rejects a code after 15 minutes', async () => {
  const {anonymous, requestCode, clock} = await startTestServer();
  const code = await requestCode(email);

  clock.time += 15 * MINUTE_MS;

  await anonymous.post('/auth/verify', {email, code}).expect(400);
});

it.each([
  [4, 200],
  [5, 400],
])(
  'after %d wrong attempts answers the right code with %d',
  async (attemptCount, expectedStatus) => {
    const {anonymous, requestCode} = await startTestServer();
    const code = await requestCode(email);

    for (let index = 0; index < attemptCount; index++) {
      await anonymous.post('/auth/verify', {email, code: '0000000000'});
    }

    await anonymous.post('/auth/verify', {email, code}).expect(expectedStatus);
  },
);

it('does not consume the code when the link is opened', async () => {
  const {anonymous, requestCode} = await startTestServer();
  const code = await requestCode(email);

  await anonymous.get('/sign-in').query({email, code}).expect(200);

  await anonymous.post('/auth/verify', {email, code}).expect(200);
});

it('stores neither codes nor tokens in clear text', async () => {
  const {createUser, requestCode, db} = await startTestServer();
  const {token, photoToken} = await createUser('Ada');
  const code = await requestCode(email);

  const databaseBytes = db.$client.serialize();

  expect(
    [token, photoToken, code].filter(secret => databaseBytes.includes(secret)),
  ).toEqual([]);
});

it('returns 401 after sign-out', async () => {
  const ada = await (await startTestServer()).createUser('Ada');

  await ada.post('/auth/sign-out');

  await ada.get('/me').expect(401);
});

it('refuses a socket handshake without a session', async () => {
  const {anonymous} = await startTestServer();

  await expect(anonymous.connectSocket()).rejects.toThrow('unauthorized');
});

it('names each missing environment variable', () => {
  expect(() => readConfig({})).toThrow(/PUBLIC_URL.*SMTP_URL.*MAIL_FROM/s);
});
