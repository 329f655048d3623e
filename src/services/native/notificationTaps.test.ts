import notifee, {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {observeNotificationTaps} from './notificationTaps';

jest.mock('@notifee/react-native', () => ({
  EventType: {DISMISSED: 0, PRESS: 1, DELIVERED: 3},
  getInitialNotification: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));

const NIGHT_URL = 'nightjar://night/1';
const notification = {id: 'start', data: {url: NIGHT_URL}};

let subscribeToTaps;

function emitEvent(source, type = EventType.PRESS) {
  const [handleEvent] = notifee[source].mock.lastCall;
  handleEvent({type, detail: {notification}});
}

async function collectTaps() {
  const urls = [];
  subscribeToTaps(url => urls.push(url));
  await jest.advanceTimersByTimeAsync(0);
  return urls;
}

beforeEach(() => {
  jest.useFakeTimers();
  notifee.getInitialNotification.mockResolvedValue(null);
  subscribeToTaps = observeNotificationTaps();
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a press from %s',
  async source => {
    const urls = await collectTaps();
    emitEvent(source);
    expect(urls).toEqual([NIGHT_URL]);
  },
);

it.each(['DISMISSED', 'DELIVERED'])('ignores the %s event', async name => {
  const urls = await collectTaps();
  emitEvent('onForegroundEvent', EventType[name]);
  expect(urls).toEqual([]);
});

it('delivers an earlier tap to the first subscriber only', async () => {
  emitEvent('onBackgroundEvent');
  expect(await collectTaps()).toEqual([NIGHT_URL]);
  expect(await collectTaps()).toEqual([]);
});

it('reads the initial notification on Android only', async () => {
  notifee.getInitialNotification.mockResolvedValue({notification});
  expect(await collectTaps()).toEqual(
    Platform.select({ios: [], android: [NIGHT_URL]}),
  );
});

it('reports the launching tap once when it also arrives as an event', async () => {
  notifee.getInitialNotification.mockResolvedValue({notification});
  const urls = await collectTaps();
  emitEvent('onForegroundEvent');
  expect(urls).toEqual([NIGHT_URL]);
});

it('reports a later tap with the same link', async () => {
  const urls = await collectTaps();
  emitEvent('onForegroundEvent');
  jest.advanceTimersByTime(3000);
  emitEvent('onForegroundEvent');
  expect(urls).toEqual([NIGHT_URL, NIGHT_URL]);
});

it('stops reporting after unsubscription', () => {
  const listener = jest.fn();
  const unsubscribe = subscribeToTaps(listener);
  unsubscribe();
  emitEvent('onForegroundEvent');
  expect(listener).not.toHaveBeenCalled();
});
