import {parseReceipt} from './parseReceipt';

function buildLines(rows) {
  return rows.map((text, index) => ({
    text,
    frame: {left: 0, top: index * 30, width: 300, height: 20},
  }));
}

test('reads items, service and total, and ignores included VAT and payment', () => {
  const lines = buildLines([
    '2 x Lager 13.00',
    'Pie 17.00',
    'Subtotal 30.00',
    'Service 12.5% 3.75',
    'Total 33.75',
    'VAT incl. 5.00',
    'Cash 40.00',
    'Change 6.25',
  ]);
  expect(parseReceipt(lines, 'GBP')).toEqual({
    items: [
      {name: 'Lager', price: 650, qty: 2},
      {name: 'Pie', price: 1700, qty: 1},
    ],
    discount: 0,
    tax: 0,
    tip: 375,
    total: 3375,
  });
});
