import type {KeywordMatch} from './keywords/matchKeywords';
import {findPrintedCounts} from './quantities';
import {hasName, type RowFields} from './rowFields';

/** In order of precedence: "Total tax" is a tax and "Change due" is change. */
export const SUMMARY_KINDS = [
  'change',
  'discount',
  'tip',
  'tax',
  'subtotal',
  'payment',
  'total',
] as const;

export type RowKind = (typeof SUMMARY_KINDS)[number] | 'item' | 'ignored';

export interface Row extends RowFields, KeywordMatch {
  kind: RowKind;
}

export interface PricedRow extends Row {
  amount: number;
}

const TIME_PATTERN = /\d:\d\d/;

export function isPriced(row: Row): row is PricedRow {
  return row.amount !== null && row.amount !== 0;
}

export function isSummary(row: Row): boolean {
  return row.kind !== 'item' && row.kind !== 'ignored';
}

/** Returns 0 if no row of `kind` has a legible amount. */
export function findLargestAmount(rows: readonly Row[], kind: RowKind): number {
  return rows
    .filter(row => row.kind === kind && row.confidence !== 'unlikely')
    .reduce((largest, {amount}) => Math.max(largest, amount ?? 0), 0);
}

export function isCategory({tags, quality}: Row): boolean {
  return quality === 'exact' && tags.size === 1 && tags.has('category');
}

export function isCertainItem(row: Row): boolean {
  return (
    row.kind === 'item' && row.confidence === 'certain' && hasName(row.label)
  );
}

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
    : isCategory(row);
}

export function isNameRow(row: Row | undefined): row is Row {
  return (
    row !== undefined &&
    (row.kind === 'item' || row.quality === 'partial') &&
    row.confidence === 'unlikely' &&
    hasName(row.label) &&
    !TIME_PATTERN.test(row.label)
  );
}
