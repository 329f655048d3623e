import {leadsToLargerSum} from './charges';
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
  type PricedRow,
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
const LOOKAHEAD_ROW_COUNT = 4;

/** A misread summary label has at least this share of the sum above it, which a dish rarely has. */
const MIN_SUMMARY_SHARE = 0.8;

/** A dish often costs as much as the sum of up to this many above it. */
const MAX_COINCIDENT_COUNT = 2;

interface ItemTally {
  sum: number;
  count: number;
}

interface RowContext {
  previous: Row | undefined;
  following: readonly Row[];
  /** The entries above the row. */
  tally: ItemTally;
  /** The largest labelled total, else the payment less change, else 0. */
  largestSum: number;
}

type Evidence = 'strong' | 'weak' | 'none';

function isVatTableHeader({tags, amount}: Row): boolean {
  return amount === null && tags.has('tax') && tags.has('subtotal');
}

function canStartSummary(row: Row): row is PricedRow {
  const isLegible =
    row.confidence !== 'unlikely' ||
    (isSummary(row) && row.quality === 'exact');
  return isPriced(row) && row.kind !== 'discount' && isLegible;
}

function isLarge({amount}: PricedRow, tally: ItemTally): boolean {
  return tally.count > 1 && amount >= MIN_SUMMARY_SHARE * tally.sum;
}

function reachesTotal(
  {amount}: PricedRow,
  {following: [next], largestSum}: RowContext,
): boolean {
  const nextCharge =
    next?.kind === 'tax' || next?.kind === 'tip' ? (next.amount ?? 0) : 0;
  return amount === largestSum || amount + nextCharge === largestSum;
}

function assessLabelledRow(
  row: PricedRow,
  {following: [next], largestSum, tally}: RowContext,
): Evidence {
  const isAmongItems =
    largestSum > row.amount && next !== undefined && isCertainItem(next);
  return isLarge(row, tally) ||
    (tally.count > 0 && !resemblesItem(row) && !isAmongItems)
    ? 'strong'
    : 'weak';
}

function assessUnlabelledRow(row: PricedRow, context: RowContext): Evidence {
  const {previous, following, largestSum, tally} = context;
  const isNameless =
    !hasName(row.label) && (largestSum === 0 || !isNameRow(previous));
  const hasOnlyFiller = row.tags.has('filler') && row.quality === 'exact';
  const isLastAboveTax = largestSum === 0 && following[0]?.tags.has('tax');
  const hasManyEntries = tally.count > MAX_COINCIDENT_COUNT;
  if (
    isLarge(row, tally) &&
    (hasOnlyFiller || (hasManyEntries && (isNameless || isLastAboveTax)))
  ) {
    return 'strong';
  }
  if (
    isNameless &&
    largestSum === 0 &&
    tally.count > 0 &&
    leadsToLargerSum(row.amount, following.filter(isPriced))
  ) {
    return 'strong';
  }
  const isDistinctive =
    reachesTotal(row, context) ||
    hasOnlyFiller ||
    (!hasName(row.label) && !following.slice(0, 1).some(isCertainItem)) ||
    hasManyEntries;
  return row.amount === tally.sum && isDistinctive ? 'weak' : 'none';
}

/** Returns the evidence that `row` starts the summary. */
function assessRow(row: Row, context: RowContext): Evidence {
  if (isVatTableHeader(row) && context.tally.count > 0) {
    return 'strong';
  }
  if (!canStartSummary(row)) {
    return 'none';
  }
  const hasCount = findPrintedCounts(row).length > 0;
  if (reachesTotal(row, context) && !hasCount && context.tally.count > 1) {
    return 'strong';
  }
  if (isSummary(row)) {
    return assessLabelledRow(row, context);
  }
  return hasCount ? 'none' : assessUnlabelledRow(row, context);
}

/** The first summary row below every item, as on a card slip, or else the end of the receipt. */
function findFallbackBoundary(rows: readonly Row[]): Boundary {
  const lastItemIndex = rows.map(isCertainItem).lastIndexOf(true);
  const rowIndex = rows.findIndex(
    (row, index) =>
      index > lastItemIndex &&
      isSummary(row) &&
      canStartSummary(row) &&
      !resemblesItem(row),
  );
  return {rowIndex: rowIndex < 0 ? rows.length : rowIndex, position: 'at'};
}

export function listBoundaries(
  rows: readonly Row[],
  entries: readonly Entry[],
): Boundary[] {
  const amountByRowIndex = new Map(
    entries.map(({rowIndex, amounts}) => [rowIndex, amounts[0]]),
  );
  const largestSum =
    findLargestAmount(rows, 'total') ||
    Math.max(
      0,
      findLargestAmount(rows, 'payment') - findLargestAmount(rows, 'change'),
    );
  const earlier: Boundary[] = [];
  const later: Boundary[] = [];
  const tally = {sum: 0, count: 0};
  let hasNewEntry = false;

  rows.forEach((row, rowIndex) => {
    const evidence = hasNewEntry
      ? assessRow(row, {
          previous: rows[rowIndex - 1],
          following: rows.slice(
            rowIndex + 1,
            rowIndex + 1 + LOOKAHEAD_ROW_COUNT,
          ),
          tally,
          largestSum,
        })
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

  return [
    ...(later.length > 0
      ? later.slice(0, MAX_LATER_COUNT)
      : [findFallbackBoundary(rows)]),
    ...earlier.slice(-MAX_EARLIER_COUNT),
  ];
}
