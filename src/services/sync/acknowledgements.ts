import {getCachedChat, getChatQuery} from '../api/messages';
import {getCachedNight, getNightQuery} from '../api/nights';
import {subscribeToData, type QuerySource} from '../api/queries';
import type {Unsubscribe} from '../device/system';
import {isContainedIn} from './applyOperations';
import {operationDefinitions, type Operation} from './operations';
import type {Outbox} from './Outbox';
import {refreshToRevision} from './refreshToRevision';

interface AcknowledgementTracker {
  /** Repeats the refresh of every acknowledged operation, since the first one may have failed. */
  refreshCaches(): void;
  unsubscribe: Unsubscribe;
}

/** Keeps each acknowledged operation until the cache contains its write, so that nothing flickers. */
export function trackAcknowledgements(
  source: QuerySource,
  outbox: Outbox,
): AcknowledgementTracker {
  let refreshedOperations = new WeakSet<Operation>();

  function checkOperations(): void {
    for (const operation of outbox.operations.getValue()) {
      const {nightId, state} = operation;
      if (nightId === null || state.status !== 'acknowledged') {
        continue;
      }
      if (isCached(source, operation, nightId)) {
        // Removing calls this listener again for the remaining operations.
        outbox.remove(operation);
        return;
      }
      if (!refreshedOperations.has(operation)) {
        refreshedOperations.add(operation);
        refreshForOperation(operation, nightId, state.revision);
      }
    }
  }

  async function refreshForOperation(
    operation: Operation,
    nightId: string,
    revision: number,
  ): Promise<void> {
    if (changesMessages(operation)) {
      refreshToRevision(source, getChatQuery(source, nightId), revision);
    }
    await refreshToRevision(source, getNightQuery(source, nightId), revision);
    if (getCachedNight(source, nightId) === null) {
      outbox.remove(operation);
    }
  }

  checkOperations();
  const subscriptions = [
    outbox.operations.subscribe(checkOperations),
    subscribeToData(source.queryClient, ['night', 'messages'], checkOperations),
  ];
  return {
    refreshCaches() {
      refreshedOperations = new WeakSet();
      checkOperations();
    },
    unsubscribe: () => subscriptions.forEach(unsubscribe => unsubscribe()),
  };
}

function isCached(
  source: QuerySource,
  operation: Operation,
  nightId: string,
): boolean {
  const definition = operationDefinitions[operation.type];
  const night = getCachedNight(source, nightId);
  if (night === null) {
    // The user has lost access, unless the null predates their joining.
    return definition.createNight === undefined;
  }
  // A former member's snapshot has no members, and their chat never advances.
  const caches =
    changesMessages(operation) && night?.members.length !== 0
      ? [night, getCachedChat(source, nightId)]
      : [night];
  return caches.every(cache => isContainedIn(operation, cache?.revision ?? 0));
}

function changesMessages({type}: Operation): boolean {
  const {createMessage, applyToMessages} = operationDefinitions[type];
  return createMessage !== undefined || applyToMessages !== undefined;
}
