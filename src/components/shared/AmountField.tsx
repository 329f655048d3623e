import {CURRENCY_EXPONENTS, type Currency} from '@nightjar/domain';
import type {ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import {sizes, spacing} from '../../theme/tokens';
import {CURRENCY_SYMBOLS} from '../../utils/formatMoney';
import {FormField, type FormFieldProps} from './FormField';
import {Text} from './Text';

const MAX_WIDTH_SCALE = 1.6;

export function AmountField<Values extends FieldValues>({
  currency,
  variant = 'strong',
  boxStyle,
  ...props
}: FormFieldProps<Values> & {currency: Currency}): ReactNode {
  const {formatAmountInput} = useMoneyFormat();
  const {fontScale} = useWindowDimensions();
  const width =
    (variant === 'strong' ? 104 : 148) *
    Math.min(Math.max(fontScale, 1), MAX_WIDTH_SCALE);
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
        {width},
        variant !== 'strong' && styles.tall,
        boxStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {textAlign: 'right', fontVariant: ['tabular-nums']},
  box: {minHeight: sizes.touchTarget, gap: spacing.xs, paddingHorizontal: 10},
  tall: {minHeight: sizes.control},
});
