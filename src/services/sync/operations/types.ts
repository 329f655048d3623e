import type {
  Endpoint,
  EndpointInput,
  EndpointResponse,
} from '../../api/ApiClient';
import type {Night} from '../../api/generated';
import type {ChatMessage} from '../../api/messages';
import type {QuerySource} from '../../api/queries';
import type {Connection} from '../connection';

export const UNDO_PERIOD_MS = 5000;

export interface OperationMetadata {
  operationId: string;
  userId: string;
  /** ISO 8601 instant of the user's action. */
  tappedAt: string;
}

/** A file in the `PhotoStore`. It is deleted with the operation whose payload has it as `photo`. */
export interface QueuedPhoto {
  fileName: string;
  aspectRatio: number;
}

/** `api` sends `operationId` as the idempotency key of each write. */
export interface SendContext extends QuerySource, OperationMetadata {
  connection: Connection;
  uploadPhoto<Name extends Endpoint>(
    endpoint: Name,
    input: EndpointInput<Name>,
    photo: QueuedPhoto,
  ): Promise<EndpointResponse<Name>>;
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
  /** The message that the operation adds to the chat. */
  createMessage?(
    payload: Payload,
  ): Pick<ChatMessage, 'id' | 'nightId' | 'kind'> & Partial<ChatMessage>;
  applyToMessages?(
    messages: ChatMessage[],
    payload: Payload,
    metadata: OperationMetadata,
  ): ChatMessage[];
  /** Records that exist only once this operation is acknowledged. */
  getCreatedIds?(payload: Payload): string[];
  /** Rows that show the clock mark. The operation waits for their creation. */
  getChangedIds?(payload: Payload): string[];
  /** Other records whose creation the operation waits for. */
  getReferencedIds?(payload: Payload): string[];
  /** Operations of one night and lane are sent in order, one at a time. */
  lane?: 'photos' | 'home' | 'readMarker';
  /** How long the operation can be undone before it is sent. */
  undoPeriodMs?: number;
}

export type OperationDefinitions<Payloads> = {
  [Type in keyof Payloads]: OperationDefinition<Payloads[Type]>;
};
