import {z} from 'zod';
import {cursorSchema} from '../../http/cursors';
import {defineRoute, type Route} from '../../http/defineRoute';
import {nightParamsSchema} from '../../http/schemas';
import {nightPageSchema, nightSchema} from './schemas';
import {getNightSnapshot, listFormerNights, listNights} from './service';

export const nightSnapshotRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/nights',
      summary: "List the caller's nights, latest start first",
      query: z.object({cursor: cursorSchema.optional()}),
      response: nightPageSchema,
    },
    (context, {query}) => listNights(context, query.cursor),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/nights/{nightId}',
      summary: 'Read a night',
      params: nightParamsSchema,
      response: nightSchema,
    },
    (context, {params}) => getNightSnapshot(context, params.nightId),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/me/former-nights',
      summary:
        "List the caller's own transfers in nights that they are no longer in",
      response: z.object({nights: z.array(nightSchema)}),
    },
    context => ({nights: listFormerNights(context)}),
  ),
];
