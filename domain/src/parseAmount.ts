import {CURRENCY_EXPONENTS, type Currency} from './currencies';

const CURRENCY_SYMBOL_PATTERN = /^[£$€]|(?:[£$€]|Ft)$/gi;
const FRACTION_PATTERN = /([.,])(\d{0,2})$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,\s'’])\d{3}(?:\1\d{3})*$/;

/** `1.659` could be 1659 or a mistyped 1.65. */
export function isAmbiguousAmount(text: string, currency: Currency): boolean {
  return CURRENCY_EXPONENTS[currency] > 0 && /^\d+[.,]\d{3}$/.test(text);
}

/** Parses what a keypad produces into minor units. Returns null for malformed or ambiguous text. */
export function parseAmount(text: string, currency: Currency): number | null {
  const exponent = CURRENCY_EXPONENTS[currency];
  const numberText = text.trim().replace(CURRENCY_SYMBOL_PATTERN, '').trim();
  if (!/\d/.test(numberText) || isAmbiguousAmount(numberText, currency)) {
    return null;
  }

  const [, decimalSeparator, fraction = ''] =
    numberText.match(FRACTION_PATTERN) ?? [];
  const integerText = numberText.replace(FRACTION_PATTERN, '');
  const groupSeparator = integerText.match(GROUPED_INTEGER_PATTERN)?.[1];
  const isValidInteger =
    /^\d*$/.test(integerText) ||
    (groupSeparator !== undefined && groupSeparator !== decimalSeparator);
  const hasExcessDecimals = Number(fraction.slice(exponent)) > 0;
  if (!isValidInteger || hasExcessDecimals) {
    return null;
  }
  return Number(
    integerText.replace(/\D/g, '') +
      fraction.padEnd(exponent, '0').slice(0, exponent),
  );
}
