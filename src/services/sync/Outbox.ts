import {v4 as generateUuid} from 'uuid';
import {removeById, upsertById} from '../../utils/collections';
import {getFailureCode} from '../api/ApiError';
import type {Clock} from '../device/system';
import type {StorageScope} from '../storage/StorageScope';
import {Store} from '../storage/Store';
import {
  getCreatedIds,
  listWithDependants,
  selectNextOperations,
} from './operationGraph';
import {
  operationDefinitions,
  type Operation,
  type OperationPayloads,
  type OperationType,
} from './operations';
import {saveOperation} from './outboxStorage';
import {getRetryDelayMs} from './retryPolicy';

interface OutboxOptions {
  scope: StorageScope;
  clock: Clock;
  sendOperation: (operation: Operation) => Promise<{revision: number} | void>;
  onRemove?: (operation: Operation) => void;
}

type Timers = Map<string, ReturnType<typeof setTimeout>>;

/** The one write path: an operation is shown at once, stored, then sent until the server answers. */
export class Outbox {
  readonly operations: Store<Operation[]>;

  private status: 'paused' | 'running' | 'closed' = 'paused';
  private readonly unsavedIds = new Set<string>();
  private readonly unsentIds = new Set<string>();
  private readonly sendingIds = new Set<string>();
  private readonly errorsById = new Map<string, unknown[]>();
  private readonly retryTimers: Timers = new Map();
  private readonly undoTimers: Timers = new Map();

  constructor(
    private readonly options: OutboxOptions,
    storedOperations: Operation[],
  ) {
    this.operations = new Store(storedOperations);
  }

  /** Returns the operation's id. Creating a record that is already queued returns the first id. */
  enqueue<Type extends OperationType>(
    type: Type,
    payload: OperationPayloads[Type],
  ): string {
    const operation = this.buildOperation(type, payload);
    const duplicate = this.findDuplicate(operation);
    if (duplicate !== undefined) {
      this.retry(duplicate.id);
      return duplicate.id;
    }
    const {undoPeriodMs} = operationDefinitions[type];
    if (undoPeriodMs !== undefined) {
      this.startTimer(this.undoTimers, operation.id, undoPeriodMs);
    }
    this.unsentIds.add(operation.id);
    this.store(operation);
    return operation.id;
  }

  /** Discards an operation that the server refused or cannot have received. Returns false for any other. */
  withdraw(operationId: string): boolean {
    const isWithdrawable =
      this.unsentIds.has(operationId) ||
      this.findOperation(operationId)?.state.status === 'failed';
    if (isWithdrawable) {
      this.discard(operationId);
    }
    return isWithdrawable;
  }

  retry(operationId: string): void {
    const operation = this.findOperation(operationId);
    if (operation?.state.status === 'failed') {
      this.errorsById.delete(operationId);
      this.store({...operation, state: {status: 'pending'}});
    }
  }

  /** Removes the operation and those that depend on it. */
  discard(operationId: string): void {
    const operations = this.operations.getValue();
    const roots = operations.filter(operation => operation.id === operationId);
    listWithDependants(operations, roots).forEach(operation =>
      this.remove(operation),
    );
    this.sendNextOperations();
  }

  /** Starts sending without waiting for any backoff. */
  resume(): void {
    this.status = 'running';
    clearTimers(this.retryTimers);
    this.sendNextOperations();
  }

  pause(): void {
    this.status = 'paused';
  }

  endUndoPeriods(): void {
    clearTimers(this.undoTimers);
    this.sendNextOperations();
  }

  /** Stops sending and storing. What is already stored stays. */
  close(): void {
    this.status = 'closed';
    clearTimers(this.retryTimers);
    clearTimers(this.undoTimers);
  }

  private buildOperation(
    type: OperationType,
    payload: OperationPayloads[OperationType],
  ): Operation {
    return {
      id: generateUuid(),
      sequence: (this.operations.getValue().at(-1)?.sequence ?? 0) + 1,
      type,
      payload,
      nightId: 'nightId' in payload ? payload.nightId : null,
      tappedAt: new Date(this.options.clock.now()).toISOString(),
      state: {status: 'pending'},
    };
  }

  private findOperation(operationId: string): Operation | undefined {
    return this.operations
      .getValue()
      .find(operation => operation.id === operationId);
  }

  private findDuplicate(operation: Operation): Operation | undefined {
    const createdIds = getCreatedIds(operation);
    return this.operations
      .getValue()
      .find(other => getCreatedIds(other).some(id => createdIds.includes(id)));
  }

  private publish(operation: Operation): void {
    this.operations.setValue(upsertById(this.operations.getValue(), operation));
  }

  private async store(operation: Operation): Promise<void> {
    if (this.status === 'closed') {
      return;
    }
    this.unsavedIds.add(operation.id);
    // Saving starts first, because a listener can remove the operation while it is published.
    const saving = saveOperation(this.options.scope, operation);
    this.publish(operation);
    try {
      await saving;
    } catch {
      if (this.findOperation(operation.id)?.state.status === 'pending') {
        this.publish({
          ...operation,
          state: {status: 'failed', code: 'device_error'},
        });
      }
    }
    this.unsavedIds.delete(operation.id);
    this.sendNextOperations();
  }

  /** For an operation that is discarded, or whose write the cache now contains. */
  remove(operation: Operation): void {
    this.errorsById.delete(operation.id);
    this.operations.setValue(
      removeById(this.operations.getValue(), operation.id),
    );
    this.options.scope
      .removeItem(operation.id)
      .catch(error => console.warn('removing an operation failed', error));
    this.options.onRemove?.(operation);
  }

  private sendNextOperations(): void {
    if (this.status !== 'running') {
      return;
    }
    for (const operation of selectNextOperations(this.operations.getValue())) {
      const isWaiting = [
        this.unsavedIds,
        this.sendingIds,
        this.retryTimers,
        this.undoTimers,
      ].some(ids => ids.has(operation.id));
      if (!isWaiting) {
        this.send(operation);
      }
    }
  }

  private async send(operation: Operation): Promise<void> {
    this.unsentIds.delete(operation.id);
    this.sendingIds.add(operation.id);
    try {
      const result = await this.options.sendOperation(operation);
      if (result) {
        this.store({
          ...operation,
          state: {status: 'acknowledged', revision: result.revision},
        });
      } else {
        this.remove(operation);
      }
    } catch (error) {
      this.handleSendError(operation, error);
    }
    this.sendingIds.delete(operation.id);
    this.sendNextOperations();
  }

  private handleSendError(operation: Operation, error: unknown): void {
    const errors = [...(this.errorsById.get(operation.id) ?? []), error];
    this.errorsById.set(operation.id, errors);
    const delayMs = getRetryDelayMs(errors);
    if (delayMs === null) {
      this.store({
        ...operation,
        state: {status: 'failed', code: getFailureCode(error)},
      });
    } else if (this.status === 'running') {
      this.startTimer(this.retryTimers, operation.id, delayMs);
    }
  }

  private startTimer(
    timers: Timers,
    operationId: string,
    delayMs: number,
  ): void {
    const timer = setTimeout(() => {
      timers.delete(operationId);
      this.sendNextOperations();
    }, delayMs);
    timers.set(operationId, timer);
  }
}

function clearTimers(timers: Timers): void {
  timers.forEach(timer => clearTimeout(timer));
  timers.clear();
}
