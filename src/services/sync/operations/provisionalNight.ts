import type {Member, Night, Person} from '../../api/generated';

type RequiredFields = Pick<
  Night,
  'id' | 'hostId' | 'city' | 'startsAt' | 'members'
>;

export function buildProvisionalNight(
  fields: RequiredFields & Partial<Night>,
): Night {
  return {
    revision: 0,
    title: '',
    window: 'custom',
    state: 'planning',
    eventId: null,
    startedAt: null,
    endedAt: null,
    cancelledAt: null,
    formerMembers: [],
    invitedUserIds: [],
    guests: [],
    stops: [],
    rounds: [],
    unreadCount: 0,
    bills: [],
    payments: [],
    transfers: [],
    ...fields,
  };
}

export function buildMember(
  person: Person,
  role: Member['role'],
  rsvp: Member['rsvp'],
): Member {
  return {
    ...person,
    role,
    rsvp,
    lateMinutes: null,
    homeAt: null,
    paymentHandles: {},
  };
}
