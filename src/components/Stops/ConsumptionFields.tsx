import {getAttendeeIds, LIMITS} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {setInclusion} from '../../utils/collections';
import {PersonPicker} from '../Members/PersonPicker';
import {Card, ListCard, ListRow, Row, Section, Stepper, Text} from '../shared';
import type {StopFieldsProps} from './PlaceFields';
import type {StopFormValues} from './stopForm';

const COUNTS = [
  {field: 'drinks', emoji: '🍺'},
  {field: 'foods', emoji: '🍟'},
] as const;

export function CountFields({
  stop,
  onChange,
}: Required<Omit<StopFieldsProps, 'night'>>): ReactNode {
  const {t} = useTranslation();
  return (
    <Row gap="md" align="stretch">
      {COUNTS.map(({field, emoji}) => (
        <Card key={field} grow padding="md" gap="sm" justify="space-between">
          <Text
            variant="label"
            align="center">{`${emoji}  ${t(`stops.${field}`)}`}</Text>
          <Stepper
            label={t(`stops.${field}`)}
            value={stop[field]}
            maximum={LIMITS.quantity}
            onChange={count => onChange({[field]: count})}
          />
        </Card>
      ))}
    </Row>
  );
}

export function OwnDrinksField({
  night,
  stop,
  control,
}: StopFieldsProps & {control: Control<StopFormValues>}): ReactNode {
  const {t} = useTranslation();
  const {userId} = useSession();
  const {field} = useController({control, name: 'ownDrinks'});
  const sharedCount = getAttendeeIds(stop, night.members).includes(userId)
    ? stop.drinks
    : 0;
  return (
    <ListCard>
      <ListRow
        icon="lock"
        title={t('stops.ownDrinks')}
        subtitle={t('stops.ownDrinksDetail')}
        trailing={
          <Stepper
            label={t('stops.ownDrinks')}
            value={field.value ?? sharedCount}
            maximum={LIMITS.quantity}
            onChange={field.onChange}
          />
        }
      />
    </ListCard>
  );
}

export function AttendeeFields({
  night,
  stop,
  onChange,
}: Required<StopFieldsProps>): ReactNode {
  const {t} = useTranslation();
  const attendeeIds = getAttendeeIds(stop, night.members);
  return (
    <Section
      title={t('stops.attendees')}
      detail={t('common.fraction', {
        number: attendeeIds.length,
        total: night.members.length,
      })}>
      <PersonPicker
        persons={night.members}
        selectedIds={attendeeIds}
        onToggle={(userId, isSelected) =>
          onChange({attendeeIds: setInclusion(attendeeIds, userId, isSelected)})
        }
      />
    </Section>
  );
}
