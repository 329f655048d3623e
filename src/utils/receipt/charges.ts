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

  const lastSubtotalIndex = pricedRows
    .slice(0, Math.max(0, totalIndex))
    .map(
      (row, index) =>
        row.kind === 'subtotal' &&
        (row.amount >= subtotal ||
          row.amount === pricedRows[index - 1]?.amount),
    )
    .lastIndexOf(true);

  return pricedRows.flatMap((row, index) => {
    const isAboveTotal = totalIndex < 0 || index < totalIndex;
    const canBeAddedTax =
      !row.tags.has('included') &&
      (isAboveTotal || isTaxAdded(currency)) &&
      (largestTotal === 0 ||
        row.amount <= MAX_CHARGE_SHARE * Math.max(largestTotal, subtotal));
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
    const isUnlabelledCharge =
      isAboveTotal &&
      index > lastSubtotalIndex &&
      (row.kind === 'item' || resemblesItem(row)) &&
      findPrintedCounts(row).length === 0 &&
      row.amount > 0 &&
      row.amount <= MAX_CHARGE_SHARE * subtotal;
    return isUnlabelledCharge
      ? [
          createCharge(isTaxAdded(currency) ? 'tax' : 'tip', row.amount, false),
          createCharge('discount', row.amount, false),
        ]
      : [];
  });
}
