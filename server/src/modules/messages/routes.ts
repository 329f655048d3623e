import {z} from 'zod';
import {
  defineRoute,
  defineWriteRoute,
  type Route,
} from '../../http/defineRoute';
import {
  createdSchema,
  idSchema,
  nightParamsSchema,
  revisionSchema,
} from '../../http/schemas';
import {requireMember} from '../memberships/authorization';
import {definePhotoRoute} from '../photos/definePhotoRoute';
import {listMessages, listPhotos, markAsRead} from './history';
import {messagePageSchema, messageQuerySchema, messageSchema} from './schemas';
import {deleteOwnMessage, sendPhotoMessage} from './service';

export const messageRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/nights/{nightId}/messages',
      summary: 'List messages or their changes',
      params: nightParamsSchema,
      query: messageQuerySchema,
      response: messagePageSchema,
    },
    (context, {params, query}) => listMessages(context, params.nightId, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/nights/{nightId}/photos',
      summary: "List the chat's photo messages",
      params: nightParamsSchema,
      response: z.object({messages: z.array(messageSchema)}),
    },
    (context, {params}) => ({messages: listPhotos(context, params.nightId)}),
  ),
  definePhotoRoute(
    {
      method: 'put',
      path: '/nights/{nightId}/photos/{messageId}',
      summary: 'Send a photo message',
      params: nightParamsSchema.extend({messageId: idSchema}),
      response: createdSchema,
    },
    {
      authorize: (context, {nightId}) => requireMember(context, nightId),
      attachPhoto: sendPhotoMessage,
    },
  ),
  defineWriteRoute(
    {
      method: 'delete',
      path: '/messages/{messageId}',
      summary: 'Delete a message (sender)',
      params: z.object({messageId: idSchema}),
      response: revisionSchema,
    },
    (context, {params}) => deleteOwnMessage(context, params.messageId),
  ),
  defineWriteRoute(
    {
      method: 'put',
      path: '/nights/{nightId}/read-marker',
      summary: 'Mark messages as read, up to a sequence',
      params: nightParamsSchema,
      body: z.object({sequence: z.int().min(0)}),
      response: z.object({unreadCount: z.int()}),
    },
    (context, {params, body}) =>
      markAsRead(context, params.nightId, body.sequence),
  ),
];
