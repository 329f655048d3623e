import {focusManager, onlineManager} from '@tanstack/react-query';
import type {QuerySource} from '../api/queries';
import type {Clock, DeviceStatus, Unsubscribe} from '../device/system';
import type {Store} from '../storage/Store';
import {trackAcknowledgements} from './acknowledgements';
import {catchUpChats, listenToChatEvents} from './chatSync';
import type {Connection} from './connection';
import {catchUpNights, listenToNightEvents} from './nightSync';
import type {Outbox} from './Outbox';

export interface SyncContext extends QuerySource {
  userId: string;
  connection: Connection;
  outbox: Outbox;
  isOnline: Store<boolean>;
}

const CATCH_UP_RETRY_MS = 5000;
const SYNCED_RESOURCES = ['night', 'messages'];

/** Keeps the socket, the outbox and the caches in step with the network and the app's state. */
export function startSync(
  context: SyncContext,
  deviceStatus: DeviceStatus,
  clock: Clock,
): Unsubscribe {
  const {connection, outbox, queryClient, isOnline} = context;
  const acknowledgements = trackAcknowledgements(context, outbox);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const isConnected = (): boolean =>
    connection.status.getValue() === 'connected';

  async function catchUp(): Promise<void> {
    acknowledgements.refreshCaches();
    try {
      await catchUpNights(context, clock.now());
      catchUpChats(context);
    } catch {
      scheduleCatchUp();
    }
  }

  /** A request can fail while the socket stays up, and then no reconnection would repair the cache. */
  function scheduleCatchUp(): void {
    clearTimeout(retryTimer);
    if (isConnected()) {
      retryTimer = setTimeout(catchUp, CATCH_UP_RETRY_MS);
    }
  }

  function handleConnectionChange(): void {
    if (isConnected()) {
      outbox.resume();
      queryClient.invalidateQueries(undefined, {cancelRefetch: false});
      catchUp();
    }
  }

  function handleNetworkChange(hasNetwork: boolean): void {
    isOnline.setValue(hasNetwork);
    onlineManager.setOnline(hasNetwork);
    if (hasNetwork) {
      connection.connect();
      outbox.resume();
    } else {
      outbox.pause();
      connection.disconnect();
    }
  }

  function handleForegroundChange(isForeground: boolean): void {
    focusManager.setFocused(isForeground);
    if (!isForeground) {
      outbox.endUndoPeriods();
    } else if (isOnline.getValue()) {
      connection.connect();
      handleConnectionChange();
    }
  }

  listenToNightEvents(context, connection);
  listenToChatEvents(context, connection, context.userId);
  const subscriptions = [
    acknowledgements.unsubscribe,
    queryClient.getQueryCache().subscribe(event => {
      if (
        event.type === 'updated' &&
        event.action.type === 'error' &&
        SYNCED_RESOURCES.includes(event.query.queryKey[0])
      ) {
        scheduleCatchUp();
      }
    }),
    connection.status.subscribe(handleConnectionChange),
    deviceStatus.subscribeToNetwork(handleNetworkChange),
    deviceStatus.subscribeToForeground(handleForegroundChange),
  ];

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(retryTimer);
    outbox.close();
    connection.disconnect();
  };
}
