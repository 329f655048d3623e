import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {callOperation} from './authorization/operations';
import {
  createNight,
  issueLinkCode,
  joinNight,
  startWithCrew,
} from './support/nights';
import {startTestServer} from './support/testServer';

const UNKNOWN_CODE = '0000000000';

/** Resolves with the number of responses per status. */
async function countStatuses(callCount, sendRequest) {
  const counts = {};
  for (let index = 0; index < callCount; index++) {
    const {status} = await sendRequest(index);
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

function requestMail({anonymous}, email) {
  return anonymous.post('/auth/magic', {email, birthDate: '1995-05-05'});
}

function startWithRateLimit(environment = {}) {
  return startTestServer({
    environment: {RATE_LIMIT_PER_MINUTE: '10', ...environment},
  });
}

it('admits a crew of 100 that opens the link and signs up from one IP address', async () => {
  const server = await startTestServer();
  const host = await server.createUser('Ada');
  const nightId = await createNight(host);
  const linkCode = await issueLinkCode(host, nightId);

  await Promise.all(
    Array.from({length: 99}, async () => {
      await server.anonymous.get(`/invite/${linkCode}`).expect(200);
      await joinNight(host, nightId, await server.createUser('Ben'));
    }),
  );

  expect((await host.getJson(`/nights/${nightId}`)).members).toHaveLength(100);
});

it('limits a user to 600 calls a minute by default', async () => {
  const ada = await (await startTestServer()).createUser('Ada');

  // createUser made the first call.
  expect(await countStatuses(600, () => ada.get('/me'))).toEqual({
    200: 599,
    429: 1,
  });
});

it("does not count one user's calls against another", async () => {
  const server = await startWithRateLimit();
  const [ada, ben] = [
    await server.createUser('Ada'),
    await server.createUser('Ben'),
  ];

  await countStatuses(11, () => ada.get('/me'));

  await ben.get('/me').expect(200);
});

it('counts socket events and requests together', async () => {
  const ada = await (await startWithRateLimit()).createUser('Ada');
  const nightId = await createNight(ada);

  expect(
    await countStatuses(9, () =>
      callOperation(ada, 'EMIT home', {body: {id: randomUUID(), nightId}}),
    ),
  ).toEqual({200: 8, 429: 1});
});

it('limits an e-mail address to 10 mails, however it is spelled', async () => {
  const server = await startTestServer();
  await countStatuses(10, () => requestMail(server, 'ada@example.com'));

  await requestMail(server, ' ADA@example.com').expect(429);

  expect(server.mails).toHaveLength(10);
});

it.each([
  ['0', {200: 10, 429: 1}],
  ['1', {200: 11}],
])(
  'limits sign-in calls per IP address with TRUST_PROXY=%s',
  async (TRUST_PROXY, expectedCounts) => {
    const server = await startWithRateLimit({TRUST_PROXY});

    const counts = await countStatuses(11, index =>
      requestMail(server, `user${index}@example.com`).set(
        'X-Forwarded-For',
        `192.0.2.${index}`,
      ),
    );

    expect(counts).toEqual(expectedCounts);
  },
);

it.each([
  [19, 200],
  [20, 429],
])(
  'after %d unknown invite codes answers a valid one with %d',
  async (failureCount, expectedStatus) => {
    const {ada, ben, nightId} = await startWithCrew();
    const linkCode = await issueLinkCode(ada, nightId);

    await countStatuses(failureCount, () =>
      ben.post('/invites/redeem', {linkCode: UNKNOWN_CODE}),
    );

    await ben.post('/invites/redeem', {linkCode}).expect(expectedStatus);
  },
);

it.each([
  [19, 200],
  [20, 429],
])(
  'after %d unknown invite pages answers a valid one with %d',
  async (failureCount, expectedStatus) => {
    const {server, ada, nightId} = await startWithCrew();
    const linkCode = await issueLinkCode(ada, nightId);

    await countStatuses(failureCount, () =>
      server.anonymous.get(`/invite/${UNKNOWN_CODE}`),
    );

    await server.anonymous.get(`/invite/${linkCode}`).expect(expectedStatus);
  },
);
