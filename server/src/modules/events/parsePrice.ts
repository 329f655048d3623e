import {
  CURRENCIES,
  CURRENCY_EXPONENTS,
  LIMITS,
  type Currency,
} from '@nightjar/domain';
import {FieldError, quoteValue} from './fieldError';

const CURRENCY_PATTERNS: Record<Currency, RegExp> = {
  GBP: /£|gbp/gi,
  USD: /(?:us)?\$|usd/gi,
  EUR: /€|euros?|eur/gi,
  HUF: /huf|ft/gi,
};
const FREE_PATTERN =
  /^(free( entry| admission)?|(eintritt )?frei|kostenlos|gratis|gratuite?o?|entrée libre|ingresso libero|ingyenes)!?$/i;
const UNKNOWN_PATTERN = /^([-–]|n\/a|tb[acd])?$/i;
const AMOUNT_PATTERN =
  /^(?<integer>\d+|[1-9]\d{0,2}(?:[., '’]\d{3})+)(?:[.,](?<fraction>\d\d?))?$/;

export interface Price {
  priceFrom: number | null;
  currency: Currency;
}

export function findCurrencies(text: string): Currency[] {
  return CURRENCIES.filter(
    currency => text.search(CURRENCY_PATTERNS[currency]) >= 0,
  );
}

export function parseCurrency(text: string): Currency | undefined {
  const [currency] = findCurrencies(text);
  if (text !== '' && currency === undefined) {
    throw new FieldError(
      `The currency ${quoteValue(text)} is not one of ${CURRENCIES.join(', ')}.`,
    );
  }
  return currency;
}

/** Parses `£12.50`, `12,50 €`, `Free`, `from 10` or a range, whose lowest amount counts. */
export function parsePrice(
  text: string,
  statedCurrency: Currency | undefined,
  cityCurrency: Currency,
): Price {
  const symbolCurrencies = findCurrencies(text);
  const currency = statedCurrency ?? symbolCurrencies[0] ?? cityCurrency;
  if (symbolCurrencies.some(other => other !== currency)) {
    throw new FieldError(
      `The price ${quoteValue(text)} is not in ${currency}.`,
    );
  }
  if (UNKNOWN_PATTERN.test(text)) {
    return {priceFrom: null, currency};
  }
  const amounts = text
    .normalize('NFKC')
    .replace(CURRENCY_PATTERNS[currency], '')
    .replace(/^(from|ab|dès|à partir de|da) |\+$|[.,][-–]/gi, '')
    .split(/[-–—/]| to /)
    .map(amountText => parseAmount(amountText.trim(), currency, text));
  return {
    priceFrom: amounts.reduce((lowest, amount) => Math.min(lowest, amount)),
    currency,
  };
}

function parseAmount(
  text: string,
  currency: Currency,
  priceText: string,
): number {
  if (FREE_PATTERN.test(text)) {
    return 0;
  }
  const exponent = CURRENCY_EXPONENTS[currency];
  const subject = `The price ${quoteValue(priceText)}`;
  if (exponent > 0 && /^\d+[.,]\d{3}$/.test(text)) {
    throw new FieldError(
      `${subject} is ambiguous: the separator could mark thousands or decimals. Write it with two decimals.`,
    );
  }
  const {integer, fraction = ''} = text.match(AMOUNT_PATTERN)?.groups ?? {};
  if (integer === undefined || Number(fraction.slice(exponent)) > 0) {
    throw new FieldError(
      `${subject} is not an amount in ${currency}. Write a number or “Free”.`,
    );
  }
  const amount = Number(
    integer.replace(/\D/g, '') +
      fraction.padEnd(exponent, '0').slice(0, exponent),
  );
  if (amount > LIMITS.amount) {
    throw new FieldError(
      `${subject} is above the limit of ${formatAmount(LIMITS.amount, currency)}.`,
    );
  }
  return amount;
}

/** Formats minor units as a plain decimal that `parsePrice` accepts. */
export function formatAmount(amount: number, currency: Currency): string {
  const exponent = CURRENCY_EXPONENTS[currency];
  return (amount / 10 ** exponent).toFixed(exponent);
}
