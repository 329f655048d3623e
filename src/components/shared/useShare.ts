import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import type {ShareSheet} from '../../services/device/system';
import {useToast} from './Toast';

/** The system share sheet, with a message when it fails to open. */
export function useShare(): Pick<ShareSheet, 'shareText' | 'shareFile'> {
  const {t} = useTranslation();
  const {shareSheet} = useServices();
  const showToast = useToast();
  const showFailure = (): void => showToast(t('errors.device_error'));
  return {
    shareText: text => shareSheet.shareText(text).catch(showFailure),
    shareFile: file => shareSheet.shareFile(file).catch(showFailure),
  };
}
