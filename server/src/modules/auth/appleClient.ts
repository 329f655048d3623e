import {
  createRemoteJWKSet,
  errors,
  importPKCS8,
  jwtVerify,
  SignJWT,
} from 'jose';
import {z} from 'zod';
import {ApiError} from '../../errors';
import {hashSecret} from '../../secrets';

export interface AppleIdentity {
  subject: string;
  /** Null unless Apple has verified the address. */
  email: string | null;
}

export interface AppleClient {
  verifyIdentityToken(
    identityToken: string,
    nonce: string,
  ): Promise<AppleIdentity>;
  /** Resolves with the refresh token, which account deletion revokes. */
  exchangeCode(authorizationCode: string): Promise<string>;
  revokeToken(refreshToken: string): Promise<void>;
}

export interface AppleCredentials {
  clientId: string;
  teamId: string;
  keyId: string;
  /** PKCS #8 PEM. */
  privateKey: string;
}

const ISSUER = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 4000;

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: z.string().toLowerCase().optional(),
  // Apple sends a boolean or its string form.
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

export function createAppleClient(
  {clientId, teamId, keyId, privateKey}: AppleCredentials,
  baseUrl = ISSUER,
): AppleClient {
  const keySet = createRemoteJWKSet(new URL('/auth/keys', baseUrl), {
    timeoutDuration: REQUEST_TIMEOUT_MS,
  });

  async function postForm(
    path: string,
    fields: Record<string, string>,
  ): Promise<Response> {
    const clientSecret = await new SignJWT({
      iss: teamId,
      sub: clientId,
      aud: ISSUER,
    })
      .setProtectedHeader({alg: 'ES256', kid: keyId})
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(privateKey, 'ES256'));
    const response = await fetch(new URL(path, baseUrl), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: clientSecret,
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`Apple answered ${path} with status ${response.status}`);
    }
    return response;
  }

  return {
    async verifyIdentityToken(identityToken, nonce) {
      const {payload} = await jwtVerify(identityToken, keySet, {
        algorithms: ['RS256'],
        issuer: ISSUER,
        audience: clientId,
        requiredClaims: ['exp'],
      }).catch(rejectToken);
      const claims = claimsSchema.safeParse(payload).data;
      if (claims?.nonce !== hashSecret(nonce)) {
        throw new ApiError(
          'invalid_identity_token',
          'nonce does not match identityToken',
          'nonce',
        );
      }
      return {
        subject: claims.sub,
        email: claims.email_verified ? (claims.email ?? null) : null,
      };
    },
    async exchangeCode(code) {
      const response = await postForm('/auth/token', {
        code,
        grant_type: 'authorization_code',
      });
      return z.object({refresh_token: z.string()}).parse(await response.json())
        .refresh_token;
    },
    async revokeToken(token) {
      await postForm('/auth/revoke', {token, token_type_hint: 'refresh_token'});
    },
  };
}

/** jose reports a failed key download as a timeout, a generic error or the `fetch` error itself. */
function rejectToken(error: unknown): never {
  if (
    error instanceof errors.JOSEError &&
    ![errors.JWKSTimeout.code, errors.JOSEError.code].includes(error.code)
  ) {
    throw new ApiError(
      'invalid_identity_token',
      `identityToken is invalid: ${error.message}`,
      'identityToken',
    );
  }
  throw new ApiError(
    'apple_unavailable',
    "Apple's signing keys could not be fetched",
  );
}
