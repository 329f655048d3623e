import {countPairPayments} from '@nightjar/domain';
import {v4 as generateUuid} from 'uuid';
import {useSession} from '../context/SessionContext';
import type {Night, Transfer} from '../services/api/generated';

interface Payments {
  /** Returns the payment's id. */
  recordPayment: (transfer: Transfer) => string;
  undoPayment: (paymentId: string) => void;
}

export function usePayments(night: Night): Payments {
  const {outbox} = useSession();
  const nightId = night.id;
  return {
    recordPayment(transfer) {
      const payment = {
        ...transfer,
        id: generateUuid(),
        seenPaymentCount: countPairPayments(night.payments, transfer),
      };
      outbox.enqueue('recordPayment', {nightId, payment});
      return payment.id;
    },
    undoPayment: paymentId =>
      outbox.enqueue('undoPayment', {nightId, paymentId}),
  };
}
