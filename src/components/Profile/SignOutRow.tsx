import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSessionManager} from '../../context/SessionContext';
import {useOperations} from '../../hooks/useOperations';
import {Banner, ConfirmSheet, ListRow, useSheet} from '../shared';

export function SignOutRow(): ReactNode {
  const {t} = useTranslation();
  const {openSheet} = useSheet();
  return (
    <ListRow
      icon="rightFromBracket"
      tone="accent"
      title={t('profile.signOut')}
      trailing={null}
      onPress={() => openSheet(<SignOutSheet />)}
    />
  );
}

function SignOutSheet(): ReactNode {
  const {t} = useTranslation();
  const sessionManager = useSessionManager();
  const count = useOperations().filter(
    operation => operation.state.status !== 'acknowledged',
  ).length;
  return (
    <ConfirmSheet
      title={t('profile.signOutTitle')}
      message={t('profile.signOutMessage')}
      confirmLabel={t('profile.signOut')}
      onConfirm={() => sessionManager.signOut()}>
      {count > 0 && (
        <Banner
          icon="triangleExclamation"
          title={t('profile.unsentChanges', {count})}
          message={t('profile.unsentChangesMessage')}
        />
      )}
    </ConfirmSheet>
  );
}
