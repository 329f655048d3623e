import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {useToast} from './Toast';

/** Opens a link in another app, and says so when no app can. */
export function useOpenUrl(): (url: string) => void {
  const {t} = useTranslation();
  const {links} = useServices();
  const showToast = useToast();
  return url => {
    links.openUrl(url).catch(() => showToast(t('common.cannotOpenLink')));
  };
}
