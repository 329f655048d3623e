import {CITIES} from '@nightjar/domain';
import type {EndpointInput} from './ApiClient';
import type {CityEvent, EventPage, VenueList} from './generated';
import {
  defineQuery,
  TRANSIENT,
  type PagedQuery,
  type Query,
  type QuerySource,
} from './queries';

export type EventFilter = Omit<EndpointInput<'GET /events'>['query'], 'cursor'>;
export type VenueFilter = EndpointInput<'GET /venues'>['query'];

export function getEventsQuery(
  {api}: QuerySource,
  filter: EventFilter,
): PagedQuery<EventPage> {
  return {
    ...(filter.search || filter.date ? TRANSIENT : {}),
    queryKey: ['events', filter],
    queryFn: ({pageParam}) =>
      api.request('GET /events', {query: {...filter, cursor: pageParam}}),
    initialPageParam: undefined,
    getNextPageParam: page => page.nextCursor,
  };
}

export function getNightEventQuery(
  {api}: QuerySource,
  nightId: string,
): Query<{event: CityEvent | null}> {
  return defineQuery(['nightEvent', nightId], () =>
    api.request('GET /nights/{nightId}/event', {path: {nightId}}),
  );
}

/** Only a city centre's venues are kept on the device, which therefore holds no trail of locations. */
export function getVenuesQuery(
  {api}: QuerySource,
  query: VenueFilter,
): Query<VenueList> {
  const isCityCentre = Object.values(CITIES).some(
    ({centre}) => centre.lat === query.lat && centre.lng === query.lng,
  );
  return {
    ...(isCityCentre && !query.search ? {} : TRANSIENT),
    ...defineQuery(['venues', query], () =>
      api.request('GET /venues', {query}),
    ),
  };
}
