import {formatCode, MINUTE_MS} from '@nightjar/domain';
import {and, eq, gt, lt, lte, sql} from 'drizzle-orm';
import type {AppContext, TransactionContext} from '../../context';
import type {Db} from '../../db/connection';
import {signInCodes, type SignInCodeRow} from '../../db/schema/auth';
import {runTransaction} from '../../db/transactions';
import {ApiError} from '../../errors';
import {consumeRateLimit} from '../../http/rateLimits';
import {buildCodeMail} from '../../mail/codeMail';
import {generateCode, hashSecret} from '../../secrets';

const CODE_LIFETIME_MINUTES = 15;
const MAX_FAILED_ATTEMPTS = 5;

type CodeRequest = Pick<SignInCodeRow, 'email' | 'purpose' | 'birthDate'>;
type CodeAttempt = Pick<SignInCodeRow, 'email' | 'purpose'> & {code: string};

/** Stores a single-use code and mails it, both typeable and as a link to `linkPath`. */
export async function sendCode(
  context: AppContext,
  request: CodeRequest,
  linkPath: string,
): Promise<void> {
  const {email, purpose} = request;
  await consumeRateLimit(context.rateLimiters.mailsPerAddress, email);
  const code = generateCode();
  await runTransaction(context, ({db, now}) =>
    db
      .insert(signInCodes)
      .values({
        ...request,
        codeHash: hashSecret(code),
        expiresAt: now + CODE_LIFETIME_MINUTES * MINUTE_MS,
      })
      .run(),
  );

  const url = `${context.config.PUBLIC_URL}${linkPath}?${new URLSearchParams({email, code}).toString()}`;
  const mail = buildCodeMail({
    email,
    purpose,
    url,
    code: formatCode(code),
    lifetimeMinutes: CODE_LIFETIME_MINUTES,
  });
  try {
    await context.mailer.sendMail(mail);
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its code is logged.
    context.logger.error(
      {
        smtpError:
          error instanceof Error && 'code' in error ? error.code : null,
      },
      'sending mail failed',
    );
    throw new ApiError(
      'mail_unavailable',
      'the SMTP server did not accept the mail',
    );
  }
}

/**
 * Returns the matching row and invalidates the address's other codes.
 * A wrong code returns `undefined` instead of throwing, so that the failed attempt commits.
 */
export function consumeCode(
  {db, now}: TransactionContext,
  {email, purpose, code}: CodeAttempt,
): SignInCodeRow | undefined {
  const isForAddress = and(
    eq(signInCodes.email, email),
    eq(signInCodes.purpose, purpose),
  );
  const row = db
    .select()
    .from(signInCodes)
    .where(
      and(
        isForAddress,
        eq(signInCodes.codeHash, hashSecret(code)),
        gt(signInCodes.expiresAt, now),
        lt(signInCodes.failedAttemptCount, MAX_FAILED_ATTEMPTS),
      ),
    )
    .get();
  if (row === undefined) {
    db.update(signInCodes)
      .set({failedAttemptCount: sql`${signInCodes.failedAttemptCount} + 1`})
      .where(isForAddress)
      .run();
  } else {
    db.delete(signInCodes).where(isForAddress).run();
  }
  return row;
}

export function deleteExpiredCodes(db: Db, now: number): void {
  db.delete(signInCodes).where(lte(signInCodes.expiresAt, now)).run();
}
