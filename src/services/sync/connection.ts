import {io} from 'socket.io-client';
import {REQUEST_TIMEOUT_MS} from '../../config/network';
import {ApiError} from '../api/ApiError';
import type {ClientEvents, ServerEvents} from '../api/generated';
import {Store} from '../storage/Store';

/** `unreachable` means that the last connection attempt failed. */
export type ConnectionStatus = 'connected' | 'disconnected' | 'unreachable';

export interface ConnectionOptions {
  /** Called for each handshake. */
  getAuth: () => {token: string; notifiedAt?: string};
  onUnauthorized: () => void;
}

export interface Connection {
  status: Store<ConnectionStatus>;
  connect(): void;
  disconnect(): void;
  /** Resolves with the acknowledgement, or rejects with an `ApiError`. */
  emit<Name extends keyof ClientEvents>(
    name: Name,
    payload: ClientEvents[Name]['payload'],
  ): Promise<ClientEvents[Name]['acknowledgement']>;
  on<Name extends keyof ServerEvents>(
    name: Name,
    listener: (payload: ServerEvents[Name]) => void,
  ): void;
}

const HANDSHAKE_RETRY_MS = 5000;

export function createSocketConnection(
  url: string,
  {getAuth, onUnauthorized}: ConnectionOptions,
): Connection {
  const status = new Store<ConnectionStatus>('disconnected');
  const socket = io(url, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    timeout: REQUEST_TIMEOUT_MS,
    auth: sendAuth => sendAuth(getAuth()),
  });

  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function connect(): void {
    clearTimeout(retryTimer);
    // A second handshake on one transport makes the server close it.
    if (!socket.active) {
      socket.connect();
    }
  }

  socket.on('connect', () => status.setValue('connected'));
  socket.on('connect_error', error => {
    status.setValue('unreachable');
    if (error.message === 'unauthorized') {
      onUnauthorized();
    } else if (!socket.active) {
      // Socket.IO does not retry a handshake that the server refused.
      retryTimer = setTimeout(connect, HANDSHAKE_RETRY_MS);
    }
  });
  socket.on('disconnect', reason => {
    status.setValue('disconnected');
    // The server disconnects a revoked session; the next handshake confirms it.
    if (reason === 'io server disconnect') {
      socket.connect();
    }
  });

  function handleLostAcknowledgement(error: Error): never {
    // A half-open connection would otherwise last until the 45-second ping timeout.
    if (socket.connected) {
      socket.disconnect().connect();
    }
    throw new ApiError('network_error', null, error.message);
  }

  return {
    status,
    connect,
    disconnect() {
      clearTimeout(retryTimer);
      socket.disconnect();
    },
    on: (name, listener) => socket.on<string>(name, listener),
    async emit(name, payload) {
      // The outbox resends, so Socket.IO's own offline buffer is not used.
      if (!socket.connected) {
        throw new ApiError('network_error', null, 'socket is not connected');
      }
      const result = await socket
        .timeout(REQUEST_TIMEOUT_MS)
        .emitWithAck<string>(name, payload)
        .catch(handleLostAcknowledgement);
      if (result.error) {
        throw new ApiError(
          result.error.code,
          result.status,
          result.error.message,
        );
      }
      return result;
    },
  };
}
