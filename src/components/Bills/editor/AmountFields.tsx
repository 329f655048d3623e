import type {CityId} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {validateAmount, validateOptionalAmount} from '../../../i18n/validation';
import {computeFormTotals, type BillFormValues} from '../../../utils/billForm';
import {AmountRow, SumRow} from './AmountRow';
import {ItemFields} from './ItemFields';
import {DashedRule, ReceiptPaper} from './ReceiptPaper';
import {TipFields} from './TipFields';
import {useFormTotals} from './useBillForm';

interface AmountFieldsProps {
  cityId: CityId;
  hasItems: boolean;
  hasReceiptTotal?: boolean;
}

export function AmountFields({
  cityId,
  hasItems,
  hasReceiptTotal,
}: AmountFieldsProps): ReactNode {
  const {t} = useTranslation();

  const validateRequiredAmount = (
    text: string,
    {currency}: BillFormValues,
  ): string | undefined => validateAmount(t, text, currency);

  function validateDiscount(
    text: string,
    values: BillFormValues,
  ): string | undefined {
    const {discount, subtotal} = computeFormTotals(values);
    return discount > subtotal
      ? t('validation.discountTooLarge')
      : validateOptionalAmount(t, text, values.currency);
  }

  return (
    <ReceiptPaper>
      {hasItems ? (
        <>
          <ItemFields />
          <DashedRule />
          <SubtotalRow />
          <AmountRow
            name="discount"
            label={t('billEditor.discount')}
            validate={validateDiscount}
          />
          <AmountRow name="tax" label={t('billEditor.tax')} />
        </>
      ) : (
        <AmountRow
          name="amount"
          variant="title2"
          label={t('billEditor.amount')}
          validate={validateRequiredAmount}
        />
      )}
      <TipFields cityId={cityId} />
      <DashedRule />
      {hasReceiptTotal ? (
        <AmountRow
          name="receiptTotal"
          variant="title2"
          label={t('scan.receiptTotal')}
          validate={validateRequiredAmount}
        />
      ) : (
        <TotalRow />
      )}
    </ReceiptPaper>
  );
}

function SubtotalRow(): ReactNode {
  const {t} = useTranslation();
  return (
    <SumRow label={t('billEditor.items')} amount={useFormTotals().subtotal} />
  );
}

function TotalRow(): ReactNode {
  const {t} = useTranslation();
  return (
    <SumRow
      isTotal
      label={t('billEditor.total')}
      amount={useFormTotals().total}
    />
  );
}
