import type {ApiClient} from './api/ApiClient';
import type {Credentials} from './device/storage';
import type {Services} from './Services';
import {StorageScope} from './storage/StorageScope';
import {Store} from './storage/Store';
import {getOperationMetadata} from './sync/applyOperations';
import {
  operationDefinitions,
  type Operation,
  type OperationType,
} from './sync/operations';
import {Outbox} from './sync/Outbox';
import {loadOperations} from './sync/outboxStorage';
import {createQueryClient, restoreQueryCache} from './sync/queryCache';
import {startSync, type SyncContext} from './sync/startSync';

/** The signed-in user's client, socket, cache and outbox. */
export interface Session extends SyncContext {
  photoToken: string;
  /** Stops all activity. Stored data stays. */
  close(): void;
  /** Deletes what the server can restore. */
  deleteCache(): Promise<void>;
  /** Deletes what exists on this device only. */
  deleteLocalData(): Promise<void>;
}

export type SessionServices = Pick<
  Services,
  'backend' | 'clock' | 'deviceStatus' | 'storage'
>;

/** Restores the session from storage. It awaits no request. */
export async function openSession(
  services: SessionServices,
  {userId, token, photoToken}: Credentials,
  onUnauthorized: () => void,
): Promise<Session> {
  const {backend, clock, deviceStatus, storage} = services;
  const cacheScope = new StorageScope(storage, `user:${userId}:cache:`);
  const outboxScope = new StorageScope(storage, `user:${userId}:outbox:`);
  const queryClient = createQueryClient();
  const [stopPersisting, storedOperations] = await Promise.all([
    restoreQueryCache(queryClient, cacheScope),
    loadOperations(outboxScope),
  ]);

  const api = backend.createApiClient(token, onUnauthorized);
  const connection = backend.createConnection({
    getAuth: () => ({token}),
    onUnauthorized,
  });

  function sendOperation<Type extends OperationType>(
    operation: Operation<Type>,
  ): Promise<{revision: number} | void> {
    const idempotentApi: ApiClient = {
      ...api,
      request: (endpoint, input) => api.request(endpoint, input, operation.id),
    };
    return operationDefinitions[operation.type].send(
      {
        ...getOperationMetadata(operation, userId),
        api: idempotentApi,
        connection,
        queryClient,
      },
      operation.payload,
    );
  }

  const outbox = new Outbox(
    {scope: outboxScope, clock, sendOperation},
    storedOperations,
  );
  const context: SyncContext = {
    userId,
    api,
    connection,
    queryClient,
    outbox,
    isOnline: new Store(true),
  };
  const stopSync = startSync(context, deviceStatus, clock);

  return {
    ...context,
    photoToken,
    close() {
      stopSync();
      stopPersisting();
      queryClient.clear();
    },
    deleteCache: () => cacheScope.clear(),
    async deleteLocalData() {
      await outboxScope.clear();
    },
  };
}
