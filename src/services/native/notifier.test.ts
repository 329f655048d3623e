import notifee from '@notifee/react-native';
import {Platform} from 'react-native';
import {createNotifier} from './notifier';

jest.mock('@notifee/react-native', () => ({
  AlarmType: {SET_AND_ALLOW_WHILE_IDLE: 1},
  AndroidImportance: {HIGH: 4},
  TriggerType: {TIMESTAMP: 0},
  cancelAllNotifications: jest.fn(),
  cancelTriggerNotification: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  displayNotification: jest.fn(),
  getTriggerNotificationIds: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const NOW = 1_800_000_000_000;
const NOTIFICATION = {
  id: 'start',
  title: 'Friday',
  body: 'Starts soon',
  url: 'nightjar://night/1',
};

let triggers;
let notifier;

function buildReminder(id, delayMs = 60_000) {
  return {...NOTIFICATION, id, time: NOW + delayMs};
}

beforeEach(() => {
  jest.useFakeTimers({now: NOW});
  triggers = new Map();
  notifee.createTriggerNotification.mockImplementation(async ({id}, trigger) =>
    triggers.set(id, trigger),
  );
  notifee.cancelTriggerNotification.mockImplementation(async id =>
    triggers.delete(id),
  );
  notifee.cancelAllNotifications.mockImplementation(async () =>
    triggers.clear(),
  );
  notifee.getTriggerNotificationIds.mockImplementation(async () => [
    ...triggers.keys(),
  ]);
  notifier = createNotifier();
});

it('creates the channel for a notification', async () => {
  await notifier.show(NOTIFICATION);
  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
    id: 'default',
    name: 'Nightjar',
  });
});

it('shows a notification with its link, small icon and press action', async () => {
  await notifier.show(NOTIFICATION);
  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'start',
    title: 'Friday',
    body: 'Starts soon',
    data: {url: 'nightjar://night/1'},
    android: {
      channelId: 'default',
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
  });
});

it('escapes markup on Android', async () => {
  await notifier.show({...NOTIFICATION, body: '<b>G&T'});
  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
    Platform.select({ios: '<b>G&T', android: '&lt;b>G&amp;T'}),
  );
});

it('schedules a reminder with an inexact alarm', async () => {
  await notifier.replaceReminders([buildReminder('start')]);
  expect(triggers.get('start')).toEqual({
    type: 0,
    timestamp: 1_800_000_060_000,
    alarmManager: {type: 1},
  });
});

it('skips reminders that are not in the future', async () => {
  await notifier.replaceReminders([
    buildReminder('past', -1),
    buildReminder('now', 0),
    buildReminder('future'),
  ]);
  expect([...triggers.keys()]).toEqual(['future']);
});

it('keeps the 50 earliest reminders', async () => {
  const earlierReminders = Array.from({length: 50}, (_, index) =>
    buildReminder(`earlier-${index}`),
  );
  await notifier.replaceReminders([
    buildReminder('latest', 120_000),
    ...earlierReminders,
  ]);
  expect(triggers.size).toBe(50);
  expect(triggers.has('latest')).toBe(false);
});

it('applies concurrent replacements in call order', async () => {
  await Promise.all([
    notifier.replaceReminders([buildReminder('first')]),
    notifier.replaceReminders([buildReminder('second')]),
  ]);
  expect([...triggers.keys()]).toEqual(['second']);
});

it('clears a reminder that is still being scheduled', async () => {
  await Promise.all([
    notifier.replaceReminders([buildReminder('start')]),
    notifier.clear(),
  ]);
  expect(triggers.size).toBe(0);
});

it('continues after a failed call', async () => {
  notifee.displayNotification.mockRejectedValueOnce(
    new Error('native failure'),
  );
  await expect(notifier.show(NOTIFICATION)).rejects.toThrow('native failure');
  await notifier.replaceReminders([buildReminder('start')]);
  expect([...triggers.keys()]).toEqual(['start']);
});
