import {LIMITS} from '@nightjar/domain';
import {memo, type ReactNode} from 'react';
import {useFieldArray, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {createThemedStyles} from '../../../context/ThemeContext';
import {useHasLargeText} from '../../../hooks/useHasLargeText';
import {validateAmount, validateName} from '../../../i18n/validation';
import {sizes, spacing} from '../../../theme/tokens';
import {isBlankItem} from '../../../utils/billForm';
import {
  AmountField,
  Column,
  FieldError,
  FormField,
  Icon,
  Row,
  Text,
  TextButton,
  Touchable,
} from '../../shared';
import {buildBlankItem} from './formValues';
import {useBillForm} from './useBillForm';

export function ItemFields(): ReactNode {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray({
    control: useBillForm().control,
    name: 'items',
  });
  return (
    <>
      <Row justify="space-between" gap="md">
        <Text variant="overline" color="muted">
          {t('billEditor.itemPlaceholder')}
        </Text>
        <Text variant="overline" color="muted">
          {t('billEditor.lineTotal')}
        </Text>
      </Row>
      {fields.map((field, index) => (
        <ItemRow key={field.id} index={index} onRemove={remove} />
      ))}
      {fields.length < LIMITS.itemsPerBill ? (
        <Row>
          <TextButton
            variant="strong"
            icon="circlePlus"
            label={t('billEditor.addItem')}
            onPress={() =>
              append(buildBlankItem(), {
                focusName: `items.${fields.length}.name`,
              })
            }
          />
        </Row>
      ) : (
        <FieldError
          message={t('validation.itemLimit', {limit: LIMITS.itemsPerBill})}
        />
      )}
    </>
  );
}

function isValidQuantity(text: string): boolean {
  return (
    /^\d+$/.test(text.trim()) &&
    Number(text) >= 1 &&
    Number(text) <= LIMITS.quantity
  );
}

const ItemRow = memo(
  ({
    index,
    onRemove,
  }: {
    index: number;
    onRemove: (index: number) => void;
  }): ReactNode => {
    const {t} = useTranslation();
    const styles = useStyles();
    const {control, currency, setFocus} = useBillForm();
    const errors = useFormState({control, name: `items.${index}`}).errors
      .items?.[index];
    const hasLargeText = useHasLargeText();
    const position = {number: index + 1};

    return (
      <Column>
        <Row justify="flex-end" wrap={hasLargeText}>
          <Touchable
            aria-label={t('billEditor.removeItem', position)}
            style={styles.removeButton}
            onPress={() => onRemove(index)}>
            <Icon name="circleMinus" size={19} color="muted" />
          </Touchable>
          <FormField
            control={control}
            name={`items.${index}.qty`}
            label={t('billEditor.itemQuantity', position)}
            variant="strong"
            inputMode="numeric"
            selectTextOnFocus
            isErrorHidden
            style={styles.quantityInput}
            boxStyle={[styles.bareBox, styles.quantityBox]}
            validate={text =>
              isValidQuantity(text)
                ? undefined
                : t('validation.quantity', {limit: LIMITS.quantity})
            }
          />
          <Text color="muted" isNumeric>
            ×
          </Text>
          <Column grow style={hasLargeText && styles.largeName}>
            <FormField
              control={control}
              name={`items.${index}.name`}
              label={t('billEditor.itemName', position)}
              placeholder={t('billEditor.itemPlaceholder')}
              variant="strong"
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus(`items.${index}.rowTotal`)}
              isErrorHidden
              boxStyle={styles.bareBox}
              validate={(text, {items}) =>
                isBlankItem(items[index])
                  ? undefined
                  : validateName(t, text, LIMITS.titleLength)
              }
            />
          </Column>
          <AmountField
            control={control}
            name={`items.${index}.rowTotal`}
            currency={currency}
            label={t('billEditor.itemPrice', position)}
            isErrorHidden
            validate={(text, values) =>
              isBlankItem(values.items[index])
                ? undefined
                : validateAmount(t, text, values.currency)
            }
          />
        </Row>
        <FieldError
          message={(errors?.qty ?? errors?.name ?? errors?.rowTotal)?.message}
        />
      </Column>
    );
  },
);

const useStyles = createThemedStyles(colors => ({
  removeButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginLeft: -spacing.md,
    marginRight: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bareBox: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 6,
    borderColor: colors.transparent,
    backgroundColor: colors.transparent,
  },
  largeName: {minWidth: '60%'},
  quantityBox: {width: 34, paddingHorizontal: 0},
  quantityInput: {textAlign: 'center', color: colors.muted},
}));
