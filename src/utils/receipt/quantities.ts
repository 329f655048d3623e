interface Described {
  label: string;
  quantity: number | null;
}

export interface PricedEntry extends Described {
  unitPrice: number | null;
  amount: number;
}

// A number without a multiplication sign. OCR reads a lone 1 as a stroke.
const LEADING_COUNT_PATTERN =
  /^([1-9]\d{0,2}|[IÎl|])(?:[.,]0{1,3})?(?:\s+|$)(?!%|(?:oz|[cm]?l|OZ|[CM]?L)\s)/;
const TRAILING_COUNT_PATTERN = /\s([1-9]\d{0,2})(?:[.,]0{1,3})?$/;
const COUNT_PATTERNS = [LEADING_COUNT_PATTERN, TRAILING_COUNT_PATTERN];

/** The share of a column's numbers that must divide their row totals for it to hold quantities. */
const MIN_DIVISIBLE_SHARE = 0.7;

function findCount(label: string, pattern: RegExp): number | null {
  const match = pattern.exec(label);
  return match && (Number(match[1]) || 1);
}

/** Lists the numbers that could be the quantity, most likely first. */
export function findPrintedCounts({label, quantity}: Described): number[] {
  return [
    quantity,
    ...COUNT_PATTERNS.map(pattern => findCount(label, pattern)),
  ].filter(count => count !== null);
}

function resolveColumn(
  entries: readonly PricedEntry[],
  pattern: RegExp,
): PricedEntry[] {
  const unresolved = entries.filter(({quantity}) => quantity === null);
  const remainders = unresolved.flatMap(({label, amount}) => {
    const count = findCount(label, pattern);
    return count === null ? [] : [amount % count];
  });
  // More names end with a number than start with one.
  const minRowCount =
    pattern === LEADING_COUNT_PATTERN
      ? unresolved.length / 2
      : (entries.length + 1) / 2;
  const isQuantityColumn =
    remainders.length >= minRowCount &&
    remainders.filter(remainder => remainder === 0).length >=
      Math.floor(MIN_DIVISIBLE_SHARE * remainders.length);

  return entries.map(entry => {
    const count = findCount(entry.label, pattern);
    const isQuantity =
      count !== null &&
      (entry.quantity === null
        ? isQuantityColumn || count * (entry.unitPrice ?? 0) === entry.amount
        : count === entry.quantity);
    return isQuantity
      ? {...entry, quantity: count, label: entry.label.replace(pattern, '')}
      : entry;
  });
}

/** Reads a bare number as the quantity if most rows have one or the unit price confirms it; "4 Formaggi" stays a name. */
export function resolveQuantities(
  entries: readonly PricedEntry[],
): readonly PricedEntry[] {
  return COUNT_PATTERNS.reduce(resolveColumn, entries);
}
