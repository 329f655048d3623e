import {OUTBOX_FORMAT_VERSION} from '../../config/storage';
import type {StorageScope} from '../storage/StorageScope';
import type {Operation} from './operations';

interface StoredOperation {
  formatVersion: number;
  operation: Operation;
}

/** Each operation has its own entry, so a long queue stays below Android's entry size limit. */
export function saveOperation(
  scope: StorageScope,
  operation: Operation,
): Promise<void> {
  const entry: StoredOperation = {
    formatVersion: OUTBOX_FORMAT_VERSION,
    operation,
  };
  return scope.setItem(operation.id, JSON.stringify(entry));
}

/** An entry written by a newer release stays in storage for that release. */
export async function loadOperations(
  scope: StorageScope,
): Promise<Operation[]> {
  const entries = await scope.entries();
  return entries
    .map(([, json]): StoredOperation => JSON.parse(json))
    .filter(entry => entry.formatVersion <= OUTBOX_FORMAT_VERSION)
    .map(entry => entry.operation)
    .sort((left, right) => left.sequence - right.sequence);
}
