import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {Notifier} from '../device/notifier';

/** Android can report the tap that launched the app both as an event and as the initial notification. */
const DUPLICATE_WINDOW_MS = 3000;

/** Registers Notifee's event handlers. A tap without a subscriber is kept for the next one. */
export function observeNotificationTaps(): Notifier['subscribeToTaps'] {
  const listeners = new Set<(url: string) => void>();
  let pendingUrl: string | undefined;
  let lastTap: {url: string; time: number} | undefined;
  // iOS reports the launching tap as an event.
  let shouldReadInitialNotification = Platform.OS === 'android';

  function reportTap(notification: Notification | undefined): void {
    const url = notification?.data?.url;
    const time = Date.now();
    if (
      typeof url !== 'string' ||
      (url === lastTap?.url && time - lastTap.time < DUPLICATE_WINDOW_MS)
    ) {
      return;
    }
    lastTap = {url, time};
    pendingUrl = listeners.size === 0 ? url : undefined;
    listeners.forEach(listener => listener(url));
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    if (pendingUrl !== undefined) {
      listener(pendingUrl);
    } else if (shouldReadInitialNotification) {
      notifee
        .getInitialNotification()
        .then(initial => reportTap(initial?.notification));
    }
    pendingUrl = undefined;
    shouldReadInitialNotification = false;
    return () => {
      listeners.delete(listener);
    };
  };
}
