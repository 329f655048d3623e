import {isAdult} from '.';

it.each([
  ['2009-01-08', '2027-01-08', true],
  ['2009-01-09', '2027-01-08', false],
  ['2008-02-29', '2026-02-28', false],
  ['2008-02-29', '2026-03-01', true],
  ['9990-01-01', '2027-01-08', false],
])('birthDate %s on %s returns %s', (birthDate, currentDate, expected) => {
  expect(isAdult(birthDate, currentDate)).toBe(expected);
});
