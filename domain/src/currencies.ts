export const CURRENCIES = ['GBP', 'USD', 'EUR', 'HUF'] as const;
export type Currency = (typeof CURRENCIES)[number];

/** Decimal digits of the minor unit. HUF is split in whole forints, unlike ISO 4217. */
export const CURRENCY_EXPONENTS: Record<Currency, number> = {
  GBP: 2,
  USD: 2,
  EUR: 2,
  HUF: 0,
};

export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

export interface Money {
  amount: number;
  currency: Currency;
}

/** One total per currency that has a non-zero sum. */
export function sumByCurrency(amounts: Money[]): Money[] {
  return CURRENCIES.map(currency => ({
    currency,
    amount: sumAmounts(
      amounts
        .filter(money => money.currency === currency)
        .map(money => money.amount),
    ),
  })).filter(total => total.amount !== 0);
}
