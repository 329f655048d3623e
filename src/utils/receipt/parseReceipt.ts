import {computeItemisedTotal, type Currency} from '@nightjar/domain';
import {classifyRows} from './classifyRows';
import {listUprightLayouts} from './layouts';
import {selectReading, type Reading} from './readings';
import {groupRows} from './rows';
import type {Receipt, ReceiptLine} from './types';

/** The score by which a geometrically less likely layout must lead. */
const RECONCILED_MARGIN = 1;
const UNRECONCILED_MARGIN = 3;

/** A wrong layout can reconcile by losing most of the items. */
const MIN_RETAINED_ITEM_SHARE = 0.6;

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
    MIN_RETAINED_ITEM_SHARE * preferred.receipt.items.length;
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
    .map(groupRows)
    .map(textRows => classifyRows(textRows, currency))
    .map(rows => selectReading(rows, currency))
    .reduce(selectBetterReading).receipt;
}
