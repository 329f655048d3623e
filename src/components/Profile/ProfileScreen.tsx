import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useProfile} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import {
  Column,
  ListCard,
  ListRow,
  Screen,
  ScrollBody,
  Section,
  SyncBanner,
  TabHeader,
  Text,
  useOpenUrl,
} from '../shared';
import {NotificationSwitches} from './NotificationSwitches';
import {PreferenceRows} from './PreferenceRows';
import {ProfileCard} from './ProfileCard';
import {SignOutRow} from './SignOutRow';

export function ProfileScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {backend} = useServices();
  const openUrl = useOpenUrl();
  const hasPaymentHandle = Object.keys(useProfile().paymentHandles).length > 0;
  return (
    <Screen>
      <TabHeader title={t('tabs.Profile')} />
      <SyncBanner />
      <ScrollBody>
        <Column hasGutter gap="md">
          <ProfileCard />
          <PreferenceRows />
        </Column>
        <NotificationSwitches />
        <Section title={t('profile.account')}>
          <ListCard>
            <ListRow
              icon="link"
              tone="accent"
              title={t('payLinks.title')}
              value={hasPaymentHandle ? undefined : t('common.add')}
              onPress={() => navigation.navigate('PaymentHandles')}
            />
            <ListRow
              icon="ban"
              tone="accent"
              title={t('safety.blockedPeople')}
              onPress={() => navigation.navigate('BlockedPeople')}
            />
            <ListRow
              icon="download"
              tone="accent"
              title={t('export.title')}
              onPress={() => navigation.navigate('DataExport')}
            />
            <SignOutRow />
            <ListRow
              icon="trash"
              tone="danger"
              title={t('deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </ListCard>
        </Section>
        <Section title={t('profile.about')}>
          <ListCard>
            <ListRow
              icon="lock"
              title={t('legal.privacy')}
              onPress={() =>
                navigation.navigate('Legal', {documentId: 'privacy'})
              }
            />
            <ListRow
              icon="fileLines"
              title={t('legal.terms')}
              onPress={() =>
                navigation.navigate('Legal', {documentId: 'terms'})
              }
            />
            <ListRow
              icon="circleInfo"
              title={t('profile.support')}
              onPress={() => openUrl(`${backend.url}/support`)}
            />
          </ListCard>
          <Text variant="footnote" color="muted" align="center">
            {t('signIn.promise')}
          </Text>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
