import {
  convertFromWallClock,
  convertToWallClock,
  type TimeZoneRules,
} from './cityTime';

interface EventTimes {
  startsAt: string;
  endsAt: string | null;
}

const ALL_DAY_START_HOUR = 18;

/** Listings without a time run from one local midnight to another. */
export function isAllDay(
  {startsAt, endsAt}: EventTimes,
  city: TimeZoneRules,
): boolean {
  return [startsAt, endsAt].every(
    instant =>
      instant !== null &&
      convertToWallClock(city, instant).format('HH:mm') === '00:00',
  );
}

/** When a night that is planned around `event` starts by default. */
export function getSuggestedStart(
  event: EventTimes,
  city: TimeZoneRules,
): number {
  return isAllDay(event, city)
    ? convertFromWallClock(
        city,
        convertToWallClock(city, event.startsAt).hour(ALL_DAY_START_HOUR),
      )
    : Date.parse(event.startsAt);
}
