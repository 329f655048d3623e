import {computeItemisedTotal, type Currency} from '@nightjar/domain';
import {classifyRows} from './classifyRows';
import {listUprightLayouts} from './layouts';
import {selectReading, type Reading} from './readings';
import {groupRows} from './rows';
import type {Layout} from './skew';
import type {Receipt, ReceiptLine} from './types';

/** The score by which a geometrically less likely layout must lead. */
const RECONCILED_MARGIN = 1;
const UNRECONCILED_MARGIN = 3;

/** A wrong layout can reconcile by losing most of the items. */
const MIN_RETAINED_ITEM_SHARE = 0.6;
const MIN_RETAINED_ITEM_COUNT = 2;

/** Converts a layout's alignment to the unit of a reading's score. */
const ALIGNMENT_WEIGHT = 0.7;

function readLayout(
  {fragments, alignment}: Layout,
  currency: Currency,
): Reading {
  const rows = classifyRows(groupRows(fragments), currency);
  const {receipt, score} = selectReading(rows, currency);
  return {receipt, score: score + ALIGNMENT_WEIGHT * alignment};
}

function isReconciled({receipt}: Reading): boolean {
  return computeItemisedTotal(receipt) === receipt.total;
}

function selectBetterReading(
  preferred: Reading,
  alternative: Reading,
): Reading {
  const margin = isReconciled(alternative)
    ? RECONCILED_MARGIN
    : UNRECONCILED_MARGIN;
  const retainsItems =
    alternative.receipt.items.length >=
    Math.max(
      MIN_RETAINED_ITEM_COUNT,
      MIN_RETAINED_ITEM_SHARE * preferred.receipt.items.length,
    );
  return retainsItems && alternative.score > preferred.score + margin
    ? alternative
    : preferred;
}

/** Reads recognised `lines`, in any order, into amounts in the minor unit of `currency`. See docs/receipts.md. */
export function parseReceipt(
  lines: readonly ReceiptLine[],
  currency: Currency,
): Receipt {
  return listUprightLayouts(lines, currency)
    .map(layout => readLayout(layout, currency))
    .reduce(selectBetterReading).receipt;
}
