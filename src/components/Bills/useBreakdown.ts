import {useTranslation} from 'react-i18next';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import type {Bill} from '../../services/api/generated';

/** Explains how `subtotal` became `total`, as in "£93.00 + £9.30 service". Undefined when there is nothing to explain. */
export function useBreakdown(
  {currency, discount, tax, tip}: Bill,
  subtotal: number,
  total: number,
): string | undefined {
  const {t} = useTranslation();
  const {formatMoney} = useMoneyFormat();
  if (subtotal === 0 || subtotal === total || discount + tax + tip === 0) {
    return undefined;
  }
  const amounts = {
    subtotal: formatMoney(subtotal, currency),
    difference: formatMoney(Math.abs(total - subtotal), currency),
  };
  if (total < subtotal) {
    return t('bills.breakdown.discount', amounts);
  }
  if (discount > 0) {
    return t('bills.breakdown.extras', amounts);
  }
  if (tax === 0) {
    return t('bills.breakdown.service', amounts);
  }
  return t(
    tip === 0 ? 'bills.breakdown.tax' : 'bills.breakdown.taxAndTip',
    amounts,
  );
}
