import {defineRoute, type Route} from '../../http/defineRoute';
import {venueListSchema, venueQuerySchema} from './schemas';
import {listVenues} from './service';

export const venueRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/venues',
      summary: 'List venues, nearest first',
      query: venueQuerySchema,
      response: venueListSchema,
    },
    ({db}, {query}) => listVenues(db, query),
  ),
];
