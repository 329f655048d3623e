import {isValidCode, normalizeCode} from '.';

it('accepts lower case, spaces and hyphens', () => {
  expect(normalizeCode(' ab2cd-ef 3gh ')).toBe('AB2CDEF3GH');
});

it('maps O, I and L to digits', () => {
  expect(normalizeCode('oil')).toBe('011');
});

it('rejects a code of nine characters', () => {
  expect(isValidCode('AB2CD-EF3G')).toBe(false);
});
