import {isAdult, MINIMUM_AGE} from '@nightjar/domain';
import {randomUUID} from 'node:crypto';
import type {AppContext} from '../../context';
import {runTransaction} from '../../db/transactions';
import {ApiError} from '../../errors';
import {dayjs} from '../../time';
import {findUserByEmail, insertUser} from '../users/queries';
import {consumeCode, sendCode} from './codes';
import type {
  AgeCheck,
  CodeVerification,
  MagicLinkRequest,
  SignIn,
} from './schemas';
import {createSession} from './sessions';

export function requireAdult(
  {birthDate, timeZone}: AgeCheck,
  now: number,
): void {
  const currentDate = dayjs(now).tz(timeZone).format('YYYY-MM-DD');
  if (!isAdult(birthDate, currentDate)) {
    throw new ApiError(
      'under_age',
      `birthDate is less than ${MINIMUM_AGE} years before ${currentDate}`,
      'birthDate',
    );
  }
}

export async function sendMagicLink(
  context: AppContext,
  request: MagicLinkRequest,
): Promise<void> {
  requireAdult(request, context.clock.now());
  await sendCode(
    context,
    {email: request.email, birthDate: request.birthDate, purpose: 'app'},
    '/sign-in',
  );
}

/** Creates the account on its first sign-in. */
export async function signInWithCode(
  context: AppContext,
  {email, code}: CodeVerification,
): Promise<SignIn> {
  const signIn = await runTransaction(context, transaction => {
    const {db, now} = transaction;
    const codeRow = consumeCode(transaction, {email, code, purpose: 'app'});
    if (codeRow === undefined) {
      return undefined;
    }
    const user =
      findUserByEmail(db, email) ??
      insertUser(db, {
        id: randomUUID(),
        email,
        birthDate: codeRow.birthDate,
        createdAt: now,
      });
    return createSession(transaction, user);
  });
  if (signIn === undefined) {
    throw new ApiError(
      'invalid_code',
      'code is wrong, used or expired',
      'code',
    );
  }
  return signIn;
}
