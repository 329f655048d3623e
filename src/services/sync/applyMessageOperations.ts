import {insertIfAbsent} from '../../utils/collections';
import type {Chat, ChatMessage} from '../api/messages';
import {getOperationMetadata, isContainedIn} from './applyOperations';
import {
  operationDefinitions,
  type Operation,
  type OperationType,
} from './operations';

const EMPTY_MESSAGE = {
  body: null,
  photoUrl: null,
  photoAspectRatio: null,
  lateMinutes: null,
  systemEvent: null,
  isDeleted: false,
  reactions: {},
  sequence: 0,
  revision: 0,
};

/** What the chat shows: the cached messages, then one night's queued ones. */
export function applyMessageOperations(
  chat: Pick<Chat, 'messages' | 'revision'>,
  operations: Operation[],
  userId: string,
): ChatMessage[] {
  return operations
    .filter(operation => !isContainedIn(operation, chat.revision))
    .reduce<ChatMessage[]>(
      (messages, operation) => applyOperation(messages, operation, userId),
      chat.messages,
    );
}

/** A failed message stays visible, so that its text is not lost. */
function applyOperation<Type extends OperationType>(
  messages: ChatMessage[],
  operation: Operation<Type>,
  userId: string,
): ChatMessage[] {
  const {payload} = operation;
  const {status} = operation.state;
  const definition = operationDefinitions[operation.type];
  if (definition.createMessage) {
    const delivery =
      status === 'acknowledged'
        ? undefined
        : {status, operationId: operation.id};
    return insertIfAbsent(messages, {
      ...EMPTY_MESSAGE,
      senderId: userId,
      sentAt: operation.tappedAt,
      delivery,
      ...definition.createMessage(payload),
    });
  }
  return definition.applyToMessages && status !== 'failed'
    ? definition.applyToMessages(
        messages,
        payload,
        getOperationMetadata(operation, userId),
      )
    : messages;
}
