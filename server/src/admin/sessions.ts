import {DAY_MS} from '@nightjar/domain';
import {and, eq, gt, inArray, lte, type SQL} from 'drizzle-orm';
import type {Request, RequestHandler, Response} from 'express';
import type {AppContext} from '../context';
import {operatorSessions} from '../db/schema/operators';
import {runTransaction} from '../db/transactions';
import {generateToken, hashSecret} from '../secrets';
import {COOKIE_OPTIONS, readCookie, SESSION_COOKIE} from './cookies';

const SESSION_LIFETIME_MS = 7 * DAY_MS;

export async function startSession(
  context: AppContext,
  email: string,
  response: Response,
): Promise<void> {
  const token = generateToken();
  await runTransaction(context, ({db, now}) => {
    db.delete(operatorSessions)
      .where(lte(operatorSessions.expiresAt, now))
      .run();
    db.insert(operatorSessions)
      .values({
        tokenHash: hashSecret(token),
        email,
        expiresAt: now + SESSION_LIFETIME_MS,
      })
      .run();
  });
  response.cookie(SESSION_COOKIE, token, {
    ...COOKIE_OPTIONS,
    secure: context.config.PUBLIC_URL.startsWith('https:'),
    maxAge: SESSION_LIFETIME_MS,
  });
}

export async function endSession(
  context: AppContext,
  request: Request,
  response: Response,
): Promise<void> {
  await runTransaction(context, ({db}) =>
    db.delete(operatorSessions).where(matchSession(request)).run(),
  );
  response.clearCookie(SESSION_COOKIE, COOKIE_OPTIONS);
}

/** Checks OPERATOR_EMAILS on every request, so removing an address ends its sessions. */
export function createSessionGuard({
  db,
  clock,
  config,
}: AppContext): RequestHandler {
  return (request, response, next) => {
    const session = db
      .select()
      .from(operatorSessions)
      .where(
        and(
          matchSession(request),
          gt(operatorSessions.expiresAt, clock.now()),
          inArray(operatorSessions.email, config.OPERATOR_EMAILS),
        ),
      )
      .get();
    if (session === undefined) {
      response.redirect(303, '/admin/sign-in');
      return;
    }
    response.locals.operatorEmail = session.email;
    next();
  };
}

function matchSession(request: Request): SQL {
  return eq(
    operatorSessions.tokenHash,
    hashSecret(readCookie(request, SESSION_COOKIE)),
  );
}
