import {CURRENCIES, type Currency} from '@nightjar/domain';
import {hasDecimals} from './amounts';
import {matchKeywords, type KeywordMatch} from './keywords/matchKeywords';
import {parseRowFields, type RowFields} from './rowFields';
import type {TextRow} from './rows';

/** In order of precedence: "Total tax" is a tax and "Change due" is change. */
const SUMMARY_KINDS = [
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

const DATE_PATTERN = /\b\d{1,4}([./-])\d{1,2}\1\d{2,4}\b/;
const CURRENCY_CODE_PATTERN = new RegExp(
  `\\b(?:${CURRENCIES.join('|')}|CHF)(?=O?\\b)`,
  'i',
);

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

function findSummaryKind({tags, quality}: KeywordMatch): RowKind | undefined {
  const isTotal = tags.has('total') || tags.has('due');
  if (tags.has('included') && isTotal) {
    return 'total';
  }
  const kind = SUMMARY_KINDS.find(tag =>
    tag === 'total' ? isTotal : tags.has(tag),
  );
  const isCategorySum =
    tags.has('category') && (kind ? kind === 'total' : quality === 'exact');
  return isCategorySum ? 'subtotal' : kind;
}

function isMetadata(
  row: RowFields & KeywordMatch,
  currency: Currency,
): boolean {
  const isPriceEvident = hasDecimals(currency) && row.confidence === 'certain';
  return (
    DATE_PATTERN.test(row.label) ||
    (row.tags.has('unitPrice') && row.quality === 'exact') ||
    (row.tags.has('metadata') &&
      (row.quality === 'exact' || (row.amount !== null && !isPriceEvident)))
  );
}

function determineKind(
  row: RowFields & KeywordMatch,
  currency: Currency,
): RowKind {
  const summaryKind = findSummaryKind(row);
  const currencyCode = CURRENCY_CODE_PATTERN.exec(row.label)?.[0].toUpperCase();
  if (currencyCode && (summaryKind || row.quality === 'exact')) {
    return currencyCode === currency ? (summaryKind ?? 'payment') : 'ignored';
  }
  const isSettlement =
    (summaryKind === 'payment' || summaryKind === 'change') &&
    row.quality !== 'partial';
  if ((row.amount ?? 0) < 0 && !isSettlement) {
    return 'discount';
  }
  return summaryKind ?? (isMetadata(row, currency) ? 'ignored' : 'item');
}

function classifyRow(textRow: TextRow, currency: Currency): Row {
  const fields = parseRowFields(textRow, currency);
  const row = {...fields, ...matchKeywords(fields.label)};
  return {...row, kind: determineKind(row, currency)};
}

function isBareAmount(row: Row): boolean {
  return (
    row.kind === 'item' &&
    isPriced(row) &&
    row.confidence !== 'unlikely' &&
    row.quantity === null &&
    !/\d|[a-z]{3}/i.test(row.label)
  );
}

function isBareSummaryLabel(row: Row): boolean {
  return (
    row.amount === null &&
    row.quality !== 'partial' &&
    !row.tags.has('category') &&
    findSummaryKind(row) !== undefined
  );
}

/** Joins a label such as "Total" to an amount that stands alone on the next row. */
function joinSplitSummaries(rows: readonly Row[]): Row[] {
  const joinedRows: Row[] = [];
  for (const row of rows) {
    const previous = joinedRows[joinedRows.length - 1];
    if (previous && isBareSummaryLabel(previous) && isBareAmount(row)) {
      joinedRows[joinedRows.length - 1] = {
        ...previous,
        amount: row.amount,
        confidence: row.confidence,
      };
    } else {
      joinedRows.push(row);
    }
  }
  return joinedRows;
}

/** Below the total, ignores a table of proposed tips and the totals that they would give. */
function ignoreSuggestedTips(rows: readonly Row[]): Row[] {
  const totalIndex = rows.findIndex(
    row => row.kind === 'total' && isPriced(row),
  );
  const isTipRate = (row: Row): boolean =>
    row.kind === 'tip' && row.label.includes('%');
  const hasSeveralRates = rows.slice(totalIndex).filter(isTipRate).length > 1;
  let isInSuggestions = false;
  return rows.map((row, index) => {
    isInSuggestions ||=
      totalIndex >= 0 &&
      index > totalIndex &&
      (row.tags.has('suggestion') || (hasSeveralRates && isTipRate(row)));
    const isProposal =
      row.kind === 'total'
        ? !row.tags.has('due')
        : row.kind === 'item' || (row.kind === 'tip' && row.unitPrice !== null);
    return isInSuggestions && isProposal ? {...row, kind: 'ignored'} : row;
  });
}

export function classifyRows(
  textRows: readonly TextRow[],
  currency: Currency,
): Row[] {
  return ignoreSuggestedTips(
    joinSplitSummaries(textRows.map(textRow => classifyRow(textRow, currency))),
  );
}
