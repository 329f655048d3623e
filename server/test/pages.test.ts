import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {createBill, issueLinkCode, startWithCrew} from './support/nights';
import {startTestServer} from './support/testServer';

describe('public pages', () => {
  it.each([
    ['/', /From first plan/],
    ['/privacy', /What we store/],
    ['/terms', /<h1>Terms/],
    [
      '/sign-in?email=a@example.com&code=ABCDE12345',
      /nightjar:\/\/sign-in\?email=a%40example.com&amp;code=ABCDE12345/,
    ],
  ])('serves %s', async (path, expectedText) => {
    const {anonymous} = await startTestServer();
    await anonymous
      .get(path)
      .expect(200, expectedText)
      .expect('Content-Security-Policy', /script-src 'self';/);
  });

  it.each([
    [{MAIL_FROM: 'Nightjar <hi@example.com>'}, /mailto:hi@example.com"/],
    [{SUPPORT_EMAIL: 'help@example.com'}, /mailto:help@example.com"/],
  ])('takes the support address from %o', async (environment, expectedLink) => {
    const {anonymous} = await startTestServer({environment});
    await anonymous.get('/support').expect(200, expectedLink);
  });

  it('gives an invite escaped link-preview tags', async () => {
    const {server, ada, nightId} = await startWithCrew({
      night: {title: '"Pay" <day>'},
    });
    const {text} = await server.anonymous.get(
      `/invite/${await issueLinkCode(ada, nightId)}`,
    );
    expect(text).toContain('og:title" content="&quot;Pay&quot; &lt;day&gt;"');
    expect(text).toContain(
      'og:description" content="Ada is hosting · Thu 28 Jan, 20:00 · London · 3 going"',
    );
    expect(text).toContain(
      'og:image" content="https://nightjar.example/assets/link-preview.png"',
    );
  });

  it('serves the same page for a known and an unknown night', async () => {
    const {server, nightId} = await startWithCrew();
    const unknownId = randomUUID();
    const knownPage = await server.anonymous.get(`/night/${nightId}`);
    const unknownPage = await server.anonymous.get(`/night/${unknownId}`);
    expect(knownPage.text).toContain(`nightjar://night/${nightId}`);
    expect(knownPage.text.replace(nightId, unknownId)).toBe(unknownPage.text);
  });

  it.each([
    ['text/html,*/*;q=0.8', /html/],
    ['*/*', /json/],
  ])('matches the 404 to Accept: %s', async (accept, expectedType) => {
    const {anonymous} = await startTestServer();
    await anonymous
      .get('/unknown')
      .accept(accept)
      .expect(404)
      .expect('Content-Type', expectedType);
  });
});

describe('association files', () => {
  it.each(['apple-app-site-association', 'assetlinks.json'])(
    'returns 404 for %s when unconfigured',
    async fileName => {
      const {anonymous} = await startTestServer();
      await anonymous.get(`/.well-known/${fileName}`).expect(404);
    },
  );

  it('lists the app id and paths for iOS', async () => {
    const {anonymous} = await startTestServer({
      environment: {APPLE_TEAM_ID: 'TEAM'},
    });
    const {applinks} = await anonymous.getJson(
      '/.well-known/apple-app-site-association',
    );
    expect(applinks.details).toEqual([
      {
        appIDs: ['TEAM.app.nightjar'],
        components: [{'/': '/sign-in'}, {'/': '/invite/*'}, {'/': '/night/*'}],
      },
    ]);
  });

  it('lists the package and fingerprints for Android', async () => {
    const fingerprint = Array(32).fill('AB').join(':');
    const {anonymous} = await startTestServer({
      environment: {ANDROID_CERT_FINGERPRINTS: fingerprint},
    });
    expect(
      await anonymous.getJson('/.well-known/assetlinks.json'),
    ).toMatchObject([
      {
        target: {
          package_name: 'app.nightjar',
          sha256_cert_fingerprints: [fingerprint],
        },
      },
    ]);
  });
});

describe('account deletion', () => {
  const CONFIRM_PATH = '/delete-account/confirm';

  /** Resolves with the mailed link's query string. */
  async function requestDeletion(server, email) {
    await server.anonymous
      .post('/delete-account', `email=${email}`)
      .expect(200);
    return server.mails.at(-1).text.match(/confirm\?(\S+)/)[1];
  }

  it('answers the same with and without an account', async () => {
    const server = await startTestServer();
    const submitForm = () =>
      server.anonymous.post('/delete-account', 'email=ada@example.com');
    const {text: expectedPage} = await submitForm();
    await server.createUser('Ada', 'ada@example.com');
    await submitForm().expect(200, expectedPage);
  });

  it('warns about unsettled shares and deletes nothing when the link is opened', async () => {
    const {server, ada, ben, nightId} = await startWithCrew();
    await createBill(ada, nightId);
    const query = await requestDeletion(server, ben.email);
    await server.anonymous
      .get(`${CONFIRM_PATH}?${query}`)
      .expect(200, /You still owe £20\.00/);
    await ben.get('/me').expect(200);
  });

  it('deletes the account on confirmation', async () => {
    const {server, ada} = await startWithCrew();
    const query = await requestDeletion(server, ada.email);
    await server.anonymous.get(`${CONFIRM_PATH}?${query}`);
    await server.anonymous.post(CONFIRM_PATH, query).expect(200, /is deleted/);
    await ada.get('/me').expect(401);
  });

  it('rejects a used code', async () => {
    const {server, ada} = await startWithCrew();
    const query = await requestDeletion(server, ada.email);
    await server.anonymous.post(CONFIRM_PATH, query);
    await server.anonymous.post(CONFIRM_PATH, query).expect(400);
  });

  it('rejects a sign-in code', async () => {
    const {server, ada} = await startWithCrew();
    await server.anonymous
      .post(
        CONFIRM_PATH,
        `email=${ada.email}&code=${await server.requestCode(ada.email)}`,
      )
      .expect(400);
    await ada.get('/me').expect(200);
  });
});
