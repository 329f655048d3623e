import type {Logger} from 'pino';
import type {Config} from './config';
import type {CommitQueue} from './db/commitQueue';
import type {Db} from './db/connection';
import type {RateLimiters} from './http/rateLimits';
import type {Mailer} from './mail/mailer';
import type {AppleClient} from './modules/auth/appleClient';
import type {PushService} from './modules/notifications/pushService';
import type {Realtime} from './realtime/realtime';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

/** What an entry point builds and passes to `createApp`. */
export interface Dependencies {
  config: Config;
  db: Db;
  commitQueue: CommitQueue;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  realtime: Realtime;
  pushService: PushService;
  /** Null when Sign in with Apple is not configured. */
  appleClient: AppleClient | null;
}

export interface AppContext extends Dependencies {
  rateLimiters: RateLimiters;
}

export interface Session {
  sessionId: string;
  userId: string;
}

/** `userId` is the caller, on whose behalf a service acts. */
export interface UserContext extends AppContext {
  userId: string;
}

export interface SessionContext extends UserContext, Session {}

/** Available inside a transaction only. */
export interface Transaction {
  now: number;
  /** Runs `effect` once the write is durable, and never if it rolls back. */
  afterCommit: (effect: () => void) => void;
}

export interface TransactionContext extends AppContext, Transaction {}
export interface WriteContext extends UserContext, Transaction {}
