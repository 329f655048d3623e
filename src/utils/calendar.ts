import {HOUR_MS} from '@nightjar/domain';
import createCalendar from 'ical-generator';
import type {Place} from './stops';
import {getDestination} from './travelLinks';

const ENTRY_DURATION_MS = 4 * HOUR_MS;

interface CalendarNight {
  id: string;
  revision: number;
  startsAt: string;
  stops: Place[];
}

/** An iCalendar file. Adding it again after an edit updates the same entry. */
export function buildCalendarFile(
  {id, revision, startsAt, stops: [firstStop]}: CalendarNight,
  title: string,
): string {
  const calendar = createCalendar({prodId: '//Nightjar//App//EN'});
  calendar.createEvent({
    id,
    sequence: revision,
    summary: title,
    start: new Date(startsAt),
    end: new Date(Date.parse(startsAt) + ENTRY_DURATION_MS),
    location: firstStop && getDestination(firstStop).label,
    url: `nightjar://night/${id}`,
  });
  return calendar.toString();
}
