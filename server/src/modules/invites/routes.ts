import {z} from 'zod';
import {
  defineRoute,
  defineWriteRoute,
  type Route,
} from '../../http/defineRoute';
import {
  codeSchema,
  emptySchema,
  idListSchema,
  idSchema,
  nightParamsSchema,
  revisionSchema,
} from '../../http/schemas';
import {issueInviteLink, redeemLinkCode} from './links';
import {inviteLinkSchema, inviteSchema} from './schemas';
import {acceptInvite, declineInvite, inviteUsers, listInvites} from './service';

const inviteParamsSchema = z.object({inviteId: idSchema});

export const inviteRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/invites',
      summary: "List the caller's pending invites",
      response: z.object({invites: z.array(inviteSchema)}),
    },
    context => ({invites: listInvites(context)}),
  ),
  defineWriteRoute(
    {
      method: 'post',
      path: '/nights/{nightId}/invites',
      summary: 'Invite people from past crews',
      params: nightParamsSchema,
      body: z.object({userIds: idListSchema}),
      response: revisionSchema,
    },
    (context, {params, body}) =>
      inviteUsers(context, params.nightId, body.userIds),
  ),
  defineWriteRoute(
    {
      method: 'post',
      path: '/nights/{nightId}/invite-link',
      summary: 'Issue a link for a group chat',
      params: nightParamsSchema,
      response: inviteLinkSchema,
    },
    (context, {params}) => issueInviteLink(context, params.nightId),
  ),
  defineRoute(
    {
      method: 'post',
      path: '/invites/redeem',
      summary: "Turn a link's code into the caller's own invite",
      body: z.object({linkCode: codeSchema}),
      response: inviteSchema,
    },
    (context, {body}) => redeemLinkCode(context, body.linkCode),
  ),
  defineWriteRoute(
    {
      method: 'post',
      path: '/invites/{inviteId}/accept',
      summary: 'Accept an invite and become a member',
      params: inviteParamsSchema,
      response: revisionSchema,
    },
    (context, {params}) => acceptInvite(context, params.inviteId),
  ),
  defineWriteRoute(
    {
      method: 'post',
      path: '/invites/{inviteId}/decline',
      summary: 'Decline an invite',
      params: inviteParamsSchema,
      response: emptySchema,
    },
    (context, {params}) => {
      declineInvite(context, params.inviteId);
      return {};
    },
  ),
];
