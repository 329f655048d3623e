import {positionStop} from '@nightjar/domain';
import {
  insertIfAbsent,
  removeById,
  updateById,
} from '../../../utils/collections';
import {ignoreFailure} from '../../api/ApiError';
import type {
  NewRound,
  NewStop,
  Night,
  RoundChanges,
  StopChanges,
} from '../../api/generated';
import {getNightQuery} from '../../api/nights';
import {updateCachedData} from '../../api/queries';
import type {OperationDefinitions} from './types';

type StopKey = {nightId: string; stopId: string};
type RoundKey = {nightId: string; roundId: string};

export interface StopPayloads {
  createStop: {nightId: string; stop: Required<NewStop>};
  editStop: StopKey & {changes: StopChanges};
  deleteStop: StopKey;
  setOwnDrinks: StopKey & {drinks: number | null};
  createRound: StopKey & {round: NewRound};
  editRound: RoundKey & {changes: RoundChanges};
  deleteRound: RoundKey;
}

function applyOwnDrinks(
  night: Night,
  {stopId, drinks}: StopPayloads['setOwnDrinks'],
): Night {
  return {
    ...night,
    stops: updateById(night.stops, stopId, () => ({ownDrinks: drinks})),
  };
}

export const stopOperations: OperationDefinitions<StopPayloads> = {
  createStop: {
    send: ({api}, {nightId, stop}) =>
      api.request('POST /nights/{nightId}/stops', {
        path: {nightId},
        body: stop,
      }),
    applyToNight: (night, {nightId, stop}, {userId}) => ({
      ...night,
      stops: positionStop(night.stops, {
        ...stop,
        nightId,
        authorId: userId,
        ownDrinks: null,
      }),
    }),
    getCreatedIds: ({stop}) => [stop.id],
  },
  editStop: {
    send: ({api}, {stopId, changes}) =>
      api.request('PATCH /stops/{stopId}', {path: {stopId}, body: changes}),
    applyToNight(night, {stopId, changes}) {
      const stop = night.stops.find(({id}) => id === stopId);
      return stop
        ? {...night, stops: positionStop(night.stops, {...stop, ...changes})}
        : night;
    },
    getChangedIds: ({stopId}) => [stopId],
  },
  deleteStop: {
    send: ({api}, {stopId}) =>
      api
        .request('DELETE /stops/{stopId}', {path: {stopId}})
        .catch(ignoreFailure('not_found')),
    applyToNight: (night, {stopId}) => ({
      ...night,
      stops: removeById(night.stops, stopId).map((stop, order) => ({
        ...stop,
        order,
      })),
      rounds: night.rounds.filter(round => round.stopId !== stopId),
    }),
    getChangedIds: ({stopId}) => [stopId],
  },
  setOwnDrinks: {
    // The write has no revision, so the cache is updated here.
    async send(context, payload) {
      const {nightId, stopId, drinks} = payload;
      await context.api.request('PUT /stops/{stopId}/own-drinks', {
        path: {stopId},
        body: {drinks},
      });
      await updateCachedData(
        context,
        getNightQuery(context, nightId),
        night => night && applyOwnDrinks(night, payload),
      );
    },
    applyToNight: applyOwnDrinks,
    getChangedIds: ({stopId}) => [stopId],
  },
  createRound: {
    send: ({api}, {stopId, round}) =>
      api.request('POST /stops/{stopId}/rounds', {path: {stopId}, body: round}),
    applyToNight: (night, {stopId, round}, {userId}) => ({
      ...night,
      rounds: insertIfAbsent(night.rounds, {
        ...round,
        stopId,
        authorId: userId,
      }),
    }),
    getCreatedIds: ({round}) => [round.id],
    getReferencedIds: ({stopId}) => [stopId],
  },
  editRound: {
    send: ({api}, {roundId, changes}) =>
      api.request('PATCH /rounds/{roundId}', {path: {roundId}, body: changes}),
    applyToNight: (night, {roundId, changes}) => ({
      ...night,
      rounds: updateById(night.rounds, roundId, () => changes),
    }),
    getChangedIds: ({roundId}) => [roundId],
  },
  deleteRound: {
    send: ({api}, {roundId}) =>
      api
        .request('DELETE /rounds/{roundId}', {path: {roundId}})
        .catch(ignoreFailure('not_found')),
    applyToNight: (night, {roundId}) => ({
      ...night,
      rounds: removeById(night.rounds, roundId),
    }),
    getChangedIds: ({roundId}) => [roundId],
  },
};
