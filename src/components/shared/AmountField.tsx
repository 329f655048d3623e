import {CURRENCY_EXPONENTS, type Currency} from '@nightjar/domain';
import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import {sizes, spacing} from '../../theme/tokens';
import {CURRENCY_SYMBOLS} from '../../utils/formatMoney';
import {FormField, type FormFieldProps} from './FormField';
import {Text} from './Text';

export function AmountField<Values extends FieldValues>({
  currency,
  variant = 'strong',
  boxStyle,
  ...props
}: FormFieldProps<Values> & {currency: Currency}): ReactNode {
  const {formatAmountInput} = useMoneyFormat();
  return (
    <FormField
      variant={variant}
      inputMode={CURRENCY_EXPONENTS[currency] > 0 ? 'decimal' : 'numeric'}
      returnKeyType="done"
      selectTextOnFocus
      placeholder={formatAmountInput(0, currency)}
      leading={
        <Text variant={variant} color="muted" isNumeric>
          {CURRENCY_SYMBOLS[currency]}
        </Text>
      }
      style={styles.input}
      boxStyle={[
        styles.box,
        variant === 'strong' ? styles.narrow : styles.wide,
        boxStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {textAlign: 'right', fontVariant: ['tabular-nums']},
  box: {minHeight: sizes.touchTarget, gap: spacing.xs, paddingHorizontal: 10},
  narrow: {width: 104},
  wide: {width: 148, minHeight: sizes.control},
});
