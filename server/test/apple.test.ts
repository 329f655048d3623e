import express from 'express';
import {
  exportJWK,
  exportPKCS8,
  generateKeyPair,
  jwtVerify,
  SignJWT,
} from 'jose';
import {hash} from 'node:crypto';
import {once} from 'node:events';
import {expect, it, onTestFinished} from 'vitest';
import {createAppleClient} from '../src/modules/auth/appleClient';
import {TestClient} from './support/TestClient';
import {startTestServer} from './support/testServer';

const ISSUER = 'https://appleid.apple.com';
const [appleKeys, foreignKeys, teamKeys] = await Promise.all([
  generateKeyPair('RS256'),
  generateKeyPair('RS256'),
  generateKeyPair('ES256', {extractable: true}),
]);

/** A local key set and token endpoints in place of Apple's. */
async function startWithApple() {
  const revocations = [];
  const keySet = {
    keys: [
      {...(await exportJWK(appleKeys.publicKey)), kid: 'key', alg: 'RS256'},
    ],
  };
  const appleServer = express()
    .use(express.urlencoded())
    .get('/auth/keys', (_request, response) => response.json(keySet))
    .post('/auth/token', (request, response) =>
      response.json({refresh_token: `refresh-${request.body.code}`}),
    )
    .post('/auth/revoke', (request, response) =>
      response.json(revocations.push(request.body)),
    )
    .listen(0, '127.0.0.1');
  await once(appleServer, 'listening');
  onTestFinished(() => void appleServer.close());

  const credentials = {
    clientId: 'app.nightjar',
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey: await exportPKCS8(teamKeys.privateKey),
  };
  const server = await startTestServer({
    appleClient: createAppleClient(
      credentials,
      `http://127.0.0.1:${appleServer.address().port}`,
    ),
  });

  async function signInWithApple({
    claims = {},
    body = {},
    signingKey = appleKeys.privateKey,
  } = {}) {
    const validClaims = {
      iss: ISSUER,
      aud: 'app.nightjar',
      sub: 'subject',
      exp: Date.now() / 1000 + 600,
      nonce: hash('sha256', 'nonce'),
      email: 'Ada@example.com',
      email_verified: 'true',
    };
    const identityToken = await new SignJWT({...validClaims, ...claims})
      .setProtectedHeader({alg: 'RS256', kid: 'key'})
      .sign(signingKey);
    return (
      await server.anonymous.post('/auth/apple', {
        identityToken,
        nonce: 'nonce',
        birthDate: '1995-05-05',
        ...body,
      })
    ).body;
  }

  return {server, appleServer, revocations, signInWithApple};
}

it('creates an account with the name from the first authorization', async () => {
  const {signInWithApple} = await startWithApple();

  expect(
    (await signInWithApple({body: {displayName: 'Ada'}})).user,
  ).toMatchObject({displayName: 'Ada', email: 'ada@example.com'});
});

it.each([
  ['signature', {signingKey: foreignKeys.privateKey}],
  ['issuer', {claims: {iss: 'https://other.example'}}],
  ['audience', {claims: {aud: 'other.app'}}],
  ['expiry', {claims: {exp: 1000}}],
  ['nonce', {body: {nonce: 'other'}}],
])('rejects a token with the wrong %s', async (_name, overrides) => {
  const {signInWithApple} = await startWithApple();

  expect((await signInWithApple(overrides)).error.code).toBe(
    'invalid_identity_token',
  );
});

it('refuses a 17-year-old', async () => {
  const {signInWithApple} = await startWithApple();

  expect(
    (await signInWithApple({body: {birthDate: '2009-06-01'}})).error.code,
  ).toBe('under_age');
});

it.each([
  ['true', true],
  ['false', false],
])(
  'with email_verified "%s", links to the address’s account: %s',
  async (emailVerified, expectedIsLinked) => {
    const {server, signInWithApple} = await startWithApple();
    const ada = await server.createUser('Ada', 'ada@example.com');

    const {user} = await signInWithApple({
      claims: {email_verified: emailVerified},
    });

    expect(user.id === ada.id).toBe(expectedIsLinked);
  },
);

it('returns apple_unavailable when the key set cannot be fetched', async () => {
  const {appleServer, signInWithApple} = await startWithApple();
  await once(appleServer.close(), 'close');

  expect((await signInWithApple()).error.code).toBe('apple_unavailable');
});

it('revokes the refresh token with a signed client secret on deletion', async () => {
  const {server, revocations, signInWithApple} = await startWithApple();
  const ada = new TestClient(
    server.url,
    await signInWithApple({body: {authorizationCode: 'code'}}),
  );

  await ada.delete('/me');

  expect(revocations).toMatchObject([
    {token: 'refresh-code', client_id: 'app.nightjar'},
  ]);
  expect(
    (await jwtVerify(revocations[0].client_secret, teamKeys.publicKey)).payload,
  ).toMatchObject({iss: 'TEAM', aud: ISSUER});
});
