import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {useSession} from '../../context/SessionContext';
import {validateName} from '../../i18n/validation';
import {Button, FormField, TextButton} from '../shared';

/** Adds someone at the table who does not have the app. */
export function GuestForm({
  nightId,
  onAdded,
}: {
  nightId: string;
  onAdded: (guestId: string) => void;
}): ReactNode {
  const {t} = useTranslation();
  const {outbox} = useSession();
  const [guestId, setGuestId] = useState<string | null>(null);
  const {control, handleSubmit, reset} = useForm({defaultValues: {name: ''}});

  if (guestId === null) {
    return (
      <Button
        size="small"
        variant="outline"
        icon="userPlus"
        label={t('bills.addGuest')}
        onPress={() => setGuestId(generateUuid())}
      />
    );
  }

  const addGuest = handleSubmit(({name}) => {
    outbox.enqueue('addGuest', {
      nightId,
      guest: {id: guestId, displayName: name.trim()},
    });
    onAdded(guestId);
    setGuestId(null);
    reset();
  });

  return (
    <FormField
      control={control}
      name="name"
      icon="user"
      label={t('bills.guestName')}
      placeholder={t('bills.guestName')}
      autoFocus
      autoCapitalize="words"
      returnKeyType="done"
      onSubmitEditing={() => addGuest()}
      validate={name => validateName(t, name)}
      trailing={
        <TextButton
          variant="strong"
          label={t('common.add')}
          onPress={addGuest}
        />
      }
    />
  );
}
