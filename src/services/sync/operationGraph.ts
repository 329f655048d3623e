import {
  operationDefinitions,
  type Operation,
  type OperationType,
} from './operations';

export function getCreatedIds<Type extends OperationType>({
  type,
  payload,
}: Operation<Type>): string[] {
  return operationDefinitions[type].getCreatedIds?.(payload) ?? [];
}

function getChangedIds<Type extends OperationType>({
  type,
  payload,
}: Operation<Type>): string[] {
  return operationDefinitions[type].getChangedIds?.(payload) ?? [];
}

function requiresAnyId<Type extends OperationType>(
  operation: Operation<Type>,
  ids: Set<string | null>,
): boolean {
  const referencedIds =
    operationDefinitions[operation.type].getReferencedIds?.(
      operation.payload,
    ) ?? [];
  return [
    operation.nightId,
    ...getChangedIds(operation),
    ...referencedIds,
  ].some(id => ids.has(id));
}

/** Ids of the rows that show the clock mark. */
export function getPendingIds(operations: Operation[]): Set<string> {
  const pendingOperations = operations.filter(
    operation => operation.state.status === 'pending',
  );
  return new Set(
    pendingOperations.flatMap(operation => [
      ...getCreatedIds(operation),
      ...getChangedIds(operation),
    ]),
  );
}

/** `roots` and the operations that need a record which they create, directly or not. */
export function listWithDependants(
  operations: Operation[],
  roots: Operation[],
): Operation[] {
  const missingIds = new Set<string>();
  const result: Operation[] = [];
  for (const operation of operations) {
    if (roots.includes(operation) || requiresAnyId(operation, missingIds)) {
      result.push(operation);
      getCreatedIds(operation).forEach(id => missingIds.add(id));
    }
  }
  return result;
}

/** The next operation of each lane. One that has failed, or waits for a record, does not block its lane. */
export function selectNextOperations(operations: Operation[]): Operation[] {
  const failedOperations = operations.filter(
    operation => operation.state.status === 'failed',
  );
  const blockedOperations = new Set(
    listWithDependants(operations, failedOperations),
  );
  const queue = operations.filter(
    operation =>
      operation.state.status === 'pending' && !blockedOperations.has(operation),
  );

  const occupiedLanes = new Set<string>();
  const missingIds = new Set<string>();
  const nextOperations: Operation[] = [];
  for (const operation of queue) {
    const lane = `${operation.nightId}:${operationDefinitions[operation.type].lane}`;
    if (!occupiedLanes.has(lane) && !requiresAnyId(operation, missingIds)) {
      nextOperations.push(operation);
      occupiedLanes.add(lane);
    }
    getCreatedIds(operation).forEach(id => missingIds.add(id));
  }
  return nextOperations;
}
