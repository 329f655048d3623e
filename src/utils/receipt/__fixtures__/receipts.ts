import type {Currency} from '@nightjar/domain';
import {parseReceipt} from '../parseReceipt';
import type {Receipt, ReceiptLine} from '../types';

const CHARACTER_WIDTH = 10;
const COLUMN_WIDTH = 130;
const PAPER_WIDTH = 600;

export const PUB_ROWS = [
  '2 x Lager|13.00',
  'Pie|17.00',
  'Subtotal|30.00',
  'Service 12.5%|3.75',
  'Total|33.75',
  'VAT incl.|5.00',
  'Cash|40.00',
  'Change|6.25',
];
export const PUB_ITEM_ROWS = PUB_ROWS.slice(0, 2);
export const PUB_ITEMS = [
  {name: 'Lager', price: 650, qty: 2},
  {name: 'Pie', price: 1700, qty: 1},
];
export const NO_CHARGES = {discount: 0, tax: 0, tip: 0};
export const PUB_RECEIPT = {
  ...NO_CHARGES,
  items: PUB_ITEMS,
  tip: 375,
  total: 3375,
};

/** Prints each row's `|`-separated cells, the first aligned left and the others right. */
export function buildLines(rows: readonly string[]): ReceiptLine[] {
  return rows.flatMap((row, rowIndex) =>
    row.split('|').map((text, index, cells) => {
      const width = text.length * CHARACTER_WIDTH;
      const right = PAPER_WIDTH - (cells.length - 1 - index) * COLUMN_WIDTH;
      const left = index === 0 ? 0 : right - width;
      return {text, frame: {left, top: rowIndex * 30, width, height: 20}};
    }),
  );
}

export function parseRows(
  rows: readonly string[],
  currency: Currency = 'GBP',
): Receipt {
  return parseReceipt(buildLines(rows), currency);
}

export function listPrices(receipt: Receipt): number[] {
  return receipt.items.map(({price}) => price);
}
