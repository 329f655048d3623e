import type {Socket} from 'socket.io';
import type {Dependencies, Session} from '../../context';
import {instantInputSchema} from '../../http/schemas';
import {getSessionRoom} from '../../realtime/realtime';
import {formatInstant} from '../../time';
import {
  findDevice,
  listNotifications,
  NOTIFICATION_LIFETIME_MS,
  updatePushToken,
  upsertNotifications,
} from './queries';
import {
  notificationEvent,
  pushPayloadSchema,
  type Notification,
  type PushPayload,
} from './schemas';

export interface PushService {
  register(token: string, session: Session): Promise<void>;
  send(userId: string, payload: PushPayload): Promise<void>;
}

type PushDependencies = Pick<
  Dependencies,
  'db' | 'commitQueue' | 'clock' | 'realtime'
>;

interface QueuedBroadcast {
  /** Grows until the write runs. */
  userIds: string[];
  completion: Promise<void>;
}

const getPushRoom = (userId: string): string => `push:${userId}`;

/** Stores each notification and delivers it to the user's registered devices over Socket.IO. */
export function createSocketPushService({
  db,
  commitQueue,
  clock,
  realtime,
}: PushDependencies): PushService {
  // A night's members are sent the same payload object, so they share one write and one broadcast.
  const queuedBroadcasts = new WeakMap<PushPayload, QueuedBroadcast>();

  async function broadcastNotification(
    userIds: string[],
    payload: PushPayload,
  ): Promise<void> {
    const collapseKey = getCollapseKey(payload);
    const createdAt = clock.now();
    await commitQueue.enqueueWrite(() => {
      queuedBroadcasts.delete(payload);
      upsertNotifications(db, userIds, {
        collapseKey,
        createdAt,
        actorId: payload.actor.userId,
        payload: JSON.stringify(payload),
      });
    });
    const notification: Notification = {
      collapseKey,
      createdAt: formatInstant(createdAt),
      payload,
    };
    realtime.socketServer
      .to(userIds.map(getPushRoom))
      .emit(notificationEvent.name, notification);
  }

  return {
    async register(token, {sessionId, userId}) {
      await commitQueue.enqueueWrite(() =>
        updatePushToken(db, sessionId, token),
      );
      realtime.socketServer
        .in(getSessionRoom(sessionId))
        .socketsJoin(getPushRoom(userId));
    },

    send(userId, payload) {
      const queuedBroadcast = queuedBroadcasts.get(payload);
      if (queuedBroadcast !== undefined) {
        queuedBroadcast.userIds.push(userId);
        return queuedBroadcast.completion;
      }
      const userIds = [userId];
      const completion = broadcastNotification(userIds, payload);
      queuedBroadcasts.set(payload, {userIds, completion});
      return completion;
    },
  };
}

/** Subscribes a registered device and sends it the unexpired notifications that it missed. */
export function connectDevice(
  {db, clock}: PushDependencies,
  socket: Socket,
  {sessionId, userId}: Session,
): void {
  const device = findDevice(db, sessionId);
  if (!device?.pushToken) {
    return;
  }
  void socket.join(getPushRoom(userId));
  const notifiedAt =
    instantInputSchema.safeParse(socket.handshake.auth.notifiedAt).data ??
    device.createdAt;
  for (const row of listNotifications(
    db,
    userId,
    Math.max(notifiedAt, clock.now() - NOTIFICATION_LIFETIME_MS),
  )) {
    const notification: Notification = {
      collapseKey: row.collapseKey,
      createdAt: formatInstant(row.createdAt),
      payload: pushPayloadSchema.parse(JSON.parse(row.payload)),
    };
    socket.emit(notificationEvent.name, notification);
  }
}

/** Messages collapse per night; the other kinds per night and actor. */
function getCollapseKey({night, actor, detail}: PushPayload): string {
  const key = `${night.id}:${detail.kind}`;
  return detail.kind === 'message' ? key : `${key}:${actor.userId}`;
}
