import {
  listPrices,
  NO_CHARGES,
  parseRows,
  PUB_ITEM_ROWS,
  PUB_ITEMS,
} from './__fixtures__/receipts';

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
