import {CURRENCIES, LIMITS} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {validateLength} from '../../../i18n/validation';
import {CURRENCY_SYMBOLS} from '../../../utils/formatMoney';
import {
  Button,
  Column,
  FormField,
  OptionSheet,
  Row,
  useSheet,
} from '../../shared';
import {useBillForm} from './useBillForm';

const CURRENCY_OPTIONS = CURRENCIES.map(value => ({
  value,
  label: `${value} · ${CURRENCY_SYMBOLS[value]}`,
}));

export function TitleFields(): ReactNode {
  const {t} = useTranslation();
  const {openSheet} = useSheet();
  const {control, currency, setValue} = useBillForm();

  function chooseCurrency(): void {
    openSheet(
      <OptionSheet
        title={t('billEditor.currency')}
        options={CURRENCY_OPTIONS}
        value={currency}
        onSelect={value => setValue('currency', value, {shouldDirty: true})}
      />,
    );
  }

  return (
    <Row gap="sm" align="flex-start">
      <Column grow>
        <FormField
          control={control}
          name="title"
          icon="receipt"
          label={t('billEditor.titleLabel')}
          placeholder={t('billEditor.titlePlaceholder')}
          returnKeyType="done"
          validate={title => validateLength(t, title, LIMITS.titleLength)}
        />
      </Column>
      <Button
        variant="outline"
        label={currency}
        accessibilityLabel={`${t('billEditor.currency')}, ${currency}`}
        onPress={chooseCurrency}
      />
    </Row>
  );
}
