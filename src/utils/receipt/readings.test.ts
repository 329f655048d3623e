import {
  NO_CHARGES,
  parseRows,
  PUB_ITEM_ROWS,
  PUB_ITEMS,
  PUB_RECEIPT,
  PUB_ROWS,
} from './__fixtures__/receipts';

describe('summary', () => {
  test.each([
    [
      'adds sales taxes once',
      'USD',
      ['State tax|1.20', 'City tax|1.46', 'Total tax|2.66', 'Total|32.66'],
      {tax: 266, total: 3266},
    ],
    [
      'omits VAT that the prices include',
      'GBP',
      ['VAT 20%|5.00', 'Total|30.00'],
      {total: 3000},
    ],
    [
      'adds VAT to net prices',
      'GBP',
      ['Net|30.00', 'VAT 20%|6.00', 'Total|36.00'],
      {tax: 600, total: 3600},
    ],
    [
      'reads a negative row as a discount',
      'GBP',
      ['Happy hour|4.00-', 'Total|26.00'],
      {discount: 400, total: 2600},
    ],
    [
      'reads an unsigned discount',
      'GBP',
      ['Subtotal|30.00', 'Discount|3.00', 'Total|27.00'],
      {discount: 300, total: 2700},
    ],
    [
      'ignores suggested tips',
      'USD',
      ['Total|30.00', 'Suggested tip', '20% tip|6.00', 'Total|36.00'],
      {total: 3000},
    ],
    [
      'adds a tip that was paid by card',
      'USD',
      ['Total|30.00', 'Tip|6.00', 'Visa|36.00'],
      {tip: 600, total: 3600},
    ],
    [
      'ignores a deposit',
      'GBP',
      ['Total|30.00', 'Deposit|-10.00', 'Balance due|20.00'],
      {total: 3000},
    ],
    ['reads a misspelt label', 'GBP', ['TATAL|30.00'], {total: 3000}],
    ['reads a letter-spaced label', 'GBP', ['T O T A L|30.00'], {total: 3000}],
    [
      'reads an amount below its label',
      'GBP',
      ['Total', '|30.00'],
      {total: 3000},
    ],
    [
      'prefers cash less change to a misread total',
      'GBP',
      ['Total|80.00', 'Cash|50.00', 'Change|20.00'],
      {total: 3000},
    ],
    [
      'reads an amount above its label',
      'GBP',
      ['|31.00', 'Total'],
      {total: 3100},
    ],
    [
      'follows sums whose labels are lost',
      'USD',
      ['|30.00', '|2.66', '|32.66'],
      {tax: 266, total: 3266},
    ],
    [
      'reads a negative service charge as a discount',
      'GBP',
      ['Service GBP:|-3.00', 'Total|27.00'],
      {discount: 300, total: 2700},
    ],
    ['returns no total when none is printed', 'GBP', [], {total: null}],
    [
      'does not take a subtotal before tax as the total',
      'USD',
      ['Subtotal|30.00', 'Tax|2.66'],
      {tax: 266, total: null},
    ],
  ])('%s', (_title, currency, rows, expected) => {
    expect(parseRows([...PUB_ITEM_ROWS, ...rows], currency)).toEqual({
      ...NO_CHARGES,
      items: PUB_ITEMS,
      ...expected,
    });
  });

  test('reads the total of a slip without items', () => {
    expect(parseRows(['Total|30.00', 'Visa|30.00'])).toEqual({
      ...NO_CHARGES,
      items: [],
      total: 3000,
    });
  });

  test('reads a total above the items', () => {
    expect(parseRows(['Total|30.00', ...PUB_ITEM_ROWS])).toEqual({
      ...NO_CHARGES,
      items: PUB_ITEMS,
      total: 3000,
    });
  });
});

describe('misread amounts', () => {
  test.each([
    ['too low', '11.00', 1100],
    ['too low by the included VAT', '12.00', 1200],
    ['too high by the service charge', '20.75', 2075],
    ['too high by another item', '30.00', 3000],
  ])('leaves a mismatch when a price is %s', (_title, text, price) => {
    expect(parseRows(PUB_ROWS.map(row => row.replace('17.00', text)))).toEqual({
      ...PUB_RECEIPT,
      items: [PUB_ITEMS[0], {name: 'Pie', price, qty: 1}],
    });
  });

  test('invents no item for a missing row', () => {
    expect(parseRows(PUB_ROWS.slice(1))).toEqual({
      ...PUB_RECEIPT,
      items: [PUB_ITEMS[1]],
    });
  });

  test('keeps the final total when the service charge is misread', () => {
    const receipt = parseRows([
      ...PUB_ITEM_ROWS,
      'Total|30.00',
      'Service|3.15',
      'To pay|33.75',
    ]);
    expect(receipt).toEqual({...PUB_RECEIPT, tip: 315});
  });

  test('uses quantity times unit price when that gives the total', () => {
    expect(
      parseRows(['2 x Lager|6.50|18.00', 'Pie|17.00', 'Total|30.00']).items,
    ).toEqual(PUB_ITEMS);
  });
});
