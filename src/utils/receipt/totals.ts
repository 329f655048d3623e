import {findLargestAmount, type PricedRow} from './classifyRows';

/** How strongly one row supports its amount as the total. */
const TOTAL_WEIGHT = 3;
const PAYMENT_WEIGHT = 2;
const DOUBTFUL_WEIGHT = 1.5;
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

/** True if a sum in `laterRows` shows that `row` is an intermediate sum. */
function isSuperseded(
  row: PricedRow,
  laterRows: readonly PricedRow[],
): boolean {
  return laterRows.some((later, index) => {
    const previous = laterRows[index - 1];
    if (
      (previous?.kind === 'tip' || previous?.kind === 'tax') &&
      later.amount === row.amount + previous.amount &&
      laterRows[index + 1]?.kind !== 'change'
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

function listLabelledVotes(
  row: PricedRow,
  laterRows: readonly PricedRow[],
): [amount: number, weight: number][] {
  if (row.kind === 'total' && !isSuperseded(row, laterRows)) {
    return [[row.amount, isReliable(row) ? TOTAL_WEIGHT : DOUBTFUL_WEIGHT]];
  }
  if (
    row.kind !== 'payment' ||
    (row.confidence === 'unlikely' && row.quality !== 'exact') ||
    (!isReliable(row) && isSuperseded(row, laterRows))
  ) {
    return [];
  }
  const change = laterRows.slice(0, 2).find(({kind}) => kind === 'change');
  const paidAmount = Math.abs(row.amount);
  return change
    ? [
        [paidAmount - Math.abs(change.amount), DOUBTFUL_WEIGHT],
        [paidAmount, UNLABELLED_WEIGHT],
      ]
    : [[paidAmount, isReliable(row) ? PAYMENT_WEIGHT : UNLABELLED_WEIGHT]];
}

/** Maps each amount that could be the total to the weight of the rows that print it. */
export function weighTotals(
  summaryRows: readonly PricedRow[],
): Map<number, number> {
  const votes = summaryRows.flatMap((row, index) =>
    listLabelledVotes(row, summaryRows.slice(index + 1)),
  );
  const legibleRows = summaryRows.filter(
    ({confidence}) => confidence !== 'unlikely',
  );
  const largestTotal = findLargestAmount(summaryRows, 'total');
  for (const {kind, amount} of legibleRows) {
    if ((kind === 'item' || kind === 'subtotal') && amount >= largestTotal) {
      votes.push([amount, UNLABELLED_WEIGHT]);
    }
  }

  const weightByTotal = new Map<number, number>();
  for (const [amount, weight] of votes.filter(([value]) => value > 0)) {
    weightByTotal.set(amount, (weightByTotal.get(amount) ?? 0) + weight);
  }
  return weightByTotal;
}
