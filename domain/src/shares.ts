import {sumAmounts} from './currencies';

export const BILL_MODES = ['itemised', 'equal', 'treat'] as const;
export type BillMode = (typeof BILL_MODES)[number];

export interface PricedItem {
  price: number;
  qty: number;
}

export interface ClaimedItem extends PricedItem {
  claimedBy: readonly string[];
}

/** Amounts are integers in minor units. */
export interface SplitInput {
  mode: BillMode;
  payerId: string;
  total: number;
  items: readonly ClaimedItem[];
  participantIds: readonly string[];
  treatingMemberId: string | null;
}

export interface ShareAmount {
  userId: string;
  amount: number;
}

/** `sum(shares) + unclaimedAmount` equals the bill's total. Shares are ordered by `userId`. */
export interface Split {
  shares: ShareAmount[];
  unclaimedAmount: number;
}

type AmountsByUserId = Map<string, number>;
type Division = (dividend: bigint, divisor: bigint) => number;

const divideHalfUp: Division = (dividend, divisor) =>
  Number((2n * dividend + divisor) / (2n * divisor));
const divideDown: Division = (dividend, divisor) => Number(dividend / divisor);

export function computeSubtotal(items: readonly PricedItem[]): number {
  return sumAmounts(items.map(item => item.price * item.qty));
}

export function computeShares(bill: SplitInput): Split {
  switch (bill.mode) {
    case 'equal':
      return splitEqually(bill);
    case 'treat':
      return splitAsTreat(bill);
    case 'itemised': {
      const split = splitByItem(bill, divideHalfUp);
      return split.shares.some(share => share.amount < 0)
        ? splitByItem(bill, divideDown)
        : split;
    }
  }
}

function splitEqually(bill: SplitInput): Split {
  const amount = Math.floor(bill.total / bill.participantIds.length);
  return assignRemainderToPayer(
    bill,
    new Map(bill.participantIds.map(userId => [userId, amount])),
    0,
  );
}

function splitAsTreat(bill: SplitInput): Split {
  const amounts = new Map(bill.participantIds.map(userId => [userId, 0]));
  amounts.set(bill.treatingMemberId ?? bill.payerId, bill.total);
  return assignRemainderToPayer(bill, amounts, 0);
}

/**
 * A share is `total × claimed subtotal ÷ item subtotal`, which spreads discount, tax and tip.
 * Weights are scaled by a common multiple of the claimant counts, so the only rounding is in `divide`.
 */
function splitByItem(bill: SplitInput, divide: Division): Split {
  const subtotal = BigInt(computeSubtotal(bill.items));
  if (subtotal === 0n) {
    return {shares: [], unclaimedAmount: bill.total};
  }
  const claimedItems = bill.items.filter(item => item.claimedBy.length > 0);
  const claimantCounts = new Set(
    claimedItems.map(item => item.claimedBy.length),
  );
  const scale = [...claimantCounts].reduce(
    (product, count) => product * BigInt(count),
    1n,
  );

  const weights = new Map<string, bigint>();
  for (const item of claimedItems) {
    const weight =
      (BigInt(item.price * item.qty) * scale) / BigInt(item.claimedBy.length);
    for (const userId of item.claimedBy) {
      weights.set(userId, (weights.get(userId) ?? 0n) + weight);
    }
  }

  const total = BigInt(bill.total);
  const amounts: AmountsByUserId = new Map();
  for (const [userId, weight] of weights) {
    amounts.set(userId, divide(total * weight, subtotal * scale));
  }
  const unclaimedSubtotal = subtotal - BigInt(computeSubtotal(claimedItems));
  return assignRemainderToPayer(
    bill,
    amounts,
    divide(total * unclaimedSubtotal, subtotal),
  );
}

function assignRemainderToPayer(
  bill: SplitInput,
  roundedAmounts: AmountsByUserId,
  unclaimedAmount: number,
): Split {
  const amounts = new Map(roundedAmounts);
  const remainder =
    bill.total - unclaimedAmount - sumAmounts([...amounts.values()]);
  if (remainder !== 0) {
    amounts.set(bill.payerId, (amounts.get(bill.payerId) ?? 0) + remainder);
  }
  const shares = [...amounts]
    .map(([userId, amount]) => ({userId, amount}))
    .sort((left, right) => (left.userId < right.userId ? -1 : 1));
  return {shares, unclaimedAmount};
}
