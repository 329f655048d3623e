import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreferences} from '../../context/PreferencesContext';
import {usePermission} from '../../hooks/usePermission';
import {Banner, Button, Row} from '../shared';

/** Explains notifications once the user has a night to be notified about. */
export function NotificationPrompt(): ReactNode {
  const {t} = useTranslation();
  const permission = usePermission('notifications');
  const [{isNotificationPromptDismissed}, updatePreferences] = usePreferences();
  if (permission.state !== 'unasked' || isNotificationPromptDismissed) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon="bell"
      title={t('notifications.promptTitle')}
      message={t('notifications.promptMessage')}>
      <Row gap="sm">
        <Button
          grow
          size="small"
          variant="outline"
          label={t('common.notNow')}
          onPress={() =>
            updatePreferences({isNotificationPromptDismissed: true})
          }
        />
        <Button
          grow
          size="small"
          variant="tinted"
          label={t('notifications.turnOn')}
          onPress={permission.request}
        />
      </Row>
    </Banner>
  );
}
