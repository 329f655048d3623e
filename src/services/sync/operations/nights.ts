import type {Rsvp} from '@nightjar/domain';
import {getRescheduledStopTime} from '@nightjar/domain';
import {ignoreFailure} from '../../api/ApiError';
import type {
  Member,
  NewNight,
  Night,
  NightChanges,
  Person,
} from '../../api/generated';
import {buildMember, buildProvisionalNight} from './provisionalNight';
import type {OperationDefinitions} from './types';

export interface NightPayloads {
  createNight: {nightId: string; fields: Omit<NewNight, 'id'>; host: Person};
  editNight: {nightId: string; changes: Omit<NightChanges, 'tappedAt'>};
  startNight: {nightId: string};
  endNight: {nightId: string};
  cancelNight: {nightId: string};
  setRsvp: {nightId: string; rsvp: Rsvp};
  removeMember: {nightId: string; userId: string};
}

/** The pending id of the user's own answer. */
export const RSVP_ROW_ID = 'rsvp';

export function updateMember(
  night: Night,
  userId: string,
  changes: Partial<Member>,
): Night {
  return {
    ...night,
    members: night.members.map(member =>
      member.userId === userId ? {...member, ...changes} : member,
    ),
  };
}

export const nightOperations: OperationDefinitions<NightPayloads> = {
  createNight: {
    send: ({api}, {nightId, fields}) =>
      api.request('POST /nights', {body: {...fields, id: nightId}}),
    createNight: ({nightId, fields, host}) =>
      buildProvisionalNight({
        ...fields,
        id: nightId,
        hostId: host.userId,
        members: [buildMember(host, 'host', 'going')],
      }),
    getCreatedIds: ({nightId}) => [nightId],
  },
  editNight: {
    send: ({api, tappedAt}, {nightId, changes}) =>
      api.request('PATCH /nights/{nightId}', {
        path: {nightId},
        body: {...changes, tappedAt},
      }),
    applyToNight(night, {changes}) {
      const shiftMs =
        Date.parse(changes.startsAt ?? night.startsAt) -
        Date.parse(night.startsAt);
      const stops = night.stops.map(stop => ({
        ...stop,
        at: new Date(getRescheduledStopTime(stop, shiftMs)).toISOString(),
      }));
      return {...night, ...changes, stops};
    },
    getChangedIds: ({nightId}) => [nightId],
  },
  startNight: {
    send: ({api, tappedAt}, path) =>
      api.request('POST /nights/{nightId}/start', {path, body: {tappedAt}}),
    applyToNight: (night, _payload, {tappedAt}) => ({
      ...night,
      startedAt: night.startedAt ?? tappedAt,
    }),
    getChangedIds: ({nightId}) => [nightId],
  },
  endNight: {
    send: ({api, tappedAt}, path) =>
      api.request('POST /nights/{nightId}/end', {path, body: {tappedAt}}),
    applyToNight: (night, _payload, {tappedAt}) => ({
      ...night,
      endedAt: night.endedAt ?? tappedAt,
    }),
    getChangedIds: ({nightId}) => [nightId],
  },
  cancelNight: {
    send: ({api, tappedAt}, path) =>
      api.request('POST /nights/{nightId}/cancel', {path, body: {tappedAt}}),
    applyToNight: (night, _payload, {tappedAt}) => ({
      ...night,
      cancelledAt: night.cancelledAt ?? tappedAt,
    }),
    getChangedIds: ({nightId}) => [nightId],
  },
  setRsvp: {
    send: ({api}, {nightId, rsvp}) =>
      api.request('PUT /nights/{nightId}/rsvp', {
        path: {nightId},
        body: {rsvp},
      }),
    applyToNight: (night, {rsvp}, {userId}) =>
      updateMember(night, userId, {rsvp}),
    getChangedIds: () => [RSVP_ROW_ID],
  },
  removeMember: {
    send: ({api}, path) =>
      api
        .request('DELETE /nights/{nightId}/members/{userId}', {path})
        .catch(ignoreFailure('not_a_member')),
    applyToNight(night, {userId}) {
      const removedMember = night.members.find(
        member => member.userId === userId,
      );
      if (removedMember === undefined) {
        return night;
      }
      return {
        ...night,
        members: night.members.filter(member => member !== removedMember),
        formerMembers: [
          ...night.formerMembers,
          {...removedMember, isDeleted: false},
        ],
      };
    },
  },
};
