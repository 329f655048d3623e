import {countPairPayments, getPaymentRecorderIds} from '@nightjar/domain';
import {v4 as generateUuid} from 'uuid';
import {useSession} from '../context/SessionContext';
import type {Night, Transfer} from '../services/api/generated';
import {getUserIds} from '../utils/nights';

interface Payments {
  canRecord: (transfer: Transfer) => boolean;
  /** Returns the payment's id. */
  recordPayment: (transfer: Transfer) => string;
  undoPayment: (paymentId: string) => void;
}

export function usePayments(night: Night): Payments {
  const {outbox, userId} = useSession();
  const accountIds = getUserIds([
    ...night.members,
    ...night.formerMembers.filter(member => !member.isDeleted),
  ]);
  const nightId = night.id;
  return {
    canRecord: transfer =>
      Object.values(
        getPaymentRecorderIds(transfer, night.hostId, accountIds),
      ).includes(userId),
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
