import {eq} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import type {AppContext, TransactionContext} from '../../context';
import {users, type UserRow} from '../../db/schema/users';
import {runTransaction} from '../../db/transactions';
import {ApiError} from '../../errors';
import {findUserByEmail, insertUser, updateUser} from '../users/queries';
import type {AppleIdentity} from './appleClient';
import type {AppleSignInRequest, SignIn} from './schemas';
import {requireAdult} from './service';
import {createSession} from './sessions';

export async function signInWithApple(
  context: AppContext,
  request: AppleSignInRequest,
): Promise<SignIn> {
  const {appleClient, logger} = context;
  requireAdult(request, context.clock.now());
  if (appleClient === null) {
    throw new ApiError(
      'invalid_identity_token',
      'Sign in with Apple is not configured on this server',
    );
  }
  const identity = await appleClient.verifyIdentityToken(
    request.identityToken,
    request.nonce,
  );

  // The refresh token is needed only for revocation, so a failed exchange does not block the sign-in.
  let appleRefreshToken: string | undefined;
  try {
    appleRefreshToken = request.authorizationCode
      ? await appleClient.exchangeCode(request.authorizationCode)
      : undefined;
  } catch (error) {
    logger.warn({err: error}, 'exchanging the Apple authorization code failed');
  }

  return runTransaction(context, transaction => {
    const user = findOrCreateUser(transaction, identity, request);
    updateUser(context.db, user.id, {
      appleSubject: identity.subject,
      appleRefreshToken,
    });
    return createSession(transaction, user);
  });
}

function findOrCreateUser(
  {db, now}: TransactionContext,
  {subject, email}: AppleIdentity,
  {birthDate, displayName}: AppleSignInRequest,
): UserRow {
  return (
    db.select().from(users).where(eq(users.appleSubject, subject)).get() ??
    (email === null ? undefined : findUserByEmail(db, email)) ??
    insertUser(db, {
      id: randomUUID(),
      email,
      birthDate,
      displayName,
      createdAt: now,
    })
  );
}
