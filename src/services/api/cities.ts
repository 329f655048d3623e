import type {City} from './generated';
import {defineQuery, type Query, type QuerySource} from './queries';

export function getCitiesQuery({api}: QuerySource): Query<City[]> {
  return defineQuery(
    ['cities'],
    async () => (await api.request('GET /cities', {})).cities,
  );
}
