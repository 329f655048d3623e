import {
  computeSettlement,
  computeTransfers,
  type Transfer,
} from '@nightjar/domain';
import {findMember} from '../../utils/nights';
import type {Night} from '../api/generated';
import {
  operationDefinitions,
  type Operation,
  type OperationType,
} from './operations';
import type {OperationMetadata} from './operations/types';

type Snapshot = Night | null | undefined;

export function getOperationMetadata(
  operation: Operation,
  userId: string,
): OperationMetadata {
  return {operationId: operation.id, tappedAt: operation.tappedAt, userId};
}

/** Whether a cache at `revision` already contains the operation's write. */
export function isContainedIn({state}: Operation, revision: number): boolean {
  return state.status === 'acknowledged' && state.revision <= revision;
}

/** What a screen shows: the server's snapshot with one night's queued `operations` on top. */
export function applyOperations(
  snapshot: Snapshot,
  operations: Operation[],
  userId: string,
): Snapshot {
  const night = operations
    .filter(operation => !isContainedIn(operation, snapshot?.revision ?? 0))
    .reduce(
      (current, operation) => applyOperation(current, operation, userId),
      snapshot,
    );
  if (!night || night === snapshot) {
    return night;
  }
  if (snapshot && night.members.length === 0) {
    return {...night, transfers: adjustOwnTransfers(snapshot, night)};
  }
  return {
    ...night,
    ...computeSettlement(night.bills, night.payments, listUnnettedIds(night)),
  };
}

/** A former member has no bills to recompute from, so each pair's transfer follows its changed payments. */
function adjustOwnTransfers(snapshot: Night, night: Night): Transfer[] {
  const bills = [...snapshot.transfers, ...snapshot.payments].map(
    ({senderId, recipientId, amount, currency}) => ({
      payerId: recipientId,
      currency,
      shares: [{userId: senderId, amount}],
    }),
  );
  return computeTransfers({
    bills,
    payments: night.payments,
    unnettedIds: listUnnettedIds(night),
  });
}

function listUnnettedIds(night: Night): string[] {
  const deletedIds = night.formerMembers
    .filter(member => member.isDeleted)
    .map(member => member.userId);
  return [...night.guests.map(guest => guest.id), ...deletedIds];
}

function applyOperation<Type extends OperationType>(
  night: Snapshot,
  operation: Operation<Type>,
  userId: string,
): Snapshot {
  if (operation.state.status === 'failed') {
    return night;
  }
  const definition = operationDefinitions[operation.type];
  const metadata = getOperationMetadata(operation, userId);
  const isMember = night && findMember(night, userId) !== undefined;
  if (definition.createNight && !isMember) {
    return definition.createNight(operation.payload, metadata);
  }
  return night && definition.applyToNight
    ? definition.applyToNight(night, operation.payload, metadata)
    : night;
}
