import type {Request} from 'express';
import type {AppContext, Session, SessionContext} from '../context';
import {ApiError} from '../errors';
import {findSessionByToken} from '../modules/auth/sessions';
import {mergeObjects} from '../objects';
import {consumeRateLimit} from './rateLimits';

export function requireSession({db}: AppContext, token: unknown): Session {
  const session =
    typeof token === 'string' ? findSessionByToken(db, token) : undefined;
  if (session === undefined) {
    throw new ApiError(
      'unauthorized',
      'session token is missing, unknown or revoked',
    );
  }
  return session;
}

export async function authenticateRequest(
  context: AppContext,
  request: Request,
): Promise<SessionContext> {
  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  const session = requireSession(context, token);
  await consumeRateLimit(context.rateLimiters.callsPerUser, session.userId);
  return mergeObjects(context, session);
}
