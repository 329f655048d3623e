import {ApiError} from '../api/ApiError';

const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;
const MAX_SERVER_ERRORS = 5;

/** 401 is included because the outbox is kept for the same user's next sign-in. */
const TRANSIENT_STATUSES = [null, 401, 429, 502, 503, 504];

/** Takes an operation's errors, oldest first. Returns null when the operation has failed for good. */
export function getRetryDelayMs(errors: unknown[]): number | null {
  const statuses = errors.map(error =>
    error instanceof ApiError ? error.status : undefined,
  );
  const lastStatus = statuses.at(-1);
  const serverErrorCount = statuses
    .slice(-MAX_SERVER_ERRORS)
    .filter(status => status === 500).length;
  const isRetryable =
    lastStatus === 500
      ? serverErrorCount < MAX_SERVER_ERRORS
      : TRANSIENT_STATUSES.some(status => status === lastStatus);
  if (!isRetryable) {
    return null;
  }
  const delayMs = Math.min(
    BASE_DELAY_MS * 2 ** (errors.length - 1),
    MAX_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}
