import {CURRENCIES} from '@nightjar/domain';
import fc from 'fast-check';
import {
  buildLines,
  listPrices,
  NO_CHARGES,
  parseRows,
  PUB_RECEIPT,
  PUB_ROWS,
} from './__fixtures__/receipts';
import {parseReceipt} from './parseReceipt';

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
