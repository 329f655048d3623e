import type {FailureCode} from '../../api/ApiError';
import {accountOperations, type AccountPayloads} from './account';
import {billOperations, type BillPayloads} from './bills';
import {inviteOperations, type InvitePayloads} from './invites';
import {messageOperations, type MessagePayloads} from './messages';
import {nightOperations, type NightPayloads} from './nights';
import {paymentOperations, type PaymentPayloads} from './payments';
import {stopOperations, type StopPayloads} from './stops';
import type {OperationDefinitions} from './types';
import {whereaboutsOperations, type WhereaboutsPayloads} from './whereabouts';

export interface OperationPayloads
  extends
    AccountPayloads,
    BillPayloads,
    InvitePayloads,
    NightPayloads,
    PaymentPayloads,
    MessagePayloads,
    StopPayloads,
    WhereaboutsPayloads {}

export type OperationType = keyof OperationPayloads;

export const operationDefinitions: OperationDefinitions<OperationPayloads> = {
  ...accountOperations,
  ...billOperations,
  ...inviteOperations,
  ...nightOperations,
  ...paymentOperations,
  ...messageOperations,
  ...stopOperations,
  ...whereaboutsOperations,
};

export type OperationState =
  | {status: 'pending'}
  | {status: 'acknowledged'; revision: number}
  | {status: 'failed'; code: FailureCode};

/** A write in the outbox. It is stored on the device, so a change of shape needs a format migration. */
export interface Operation<Type extends OperationType = OperationType> {
  id: string;
  sequence: number;
  type: Type;
  payload: OperationPayloads[Type];
  /** Null for a change to the account. */
  nightId: string | null;
  tappedAt: string;
  state: OperationState;
}

/** The payloads of the operations of `type` that have not failed, oldest first. */
export function listPayloads<Type extends OperationType>(
  operations: Operation[],
  type: Type,
): OperationPayloads[Type][] {
  return operations
    .filter(
      (operation): operation is Operation<Type> =>
        operation.type === type && operation.state.status !== 'failed',
    )
    .map(operation => operation.payload);
}
