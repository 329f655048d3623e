import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from './ChoiceSheets';
import {useSheet} from './Sheet';

/**
 * Asks before unsaved edits are discarded. Returns the function that saves and leaves
 * without that question; it ignores a second call, so a double tap saves once.
 */
export function useFormExit(
  hasUnsavedEdits: boolean,
): (saveAndLeave: () => void) => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {openSheet} = useSheet();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedEdits, ({data}) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isSaved.current) {
      leaveScreen();
      return;
    }
    openSheet(
      <ConfirmSheet
        title={t('unsaved.title')}
        message={t('unsaved.message')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('unsaved.keepEditing')}
        onConfirm={leaveScreen}
      />,
    );
  });

  return saveAndLeave => {
    if (!isSaved.current) {
      isSaved.current = true;
      saveAndLeave();
    }
  };
}
