import {CURRENCIES} from '@nightjar/domain';
import fc from 'fast-check';
import {parseReceipt} from './parseReceipt';

const CHARACTER_WIDTH = 10;
const COLUMN_WIDTH = 130;
const PAPER_WIDTH = 600;

/** Prints each row with its `|`-separated cells after the first aligned right. */
function buildLines(rows) {
  return rows.flatMap((row, rowIndex) =>
    row.split('|').map((text, index, cells) => {
      const width = text.length * CHARACTER_WIDTH;
      const right = PAPER_WIDTH - (cells.length - 1 - index) * COLUMN_WIDTH;
      const left = index === 0 ? 0 : right - width;
      return {text, frame: {left, top: rowIndex * 30, width, height: 20}};
    }),
  );
}

function rotateLines(lines, degrees) {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  return lines.map(({text, frame}) => {
    const x = frame.left + frame.width / 2;
    const y = frame.top + frame.height / 2;
    const width =
      Math.abs(frame.width * cosine) + Math.abs(frame.height * sine);
    const height =
      Math.abs(frame.width * sine) + Math.abs(frame.height * cosine);
    const left = x * cosine - y * sine - width / 2;
    const top = x * sine + y * cosine - height / 2;
    return {text, frame: {left, top, width, height}};
  });
}

function parseRows(rows, currency = 'GBP') {
  return parseReceipt(buildLines(rows), currency);
}

function listPrices(receipt) {
  return receipt.items.map(({price}) => price);
}

const PUB_ROWS = [
  '2 x Lager|13.00',
  'Pie|17.00',
  'Subtotal|30.00',
  'Service 12.5%|3.75',
  'Total|33.75',
  'VAT incl.|5.00',
  'Cash|40.00',
  'Change|6.25',
];
const PUB_ITEM_ROWS = PUB_ROWS.slice(0, 2);
const PUB_ITEMS = [
  {name: 'Lager', price: 650, qty: 2},
  {name: 'Pie', price: 1700, qty: 1},
];
const NO_CHARGES = {discount: 0, tax: 0, tip: 0};
const PUB_RECEIPT = {...NO_CHARGES, items: PUB_ITEMS, tip: 375, total: 3375};

describe('layout', () => {
  test('pairs names with prices that are separate lines', () => {
    expect(parseRows(PUB_ROWS)).toEqual(PUB_RECEIPT);
  });

  test('reads rows that are one line each', () => {
    expect(parseRows(PUB_ROWS.map(row => row.replace('|', ' ')))).toEqual(
      PUB_RECEIPT,
    );
  });

  test('ignores the order of the lines', () => {
    expect(parseReceipt(buildLines(PUB_ROWS).reverse(), 'GBP')).toEqual(
      PUB_RECEIPT,
    );
  });

  test.each([-10, -4, 4, 10, 90, 180, 270])(
    'reads a photo rotated by %d degrees',
    degrees => {
      expect(
        parseReceipt(rotateLines(buildLines(PUB_ROWS), degrees), 'GBP'),
      ).toEqual(PUB_RECEIPT);
    },
  );

  test('returns an empty receipt for no lines', () => {
    expect(parseRows([])).toEqual({...NO_CHARGES, items: [], total: null});
  });
});

describe('items', () => {
  test.each([
    [['2 Lager|13.00']],
    [['2x Lager|6.50|13.00']],
    [['Lager x2|13.00']],
    [['Lager|2|13.00']],
    [['Lager|2|6.50|13.00']],
    [['Lager (2 @ 6.50)|13.00']],
    [['2 x 6.50', 'Lager|13.00']],
    [['Lager|13.00', '2 x 6.50']],
    [['Lager', '2 x 6.50|13.00']],
    [['Lager', '2 @ 6.50']],
    [['2 Lager|13.00', '|6.50|']],
  ])('reads the quantity in %j', rows => {
    expect(parseRows([...rows, 'Total|13.00']).items).toEqual([
      {name: 'Lager', price: 650, qty: 2},
    ]);
  });

  test('keeps qty 1 when the row total does not divide', () => {
    expect(parseRows(['3 x Shot|10.00']).items).toEqual([
      {name: '3 x Shot', price: 1000, qty: 1},
    ]);
  });

  test('keeps a leading number in the name when other rows have none', () => {
    const {items} = parseRows(
      ['4 Formaggi|12,00', 'Acqua|3,00', 'Caffè|1,50'],
      'EUR',
    );
    expect(items[0]).toEqual({name: '4 Formaggi', price: 1200, qty: 1});
  });

  test.each([
    ['17,50 € B', 1750],
    ['£1,250.00', 125000],
    ['1.250,00', 125000],
    ['17, 50', 1750],
    ['17,-', 1700],
    ['£17', 1700],
    ['l7.5O', 1750],
    ['17.5', 1750],
  ])('reads the price %s', (text, expected) => {
    expect(listPrices(parseRows([`Wine|${text}`]))).toEqual([expected]);
  });

  test.each([
    ['**Pie**.....', 'Pie'],
    ['#801 Cola', 'Cola'],
    ['Pils 0,51', 'Pils 0,5l'],
    ['+ Bacon', 'Bacon'],
    ['', 'Item'],
  ])('cleans the name "%s"', (label, expected) => {
    expect(parseRows([`${label}|4.00`]).items[0].name).toBe(expected);
  });

  test('joins a wrapped name', () => {
    const {items} = parseRows(['1 Pork belly with', 'apple sauce|17.00']);
    expect(items[0].name).toBe('Pork belly with apple sauce');
  });

  test('truncates a name to 120 characters', () => {
    expect(parseRows([`${'a'.repeat(150)} 4.00`]).items[0].name).toHaveLength(
      120,
    );
  });

  test.each([
    'Rib tips',
    'Chocolate bar',
    'Total Eclipse',
    'Pesto',
    'Table water',
    'Drinks',
  ])('keeps the item "%s", which resembles a keyword', name => {
    const receipt = parseRows([
      'Cola|3.00',
      `${name}|8.00`,
      'Pie|17.00',
      'Total|28.00',
    ]);
    expect(listPrices(receipt)).toEqual([300, 800, 1700]);
  });

  test('removes a voided item', () => {
    const receipt = parseRows([
      ...PUB_ITEM_ROWS,
      'Cola|3.50',
      'Void Cola|-3.50',
      'Total|30.00',
    ]);
    expect(receipt).toEqual({...NO_CHARGES, items: PUB_ITEMS, total: 3000});
  });

  test('skips category sums between items', () => {
    const receipt = parseRows([
      'Pie|17.00',
      'Chips|4.00',
      'Food|21.00',
      'Cola|3.00',
      'Drinks|3.00',
      'Total|24.00',
    ]);
    expect(listPrices(receipt)).toEqual([1700, 400, 300]);
  });

  test('collects the items of every seat', () => {
    const receipt = parseRows([
      'Pie|17.00',
      'Total|17.00',
      'Salad|9.00',
      'Cola|3.00',
      'Total|12.00',
      'Grand total|29.00',
    ]);
    expect(listPrices(receipt)).toEqual([1700, 900, 300]);
  });
});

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

describe('languages', () => {
  test('reads a French receipt with service included', () => {
    const rows = [
      '2 Demi|4,50|9,00',
      '1 Tarte Tatin|8,00',
      'Total HT|14,77',
      'TVA 10%|0,73',
      'TVA 20%|1,50',
      'Total TTC|17,00',
      'Service 15% compris|2,22',
      'CB|17,00',
    ];
    expect(parseRows(rows, 'EUR')).toEqual({
      ...NO_CHARGES,
      items: [
        {name: 'Demi', price: 450, qty: 2},
        {name: 'Tarte Tatin', price: 800, qty: 1},
      ],
      total: 1700,
    });
  });

  test('reads a German receipt with a VAT table above the total', () => {
    const rows = [
      '12.05.2026|21.33',
      '2x Pils 0,5l|à 4,50|9,00 A',
      '1x Brezel|3,00 B',
      'MwSt|Netto|Steuer|Brutto',
      'A 19%|7,56|1,44|9,00',
      'B 7%|2,80|0,20|3,00',
      'Summe EUR|12,00',
    ];
    expect(parseRows(rows, 'EUR')).toEqual({
      ...NO_CHARGES,
      items: [
        {name: 'Pils 0,5l', price: 450, qty: 2},
        {name: 'Brezel', price: 300, qty: 1},
      ],
      total: 1200,
    });
  });

  test('reads an Italian documento commerciale', () => {
    const rows = [
      'DESCRIZIONE|IVA|Prezzo(€)',
      '2 x 2,50',
      'Coperto|10%|5,00',
      'Carbonara|10,00%|12,00',
      'Sconto|10%|-2,00',
      'TOTALE COMPLESSIVO|15,00',
      'di cui IVA|1,36',
      'Pagamento contante|20,00',
      'Resto|5,00',
      'Importo pagato|15,00',
    ];
    expect(parseRows(rows, 'EUR')).toEqual({
      ...NO_CHARGES,
      items: [
        {name: 'Coperto', price: 250, qty: 2},
        {name: 'Carbonara', price: 1200, qty: 1},
      ],
      discount: 200,
      total: 1500,
    });
  });

  test('reads a Hungarian receipt with a service charge per VAT rate', () => {
    const rows = [
      '1075 Budapest, Példa u. 14.',
      'Asztal: 12',
      '3 db x 1 290 Ft/db',
      'Sör 0,5 l|3 870 C00',
      'Gulyás|2.990 A00',
      'Szervizdíj|464 C00',
      'Szervizdíj|359 A00',
      'ÖSSZESEN:|7 683 Ft',
      'Összesen EUR|20,00',
    ];
    expect(parseRows(rows, 'HUF')).toEqual({
      ...NO_CHARGES,
      items: [
        {name: 'Sör 0,5 l', price: 1290, qty: 3},
        {name: 'Gulyás', price: 2990, qty: 1},
      ],
      tip: 823,
      total: 7683,
    });
  });

  test('distinguishes a forint unit price from a thousands group', () => {
    expect(
      listPrices(parseRows(['Fröccs 2 db 450 900', 'Pezsgő 120 500'], 'HUF')),
    ).toEqual([450, 120500]);
  });
});

describe('arbitrary input', () => {
  const propertyOptions = {seed: 20270108, numRuns: 300};
  const currencies = fc.constantFrom(...CURRENCIES);

  test('never throws', () => {
    const coordinate = fc.oneof(fc.double(), fc.integer({min: -50, max: 600}));
    const line = fc.record({
      text: fc.oneof(fc.string({unit: 'binary'}), fc.constantFrom(...PUB_ROWS)),
      frame: fc.record({
        left: coordinate,
        top: coordinate,
        width: coordinate,
        height: coordinate,
      }),
    });
    fc.assert(
      fc.property(
        fc.array(line, {maxLength: 30, size: 'max'}),
        currencies,
        (lines, currency) => {
          expect(() => parseReceipt(lines, currency)).not.toThrow();
        },
      ),
      propertyOptions,
    );
  });

  test('yields valid names, quantities and amounts', () => {
    const label = fc.oneof(
      fc.string(),
      fc.constantFrom(
        'Pie',
        '3 x Pie',
        '0 x Pie',
        '999 x 9999999.99',
        'Total',
        'Subtotal',
        'Tax',
        'Tax GBP',
        'Tip',
        'Discount',
        'Cash',
        'Change',
      ),
    );
    const amount = fc
      .integer({min: -2000, max: 9000})
      .chain(value =>
        fc.constantFrom('', `${value}`, (value / 100).toFixed(2), '9999999.99'),
      );
    const row = fc.tuple(label, amount).map(cells => cells.join('|'));
    const isInRange = (value, min, max) =>
      Number.isInteger(value) && value >= min && value <= max;
    fc.assert(
      fc.property(fc.array(row), currencies, (rows, currency) => {
        const {items, discount, tax, tip, total} = parseRows(rows, currency);
        const amounts = [
          ...items.map(({price}) => price),
          discount,
          tax,
          tip,
          total ?? 0,
        ];
        expect(amounts.filter(value => !isInRange(value, 0, Infinity))).toEqual(
          [],
        );
        expect(
          items.filter(
            ({name, qty}) =>
              !isInRange(qty, 1, 999) || !isInRange(name.trim().length, 1, 120),
          ),
        ).toEqual([]);
      }),
      propertyOptions,
    );
  });
});
