import {parseAmount} from '.';

it.each([
  ['2,55', 'EUR', 255],
  ['2.55', 'GBP', 255],
  ['2.5', 'GBP', 250],
  ['.5', 'GBP', 50],
  ['12.', 'GBP', 1200],
  [' £12 ', 'GBP', 1200],
  ['1.659,84', 'EUR', 165984],
  ['1,659.84', 'USD', 165984],
  ['1 659,84', 'EUR', 165984],
  ['12 500', 'HUF', 12500],
  ['12.500', 'HUF', 12500],
  ['12500,00 Ft', 'HUF', 12500],
])('parses "%s" in %s as %d', (text, currency, expectedAmount) => {
  expect(parseAmount(text, currency)).toBe(expectedAmount);
});

it.each([
  ['1,2,3', 'EUR'],
  ['', 'EUR'],
  ['-5', 'EUR'],
  ['1e3', 'EUR'],
  ['1.659', 'EUR'],
  ['1.659.84', 'EUR'],
  ['12,5', 'HUF'],
])('rejects "%s" in %s', (text, currency) => {
  expect(parseAmount(text, currency)).toBeNull();
});
