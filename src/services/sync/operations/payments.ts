import {countPairPayments, type Currency} from '@nightjar/domain';
import {insertIfAbsent, removeById} from '../../../utils/collections';
import {ignoreFailure} from '../../api/ApiError';
import type {NewPayment} from '../../api/generated';
import type {OperationDefinitions} from './types';

export interface PaymentPayloads {
  recordPayment: {nightId: string; payment: NewPayment};
  undoPayment: {nightId: string; paymentId: string};
  sendPaymentReminder: {nightId: string; senderId: string; currency: Currency};
}

export const paymentOperations: OperationDefinitions<PaymentPayloads> = {
  recordPayment: {
    // When the other party recorded it first, the result is the one that the user asked for.
    send: ({api}, {nightId, payment}) =>
      api
        .request('POST /nights/{nightId}/payments', {
          path: {nightId},
          body: payment,
        })
        .catch(ignoreFailure('already_recorded')),
    applyToNight(night, {payment: {seenPaymentCount, ...payment}}, {tappedAt}) {
      const isRecorded =
        countPairPayments(night.payments, payment) > seenPaymentCount;
      return isRecorded
        ? night
        : {
            ...night,
            payments: insertIfAbsent(night.payments, {
              ...payment,
              createdAt: tappedAt,
            }),
          };
    },
    getCreatedIds: ({payment}) => [payment.id],
    getReferencedIds: ({payment}) => [payment.senderId, payment.recipientId],
  },
  undoPayment: {
    send: ({api}, {paymentId}) =>
      api
        .request('DELETE /payments/{paymentId}', {path: {paymentId}})
        .catch(ignoreFailure('not_found')),
    applyToNight: (night, {paymentId}) => ({
      ...night,
      payments: removeById(night.payments, paymentId),
    }),
    getChangedIds: ({paymentId}) => [paymentId],
  },
  sendPaymentReminder: {
    async send({api}, {nightId, ...body}) {
      await api.request('POST /nights/{nightId}/payment-reminders', {
        path: {nightId},
        body,
      });
    },
  },
};
