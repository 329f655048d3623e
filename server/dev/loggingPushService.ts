import type {PushService} from '../src/modules/notifications/pushService';

export function createLoggingPushService(
  delegate: PushService,
  log: (line: string) => void,
): PushService {
  return {
    register: (token, session) => delegate.register(token, session),
    send(userId, payload) {
      log(`Push to ${userId}: ${JSON.stringify(payload)}`);
      return delegate.send(userId, payload);
    },
  };
}
