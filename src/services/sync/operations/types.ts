import type {Night} from '../../api/generated';
import type {QuerySource} from '../../api/queries';
import type {Connection} from '../connection';

export const UNDO_PERIOD_MS = 5000;

export interface OperationMetadata {
  operationId: string;
  userId: string;
  /** ISO 8601 instant of the user's action. */
  tappedAt: string;
}

/** `api` sends `operationId` as the idempotency key. */
export interface SendContext extends QuerySource, OperationMetadata {
  connection: Connection;
}

export interface OperationDefinition<Payload> {
  /** Resolves with the night revision that contains the write. Without one, the operation is complete at once. */
  send(
    context: SendContext,
    payload: Payload,
  ): Promise<{revision: number} | void>;
  /** Shows a night that the user has no server snapshot of yet. */
  createNight?(payload: Payload, metadata: OperationMetadata): Night;
  /** Must be idempotent: the snapshot can contain the write before its acknowledgement arrives. */
  applyToNight?(
    night: Night,
    payload: Payload,
    metadata: OperationMetadata,
  ): Night;
  /** Records that exist only once this operation is acknowledged. */
  getCreatedIds?(payload: Payload): string[];
  /** Rows that show the clock mark. The operation waits for their creation. */
  getChangedIds?(payload: Payload): string[];
  /** Other records whose creation the operation waits for. */
  getReferencedIds?(payload: Payload): string[];
  /** Operations of one night and lane are sent in order, one at a time. */
  lane?: 'photos' | 'home';
  /** How long the operation can be undone before it is sent. */
  undoPeriodMs?: number;
}

export type OperationDefinitions<Payloads> = {
  [Type in keyof Payloads]: OperationDefinition<Payloads[Type]>;
};
