import {z} from 'zod';
import {runTransaction} from '../../db/transactions';
import {defineRoute, type Route} from '../../http/defineRoute';
import {idSchema} from '../../http/schemas';
import {requireRole} from '../memberships/authorization';
import {monthSchema, monthStatsSchema} from './schemas';
import {rebuildMonthStats} from './service';

export const statsRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/users/{userId}/stats',
      summary: 'Read a month of stats (owner)',
      params: z.object({userId: idSchema}),
      query: z.object({month: monthSchema}),
      response: monthStatsSchema,
    },
    (context, {params, query}) => {
      requireRole(context, {owner: params.userId});
      return runTransaction(context, writeContext =>
        rebuildMonthStats(writeContext, query.month),
      );
    },
  ),
];
