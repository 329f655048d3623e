import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useMoneyFormat} from '../../../hooks/useMoneyFormat';
import {useParticipants} from '../../../hooks/useParticipants';
import type {Night} from '../../../services/api/generated';
import {setInclusion} from '../../../utils/collections';
import {PersonChips, PersonPicker} from '../../Members/PersonPicker';
import {FieldError, Section} from '../../shared';
import {listSelectableParticipants} from '../billHelpers';
import {GuestForm, useSaveGuest} from '../GuestForm';
import {useBillForm, useFormTotals} from './useBillForm';

export function ParticipantFields({
  night,
  isEqualSplit,
}: {
  night: Night;
  isEqualSplit: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const {formatMoney} = useMoneyFormat();
  const participants = useParticipants(night);
  const {control, currency} = useBillForm();
  const {total} = useFormTotals();
  const payer = useController({control, name: 'payerId'}).field;
  const guestDraft = useController({control, name: 'guestDraft'}).field;
  const saveGuest = useSaveGuest(night.id);
  const {field, fieldState} = useController({
    control,
    name: 'participantIds',
    rules: {validate: ids => ids.length > 0 || t('validation.participants')},
  });
  const selectedIds = field.value;
  const hasShare = isEqualSplit && total > 0 && selectedIds.length > 0;

  const setSelected = (userId: string, isSelected: boolean): void =>
    field.onChange(setInclusion(selectedIds, userId, isSelected));

  function addGuest(): void {
    const guestId = saveGuest(guestDraft.value);
    guestDraft.onChange(null);
    if (guestId !== null) {
      setSelected(guestId, true);
    }
  }

  return (
    <>
      <Section title={t('billEditor.payer')} isFullWidth>
        <PersonChips
          persons={night.members}
          selectedId={payer.value}
          onSelect={payer.onChange}
        />
      </Section>
      <Section
        title={t(
          isEqualSplit ? 'billEditor.splitBetween' : 'billEditor.atTheTable',
        )}
        detail={
          hasShare
            ? t('bills.perPerson', {
                amount: formatMoney(
                  Math.floor(total / selectedIds.length),
                  currency,
                ),
              })
            : undefined
        }>
        <PersonPicker
          persons={listSelectableParticipants(night, participants, selectedIds)}
          selectedIds={selectedIds}
          onToggle={setSelected}
        />
        <FieldError message={fieldState.error?.message} />
        <GuestForm
          draft={guestDraft.value}
          onChange={guestDraft.onChange}
          onSubmit={addGuest}
        />
      </Section>
    </>
  );
}
