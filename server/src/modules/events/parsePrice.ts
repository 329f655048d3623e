import {
  CURRENCIES,
  CURRENCY_EXPONENTS,
  isAmbiguousAmount,
  LIMITS,
  parseAmount,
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
    .map(amountText => parsePriceAmount(amountText.trim(), currency, text));
  return {
    priceFrom: amounts.reduce((lowest, amount) => Math.min(lowest, amount)),
    currency,
  };
}

function parsePriceAmount(
  text: string,
  currency: Currency,
  priceText: string,
): number {
  if (FREE_PATTERN.test(text)) {
    return 0;
  }
  const subject = `The price ${quoteValue(priceText)}`;
  if (isAmbiguousAmount(text, currency)) {
    throw new FieldError(
      `${subject} is ambiguous: the separator could mark thousands or decimals. Write it with two decimals.`,
    );
  }
  const amount = parseAmount(text, currency);
  if (amount === null) {
    throw new FieldError(
      `${subject} is not an amount in ${currency}. Write a number or “Free”.`,
    );
  }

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
