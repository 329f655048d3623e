import type {ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useMoneyFormat} from '../../../hooks/useMoneyFormat';
import {validateOptionalAmount} from '../../../i18n/validation';
import {sizes} from '../../../theme/tokens';
import type {BillFormValues} from '../../../utils/billForm';
import {
  AmountField,
  Column,
  FieldError,
  Row,
  Text,
  type FormFieldProps,
} from '../../shared';
import {useBillForm} from './useBillForm';

interface AmountRowProps extends Omit<
  FormFieldProps<BillFormValues>,
  'control' | 'name'
> {
  name: 'amount' | 'discount' | 'tax' | 'tip' | 'receiptTotal';
}

export function AmountRow({
  name,
  label,
  variant,
  ...props
}: AmountRowProps): ReactNode {
  const {t} = useTranslation();
  const {control, currency} = useBillForm();
  const {errors} = useFormState({control, name});
  return (
    <Column>
      <Row gap="md">
        <Text
          grow
          variant={variant ? 'headline' : 'body'}
          color={variant ? 'text' : 'muted'}>
          {label}
        </Text>
        <AmountField
          control={control}
          name={name}
          label={label}
          variant={variant}
          currency={currency}
          isErrorHidden
          validate={(text, values) =>
            validateOptionalAmount(t, text, values.currency)
          }
          {...props}
        />
      </Row>
      <FieldError message={errors[name]?.message} />
    </Column>
  );
}

/** A computed amount, aligned with the fields around it. */
export function SumRow({
  label,
  amount,
  isTotal,
}: {
  label: string;
  amount: number;
  isTotal?: boolean;
}): ReactNode {
  const {formatMoney} = useMoneyFormat();
  const {currency} = useBillForm();
  return (
    <Row accessible gap="md" style={styles.sum}>
      <Text
        grow
        variant={isTotal ? 'headline' : 'body'}
        color={isTotal ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'title2' : 'strong'} isNumeric>
        {formatMoney(amount, currency)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  sum: {minHeight: sizes.chip, marginRight: 11},
});
