import {LIMITS} from '@nightjar/domain';
import {Server} from 'socket.io';
import type {z} from 'zod';

export interface ServerEvent<Payload extends z.ZodType = z.ZodType> {
  name: string;
  payload: Payload;
}

export const getNightRoom = (nightId: string): string => `night:${nightId}`;
export const getUserRoom = (userId: string): string => `user:${userId}`;
export const getSessionRoom = (sessionId: string): string =>
  `session:${sessionId}`;

/** Addresses connected devices by night, user or session. */
export class Realtime {
  readonly socketServer = new Server({
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBodyBytes,
  });

  emitToNight<Payload extends z.ZodType>(
    nightId: string,
    event: ServerEvent<Payload>,
    payload: z.output<Payload>,
    excludedUserIds: Iterable<string> = [],
  ): void {
    this.socketServer
      .to(getNightRoom(nightId))
      .except(Array.from(excludedUserIds, getUserRoom))
      .emit(event.name, payload);
  }

  emitToUser<Payload extends z.ZodType>(
    userId: string,
    event: ServerEvent<Payload>,
    payload: z.output<Payload>,
  ): void {
    this.socketServer.to(getUserRoom(userId)).emit(event.name, payload);
  }

  joinNight(userId: string, nightId: string): void {
    this.socketServer
      .in(getUserRoom(userId))
      .socketsJoin(getNightRoom(nightId));
  }

  leaveNight(userId: string, nightId: string): void {
    this.socketServer
      .in(getUserRoom(userId))
      .socketsLeave(getNightRoom(nightId));
  }

  disconnectSession(sessionId: string): void {
    this.socketServer.in(getSessionRoom(sessionId)).disconnectSockets(true);
  }

  disconnectUser(userId: string): void {
    this.socketServer.in(getUserRoom(userId)).disconnectSockets(true);
  }
}
