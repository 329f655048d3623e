import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {useToast} from './Toast';

export function useCopy(): (text: string) => void {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const showToast = useToast();
  return text => {
    clipboard.setString(text);
    showToast(t('common.copied'));
  };
}
