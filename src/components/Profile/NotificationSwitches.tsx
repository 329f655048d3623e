import {NOTIFICATION_TOPICS, type NotificationTopic} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useProfile} from '../../context/AccountContext';
import {useSession} from '../../context/SessionContext';
import {usePermission} from '../../hooks/usePermission';
import {setInclusion} from '../../utils/collections';
import {
  Banner,
  ListCard,
  Section,
  SwitchRow,
  Text,
  type IconName,
} from '../shared';

const TOPIC_ICONS: Record<NotificationTopic, IconName> = {
  invites: 'envelope',
  chat: 'comment',
  whereabouts: 'house',
  bills: 'receipt',
  reminders: 'bell',
};

export function NotificationSwitches(): ReactNode {
  const {t} = useTranslation();
  const {outbox} = useSession();
  const {mutedTopics} = useProfile();
  const permission = usePermission('notifications');
  return (
    <Section title={t('profile.notifications')}>
      {permission.state === 'unasked' && (
        <Banner
          tone="accent"
          icon="bell"
          title={t('notifications.promptTitle')}
          message={t('notifications.promptMessage')}
          action={{
            label: t('notifications.turnOn'),
            onPress: permission.request,
          }}
        />
      )}
      {permission.state === 'refused' && (
        <Banner
          icon="bell"
          title={t('notifications.offTitle')}
          action={{
            label: t('common.openSettings'),
            onPress: permission.openSettings,
          }}
        />
      )}
      <ListCard>
        {NOTIFICATION_TOPICS.map(topic => (
          <SwitchRow
            key={topic}
            icon={TOPIC_ICONS[topic]}
            tone="accent"
            title={t(`profile.topics.${topic}`)}
            isOn={!mutedTopics.includes(topic)}
            onChange={isOn =>
              outbox.enqueue('updateProfile', {
                changes: {mutedTopics: setInclusion(mutedTopics, topic, !isOn)},
              })
            }
          />
        ))}
      </ListCard>
      <Text variant="footnote" color="muted">
        {t('profile.notificationLimit')}
      </Text>
    </Section>
  );
}
