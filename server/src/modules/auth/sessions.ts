import {eq, sql} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import type {Session, TransactionContext} from '../../context';
import {prepareStatement, type Db} from '../../db/connection';
import {sessions} from '../../db/schema/auth';
import type {UserRow} from '../../db/schema/users';
import {ApiError} from '../../errors';
import {generateToken, hashSecret} from '../../secrets';
import {serializeUser} from '../users/service';
import type {SignIn} from './schemas';

const sessionColumns = {sessionId: sessions.id, userId: sessions.userId};

const selectByToken = prepareStatement(db =>
  db
    .select(sessionColumns)
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('hash'))),
);
const selectByPhotoToken = prepareStatement(db =>
  db
    .select(sessionColumns)
    .from(sessions)
    .where(eq(sessions.photoTokenHash, sql.placeholder('hash'))),
);

export function findSessionByToken(db: Db, token: string): Session | undefined {
  return selectByToken(db).get({hash: hashSecret(token)});
}

export function findSessionByPhotoToken(
  db: Db,
  photoToken: string,
): Session | undefined {
  return selectByPhotoToken(db).get({hash: hashSecret(photoToken)});
}

/** For a request that can outlast its session, such as a slow upload. */
export function requireUnrevokedSession(db: Db, sessionId: string): void {
  const session = db
    .select(sessionColumns)
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .get();
  if (session === undefined) {
    throw new ApiError(
      'unauthorized',
      'session was revoked during the request',
    );
  }
}

export function createSession(
  {db, now}: TransactionContext,
  user: UserRow,
): SignIn {
  if (user.suspendedAt !== null) {
    throw new ApiError('account_suspended', `userId (${user.id}) is suspended`);
  }
  const token = generateToken();
  const photoToken = generateToken();
  db.insert(sessions)
    .values({
      id: randomUUID(),
      userId: user.id,
      tokenHash: hashSecret(token),
      photoTokenHash: hashSecret(photoToken),
      createdAt: now,
    })
    .run();
  return {token, photoToken, user: serializeUser(user)};
}

export function revokeSession(
  {db, realtime, afterCommit}: TransactionContext,
  sessionId: string,
): void {
  db.delete(sessions).where(eq(sessions.id, sessionId)).run();
  afterCommit(() => realtime.disconnectSession(sessionId));
}

export function revokeUserSessions(
  {db, realtime, afterCommit}: TransactionContext,
  userId: string,
): void {
  db.delete(sessions).where(eq(sessions.userId, userId)).run();
  afterCommit(() => realtime.disconnectUser(userId));
}
