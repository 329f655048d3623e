import {DAY_MS} from '@nightjar/domain';
import supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import {
  OPERATOR_EMAIL,
  requestConsoleCode,
  startWithOperator,
} from '../support/console';
import {startTestServer} from '../support/testServer';

const startConsole = () =>
  startTestServer({environment: {OPERATOR_EMAILS: OPERATOR_EMAIL}});
const submitCode = (server, code) =>
  supertest(server.url)
    .post('/admin/sign-in/verify')
    .type('form')
    .send({email: OPERATOR_EMAIL, code});

describe('sign-in', () => {
  it('sets an HttpOnly, Secure, SameSite cookie', async () => {
    const server = await startConsole();
    const response = await submitCode(server, await requestConsoleCode(server));
    expect(response.headers['set-cookie'][0]).toMatch(
      /Path=\/admin;.*HttpOnly; Secure; SameSite=Strict/,
    );
  });

  it('keeps the code valid after its link is opened', async () => {
    const server = await startConsole();
    const code = await requestConsoleCode(server);
    await server.anonymous
      .get(`/admin/sign-in/verify?email=${OPERATOR_EMAIL}&code=${code}`)
      .expect(200);
    await submitCode(server, code).expect(303);
  });

  it('rejects a used code', async () => {
    const server = await startConsole();
    const code = await requestConsoleCode(server);
    await submitCode(server, code);
    await submitCode(server, code).expect(400);
  });

  it("rejects the operator's app code", async () => {
    const server = await startConsole();
    await submitCode(server, await server.requestCode(OPERATOR_EMAIL)).expect(
      400,
    );
  });

  it('mails no code without OPERATOR_EMAILS', async () => {
    const server = await startTestServer();
    await server.anonymous
      .post('/admin/sign-in', `email=${OPERATOR_EMAIL}`)
      .expect(200);
    await server.requestCode('later@example.com');
    expect(server.mails.map(mail => mail.to)).toEqual(['later@example.com']);
  });

  it('rejects a form from another site', async () => {
    const server = await startConsole();
    await submitCode(server, await requestConsoleCode(server))
      .set('Sec-Fetch-Site', 'cross-site')
      .expect(403);
  });
});

describe('session', () => {
  it.each([
    '',
    '/events',
    '/events/export.csv',
    '/import',
    '/venues/suggestions',
    '/reports',
  ])('redirects an app session from /admin%s', async path => {
    const server = await startConsole();
    const user = await server.createUser('Olive', OPERATOR_EMAIL);
    await user
      .get(`/admin${path}`)
      .set('Cookie', `console_session=${user.token}`)
      .expect('Location', '/admin/sign-in');
  });

  it('ends after seven days', async () => {
    const {server, operator} = await startWithOperator();
    server.clock.time += 7 * DAY_MS;
    await operator.agent.get('/admin').expect(303);
  });

  it('ends when the address leaves OPERATOR_EMAILS', async () => {
    const {server, operator} = await startWithOperator();
    server.context.config.OPERATOR_EMAILS = [];
    await operator.agent.get('/admin').expect(303);
  });

  it('is revoked by signing out', async () => {
    const {server, operator} = await startWithOperator();
    const response = await operator.submitForm('/admin/sign-out');
    await server.anonymous
      .get('/admin')
      .set('Cookie', response.req.getHeader('Cookie'))
      .expect(303);
  });

  it('returns 403 for a form with a wrong csrfToken', async () => {
    const {operator} = await startWithOperator();
    await operator
      .submitForm('/admin/events/delete', {csrfToken: 'wrong'})
      .expect(403);
  });

  it('returns 403 for an upload with a wrong csrfToken', async () => {
    const {operator} = await startWithOperator();
    await operator
      .uploadFile('/admin/import', 'title,start', {csrfToken: 'wrong'})
      .expect(403);
  });
});
