import {LIMITS} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {useSession} from '../../context/SessionContext';
import type {Guest} from '../../services/api/generated';
import {Button, TextButton, TextField} from '../shared';

interface GuestFormProps {
  /** The guest being typed, or null while the form is closed. Its owner also saves it when the user moves on. */
  draft: Guest | null;
  onChange: (draft: Guest) => void;
  onSubmit: () => void;
}

/** Returns the function that queues a typed guest and returns their id, or null when there is no name. */
export function useSaveGuest(
  nightId: string,
): (draft: Guest | null) => string | null {
  const {outbox} = useSession();
  return draft => {
    if (draft === null || draft.displayName.trim() === '') {
      return null;
    }
    outbox.enqueue('addGuest', {
      nightId,
      guest: {...draft, displayName: draft.displayName.trim()},
    });
    return draft.id;
  };
}

/** Adds someone at the table who does not have the app. */
export function GuestForm({
  draft,
  onChange,
  onSubmit,
}: GuestFormProps): ReactNode {
  const {t} = useTranslation();
  if (draft === null) {
    return (
      <Button
        size="small"
        variant="outline"
        icon="userPlus"
        label={t('bills.addGuest')}
        onPress={() => onChange({id: generateUuid(), displayName: ''})}
      />
    );
  }
  return (
    <TextField
      icon="user"
      label={t('bills.guestName')}
      placeholder={t('bills.guestName')}
      value={draft.displayName}
      maxLength={LIMITS.displayNameLength}
      autoFocus
      autoCapitalize="words"
      returnKeyType="done"
      onChangeText={displayName => onChange({...draft, displayName})}
      onSubmitEditing={onSubmit}
      trailing={
        <TextButton
          variant="strong"
          label={t('common.add')}
          onPress={onSubmit}
        />
      }
    />
  );
}
