import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useMoneyFormat} from '../../../hooks/useMoneyFormat';
import {
  computeFormTotals,
  getReceiptDifference,
  isMismatch,
  type BillFormValues,
} from '../../../utils/billForm';
import {Banner, ListCard, SheetAction, SheetContent} from '../../shared';
import {buildBlankItem} from './formValues';
import {useBillForm} from './useBillForm';

function useDifferenceText(values: BillFormValues): {
  title: string;
  message: string;
} {
  const {t} = useTranslation();
  const {formatMoney} = useMoneyFormat();
  const difference = getReceiptDifference(values) ?? 0;
  return {
    title: t(difference > 0 ? 'scan.short' : 'scan.over', {
      amount: formatMoney(Math.abs(difference), values.currency),
    }),
    message: t('scan.computedTotal', {
      amount: formatMoney(computeFormTotals(values).total, values.currency),
    }),
  };
}

export function MismatchWarning(): ReactNode {
  const {t} = useTranslation();
  const values = useWatch({
    control: useBillForm().control,
    compute: formValues => formValues,
  });
  const differenceText = useDifferenceText(values);
  if (getReceiptDifference(values) === null) {
    return (
      <Banner
        icon="triangleExclamation"
        title={t('scan.noTotalTitle')}
        message={t('scan.noTotalMessage')}
      />
    );
  }
  return (
    isMismatch(values) && (
      <Banner icon="triangleExclamation" {...differenceText} />
    )
  );
}

export function DifferenceSheet({
  values,
  onResolve,
}: {
  values: BillFormValues;
  onResolve: (values: BillFormValues) => void;
}): ReactNode {
  const {currency} = values;
  const {t} = useTranslation();
  const {formatMoney, formatAmountInput} = useMoneyFormat();
  const {total, discount, subtotal, tip} = computeFormTotals(values);
  const difference = getReceiptDifference(values) ?? 0;
  const amount = formatMoney(Math.abs(difference), currency);

  function addItem(): void {
    const item = {
      ...buildBlankItem(),
      name: t('scan.otherItem'),
      rowTotal: formatAmountInput(difference, currency),
    };
    // A percentage would make the tip grow with the new item, so it is fixed at its current amount.
    onResolve({
      ...values,
      items: [...values.items, item],
      tip: formatAmountInput(tip, currency),
      tipPercentage: null,
    });
  }

  return (
    <SheetContent {...useDifferenceText(values)}>
      <ListCard>
        {difference > 0 && (
          <SheetAction
            icon="circlePlus"
            tone="accent"
            title={t('scan.addItem', {amount})}
            onPress={addItem}
          />
        )}
        {difference < 0 && discount - difference <= subtotal && (
          <SheetAction
            icon="circleMinus"
            tone="accent"
            title={t('scan.addDiscount', {amount})}
            onPress={() =>
              onResolve({
                ...values,
                discount: formatAmountInput(discount - difference, currency),
              })
            }
          />
        )}
        <SheetAction
          icon="pen"
          tone="accent"
          title={t('scan.correctTotal', {amount: formatMoney(total, currency)})}
          onPress={() => onResolve(values)}
        />
      </ListCard>
    </SheetContent>
  );
}
