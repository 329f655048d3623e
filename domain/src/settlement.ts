import type {Currency} from './currencies';
import {computeShares, type ShareAmount, type SplitInput} from './shares';
import {computeTransfers, type Transfer} from './transfers';

export const BILL_STATES = ['draft', 'open', 'settled'] as const;
export type BillState = (typeof BILL_STATES)[number];

export interface SettlementBill extends SplitInput {
  currency: Currency;
  state: BillState;
}

export interface DerivedBillFields {
  state: BillState;
  shares: (ShareAmount & {settled: boolean})[];
  unclaimedAmount: number;
}

export interface Settlement<Bill> {
  bills: (Omit<Bill, keyof DerivedBillFields> & DerivedBillFields)[];
  transfers: Transfer[];
}

/** Derives shares, bill states and transfers for one night. Drafts count nowhere. */
export function computeSettlement<Bill extends SettlementBill>(
  bills: readonly Bill[],
  payments: readonly Transfer[],
  unnettedIds: readonly string[],
): Settlement<Bill> {
  const splits = bills.map(bill => ({bill, ...computeShares(bill)}));
  const openBills = splits
    .filter(({bill}) => bill.state !== 'draft')
    .map(({bill: {payerId, currency}, shares, unclaimedAmount}) => ({
      payerId,
      currency,
      shares,
      unclaimedAmount,
    }));
  const transfers = computeTransfers({bills: openBills, payments, unnettedIds});

  function getBillState({state, currency}: SettlementBill): BillState {
    if (state === 'draft') {
      return 'draft';
    }
    const hasTransfers = transfers.some(
      transfer => transfer.currency === currency,
    );
    const hasUnclaimedAmount = openBills.some(
      bill => bill.currency === currency && bill.unclaimedAmount > 0,
    );
    return hasTransfers || hasUnclaimedAmount ? 'open' : 'settled';
  }

  function isDebtor(userId: string, currency: Currency): boolean {
    return transfers.some(
      transfer =>
        transfer.currency === currency && transfer.senderId === userId,
    );
  }

  return {
    transfers,
    bills: splits.map(({bill, shares, unclaimedAmount}) =>
      Object.assign({}, bill, {
        unclaimedAmount,
        state: getBillState(bill),
        shares: shares.map(({userId, amount}) => ({
          userId,
          amount,
          settled: !isDebtor(userId, bill.currency),
        })),
      }),
    ),
  };
}
