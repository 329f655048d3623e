import type {Socket} from 'socket.io';
import type {AppContext, Session} from '../context';
import {requireSession} from '../http/authentication';
import {convertToApiError} from '../http/errorHandler';
import {consumeRateLimit} from '../http/rateLimits';
import {listActiveNightIds} from '../modules/memberships/queries';
import {connectDevice} from '../modules/notifications/pushService';
import {mergeObjects} from '../objects';
import type {ClientEvent} from './defineClientEvent';
import {getNightRoom, getSessionRoom, getUserRoom} from './realtime';

type Acknowledge = (result: unknown) => void;

export function acceptConnections(
  context: AppContext,
  clientEvents: ClientEvent[],
): void {
  const {socketServer} = context.realtime;
  const eventsByName = new Map(clientEvents.map(event => [event.name, event]));

  // Socket.IO's memory guide: the handshake's HTTP request would otherwise live as long as the socket.
  socketServer.engine.on('connection', (connection: {request: unknown}) => {
    connection.request = null;
  });

  socketServer.use((socket, next) => {
    try {
      socket.data = requireSession(context, socket.handshake.auth.token);
      next();
    } catch (error) {
      next(new Error(convertToApiError(error, context.logger).code));
    }
  });

  socketServer.on('connection', socket => {
    const session = socket.data as Session;
    joinRooms(context, socket, session);
    socket.onAny((name: string, ...eventArguments: unknown[]) => {
      const event = eventsByName.get(name);
      if (event !== undefined) {
        const acknowledge = eventArguments.find(isAcknowledge);
        void handleEvent(context, session, event, eventArguments[0]).then(
          acknowledge,
        );
      }
    });
    connectDevice(context, socket, session);
  });
}

function joinRooms(
  {db}: AppContext,
  socket: Socket,
  {userId, sessionId}: Session,
): void {
  const nightRooms = listActiveNightIds(db, userId).map(getNightRoom);
  void socket.join([
    getUserRoom(userId),
    getSessionRoom(sessionId),
    ...nightRooms,
  ]);
}

/** Resolves with the acknowledgement. A failure has the body and status of the HTTP error. */
async function handleEvent(
  context: AppContext,
  session: Session,
  event: ClientEvent,
  payload: unknown,
): Promise<unknown> {
  try {
    await consumeRateLimit(context.rateLimiters.callsPerUser, session.userId);
    return await event.respond(mergeObjects(context, session), payload);
  } catch (error) {
    const apiError = convertToApiError(error, context.logger);
    return {...apiError.toBody(), status: apiError.status};
  }
}

function isAcknowledge(value: unknown): value is Acknowledge {
  return typeof value === 'function';
}
