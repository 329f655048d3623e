import notifee, {
  AlarmType,
  AndroidImportance,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {displayName} from '../../../app.json';
import {COLORS} from '../../theme/colors';
import type {LocalNotification, Notifier, Reminder} from '../device/notifier';
import {observeNotificationTaps} from './notificationTaps';

const CHANNEL_ID = 'default';

/** Android keeps 50 pending triggers and iOS 64. */
const MAX_REMINDER_COUNT = 50;

/** Notifee throws on a past timestamp, and iOS truncates timestamps to whole seconds. */
const MIN_LEAD_TIME_MS = 2000;

/** Call it once, outside any component: Notifee needs its background handler at start-up. */
export function createNotifier(): Notifier {
  let lastTask = Promise.resolve();

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    lastTask = lastTask.then(task, task);
    return lastTask;
  }

  return {
    show: notification => enqueueTask(() => showNotification(notification)),
    replaceReminders: reminders =>
      enqueueTask(() => replaceReminders(reminders)),
    clear: () => enqueueTask(() => notifee.cancelAllNotifications()),
    subscribeToTaps: observeNotificationTaps(),
  };
}

async function showNotification(
  notification: LocalNotification,
): Promise<void> {
  await createChannel();
  await notifee.displayNotification(buildNotification(notification));
}

async function replaceReminders(reminders: Reminder[]): Promise<void> {
  const upcomingReminders = reminders
    .filter(reminder => reminder.time >= Date.now() + MIN_LEAD_TIME_MS)
    .sort((left, right) => left.time - right.time)
    .slice(0, MAX_REMINDER_COUNT);
  const upcomingIds = new Set(upcomingReminders.map(reminder => reminder.id));
  const scheduledIds = await notifee.getTriggerNotificationIds();
  await Promise.all(
    scheduledIds
      .filter(id => !upcomingIds.has(id))
      .map(id => notifee.cancelTriggerNotification(id)),
  );
  await createChannel();
  await Promise.all(upcomingReminders.map(scheduleReminder));
}

async function scheduleReminder(reminder: Reminder): Promise<void> {
  await notifee.createTriggerNotification(buildNotification(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.time,
    // Android 14 denies exact alarms by default, and Notifee then schedules nothing.
    alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
  });
}

/** Idempotent on Android and a no-op on iOS. */
async function createChannel(): Promise<void> {
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: displayName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
}

function buildNotification({
  id,
  title,
  body,
  url,
}: LocalNotification): Notification {
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    data: {url},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: COLORS.light.accentText,
      // Without a press action, a tap does not open the app.
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

/** On Android, Notifee parses the title and the body as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('\n', '<br>')
    : text;
}
