import {MINUTE_MS} from '@nightjar/domain';
import type {AppContext} from './context';
import {runTransaction} from './db/transactions';
import {deleteExpiredCodes} from './modules/auth/codes';
import {deleteExpiredNotifications} from './modules/notifications/queries';

export function runIntervalJob(context: AppContext): Promise<void> {
  return runTransaction(context, ({db, now}) => {
    deleteExpiredCodes(db, now);
    deleteExpiredNotifications(db, now);
  });
}

/** Returns the function that stops the job. */
export function startIntervalJob(context: AppContext): () => void {
  const timer = setInterval(() => {
    runIntervalJob(context).catch((error: unknown) =>
      context.logger.error({err: error}, 'interval job failed'),
    );
  }, MINUTE_MS);
  return () => clearInterval(timer);
}
