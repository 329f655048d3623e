import {LIMITS} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {
  useController,
  useFieldArray,
  useFormState,
  type Control,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSession} from '../../context/SessionContext';
import type {NightView} from '../../hooks/useNight';
import {useParticipants} from '../../hooks/useParticipants';
import {validateAmount} from '../../i18n/validation';
import {spacing} from '../../theme/tokens';
import {getChangedFields} from '../../utils/collections';
import type {StopFields} from '../../utils/stops';
import {PersonChips} from '../Members/PersonPicker';
import {
  AmountField,
  Button,
  Column,
  FieldError,
  ListCard,
  ListRow,
  Section,
  Stepper,
  SwitchRow,
  TextButton,
} from '../shared';
import {
  buildBlankRound,
  type RoundFormValues,
  type StopFormValues,
} from './stopForm';

interface RoundFieldsProps {
  night: NightView;
  control: Control<StopFormValues>;
}

export function RoundFields({
  night,
  stop,
  control,
}: RoundFieldsProps & {stop: StopFields}): ReactNode {
  const {t} = useTranslation();
  const {userId} = useSession();
  const {getSubject} = useParticipants(night);
  const {fields, append, remove} = useFieldArray({control, name: 'rounds'});
  const lastRound = night.rounds.at(-1);
  return (
    <Section
      title={t('rounds.title')}
      detail={
        lastRound && t('rounds.lastBuyer', getSubject(lastRound.buyerId))
      }>
      {fields.map((round, index) => (
        <RoundCard
          key={round.id}
          night={night}
          control={control}
          round={round}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      <Button
        size="small"
        variant="outline"
        icon="plus"
        label={t('rounds.add')}
        onPress={() =>
          append(buildBlankRound(night, stop, userId), {
            focusName: `rounds.${fields.length}.amount`,
          })
        }
      />
    </Section>
  );
}

function RoundCard({
  night,
  control,
  round,
  index,
  onRemove,
}: RoundFieldsProps & {
  round: RoundFormValues;
  index: number;
  onRemove: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const buyer = useController({control, name: `rounds.${index}.buyerId`}).field;
  const drinks = useController({control, name: `rounds.${index}.drinks`}).field;
  const isOnBill = useController({
    control,
    name: `rounds.${index}.isOnBill`,
  }).field;
  const amountError = useFormState({control}).errors.rounds?.[index]?.amount;
  return (
    <ListCard>
      <Column style={styles.buyers}>
        <PersonChips
          persons={night.members}
          selectedId={buyer.value}
          onSelect={buyer.onChange}
        />
      </Column>
      <ListRow
        title={t('rounds.amount')}
        trailing={
          <AmountField
            control={control}
            name={`rounds.${index}.amount`}
            variant="title2"
            label={t('rounds.amount')}
            currency={round.currency}
            isErrorHidden
            validate={(text, {rounds}) =>
              getChangedFields(round, rounds[index] ?? round) === null
                ? undefined
                : validateAmount(t, text, round.currency)
            }
          />
        }
      />
      {amountError && (
        <Column padding="md">
          <FieldError message={amountError.message} />
        </Column>
      )}
      <ListRow
        title={t('rounds.drinks')}
        trailing={
          <Stepper
            label={t('rounds.drinks')}
            value={drinks.value}
            maximum={LIMITS.quantity}
            onChange={drinks.onChange}
          />
        }
      />
      <SwitchRow
        title={t('rounds.onBill')}
        subtitle={t('rounds.onBillDetail')}
        isOn={isOnBill.value}
        onChange={isOnBill.onChange}
      />
      <TextButton color="muted" label={t('rounds.remove')} onPress={onRemove} />
    </ListCard>
  );
}

const styles = StyleSheet.create({buyers: {marginVertical: spacing.sm}});
