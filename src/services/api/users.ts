import type {Person, User} from './generated';
import {defineQuery, type Query, type QuerySource} from './queries';

export function getProfileQuery({api}: QuerySource): Query<User> {
  return defineQuery(['profile'], () => api.request('GET /me', {}));
}

export function getCrewQuery({api}: QuerySource): Query<Person[]> {
  return defineQuery(
    ['crew'],
    async () => (await api.request('GET /me/crew', {})).people,
  );
}

export function getBlockedPeopleQuery({api}: QuerySource): Query<Person[]> {
  return defineQuery(
    ['blockedPeople'],
    async () => (await api.request('GET /me/blocks', {})).people,
  );
}
