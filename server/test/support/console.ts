import sharp from 'sharp';
import supertest from 'supertest';
import {onTestFinished, vi} from 'vitest';
import {startTestServer} from './testServer';

export const OPERATOR_EMAIL = 'olive@example.com';

/** Plain HTTP, because the agent does not return a Secure cookie to the test server. */
export const CONSOLE_ENVIRONMENT = {
  OPERATOR_EMAILS: OPERATOR_EMAIL,
  PUBLIC_URL: 'http://nightjar.example',
};

export async function requestConsoleCode(server) {
  await supertest(server.url)
    .post('/admin/sign-in')
    .type('form')
    .send({email: OPERATOR_EMAIL})
    .expect(200);
  const mail = await vi.waitUntil(
    () => server.mails.findLast(({subject}) => subject.includes('console')),
    {timeout: 30_000},
  );
  return mail.text.match(/code=(\w+)/)[1];
}

export async function signInOperator(server) {
  // The import's child process loads TypeScript sources.
  vi.stubEnv('NODE_OPTIONS', '--import tsx');
  onTestFinished(() => void vi.unstubAllEnvs());

  const agent = supertest.agent(server.url);
  const code = await requestConsoleCode(server);
  await agent
    .post('/admin/sign-in/verify')
    .type('form')
    .send({email: OPERATOR_EMAIL, code})
    .expect(303);
  const getPage = async path => (await agent.get(path).expect(200)).text;
  const csrfToken = (await getPage('/admin')).match(
    /name="csrfToken" value="(\w+)"/,
  )[1];
  return {
    agent,
    getPage,
    submitForm: (path, fields = {}) =>
      agent
        .post(path)
        .type('form')
        .send({csrfToken, ...fields}),
    uploadFile: (path, content, fields = {}) =>
      agent
        .post(path)
        .field({csrfToken, ...fields})
        .attach('file', Buffer.from(content), 'upload'),
  };
}

export async function startWithOperator() {
  const server = await startTestServer({environment: CONSOLE_ENVIRONMENT});
  const user = await server.createUser('Ada');
  return {
    server,
    user,
    operator: await signInOperator(server),
    listEvents: async (query = 'window=tonight') =>
      (await user.getJson(`/events?city=london&${query}`)).events,
  };
}

export function createImage() {
  return sharp({
    create: {width: 8, height: 8, channels: 3, background: 'green'},
  })
    .png()
    .toBuffer();
}
