import type {CityId} from '@nightjar/domain';
import type {Destination} from '../utils/travelLinks';
import type {ServerEvents} from './api/generated';
import type {Credentials} from './device/storage';
import type {Services} from './Services';
import {SettingsStore} from './storage/SettingsStore';
import {StorageScope} from './storage/StorageScope';
import {Store} from './storage/Store';
import {
  createOperationSender,
  removeQueuedPhoto,
  type UploadProgress,
} from './sync/operationSender';
import {Outbox} from './sync/Outbox';
import {loadOperations} from './sync/outboxStorage';
import {createQueryClient, restoreQueryCache} from './sync/queryCache';
import {startSync, type SyncContext} from './sync/startSync';

/** The user's settings that never leave the device. */
interface UserSettings {
  homes: Partial<Record<CityId, Destination>>;
  /** Unsent chat text, by night id. */
  drafts: Record<string, string | undefined>;
  /** `createdAt` of the latest notification that this device received. */
  notifiedAt?: string;
}

export type ReceivedNotification = ServerEvents['notification:new'];

/** The signed-in user's client, socket, cache and outbox. */
export interface Session extends SyncContext {
  photoToken: string;
  settings: SettingsStore<UserSettings>;
  uploadProgress: Store<UploadProgress>;
  /** Notifications wait here until the navigator can tell which screen is open. */
  receivedNotifications: Store<ReceivedNotification[]>;
  /** Stops all activity. Stored data stays. */
  close(): void;
  /** Deletes what the server can restore. */
  deleteCache(): Promise<void>;
  /** Deletes what exists on this device only. */
  deleteLocalData(): Promise<void>;
}

export type SessionServices = Pick<
  Services,
  'backend' | 'clock' | 'deviceStatus' | 'photoStore' | 'storage'
>;

/** Restores the session from storage. It awaits no request. */
export async function openSession(
  services: SessionServices,
  {userId, token, photoToken}: Credentials,
  onUnauthorized: () => void,
): Promise<Session> {
  const {backend, clock, deviceStatus, photoStore, storage} = services;
  const cacheScope = new StorageScope(storage, `user:${userId}:cache:`);
  const outboxScope = new StorageScope(storage, `user:${userId}:outbox:`);
  const settingsScope = new StorageScope(storage, `user:${userId}:device:`);
  const queryClient = createQueryClient();
  const [stopPersisting, storedOperations, settings] = await Promise.all([
    restoreQueryCache(queryClient, cacheScope),
    loadOperations(outboxScope),
    SettingsStore.load<UserSettings>(settingsScope, {homes: {}, drafts: {}}),
  ]);

  const api = backend.createApiClient(token, onUnauthorized);
  const connection = backend.createConnection({
    getAuth: () => ({token, notifiedAt: settings.getValue().notifiedAt}),
    onUnauthorized,
  });
  const receivedNotifications = new Store<ReceivedNotification[]>([]);
  connection.on('notification:new', notification =>
    receivedNotifications.setValue([
      ...receivedNotifications.getValue(),
      notification,
    ]),
  );

  const uploadProgress = new Store<UploadProgress>({});
  const sendOperation = createOperationSender({
    userId,
    api,
    connection,
    queryClient,
    photoStore,
    uploadProgress,
  });
  const outbox = new Outbox(
    {
      scope: outboxScope,
      clock,
      sendOperation,
      onRemove: operation => removeQueuedPhoto(photoStore, operation),
    },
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
    settings,
    uploadProgress,
    receivedNotifications,
    close() {
      stopSync();
      stopPersisting();
      queryClient.clear();
    },
    deleteCache: () => cacheScope.clear(),
    async deleteLocalData() {
      outbox.operations
        .getValue()
        .forEach(operation => removeQueuedPhoto(photoStore, operation));
      await Promise.all([outboxScope.clear(), settingsScope.clear()]);
    },
  };
}
