import {z} from 'zod';
import {
  defineRoute,
  defineWriteRoute,
  type Route,
} from '../../http/defineRoute';
import {emptySchema, idSchema} from '../../http/schemas';
import {personSchema} from '../users/schemas';
import {newReportSchema} from './schemas';
import {createReport, listBlockedPeople, setBlocked} from './service';

const blockWrite = {
  path: '/me/blocks/{userId}',
  params: z.object({userId: idSchema}),
  response: emptySchema,
};

export const moderationRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/me/blocks',
      summary: 'List the people whom the caller blocked',
      response: z.object({people: z.array(personSchema)}),
    },
    context => ({people: listBlockedPeople(context)}),
  ),
  defineWriteRoute(
    {...blockWrite, method: 'put', summary: 'Block a person'},
    (context, {params}) => {
      setBlocked(context, params.userId, true);
      return {};
    },
  ),
  defineWriteRoute(
    {...blockWrite, method: 'delete', summary: 'Unblock a person'},
    (context, {params}) => {
      setBlocked(context, params.userId, false);
      return {};
    },
  ),
  defineWriteRoute(
    {
      method: 'post',
      path: '/reports',
      summary: 'Report a message, photo or person',
      body: newReportSchema,
      response: emptySchema,
    },
    (context, {body}) => {
      createReport(context, body);
      return {};
    },
  ),
];
