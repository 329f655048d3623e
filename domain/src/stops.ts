import type {Rsvp} from './nightState';
import {NIGHT_DURATION_MS} from './nightState';

export const LATE_MINUTES = [5, 15, 30] as const;
export type LateMinutes = (typeof LATE_MINUTES)[number];

/** Instants are ISO 8601. */
export interface AttendedStop {
  at: string;
  /** Null until someone records who was there. */
  attendeeIds: string[] | null;
}

export interface Attendee {
  userId: string;
  rsvp: Rsvp;
  homeAt: string | null;
}

/** The default follows the answers, so a stop planned before anyone replied still gets its crew. */
export function getAttendeeIds(
  stop: AttendedStop,
  members: readonly Attendee[],
): string[] {
  const isOut = ({rsvp, homeAt}: Attendee): boolean =>
    rsvp === 'going' &&
    (homeAt === null || Date.parse(homeAt) > Date.parse(stop.at));
  return stop.attendeeIds ?? members.filter(isOut).map(member => member.userId);
}

/** Inserts or moves `stop` to the index in its `order`, and renumbers all stops from 0. */
export function positionStop<Stop extends {id: string; order: number}>(
  stops: readonly Stop[],
  stop: Stop,
): Stop[] {
  const orderedStops = stops.filter(other => other.id !== stop.id);
  orderedStops.splice(stop.order, 0, stop);
  return orderedStops.map((orderedStop, order) => ({...orderedStop, order}));
}

/** Stops move with their night's start. An event keeps its time, unless the night moves to another day. */
export function getRescheduledStopTime(
  stop: {at: string; eventTitle: string | null},
  shiftMs: number,
): number {
  const isFixed =
    stop.eventTitle !== null && Math.abs(shiftMs) < NIGHT_DURATION_MS;
  return Date.parse(stop.at) + (isFixed ? 0 : shiftMs);
}
