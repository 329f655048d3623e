import {removeDuplicates} from '../../../utils/collections';
import type {Invite, Person} from '../../api/generated';
import {replaceCachedInvite} from '../../api/invites';
import {buildMember, buildProvisionalNight} from './provisionalNight';
import {UNDO_PERIOD_MS, type OperationDefinitions} from './types';

export interface InvitePayloads {
  inviteUsers: {nightId: string; userIds: string[]};
  acceptInvite: {nightId: string; invite: Invite; invitee: Person};
  declineInvite: {inviteId: string};
}

export const inviteOperations: OperationDefinitions<InvitePayloads> = {
  inviteUsers: {
    send: ({api}, {nightId, userIds}) =>
      api.request('POST /nights/{nightId}/invites', {
        path: {nightId},
        body: {userIds},
      }),
    applyToNight: (night, {userIds}) => ({
      ...night,
      invitedUserIds: removeDuplicates([...night.invitedUserIds, ...userIds]),
    }),
  },
  acceptInvite: {
    async send(context, {invite}) {
      const result = await context.api.request(
        'POST /invites/{inviteId}/accept',
        {path: {inviteId: invite.id}},
      );
      await replaceCachedInvite(context, invite.id);
      return result;
    },
    createNight({invite, invitee}) {
      const {id, title, city, startsAt, host} = invite.night;
      return buildProvisionalNight({
        id,
        title,
        city,
        startsAt,
        hostId: host.userId,
        members: [
          buildMember(host, 'host', 'going'),
          buildMember(invitee, 'member', 'none'),
        ],
      });
    },
    getCreatedIds: ({nightId}) => [nightId],
  },
  declineInvite: {
    undoPeriodMs: UNDO_PERIOD_MS,
    async send(context, path) {
      await context.api.request('POST /invites/{inviteId}/decline', {path});
      await replaceCachedInvite(context, path.inviteId);
    },
  },
};
