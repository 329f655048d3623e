import {removeDuplicates} from '../collections';
import type {AmountChoice} from './combinations';
import {
  computeProduct,
  listAmounts,
  listMultiplicationAmounts,
} from './entryAmounts';
import {findPrintedCounts} from './quantities';
import {hasName} from './rowFields';
import {
  isCertainItem,
  isNameRow,
  isPriced,
  type PricedRow,
  type Row,
} from './rowKinds';

/** An item or a discount, assembled from one or more rows. */
export interface Entry extends AmountChoice {
  rowIndex: number;
  label: string;
  quantity: number | null;
  unitPrice: number | null;
}

/** A void cancels one of this many preceding entries. */
const VOID_SEARCH_LENGTH = 20;

/** True for `2 x 6.50` alone on a row. */
function isQuantityRow(row: Row): boolean {
  return row.quantity !== null && row.amount === null && !hasName(row.label);
}

/** Completes the name from the row above if `row` has none or continues a wrapped one. */
function describeRow(
  rows: readonly Row[],
  row: Row,
  rowIndex: number,
): Pick<Entry, 'label' | 'quantity' | 'unitPrice'> {
  const previous = rows[rowIndex - 1];
  const isDetailAbove =
    previous?.amount === null &&
    (isQuantityRow(previous) || previous.kind === 'ignored');
  const above = isDetailAbove ? rows[rowIndex - 2] : previous;
  if (!isNameRow(above)) {
    return row;
  }
  const counts = {
    quantity: row.quantity ?? above.quantity,
    unitPrice: row.unitPrice ?? above.unitPrice,
  };
  if (!hasName(row.label)) {
    return {...counts, label: above.label};
  }
  const isWrapped =
    /^[a-zà-ÿ]/.test(row.label) &&
    row.quantity === null &&
    (above.quantity !== null || /^[1-9]\s/.test(above.label));
  return isWrapped ? {...counts, label: `${above.label} ${row.label}`} : row;
}

/** Merges a nameless amount into `entry` if one of the two is the unit price of the other. */
function mergeContinuation(entry: Entry, amount: number): Entry | null {
  const [entryAmount] = entry.amounts;
  const counts = findPrintedCounts(entry);
  if (counts.some(count => count * amount === entryAmount)) {
    return {...entry, unitPrice: amount};
  }
  return counts.some(count => count * entryAmount === amount) &&
    entry.unitPrice === null
    ? {...entry, unitPrice: entryAmount, amounts: [amount]}
    : null;
}

function findVoidedEntry(
  entries: readonly Entry[],
  row: PricedRow,
): Entry | undefined {
  return entries
    .slice(-VOID_SEARCH_LENGTH)
    .reverse()
    .find(
      ({amounts, label}) =>
        row.amount < 0 &&
        amounts[0] === -row.amount &&
        (row.tags.has('void') || label === row.label),
    );
}

function collectEntries(rows: readonly Row[]): Entry[] {
  const firstItemIndex = rows.findIndex(isCertainItem);
  const entries: Entry[] = [];
  rows.forEach((row, rowIndex) => {
    const last = entries[entries.length - 1];
    const isContinuation =
      last?.rowIndex === rowIndex - 1 &&
      !/\w/.test(row.label) &&
      row.quantity === null;
    const merged =
      isContinuation && isPriced(row) && mergeContinuation(last, row.amount);
    const voided = isPriced(row) && findVoidedEntry(entries, row);
    const amounts = isPriced(row)
      ? listAmounts(row, firstItemIndex >= 0 && rowIndex > firstItemIndex)
      : listMultiplicationAmounts(rows, row, rowIndex);
    if (merged) {
      entries[entries.length - 1] = merged;
    } else if (voided) {
      entries.splice(entries.lastIndexOf(voided), 1);
    } else if (amounts) {
      const {label, quantity, unitPrice} = describeRow(rows, row, rowIndex);
      entries.push({rowIndex, label, quantity, unitPrice, amounts});
    }
  });
  return entries;
}

/** A till prints quantity rows either above or below their items; the products show which. */
function attachQuantityRows(
  entries: readonly Entry[],
  rows: readonly Row[],
): Entry[] {
  const entryByRowIndex = new Map(
    entries.map(entry => [entry.rowIndex, entry]),
  );
  const quantityRows = [...rows.entries()].filter(
    ([index, row]) =>
      isQuantityRow(row) &&
      row.unitPrice !== 0 &&
      !entryByRowIndex.get(index)?.amounts[0],
  );
  const matchesAt = (index: number, row: Row): boolean =>
    entryByRowIndex.get(index)?.amounts[0] === computeProduct(row);
  const countMatches = (rowOffset: number): number =>
    quantityRows.filter(([index, row]) => matchesAt(index + rowOffset, row))
      .length;

  const offset = countMatches(-1) > countMatches(1) ? -1 : 1;
  for (const [index, row] of quantityRows) {
    const isException =
      matchesAt(index - offset, row) && !matchesAt(index + offset, row);
    const entry = entryByRowIndex.get(
      isException ? index - offset : index + offset,
    );
    const mayBeOwnItem =
      entryByRowIndex.has(index) && isNameRow(rows[index - 1]);
    if (entry?.quantity === null && !mayBeOwnItem) {
      entryByRowIndex.set(entry.rowIndex, {
        ...entry,
        quantity: row.quantity,
        unitPrice: row.unitPrice,
      });
    }
  }
  return [...entryByRowIndex.values()];
}

/** Quantity times unit price is a second printed source for a row total. */
function addProductAmount(entry: Entry): Entry {
  const [amount, ...alternatives] = entry.amounts;
  if (entry.unitPrice === null || amount <= 0) {
    return entry;
  }
  const product = entry.unitPrice * (findPrintedCounts(entry)[0] ?? 1);
  return {
    ...entry,
    amounts: [
      amount,
      ...removeDuplicates([...alternatives, product]).filter(
        other => other !== amount,
      ),
    ],
  };
}

export function buildEntries(rows: readonly Row[]): Entry[] {
  return attachQuantityRows(collectEntries(rows), rows).map(addProductAmount);
}
