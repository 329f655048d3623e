import {z} from 'zod';
import {defineRoute, type Route} from '../../http/defineRoute';
import {emptySchema, idSchema} from '../../http/schemas';

export const notificationRoutes: Route[] = [
  defineRoute(
    {
      method: 'put',
      path: '/me/push-token',
      summary: 'Register this installation for notifications',
      body: z.object({token: idSchema}),
      response: emptySchema,
    },
    async ({pushService, sessionId, userId}, {body}) => {
      await pushService.register(body.token, {sessionId, userId});
      return {};
    },
  ),
];
