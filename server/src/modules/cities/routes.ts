import {z} from 'zod';
import {definePublicRoute, type Route} from '../../http/defineRoute';
import {citySchema} from './schemas';
import {listCities} from './service';

export const cityRoutes: Route[] = [
  definePublicRoute(
    {
      method: 'get',
      path: '/cities',
      summary: 'List the cities with their UTC offsets',
      response: z.object({cities: z.array(citySchema)}),
    },
    ({clock}) => ({cities: listCities(clock.now())}),
  ),
];
