import {sumByCurrency, type Currency, type Money} from '@nightjar/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  formatAmountInput,
  formatMoney,
  formatPrice,
} from '../utils/formatMoney';

export interface MoneyFormat {
  formatMoney: (amount: number, currency: Currency) => string;
  formatPrice: (amount: number, currency: Currency) => string;
  formatAmountInput: (amount: number, currency: Currency) => string;
  /** One sum per currency, as in "£12.00 + 3,000 Ft". Empty when every sum is zero. */
  formatTotals: (amounts: Money[]) => string;
}

export function useMoneyFormat(): MoneyFormat {
  const {language} = useTranslation().i18n;
  return useMemo(
    () => ({
      formatMoney: (amount, currency) =>
        formatMoney(amount, currency, language),
      formatPrice: (amount, currency) =>
        formatPrice(amount, currency, language),
      formatAmountInput: (amount, currency) =>
        formatAmountInput(amount, currency, language),
      formatTotals: amounts =>
        sumByCurrency(amounts)
          .map(({amount, currency}) => formatMoney(amount, currency, language))
          .join(' + '),
    }),
    [language],
  );
}
