import {removeDuplicates} from '../collections';
import {isPriced, isSummary, type PricedRow, type Row} from './classifyRows';
import type {AmountChoice} from './combinations';
import {findPrintedCounts} from './quantities';
import {hasName} from './rowFields';

/** An item or a discount, assembled from one or more rows. */
export interface Entry extends AmountChoice {
  rowIndex: number;
  label: string;
  quantity: number | null;
  unitPrice: number | null;
}

/** A void cancels one of this many preceding entries. */
const VOID_SEARCH_LENGTH = 20;

/** True for rows such as "Chocolate bar" and "2 Steak tips", whose keyword is probably part of a name. */
export function resemblesItem(row: Row): boolean {
  if (row.quality === 'partial') {
    return (
      row.kind === 'payment' ||
      row.kind === 'change' ||
      findPrintedCounts(row).length > 0
    );
  }
  return row.quality === 'fuzzy'
    ? row.kind === 'payment' || row.kind === 'change' || row.kind === 'total'
    : row.tags.size === 1 && row.tags.has('category');
}

function listAmounts(row: PricedRow): Entry['amounts'] | null {
  const {amount, confidence, kind, quality} = row;
  if (kind === 'discount') {
    return amount < 0 ? [amount, 0] : [-amount, 0, amount];
  }
  if (kind === 'ignored') {
    return quality !== 'exact' && confidence === 'certain' ? [0, amount] : null;
  }
  if (confidence === 'unlikely') {
    return isSummary(row) ? null : [0, amount];
  }
  if (isSummary(row) && !resemblesItem(row)) {
    return quality === 'exact' && kind !== 'payment' ? null : [0, amount];
  }
  return confidence === 'certain' && kind === 'item' ? [amount] : [amount, 0];
}

function isNameRow(row: Row | undefined): row is Row {
  return (
    row !== undefined &&
    (row.kind === 'item' || row.quality === 'partial') &&
    row.confidence === 'unlikely' &&
    hasName(row.label)
  );
}

/** True for `2 x 6.50` alone on a row. */
function isQuantityRow(row: Row): boolean {
  return row.quantity !== null && row.amount === null && !hasName(row.label);
}

function computeProduct({quantity, unitPrice}: Row): number {
  return (quantity ?? 0) * (unitPrice ?? 0);
}

/** Takes the name from the row above when the row at `rowIndex` has none. */
function createEntry(
  rows: readonly Row[],
  row: Row,
  rowIndex: number,
  amounts: Entry['amounts'],
): Entry {
  const previous = rows[rowIndex - 1];
  const above =
    previous &&
    previous.amount === null &&
    (isQuantityRow(previous) || previous.kind === 'ignored')
      ? rows[rowIndex - 2]
      : previous;
  const nameRow = !hasName(row.label) && isNameRow(above) ? above : row;
  return {
    rowIndex,
    label: nameRow.label,
    quantity: row.quantity ?? nameRow.quantity,
    unitPrice: row.unitPrice ?? nameRow.unitPrice,
    amounts,
  };
}

/** Reads `Lager 2 x 6.50`, where no adjacent row holds the row total. */
function listMultiplicationAmounts(
  rows: readonly Row[],
  row: Row,
  rowIndex: number,
): Entry['amounts'] | null {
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
      ? listAmounts(row)
      : listMultiplicationAmounts(rows, row, rowIndex);
    if (merged) {
      entries[entries.length - 1] = merged;
    } else if (voided) {
      entries.splice(entries.lastIndexOf(voided), 1);
    } else if (amounts) {
      entries.push(createEntry(rows, row, rowIndex, amounts));
    }
  });
  return entries;
}

/** A till prints quantity rows either above or below their items; the products show which. */
function attachQuantityRows(
  entries: readonly Entry[],
  rows: readonly Row[],
): Entry[] {
  const findQuantityRow = (
    entry: Entry,
    rowOffset: number,
  ): Row | undefined => {
    const row = rows[entry.rowIndex + rowOffset];
    return row && isQuantityRow(row) ? row : undefined;
  };
  const countMatches = (rowOffset: number): number =>
    entries.filter(entry => {
      const row = findQuantityRow(entry, rowOffset);
      return row && computeProduct(row) === entry.amounts[0];
    }).length;

  const offset = countMatches(1) > countMatches(-1) ? 1 : -1;
  return entries.map(entry => {
    const row = findQuantityRow(entry, offset);
    return row && entry.quantity === null
      ? {...entry, quantity: row.quantity, unitPrice: row.unitPrice}
      : entry;
  });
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
