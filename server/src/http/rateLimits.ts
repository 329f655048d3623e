import type {Request} from 'express';
import {RateLimiterMemory} from 'rate-limiter-flexible';
import type {Config} from '../config';
import {ApiError} from '../errors';

export interface RateLimiters {
  /** Requests and socket events together. */
  callsPerUser: RateLimiterMemory;
  /** Sized for a whole crew that signs up behind one address. */
  signInCallsPerIp: RateLimiterMemory;
  mailsPerAddress: RateLimiterMemory;
  /** Keyed by user id, or by IP address on public pages. */
  failedCodeLookups: RateLimiterMemory;
}

const MINUTE_SECONDS = 60;

export function createRateLimiters(config: Config): RateLimiters {
  const perMinute = {
    points: config.RATE_LIMIT_PER_MINUTE,
    duration: MINUTE_SECONDS,
  };
  return {
    callsPerUser: new RateLimiterMemory(perMinute),
    signInCallsPerIp: new RateLimiterMemory(perMinute),
    mailsPerAddress: new RateLimiterMemory({
      points: 10,
      duration: 15 * MINUTE_SECONDS,
    }),
    failedCodeLookups: new RateLimiterMemory({
      points: 20,
      duration: 15 * MINUTE_SECONDS,
    }),
  };
}

export function getIpAddress(request: Request): string {
  return request.ip ?? 'unknown';
}

export async function consumeRateLimit(
  limiter: RateLimiterMemory,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch {
    throw createRateLimitError(limiter);
  }
}

export function consumeSignInLimit(
  limiters: RateLimiters,
  request: Request,
): Promise<void> {
  return consumeRateLimit(limiters.signInCallsPerIp, getIpAddress(request));
}

/** Counts only the look-ups that return `undefined`, and refuses all once the limit is spent. */
export async function limitFailedLookups<Row>(
  limiter: RateLimiterMemory,
  key: string,
  findRow: () => Row | undefined,
): Promise<Row | undefined> {
  const usage = await limiter.get(key);
  if (usage?.remainingPoints === 0) {
    throw createRateLimitError(limiter);
  }
  const row = findRow();
  if (row === undefined) {
    await consumeRateLimit(limiter, key);
  }
  return row;
}

function createRateLimitError(limiter: RateLimiterMemory): ApiError {
  return new ApiError(
    'rate_limited',
    `limit of ${limiter.points} calls in ${limiter.duration} seconds exceeded`,
  );
}
