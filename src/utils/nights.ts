import {getNightState, type NightState, type Rsvp} from '@nightjar/domain';

interface NightInstants {
  startsAt: string;
  startedAt: string | null;
  endedAt: string | null;
  cancelledAt: string | null;
}

function parseInstant(instant: string | null): number | null {
  return instant === null ? null : Date.parse(instant);
}

/** A snapshot's own `state` goes stale as the clock advances. */
export function getCurrentState(night: NightInstants, now: number): NightState {
  return getNightState(
    {
      startsAt: Date.parse(night.startsAt),
      startedAt: parseInstant(night.startedAt),
      endedAt: parseInstant(night.endedAt),
      cancelledAt: parseInstant(night.cancelledAt),
    },
    now,
  );
}

export function findMember<Member extends {userId: string}>(
  night: {members: Member[]},
  userId: string,
): Member | undefined {
  return night.members.find(member => member.userId === userId);
}

export function listGoingMembers<Member extends {rsvp: Rsvp}>(night: {
  members: Member[];
}): Member[] {
  return night.members.filter(member => member.rsvp === 'going');
}

export function getUserIds(persons: {userId: string}[]): string[] {
  return persons.map(person => person.userId);
}

export function sortUserFirst<Row extends {userId: string}>(
  rows: Row[],
  userId: string,
): Row[] {
  return [...rows].sort(
    (left, right) =>
      Number(right.userId === userId) - Number(left.userId === userId),
  );
}
