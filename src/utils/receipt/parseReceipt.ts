import {CURRENCY_EXPONENTS, LIMITS, type Currency} from '@nightjar/domain';
import type {Receipt, ReceiptItem, ReceiptLine} from './types';

const IGNORED = /sub\s?total|cash|change|card|visa|incl|vat/i;
const FIELDS = [
  ['discount', /discount/i],
  ['tip', /service|\btip\b|gratuity/i],
  ['tax', /\btax\b/i],
] as const;

function groupRows(lines: readonly ReceiptLine[]): string[] {
  const rows: ReceiptLine[][] = [];
  let rowLimit = -Infinity;
  for (const line of [...lines].sort((a, b) => a.frame.top - b.frame.top)) {
    if (line.frame.top > rowLimit) {
      rows.push([]);
      rowLimit = line.frame.top + line.frame.height / 2;
    }
    rows[rows.length - 1]?.push(line);
  }
  return rows.map(row =>
    row
      .sort((a, b) => a.frame.left - b.frame.left)
      .map(line => line.text)
      .join(' '),
  );
}

function buildItem(label: string, amount: number): ReceiptItem {
  const [, count, name = label] = /^([1-9]\d?) ?x? (.+)/.exec(label) ?? [];
  const qty = count && amount % Number(count) === 0 ? Number(count) : 1;
  return {name: name.slice(0, LIMITS.titleLength), price: amount / qty, qty};
}

export function parseReceipt(
  lines: readonly ReceiptLine[],
  currency: Currency,
): Receipt {
  const rowPattern =
    CURRENCY_EXPONENTS[currency] === 0
      ? /^(.+?) (\d{1,3}(?:[ .]?\d{3})?)(?: Ft)?$/
      : /^(.+?) [£$€]?(\d{1,6}[.,]\d\d)$/;
  const receipt: Receipt = {
    items: [],
    discount: 0,
    tax: 0,
    tip: 0,
    total: null,
  };
  for (const row of groupRows(lines)) {
    const [, label, digits] = rowPattern.exec(row.trim()) ?? [];
    if (!label || !digits || IGNORED.test(label)) {
      continue;
    }
    const amount = Number(digits.replace(/\D/g, ''));
    const field = FIELDS.find(([, pattern]) => pattern.test(label))?.[0];
    if (field) {
      receipt[field] += amount;
    } else if (/total|summe|összesen/i.test(label)) {
      receipt.total = amount;
    } else if (receipt.total === null) {
      receipt.items.push(buildItem(label, amount));
    }
  }
  return receipt;
}
