import type {Currency} from '@nightjar/domain';
import type {AmountChoice} from './combinations';
import {findPrintedCounts} from './quantities';
import {
  findLargestAmount,
  isPriced,
  resemblesItem,
  type PricedRow,
  type Row,
} from './rowKinds';

export interface Charge extends AmountChoice {
  field: 'discount' | 'tax' | 'tip';
}

/** A tax, or a charge without a keyword, is at most this share of the bill. */
const MAX_CHARGE_SHARE = 0.3;

/** US prices exclude sales tax; European prices include VAT. */
export function isTaxAdded(currency: Currency): boolean {
  return currency === 'USD';
}

function createCharge(
  field: Charge['field'],
  amount: number,
  isLikely: boolean,
): Charge {
  const signedAmount = field === 'discount' ? -Math.abs(amount) : amount;
  return {field, amounts: isLikely ? [signedAmount, 0] : [0, signedAmount]};
}

function isLikelyCharged(
  row: PricedRow,
  previous: Row | undefined,
  currency: Currency,
): boolean {
  const repeatsPrevious = row.tags.has('total') && previous?.kind === row.kind;
  return (
    !repeatsPrevious &&
    !row.tags.has('included') &&
    !row.tags.has('suggestion') &&
    (row.kind === 'discount' || row.confidence !== 'unlikely') &&
    (row.kind !== 'tax' || isTaxAdded(currency))
  );
}

function isUnlabelledCharge(row: PricedRow, subtotal: number): boolean {
  return (
    (row.kind === 'item' || resemblesItem(row)) &&
    findPrintedCounts(row).length === 0 &&
    row.amount > 0 &&
    row.amount <= MAX_CHARGE_SHARE * subtotal
  );
}

/** True if `laterRows` start with charges and then print their sum with `subtotal`. */
export function leadsToLargerSum(
  subtotal: number,
  laterRows: readonly PricedRow[],
): boolean {
  let sum = subtotal;
  for (const row of laterRows) {
    if (row.amount === sum && sum > subtotal) {
      return true;
    }
    if (
      row.kind === 'tax' ||
      row.kind === 'tip' ||
      isUnlabelledCharge(row, subtotal)
    ) {
      sum += row.amount;
    } else if (row.amount !== subtotal) {
      return false;
    }
  }
  return false;
}

/** Rows above the last subtotal are items. A small "Food" or "Liquor" row that repeats no amount is a tax. */
function findLastSubtotalIndex(
  rows: readonly PricedRow[],
  subtotal: number,
): number {
  return rows
    .map(
      ({kind, amount}, index) =>
        kind === 'subtotal' &&
        (amount >= subtotal || amount === rows[index - 1]?.amount),
    )
    .lastIndexOf(true);
}

/** Lists the amounts that may lie between the items, which end at `boundaryIndex`, and the total. */
export function listCharges(
  rows: readonly Row[],
  boundaryIndex: number,
  currency: Currency,
): Charge[] {
  const chargesAmongItems = rows
    .slice(0, boundaryIndex)
    .filter(
      row =>
        (row.kind === 'tax' || row.kind === 'tip') &&
        row.confidence !== 'unlikely' &&
        !resemblesItem(row),
    );
  const pricedRows = [
    ...chargesAmongItems,
    ...rows.slice(boundaryIndex),
  ].filter(isPriced);
  const subtotal = rows[boundaryIndex]?.amount ?? 0;
  const largestTotal = findLargestAmount(pricedRows, 'total');
  const totalIndex = pricedRows.findIndex(
    ({kind, amount}) => kind === 'total' && amount === largestTotal,
  );
  const lastSubtotalIndex = findLastSubtotalIndex(
    pricedRows.slice(0, totalIndex + 1),
    subtotal,
  );
  const maxTax =
    totalIndex < 0
      ? Infinity
      : MAX_CHARGE_SHARE * Math.max(largestTotal, subtotal);

  return pricedRows.flatMap((row, index) => {
    const isAboveTotal = totalIndex < 0 || index < totalIndex;
    const canBeAddedTax =
      !row.tags.has('included') &&
      (isAboveTotal || isTaxAdded(currency)) &&
      row.amount <= maxTax;
    if (row.kind === 'tax' && !canBeAddedTax) {
      return [];
    }
    if (row.kind === 'discount' || row.kind === 'tax' || row.kind === 'tip') {
      return createCharge(
        row.kind,
        row.amount,
        isAboveTotal && isLikelyCharged(row, pricedRows[index - 1], currency),
      );
    }
    return isAboveTotal &&
      index > lastSubtotalIndex &&
      isUnlabelledCharge(row, subtotal)
      ? [
          createCharge(isTaxAdded(currency) ? 'tax' : 'tip', row.amount, false),
          createCharge('discount', row.amount, false),
        ]
      : [];
  });
}
