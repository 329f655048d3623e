import {z} from 'zod';
import {defineWriteRoute, type Route} from '../../http/defineRoute';
import {
  emptySchema,
  idSchema,
  nightParamsSchema,
  revisionSchema,
} from '../../http/schemas';
import {rsvpSchema} from './schemas';
import {leaveNight, removeMember, setRsvp} from './service';
import {sendHomeReminder} from './whereabouts';

export const memberRoutes: Route[] = [
  defineWriteRoute(
    {
      method: 'put',
      path: '/nights/{nightId}/rsvp',
      summary: "Set the caller's answer",
      params: nightParamsSchema,
      body: z.object({rsvp: rsvpSchema}),
      response: revisionSchema,
    },
    (context, {params, body}) => setRsvp(context, params.nightId, body.rsvp),
  ),
  defineWriteRoute(
    {
      method: 'post',
      path: '/nights/{nightId}/home-reminders',
      summary: 'Ask a member whether they are home',
      params: nightParamsSchema,
      body: z.object({userId: idSchema}),
      response: emptySchema,
    },
    (context, {params, body}) => {
      sendHomeReminder(context, params.nightId, body.userId);
      return {};
    },
  ),
  defineWriteRoute(
    {
      method: 'delete',
      path: '/nights/{nightId}/members/{userId}',
      summary: 'Leave a night, or remove a member (host)',
      params: nightParamsSchema.extend({userId: idSchema}),
      response: revisionSchema,
    },
    (context, {params: {nightId, userId}}) =>
      userId === context.userId
        ? leaveNight(context, nightId)
        : removeMember(context, nightId, userId),
  ),
];
