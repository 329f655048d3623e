import {CURRENCY_EXPONENTS, type Currency} from '@nightjar/domain';

export const CURRENCY_SYMBOLS: Record<Currency, string> = {
  GBP: '£',
  USD: '$',
  EUR: '€',
  HUF: 'Ft',
};

/** Constructing a formatter is slow on Hermes. */
const numberFormats = new Map<string, Intl.NumberFormat>();

function formatNumber(
  amount: number,
  currency: Currency,
  language: string,
  useGrouping: boolean,
): string {
  const exponent = CURRENCY_EXPONENTS[currency];
  const key = `${language}:${exponent}:${useGrouping}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: exponent,
      maximumFractionDigits: exponent,
      useGrouping,
    });
  numberFormats.set(key, numberFormat);
  return numberFormat.format(amount / 10 ** exponent);
}

/** `amount` is in minor units. The symbol is placed here, because `Intl` currency styles differ between phones. */
export function formatMoney(
  amount: number,
  currency: Currency,
  language: string,
): string {
  const digits = formatNumber(amount, currency, language, true);
  const symbol = CURRENCY_SYMBOLS[currency];
  return language === 'en' && currency !== 'HUF'
    ? `${symbol}${digits}`
    : `${digits}\u00a0${symbol}`;
}

/** Like `formatMoney`, without decimals that are zero: "£24", "£24.50". */
export function formatPrice(
  amount: number,
  currency: Currency,
  language: string,
): string {
  return formatMoney(amount, currency, language).replace(/[.,]00(?!\d)/, '');
}

/** The text of an amount field, which `parseAmount` reads back. */
export function formatAmountInput(
  amount: number,
  currency: Currency,
  language: string,
): string {
  return formatNumber(amount, currency, language, false);
}
