import {CURRENCIES, type Currency} from '@nightjar/domain';
import {hasDecimals} from './amounts';
import {matchKeywords, type KeywordMatch} from './keywords/matchKeywords';
import {hasName, parseRowFields, type RowFields} from './rowFields';
import {
  isCertainItem,
  isPriced,
  SUMMARY_KINDS,
  type Row,
  type RowKind,
} from './rowKinds';
import type {TextRow} from './rows';

const DATE_PATTERN = /\b\d{1,4}([./-])\d{1,2}\1\d{2,4}\b/;
const CURRENCY_CODE_PATTERN = new RegExp(
  `\\b(?:${CURRENCIES.join('|')}|CHF)(?=O?\\b)`,
  'i',
);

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

function isVatTableRow({label, amount, unitPrice}: RowFields): boolean {
  return (
    !hasName(label) &&
    /\d[.,]\d\d\b/.test(label) &&
    (amount ?? 0) % (unitPrice ?? 1) !== 0
  );
}

/** "3 Tx Margarita" is not a tax. Tills also print a count before totals, service charges and discounts. */
function isCountedDish(row: RowFields & KeywordMatch, kind: RowKind): boolean {
  return (
    (kind === 'tax' || kind === 'payment' || kind === 'change') &&
    row.quality === 'partial' &&
    !row.label.includes('%') &&
    (row.quantity !== null || /^[1-9]\d?\s/.test(row.label))
  );
}

function determineKind(
  row: RowFields & KeywordMatch,
  currency: Currency,
): RowKind {
  const summaryKind = findSummaryKind(row);
  const isSettlement =
    summaryKind === 'change' ||
    (summaryKind === 'payment' && row.quality !== 'partial');
  if ((row.amount ?? 0) < 0 && !isSettlement) {
    return 'discount';
  }
  const currencyCode = CURRENCY_CODE_PATTERN.exec(row.label)?.[0].toUpperCase();
  if (currencyCode && (summaryKind || row.quality === 'exact')) {
    return currencyCode === currency ? (summaryKind ?? 'payment') : 'ignored';
  }
  if (summaryKind) {
    return isCountedDish(row, summaryKind) ? 'item' : summaryKind;
  }
  return isMetadata(row, currency) || isVatTableRow(row) ? 'ignored' : 'item';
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

function isBareTotalLabel(row: Row): boolean {
  return row.kind === 'total' && isBareSummaryLabel(row);
}

/** Joins a label such as "Total" to an amount that stands alone on the next of `rows`. */
function joinSplitSummaries(
  rows: readonly Row[],
  isLabel: (row: Row) => boolean,
): Row[] {
  const joinedRows: Row[] = [];
  for (const row of rows) {
    const previous = joinedRows[joinedRows.length - 1];
    if (previous && isLabel(previous) && isBareAmount(row)) {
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

/** Below the total, marks proposed tips and ignores the totals that they would give. */
function markSuggestedTips(rows: readonly Row[]): Row[] {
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
    if (!isInSuggestions) {
      return row;
    }
    const isProposedTotal = row.kind === 'total' && !row.tags.has('due');
    return isProposedTotal || row.kind === 'item'
      ? {...row, kind: 'ignored'}
      : {...row, tags: new Set(row.tags).add('suggestion')};
  });
}

/** Above the first sum, a keyword inside a longer name that an item follows is a dish: "Rib tips". */
function restoreDishes(rows: readonly Row[]): Row[] {
  const sumIndex = rows.findIndex(
    row => (row.kind === 'subtotal' || row.kind === 'total') && isPriced(row),
  );
  return rows.map((row, index) => {
    const next = rows[index + 1];
    const isDish =
      index < sumIndex &&
      (row.kind === 'tip' || row.kind === 'payment') &&
      row.quality === 'partial' &&
      !row.label.includes('%') &&
      next !== undefined &&
      isCertainItem(next);
    return isDish ? {...row, kind: 'item'} : row;
  });
}

export function classifyRows(
  textRows: readonly TextRow[],
  currency: Currency,
): Row[] {
  const rows = textRows.map(textRow => classifyRow(textRow, currency));
  // An amount below its label takes precedence over one above it.
  const joinedRows = joinSplitSummaries(
    joinSplitSummaries(rows, isBareSummaryLabel).reverse(),
    isBareTotalLabel,
  ).reverse();
  return markSuggestedTips(restoreDishes(joinedRows));
}
