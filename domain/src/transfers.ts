import {CURRENCIES, type Currency} from './currencies';
import type {ShareAmount} from './shares';

/** An amount that moves, or has to move, between two participants. */
export interface Transfer {
  senderId: string;
  recipientId: string;
  amount: number;
  currency: Currency;
}

export interface SplitBill {
  payerId: string;
  currency: Currency;
  shares: readonly ShareAmount[];
}

export interface Ledger {
  bills: readonly SplitBill[];
  payments: readonly Transfer[];
  /** Guests and deleted users. They settle with each bill's payer instead of being netted. */
  unnettedIds: readonly string[];
}

/** The host records a transfer between guests or deleted users, who are not among `accountIds`. */
export function getPaymentRecorderIds(
  {senderId, recipientId}: Transfer,
  hostId: string,
  accountIds: string[],
): Record<string, string> {
  return accountIds.includes(senderId) || accountIds.includes(recipientId)
    ? {sender: senderId, recipient: recipientId}
    : {host: hostId};
}

/** Transfers that bring every balance to zero. Recording one leaves the others unchanged. */
export function computeTransfers(ledger: Ledger): Transfer[] {
  return CURRENCIES.flatMap(currency => {
    const debts = listDebts(ledger, currency);
    const directTransfers: Transfer[] = [];
    // Guests never pay a bill, so taking non-payers first keeps a guest's debt with a deleted payer.
    const isPayer = (userId: string): boolean =>
      ledger.bills.some(bill => bill.payerId === userId);
    const unnettedIds = [...ledger.unnettedIds]
      .sort()
      .sort((left, right) => Number(isPayer(left)) - Number(isPayer(right)));
    for (const [index, userId] of unnettedIds.entries()) {
      const transfers = computeDirectTransfers(
        debts,
        userId,
        unnettedIds.slice(0, index),
        currency,
      );
      directTransfers.push(...transfers);
      debts.push(...transfers.map(reverseTransfer));
    }
    return mergePairs([
      ...pairBalances(sumBalances(debts), currency),
      ...directTransfers,
    ]);
  });
}

/** Counts payments between the two parties of `transfer`, in either direction. */
export function countPairPayments(
  payments: readonly Transfer[],
  transfer: Omit<Transfer, 'amount'>,
): number {
  return payments.filter(
    payment =>
      payment.currency === transfer.currency &&
      isParty(payment, transfer.senderId) &&
      isParty(payment, transfer.recipientId),
  ).length;
}

export function isParty(transfer: Transfer, userId: string): boolean {
  return transfer.senderId === userId || transfer.recipientId === userId;
}

/** A share is a debt to the payer, and a payment is a debt in the opposite direction. */
function listDebts({bills, payments}: Ledger, currency: Currency): Transfer[] {
  const shareDebts = bills
    .filter(bill => bill.currency === currency)
    .flatMap(bill =>
      bill.shares.map(share => ({
        senderId: share.userId,
        recipientId: bill.payerId,
        amount: share.amount,
        currency,
      })),
    );
  const paymentDebts = payments
    .filter(payment => payment.currency === currency)
    .map(reverseTransfer);
  return [...shareDebts, ...paymentDebts];
}

/** One transfer per sender and recipient, ordered by their ids. */
function mergePairs(transfers: readonly Transfer[]): Transfer[] {
  const transfersByPair = new Map<string, Transfer>();
  for (const transfer of transfers) {
    const pair = `${transfer.senderId} ${transfer.recipientId}`;
    transfersByPair.set(pair, {
      ...transfer,
      amount: transfer.amount + (transfersByPair.get(pair)?.amount ?? 0),
    });
  }
  return [...transfersByPair]
    .sort(([left], [right]) => (left < right ? -1 : 1))
    .map(([, transfer]) => transfer);
}

function reverseTransfer({
  senderId,
  recipientId,
  amount,
  currency,
}: Transfer): Transfer {
  return {senderId: recipientId, recipientId: senderId, amount, currency};
}

function sumBalances(debts: readonly Transfer[]): Map<string, number> {
  const balances = new Map<string, number>();
  for (const {senderId, recipientId, amount} of debts) {
    balances.set(senderId, (balances.get(senderId) ?? 0) - amount);
    balances.set(recipientId, (balances.get(recipientId) ?? 0) + amount);
  }
  return balances;
}

/**
 * Clears the balance of `userId` against their own counterparties only. The balance caps the result,
 * so a member who paid a netted transfer and then deleted their account owes nothing.
 */
function computeDirectTransfers(
  debts: readonly Transfer[],
  userId: string,
  clearedIds: string[],
  currency: Currency,
): Transfer[] {
  const balances = sumBalances(debts.filter(debt => isParty(debt, userId)));
  const ownBalance = balances.get(userId) ?? 0;
  const oppositeBalances = [...balances].filter(
    ([otherId, balance]) =>
      balance * ownBalance < 0 && !clearedIds.includes(otherId),
  );
  return pairBalances(
    new Map([[userId, ownBalance], ...oppositeBalances]),
    currency,
  );
}

/** Pairs debtors with creditors in id order, which is independent of the amounts. */
function pairBalances(
  balances: Map<string, number>,
  currency: Currency,
): Transfer[] {
  const accounts = [...balances]
    .map(([userId, balance]) => ({userId, balance}))
    .sort((left, right) => (left.userId < right.userId ? -1 : 1));
  const debtors = accounts.filter(account => account.balance < 0);
  const creditors = accounts.filter(account => account.balance > 0);

  const transfers: Transfer[] = [];
  for (const debtor of debtors) {
    for (const creditor of creditors) {
      const amount = Math.min(-debtor.balance, creditor.balance);
      if (amount > 0) {
        transfers.push({
          senderId: debtor.userId,
          recipientId: creditor.userId,
          amount,
          currency,
        });
        debtor.balance += amount;
        creditor.balance -= amount;
      }
    }
  }
  return transfers;
}
