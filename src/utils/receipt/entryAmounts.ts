import type {AmountChoice} from './combinations';
import {findPrintedCounts} from './quantities';
import {hasName} from './rowFields';
import {
  isCategory,
  isNameRow,
  isPriced,
  isSummary,
  resemblesItem,
  type PricedRow,
  type Row,
} from './rowKinds';

/** A discount whose minus sign is lost or not printed: "20% Staff", "Staff 20% off". */
const REDUCTION_PATTERN = /^\d\d? ?%\s*[a-z]{2}|% ?off\b/i;

/** What `row` may contribute if it lies among the items; null if nothing. */
export function listAmounts(
  row: PricedRow,
  followsItem: boolean,
): AmountChoice['amounts'] | null {
  const {amount, confidence, kind, quality} = row;
  if (kind === 'discount') {
    return amount < 0 ? [amount, 0] : [-amount, 0, amount];
  }
  if (kind === 'ignored') {
    return quality !== 'exact' && confidence === 'certain' ? [0, amount] : null;
  }
  // Parentheses enclose the price of an included extra, or a negative amount.
  if (kind === 'item' && row.label.endsWith('(')) {
    return [0, -amount, amount];
  }
  if (kind === 'item' && REDUCTION_PATTERN.test(row.label)) {
    return [amount, -amount];
  }
  if (confidence === 'unlikely') {
    return isSummary(row) ? null : [0, amount];
  }
  if (isCategory(row) && followsItem && findPrintedCounts(row).length === 0) {
    return [0, amount];
  }
  if (isSummary(row) && !resemblesItem(row)) {
    return quality === 'exact' && kind !== 'payment' ? null : [0, amount];
  }
  return confidence === 'certain' && kind === 'item' ? [amount] : [amount, 0];
}

export function computeProduct({quantity, unitPrice}: Row): number {
  return (quantity ?? 0) * (unitPrice ?? 0);
}

/** Reads `Lager 2 x 6.50`, where no adjacent row holds the row total. */
export function listMultiplicationAmounts(
  rows: readonly Row[],
  row: Row,
  rowIndex: number,
): AmountChoice['amounts'] | null {
  const product = computeProduct(row);
  const previous = rows[rowIndex - 1];
  const next = rows[rowIndex + 1];
  if (
    !row.unitPrice ||
    product === 0 ||
    (next && isPriced(next) && !hasName(next.label))
  ) {
    return null;
  }
  if (hasName(row.label)) {
    return [row.unitPrice, product];
  }
  if (
    [previous, next].some(
      other => other?.amount === product && other.kind === 'item',
    )
  ) {
    return null;
  }
  return isNameRow(previous) && !(next?.kind === 'item' && isPriced(next))
    ? [product, row.unitPrice, 0]
    : [0, row.unitPrice, product];
}
