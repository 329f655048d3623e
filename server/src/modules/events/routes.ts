import {z} from 'zod';
import {defineRoute, type Route} from '../../http/defineRoute';
import {nightParamsSchema} from '../../http/schemas';
import {eventPageSchema, eventQuerySchema, eventSchema} from './schemas';
import {findNightEvent, listEvents} from './service';

export const eventRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/events',
      summary: "List a city's events, earliest first",
      query: eventQuerySchema,
      response: eventPageSchema,
    },
    (context, {query}) => listEvents(context, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/nights/{nightId}/event',
      summary: 'Read the event that a night was planned from',
      params: nightParamsSchema,
      response: z.object({event: eventSchema.nullable()}),
    },
    (context, {params}) => ({event: findNightEvent(context, params.nightId)}),
  ),
];
