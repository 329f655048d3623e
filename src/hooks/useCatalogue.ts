import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import {useSession} from '../context/SessionContext';
import {
  getEventsQuery,
  getNightEventQuery,
  getVenuesQuery,
  type EventFilter,
  type VenueFilter,
} from '../services/api/catalogue';
import type {CityEvent, Night, VenueList} from '../services/api/generated';
import {
  buildPagedLoadable,
  replaceData,
  type Loadable,
  type PagedLoadable,
} from './Loadable';
import {useDebouncedValue} from './useDebouncedValue';
import {useNow} from './useNow';

/** A cached list can be days old, so finished events are filtered here as well. */
export function useEvents(filter: EventFilter): PagedLoadable<CityEvent[]> {
  const search = useDebouncedValue(filter.search?.trim() || undefined);
  const query = useInfiniteQuery(
    getEventsQuery(useSession(), {...filter, search}),
  );
  const now = useNow();
  const cachedEvents = query.data?.pages.flatMap(page => page.events);
  const events = cachedEvents?.filter(
    event => Date.parse(event.listedUntil) > now,
  );
  const isOutdated =
    events?.length === 0 &&
    cachedEvents?.length !== 0 &&
    (query.fetchStatus !== 'idle' || query.isError);
  return buildPagedLoadable(query, isOutdated ? undefined : events);
}

/** Null while it loads, and once the event is over or deleted. */
export function useNightEvent({
  id,
  eventId,
  revision,
}: Night): CityEvent | null {
  const now = useNow();
  const event = useQuery({
    ...getNightEventQuery(useSession(), id),
    enabled: eventId !== null && revision > 0,
  }).data?.event;
  return event && Date.parse(event.listedUntil) > now ? event : null;
}

/** The previous venues stay on screen while the next ones load. */
export function useVenues({
  lat,
  lng,
  type,
  limit,
  search,
}: VenueFilter): Loadable<VenueList> {
  const debouncedSearch = useDebouncedValue(search?.trim() || undefined);
  const query = useQuery({
    ...getVenuesQuery(useSession(), {
      lat,
      lng,
      type,
      limit,
      search: debouncedSearch,
    }),
    placeholderData: keepPreviousData,
  });
  return replaceData(
    query,
    query.isPlaceholderData && query.isPaused ? undefined : query.data,
  );
}
