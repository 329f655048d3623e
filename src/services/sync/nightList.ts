import {isNightOver, isParty} from '@nightjar/domain';
import {removeDuplicates} from '../../utils/collections';
import {findMember, getCurrentState} from '../../utils/nights';
import type {Night, NightSummary} from '../api/generated';
import {applyOperations} from './applyOperations';
import {getPendingIds} from './operationGraph';
import type {Operation} from './operations';

export interface ListedNight extends NightSummary {
  isPending: boolean;
}

export interface NightGroups {
  live: ListedNight[];
  /** Soonest first; the other groups are latest first. */
  upcoming: ListedNight[];
  past: ListedNight[];
  /** Nights that the user is no longer in but still has a transfer in. */
  former: ListedNight[];
}

/** Takes each night from its snapshot and queued operations, unless its summary is newer. */
export function mergeNights(
  summaries: NightSummary[],
  snapshots: Map<string, Night | null | undefined>,
  operations: Operation[],
  userId: string,
): ListedNight[] {
  const summariesById = new Map(
    summaries.map(summary => [summary.id, summary]),
  );
  const queuedNightIds = operations.flatMap(
    operation => operation.nightId ?? [],
  );
  const pendingIds = getPendingIds(operations);

  return removeDuplicates([
    ...summariesById.keys(),
    ...snapshots.keys(),
    ...queuedNightIds,
  ]).flatMap(nightId => {
    const summary = summariesById.get(nightId);
    const snapshot = applyOperations(
      snapshots.get(nightId),
      operations.filter(operation => operation.nightId === nightId),
      userId,
    );
    const isSummaryNewer =
      summary &&
      snapshot !== null &&
      summary.revision > (snapshot?.revision ?? -1);
    const night = isSummaryNewer ? summary : snapshot;
    return night ? [{...night, isPending: pendingIds.has(nightId)}] : [];
  });
}

export function groupNights(
  listedNights: ListedNight[],
  userId: string,
  now: number,
): NightGroups {
  const nights = listedNights
    .map(night => ({...night, state: getCurrentState(night, now)}))
    .sort(
      (left, right) => Date.parse(right.startsAt) - Date.parse(left.startsAt),
    );
  const ownNights = nights.filter(night => findMember(night, userId));
  return {
    live: ownNights.filter(night => night.state === 'live'),
    upcoming: ownNights.filter(night => night.state === 'planning').reverse(),
    past: ownNights.filter(night => isNightOver(night.state)),
    former: nights.filter(
      night =>
        !findMember(night, userId) &&
        night.transfers.some(transfer => isParty(transfer, userId)),
    ),
  };
}
