import {defineRoute, type Route} from '../../http/defineRoute';
import {eventPageSchema, eventQuerySchema} from './schemas';
import {listEvents} from './service';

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
];
