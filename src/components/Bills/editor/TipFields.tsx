import type {CityId} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useMoneyFormat} from '../../../hooks/useMoneyFormat';
import {Chip, Row} from '../../shared';
import {AmountRow} from './AmountRow';
import {useBillForm, useFormTotals} from './useBillForm';

const TIP_PERCENTAGES: Record<CityId, number[]> = {
  london: [10, 12.5, 15],
  'new-york': [18, 20, 22],
  paris: [5, 10],
  berlin: [5, 10, 15],
  rome: [5, 10],
  budapest: [10, 12, 15],
};

export function TipFields({cityId}: {cityId: CityId}): ReactNode {
  const {t} = useTranslation();
  const {formatAmountInput} = useMoneyFormat();
  const {control, currency, setValue} = useBillForm();
  const {field} = useController({control, name: 'tipPercentage'});
  const {tip} = useFormTotals();
  const computedValue =
    field.value === null ? {} : {value: formatAmountInput(tip, currency)};

  function togglePercentage(percentage: number): void {
    setValue('tip', '', {shouldValidate: true});
    field.onChange(percentage === field.value ? null : percentage);
  }

  return (
    <>
      <AmountRow
        name="tip"
        label={t('billEditor.tip')}
        onChangeText={() => field.onChange(null)}
        {...computedValue}
      />
      <Row gap="sm" justify="flex-end" wrap>
        {TIP_PERCENTAGES[cityId].map(percentage => (
          <Chip
            key={percentage}
            label={t('billEditor.percentage', {percentage})}
            isSelected={percentage === field.value}
            onPress={() => togglePercentage(percentage)}
          />
        ))}
      </Row>
    </>
  );
}
