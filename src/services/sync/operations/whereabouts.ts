import type {LateMinutes} from '@nightjar/domain';
import {findMember} from '../../../utils/nights';
import type {MessageKey} from './messages';
import {updateMember} from './nights';
import {UNDO_PERIOD_MS, type OperationDefinitions} from './types';

export interface WhereaboutsPayloads {
  /** Null minutes mean "I'm here". */
  setLate: MessageKey & {minutes: LateMinutes | null};
  markHome: MessageKey;
  sendHomeReminder: {nightId: string; userId: string};
}

/** The pending id of the user's own home status. */
export const HOME_ROW_ID = 'home';

export const whereaboutsOperations: OperationDefinitions<WhereaboutsPayloads> =
  {
    setLate: {
      send: ({connection}, {messageId: id, nightId, minutes}) =>
        connection.emit('late', {id, nightId, minutes}),
      createMessage: ({messageId: id, nightId, minutes}) =>
        minutes === null
          ? {id, nightId, kind: 'system', systemEvent: 'arrived'}
          : {id, nightId, kind: 'late', lateMinutes: minutes},
      applyToNight: (night, {minutes}, {userId}) =>
        updateMember(night, userId, {lateMinutes: minutes}),
    },
    markHome: {
      lane: 'home',
      undoPeriodMs: UNDO_PERIOD_MS,
      send: ({connection, tappedAt}, {messageId: id, nightId}) =>
        connection.emit('home', {id, nightId, tappedAt}),
      createMessage: ({messageId: id, nightId}) => ({
        id,
        nightId,
        kind: 'home',
      }),
      applyToNight: (night, _payload, {userId, tappedAt}) =>
        updateMember(night, userId, {
          homeAt: findMember(night, userId)?.homeAt ?? tappedAt,
          lateMinutes: null,
        }),
      getChangedIds: () => [HOME_ROW_ID],
    },
    sendHomeReminder: {
      async send({api}, {nightId, userId}) {
        await api.request('POST /nights/{nightId}/home-reminders', {
          path: {nightId},
          body: {userId},
        });
      },
    },
  };
