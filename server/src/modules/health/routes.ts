import {sql} from 'drizzle-orm';
import {z} from 'zod';
import {definePublicRoute, type Route} from '../../http/defineRoute';

export const healthRoutes: Route[] = [
  definePublicRoute(
    {
      method: 'get',
      path: '/health',
      summary: 'Check that the database answers',
      response: z.object({status: z.literal('ok')}),
    },
    ({db}) => {
      db.get(sql`SELECT count(*) FROM sqlite_schema`);
      return {status: 'ok' as const};
    },
  ),
];
