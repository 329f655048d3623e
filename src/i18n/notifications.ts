import {
  DAY_START_HOUR,
  getNightEndTime,
  HOUR_MS,
  type NotificationTopic,
} from '@nightjar/domain';
import type {i18n as I18n} from 'i18next';
import type {City, NightSummary} from '../services/api/generated';
import type {LocalNotification, Reminder} from '../services/device/notifier';
import type {ReceivedNotification} from '../services/session';
import {convertFromWallClock, convertToWallClock} from '../utils/cityTime';
import {formatMoney} from '../utils/formatMoney';
import {findMember} from '../utils/nights';
import type {NightScreen} from '../utils/parseLink';
import {getNightTitle} from './labels';

type Payload = ReceivedNotification['payload'];

const TARGET_SCREENS: Partial<Record<Payload['detail']['kind'], NightScreen>> =
  {
    message: 'Chat',
    late: 'Chat',
    home: 'Chat',
    homeReminder: 'Rides',
    payment: 'SettleUp',
    paymentReminder: 'SettleUp',
  };

const HOME_CHECK_DELAY_MS = 6 * HOUR_MS;
const RECAP_HOUR = 10;

export function buildNotification(
  i18n: I18n,
  {collapseKey, payload}: ReceivedNotification,
): LocalNotification {
  return {
    id: collapseKey,
    title: getNightTitle(i18n.t, payload.night),
    body: describePayload(i18n, payload),
    url: getTargetUrl(payload),
  };
}

/** The reminders of one night, which the phone shows even while the app is closed. Some may be in the past. */
export function buildReminders(
  {t}: I18n,
  night: NightSummary,
  city: City,
  user: {id: string; mutedTopics: NotificationTopic[]},
): Reminder[] {
  const member = findMember(night, user.id);
  if (
    member === undefined ||
    member.rsvp === 'cant' ||
    night.state === 'cancelled' ||
    user.mutedTopics.includes('reminders')
  ) {
    return [];
  }
  const scheduledStartTime = Date.parse(night.startsAt);
  const actualStartTime = Date.parse(night.startedAt ?? night.startsAt);
  const endTime = getNightEndTime({
    startsAt: scheduledStartTime,
    endedAt: night.endedAt === null ? null : Date.parse(night.endedAt),
  });
  const nextMorning = convertToWallClock(city, actualStartTime)
    .subtract(DAY_START_HOUR, 'hour')
    .add(1, 'day')
    .startOf('day')
    .hour(RECAP_HOUR);
  const isGoing = member.rsvp === 'going';

  const candidates = [
    {
      kind: 'start',
      isEnabled: night.state === 'planning',
      time: scheduledStartTime - HOUR_MS,
      screen: undefined,
    },
    {
      kind: 'home',
      isEnabled: isGoing && member.homeAt === null,
      time: Math.min(actualStartTime + HOME_CHECK_DELAY_MS, endTime + HOUR_MS),
      screen: 'Rides',
    },
    {
      kind: 'recap',
      isEnabled: isGoing,
      time: Math.max(endTime, convertFromWallClock(city, nextMorning)),
      screen: 'Recap',
    },
  ] as const;
  return candidates
    .filter(candidate => candidate.isEnabled)
    .map(({kind, time, screen}) => ({
      id: `${night.id}:reminder:${kind}`,
      time,
      title: getNightTitle(t, night),
      body: t(`reminders.${kind}`),
      url: buildNightUrl(night.id, screen),
    }));
}

function buildNightUrl(nightId: string, screen?: NightScreen): string {
  return `nightjar://night/${nightId}${screen ? `?screen=${screen}` : ''}`;
}

function getTargetUrl({night, detail}: Payload): string {
  if (detail.kind === 'invite') {
    return 'nightjar://invites';
  }
  return detail.kind === 'bill'
    ? `${buildNightUrl(night.id)}?billId=${detail.billId}`
    : buildNightUrl(night.id, TARGET_SCREENS[detail.kind]);
}

function describePayload(
  {t, language}: I18n,
  {actor, detail}: Payload,
): string {
  const name = actor.displayName;
  switch (detail.kind) {
    case 'rsvp':
      return t(`notifications.rsvp.${detail.rsvp}`, {name});
    case 'message':
      return detail.excerpt === null
        ? t('notifications.photo', {name})
        : `${name}: ${detail.excerpt}`;
    case 'late':
      return t('chat.late', {name, minutes: detail.minutes});
    case 'home':
      return t('chat.home', {name});
    case 'cancelled':
    case 'rescheduled':
      return t(`chat.system.${detail.kind}`, {name});
    case 'payment':
    case 'paymentReminder':
      return t(`notifications.${detail.kind}`, {
        name,
        amount: formatMoney(detail.amount, detail.currency, language),
      });
    default:
      return t(`notifications.${detail.kind}`, {name});
  }
}
