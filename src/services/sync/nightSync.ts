import {DAY_MS} from '@nightjar/domain';
import type {Night, NightSummary} from '../api/generated';
import {getInvitesQuery} from '../api/invites';
import {
  getCachedNight,
  getCachedNights,
  getNightListQuery,
  getNightQuery,
  setCachedNight,
} from '../api/nights';
import {isFetching, type QuerySource} from '../api/queries';
import type {Connection} from './connection';
import {updateMember} from './operations/nights';
import {refreshToRevision} from './refreshToRevision';

export interface NightEvent {
  nightId: string;
  revision: number;
}

/** Nights that started within this period, or start later, are kept ready for offline use. */
const PREFETCH_PERIOD_MS = 7 * DAY_MS;

/** Applies `update` when the event directly follows the cache and no response can overwrite it; otherwise refetches. */
export function applyNightEvent(
  source: QuerySource,
  {nightId, revision}: NightEvent,
  update: (night: Night) => Night,
): void {
  const query = getNightQuery(source, nightId);
  const night = getCachedNight(source, nightId);
  if (night?.revision === revision - 1 && !isFetching(source, query)) {
    setCachedNight(source, {...update(night), revision});
  } else {
    refreshToRevision(source, query, revision);
  }
}

export function listenToNightEvents(
  source: QuerySource,
  connection: Connection,
): void {
  connection.on('night:update', ({nightId, revision}) =>
    refreshToRevision(source, getNightQuery(source, nightId), revision),
  );
  connection.on('rsvp:update', event =>
    applyNightEvent(source, event, night =>
      updateMember(night, event.userId, {rsvp: event.rsvp}),
    ),
  );
  connection.on('invite:update', () =>
    source.queryClient.invalidateQueries({
      queryKey: getInvitesQuery(source).queryKey,
    }),
  );
}

/** Refetches the nights that changed while no events arrived. */
export async function catchUpNights(
  source: QuerySource,
  now: number,
): Promise<void> {
  const {queryClient, api} = source;
  const [summaries, formerNights] = await Promise.all([
    fetchSummaries(source),
    api.request('GET /me/former-nights', {}),
  ]);
  const cachedNights = getCachedNights(queryClient);
  const offlineNights = summaries.filter(
    summary =>
      cachedNights.has(summary.id) ||
      Date.parse(summary.startsAt) > now - PREFETCH_PERIOD_MS,
  );

  const changedIds = [...offlineNights, ...formerNights.nights]
    .filter(summary => !isCurrent(cachedNights.get(summary.id), summary))
    .map(summary => summary.id);
  const listedIds = new Set(
    [...summaries, ...formerNights.nights].map(night => night.id),
  );
  const unlistedIds = [...cachedNights]
    .filter(([id, night]) => night && !listedIds.has(id))
    .map(([id]) => id);
  await Promise.all(
    [...changedIds, ...unlistedIds].map(id =>
      refreshToRevision(source, getNightQuery(source, id), Infinity),
    ),
  );
}

async function fetchSummaries(source: QuerySource): Promise<NightSummary[]> {
  const query = {...getNightListQuery(source), staleTime: 0};
  // A request that is already in progress may have been answered before the socket connected.
  if (isFetching(source, query)) {
    await source.queryClient.prefetchInfiniteQuery(query);
  }
  const list = await source.queryClient.fetchInfiniteQuery(query);
  return list.pages.flatMap(page => page.nights);
}

/** Reading a chat, possibly on another device, changes `unreadCount` but not `revision`. */
function isCurrent(
  night: Night | null | undefined,
  summary: NightSummary,
): boolean {
  return (
    night?.revision === summary.revision &&
    night.unreadCount === summary.unreadCount
  );
}
