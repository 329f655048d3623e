import {sumByCurrency, type Money} from './currencies';
import type {BillState} from './settlement';
import type {SplitBill} from './transfers';

interface SpendingSource {
  bills: readonly (SplitBill & {state: BillState})[];
  rounds: readonly (Money & {buyerId: string; isOnBill: boolean})[];
}

/** Each list has one total per currency. */
export interface Spending {
  shares: Money[];
  rounds: Money[];
}

/** A round that is on the bill is already in the shares. */
export function computeSpending(
  {bills, rounds}: SpendingSource,
  userId: string,
): Spending {
  const shares = bills
    .filter(bill => bill.state !== 'draft')
    .flatMap(bill =>
      bill.shares
        .filter(share => share.userId === userId)
        .map(({amount}) => ({amount, currency: bill.currency})),
    );
  return {
    shares: sumByCurrency(shares),
    rounds: sumByCurrency(
      rounds.filter(round => round.buyerId === userId && !round.isOnBill),
    ),
  };
}
