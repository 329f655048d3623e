import type {Entry} from './entries';
import {findPrintedCounts} from './quantities';
import {hasName} from './rowFields';
import {
  findLargestAmount,
  isCertainItem,
  isNameRow,
  isPriced,
  isSummary,
  resemblesItem,
  type Row,
} from './rowKinds';

/** A row at which the items may end and the summary begin. */
export interface Boundary {
  rowIndex: number;
  /** Relative to the first row that is evidently part of the summary. */
  position: 'before' | 'at' | 'after';
}

const MAX_EARLIER_COUNT = 4;
const MAX_LATER_COUNT = 12;

/** A misread summary label has at least this share of the sum above it, which a dish rarely has. */
const MIN_SUMMARY_SHARE = 0.8;

/** A dish often costs as much as the sum of up to this many above it. */
const MAX_COINCIDENT_COUNT = 2;

interface ItemTally {
  sum: number;
  count: number;
}

type Evidence = 'strong' | 'weak' | 'none';

function isVatTableHeader({tags, amount}: Row): boolean {
  return amount === null && tags.has('tax') && tags.has('subtotal');
}

/** Whether the row at `rowIndex` starts the summary, given the `tally` of the entries above it. */
function assessRow(
  rows: readonly Row[],
  rowIndex: number,
  tally: ItemTally,
  largestSum: number,
): Evidence {
  const [previous, row, next] = [-1, 0, 1].map(
    offset => rows[rowIndex + offset],
  );
  if (row && isVatTableHeader(row) && tally.count > 0) {
    return 'strong';
  }
  if (
    !row ||
    !isPriced(row) ||
    row.kind === 'discount' ||
    (row.confidence === 'unlikely' &&
      !(isSummary(row) && row.quality === 'exact'))
  ) {
    return 'none';
  }

  const hasCount = findPrintedCounts(row).length > 0;
  const nextCharge =
    next?.kind === 'tax' || next?.kind === 'tip' ? (next.amount ?? 0) : 0;
  const reachesTotal =
    row.amount === largestSum || row.amount + nextCharge === largestSum;
  const isLarge =
    tally.count > 1 && row.amount >= MIN_SUMMARY_SHARE * tally.sum;
  if (reachesTotal && !hasCount && tally.count > 1) {
    return 'strong';
  }
  if (isSummary(row)) {
    const isAmongItems =
      largestSum > row.amount && next !== undefined && isCertainItem(next);
    return isLarge || (tally.count > 0 && !resemblesItem(row) && !isAmongItems)
      ? 'strong'
      : 'weak';
  }
  if (hasCount) {
    return 'none';
  }

  const isNameless = !hasName(row.label) && !isNameRow(previous);
  const hasOnlyFiller = row.tags.has('filler') && row.quality === 'exact';
  if (
    isLarge &&
    (hasOnlyFiller || (isNameless && tally.count > MAX_COINCIDENT_COUNT))
  ) {
    return 'strong';
  }
  const isDistinctive =
    reachesTotal ||
    hasOnlyFiller ||
    !hasName(row.label) ||
    tally.count > MAX_COINCIDENT_COUNT;
  return row.amount === tally.sum && isDistinctive ? 'weak' : 'none';
}

export function listBoundaries(
  rows: readonly Row[],
  entries: readonly Entry[],
): Boundary[] {
  const amountByRowIndex = new Map(
    entries.map(({rowIndex, amounts}) => [rowIndex, amounts[0]]),
  );
  const largestSum =
    findLargestAmount(rows, 'total') || findLargestAmount(rows, 'payment');
  const earlier: Boundary[] = [];
  const later: Boundary[] = [];
  const tally = {sum: 0, count: 0};
  let hasNewEntry = false;

  rows.forEach((row, rowIndex) => {
    const evidence = hasNewEntry
      ? assessRow(rows, rowIndex, tally, largestSum)
      : 'none';
    if (evidence === 'weak' && later.length === 0) {
      earlier.push({rowIndex, position: 'before'});
    } else if (evidence !== 'none') {
      later.push({rowIndex, position: later.length === 0 ? 'at' : 'after'});
      hasNewEntry = false;
    }
    const amount = amountByRowIndex.get(rowIndex);
    tally.sum += amount ?? 0;
    tally.count += amount ? 1 : 0;
    hasNewEntry ||= amount !== undefined;
  });

  const endOfReceipt: Boundary = {rowIndex: rows.length, position: 'at'};
  return [
    ...(later.length > 0 ? later.slice(0, MAX_LATER_COUNT) : [endOfReceipt]),
    ...earlier.slice(-MAX_EARLIER_COUNT),
  ];
}
