import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Column,
  ListCard,
  Screen,
  ScrollBody,
  Section,
  SyncBanner,
  TabHeader,
} from '../shared';
import {PreferenceRows} from './PreferenceRows';
import {SignOutRow} from './SignOutRow';

export function ProfileScreen(): ReactNode {
  const {t} = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.Profile')} />
      <SyncBanner />
      <ScrollBody>
        <Column hasGutter gap="md">
          <PreferenceRows />
        </Column>
        <Section title={t('profile.account')}>
          <ListCard>
            <SignOutRow />
          </ListCard>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
