import type {Currency} from '@nightjar/domain';
import {isTaxAdded, leadsToLargerSum} from './charges';
import {findPrintedCounts} from './quantities';
import {findLargestAmount, type PricedRow} from './rowKinds';

type Vote = [amount: number, weight: number];

// How strongly one row supports its amount as the total.
const TOTAL_WEIGHT = 3;
const PAYMENT_WEIGHT = 2;
export const DOUBTFUL_WEIGHT = 1.5;
const UNLABELLED_WEIGHT = 0.5;

/** Tax and service raise a total by at most this factor. */
const MAX_CHARGE_FACTOR = 1.5;

/** A second amount on the row indicates a VAT table. */
function isReliable(row: PricedRow): boolean {
  return (
    row.quality === 'exact' &&
    row.confidence !== 'unlikely' &&
    row.unitPrice === null
  );
}

function isSurcharge(
  row: PricedRow | undefined,
  currency: Currency,
): row is PricedRow {
  return (
    (row?.kind === 'tip' || (row?.kind === 'tax' && isTaxAdded(currency))) &&
    !row.tags.has('included') &&
    !row.tags.has('suggestion')
  );
}

/** True if a sum in `laterRows` shows that `row` is an intermediate sum. */
function isSuperseded(
  row: PricedRow,
  laterRows: readonly PricedRow[],
  currency: Currency,
): boolean {
  return laterRows.some((later, index) => {
    const previous = laterRows[index - 1];
    if (
      isSurcharge(previous, currency) &&
      later.amount === row.amount + previous.amount
    ) {
      return true;
    }
    if (later.kind !== 'total' || later.confidence === 'unlikely') {
      return false;
    }
    return later.amount > row.amount
      ? isReliable(later) || later.amount <= MAX_CHARGE_FACTOR * row.amount
      : later.amount < row.amount &&
          isReliable(later) &&
          previous?.kind === 'discount';
  });
}

/** True if charges or further items follow `row`. */
function isBillContinued(
  row: PricedRow,
  laterRows: readonly PricedRow[],
  currency: Currency,
): boolean {
  const [next] = laterRows;
  return (
    (next?.kind === 'item' && findPrintedCounts(next).length > 0) ||
    isSurcharge(next, currency) ||
    leadsToLargerSum(row.amount, laterRows)
  );
}

function listPaymentVotes(
  row: PricedRow,
  laterRows: readonly PricedRow[],
): Vote[] {
  const change = laterRows.slice(0, 2).find(({kind}) => kind === 'change');
  const paidAmount = Math.abs(row.amount);
  return change
    ? [
        [paidAmount - Math.abs(change.amount), DOUBTFUL_WEIGHT],
        [paidAmount, UNLABELLED_WEIGHT],
      ]
    : [[paidAmount, isReliable(row) ? PAYMENT_WEIGHT : UNLABELLED_WEIGHT]];
}

function listVotes(
  row: PricedRow,
  laterRows: readonly PricedRow[],
  largestTotal: number,
  currency: Currency,
): Vote[] {
  const isLegible = row.confidence !== 'unlikely';
  const isFinal = !isSuperseded(row, laterRows, currency);
  switch (row.kind) {
    case 'total':
      return isFinal
        ? [[row.amount, isReliable(row) ? TOTAL_WEIGHT : DOUBTFUL_WEIGHT]]
        : [];
    case 'payment':
      return row.quality === 'exact' || (isLegible && isFinal)
        ? listPaymentVotes(row, laterRows)
        : [];
    // A total whose label is missing or unknown, or a provisional bill that ends with its subtotal.
    case 'item':
    case 'subtotal':
      return isLegible &&
        row.amount >= largestTotal &&
        !isBillContinued(row, laterRows, currency)
        ? [[row.amount, UNLABELLED_WEIGHT]]
        : [];
    default:
      return [];
  }
}

/** Maps each amount that could be the total to the weight of the rows that print it. */
export function weighTotals(
  summaryRows: readonly PricedRow[],
  currency: Currency,
): Map<number, number> {
  const largestTotal = findLargestAmount(summaryRows, 'total');
  const votes = summaryRows
    .flatMap((row, index) =>
      listVotes(row, summaryRows.slice(index + 1), largestTotal, currency),
    )
    .filter(([amount]) => amount > 0);
  const weightByTotal = new Map<number, number>();
  for (const [amount, weight] of votes) {
    weightByTotal.set(amount, (weightByTotal.get(amount) ?? 0) + weight);
  }
  return weightByTotal;
}
