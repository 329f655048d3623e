import {DrizzleQueryError} from 'drizzle-orm';
import {expect, it} from 'vitest';
import {createLogger} from '../src/logger';
import {OPERATIONS} from './authorization/operations';
import {PRIVATE_CONTENT, startScenario} from './authorization/scenario';
import {appleClient, callWithValidInput} from './authorization/validInputs';
import {issueLinkCode} from './support/nights';

const ACCESS_ENDING_OPERATIONS = [
  'DELETE /nights/{nightId}/members/{userId}',
  'DELETE /me',
  'POST /auth/sign-out',
];

function createRecordingLogger() {
  const entries = [];
  const logger = createLogger('trace', {
    write: line => entries.push(JSON.parse(line)),
  });
  return {logger, entries};
}

async function startWithLog(serverOptions = {}) {
  const {logger, entries} = createRecordingLogger();
  const scenario = await startScenario({logger, appleClient, ...serverOptions});
  const {server, author, ids} = scenario;
  const linkCode = await issueLinkCode(author, ids.nightId);

  const callAsAuthor = operation =>
    callWithValidInput(scenario, author, operation);

  function listLoggedSecrets() {
    const signInCodes = server.mails.map(
      mail => mail.text.match(/code=(\w+)/)[1],
    );
    const secrets = [
      author.token,
      author.photoToken,
      'identity-token',
      'example.com',
      linkCode,
      ...signInCodes,
      ...Object.values(PRIVATE_CONTENT),
    ];
    return secrets.filter(secret => JSON.stringify(entries).includes(secret));
  }

  return {...scenario, entries, linkCode, callAsAuthor, listLoggedSecrets};
}

it('logs no token, code, address, location or message for any operation', async () => {
  const {entries, callAsAuthor, listLoggedSecrets} = await startWithLog();
  const otherOperations = OPERATIONS.filter(
    operation => !ACCESS_ENDING_OPERATIONS.includes(operation),
  );

  for (const operation of [...otherOperations, ...ACCESS_ENDING_OPERATIONS]) {
    await callAsAuthor(operation);
  }

  expect(entries).toContainEqual(
    expect.objectContaining({route: '/venues', status: 200}),
  );
  expect(listLoggedSecrets()).toEqual([]);
});

it('logs no part of the URL of a link page or an unknown path', async () => {
  const {server, signedOut, author, linkCode, listLoggedSecrets} =
    await startWithLog();
  const {email} = author;

  await signedOut
    .get('/sign-in')
    .query({email, code: await server.requestCode(email)})
    .expect(200);
  await signedOut.get(`/invite/${linkCode}`).expect(200);
  await signedOut.get(`/unknown/${author.token}`).expect(404);

  expect(listLoggedSecrets()).toEqual([]);
});

it('logs no part of a body that is not JSON', async () => {
  const {signedOut, author, listLoggedSecrets} = await startWithLog();

  await signedOut
    .post('/auth/magic', `{"email": ${author.email}`)
    .type('json')
    .expect(400);

  expect(listLoggedSecrets()).toEqual([]);
});

it.each([
  ['POST /auth/magic', 'sign_in_codes'],
  ['POST /auth/verify', 'users'],
  ['POST /nights/{nightId}/stops', 'stops'],
  ['EMIT message:send', 'messages'],
])(
  'logs the cause but no parameter when the query of %s fails',
  async (operation, tableName) => {
    const {server, entries, callAsAuthor, listLoggedSecrets} =
      await startWithLog();
    server.db.$client.exec(
      `CREATE TRIGGER fail_insert BEFORE INSERT ON ${tableName} BEGIN SELECT RAISE(ABORT, 'injected failure'); END`,
    );

    await callAsAuthor(operation);

    expect(entries.find(entry => entry.err).err.message).toBe(
      'injected failure',
    );
    expect(listLoggedSecrets()).toEqual([]);
  },
);

it('logs no recipient of a refused mail', async () => {
  const {server, entries, callAsAuthor, listLoggedSecrets} =
    await startWithLog();
  server.context.mailer.sendMail = ({to}) =>
    Promise.reject(new Error(`550 ${to} is unknown`));

  await callAsAuthor('POST /auth/magic');

  expect(entries.map(entry => entry.msg)).toContain('sending mail failed');
  expect(listLoggedSecrets()).toEqual([]);
});

it('logs no payload that the error of a PushService quotes', async () => {
  const pushService = {
    send: (_userId, payload) =>
      Promise.reject(new Error(JSON.stringify(payload))),
  };
  const {entries, callAsAuthor, listLoggedSecrets} = await startWithLog({
    pushService,
  });

  await callAsAuthor('EMIT message:send');

  expect(entries.map(entry => entry.msg)).toContain(
    'sending notification failed',
  );
  expect(listLoggedSecrets()).toEqual([]);
});

it('logs the type, frames and cause of an error, but not its message or properties', () => {
  const {logger, entries} = createRecordingLogger();
  const error = new DrizzleQueryError(
    'insert into messages',
    ['See you\n    at the station'],
    new RangeError('station'),
  );

  logger.error({err: error}, 'unexpected error');

  expect(entries[0].err).toMatchObject({
    type: 'DrizzleQueryError',
    stack: expect.stringContaining('logs.test.ts'),
    cause: {type: 'RangeError'},
  });
  expect(JSON.stringify(entries)).not.toContain('station');
});
