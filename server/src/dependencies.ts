import type {Config} from './config';
import type {Clock, Dependencies} from './context';
import {createCommitQueue} from './db/commitQueue';
import {openDatabase} from './db/connection';
import {createLogger} from './logger';
import {createSmtpMailer} from './mail/mailer';
import {createAppleClient, type AppleClient} from './modules/auth/appleClient';
import {createSocketPushService} from './modules/notifications/pushService';
import {Realtime} from './realtime/realtime';

/** Builds the production dependencies. The dev entry point and the tests replace some of them. */
export function createDependencies(
  config: Config,
  clock: Clock = Date,
): Dependencies {
  const db = openDatabase(config.DATA_DIRECTORY);
  const commitQueue = createCommitQueue(db);
  const realtime = new Realtime();
  return {
    config,
    db,
    commitQueue,
    clock,
    realtime,
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config),
    appleClient: createConfiguredAppleClient(config),
    pushService: createSocketPushService({db, commitQueue, clock, realtime}),
  };
}

function createConfiguredAppleClient(config: Config): AppleClient | null {
  const {
    IOS_BUNDLE_ID: clientId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
  } = config;
  return teamId && keyId && privateKey
    ? createAppleClient({clientId, teamId, keyId, privateKey})
    : null;
}
