import {useTranslation} from 'react-i18next';
import {useToast} from './Toast';

export function useUndoToast(): (message: string, onUndo: () => void) => void {
  const {t} = useTranslation();
  const showToast = useToast();
  return (message, onUndo) =>
    showToast(message, {
      icon: 'rotateLeft',
      label: t('common.undo'),
      onPress: onUndo,
    });
}
