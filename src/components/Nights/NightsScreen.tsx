import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useProfile} from '../../context/AccountContext';
import {createThemedStyles} from '../../context/ThemeContext';
import {useInvites} from '../../hooks/useInvites';
import {useNights} from '../../hooks/useNights';
import {radii, sizes, spacing} from '../../theme/tokens';
import {InviteCard} from '../Invites/InviteCard';
import {
  Badge,
  Column,
  Icon,
  IconButton,
  ListSkeleton,
  LoadableContent,
  Screen,
  SyncBanner,
  TabHeader,
  Text,
  TextButton,
  Touchable,
  usePullToRefresh,
} from '../shared';
import {LiveNightCard} from './LiveNightCard';
import {NightList} from './NightList';
import {WindowTiles} from './WindowTiles';

/** Further invites are in the inbox. */
const VISIBLE_INVITE_COUNT = 2;

export function NightsScreen(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const nights = useNights();
  const inviteSource = useInvites();
  const invites = inviteSource.data ?? [];
  const refreshControl = usePullToRefresh(nights, inviteSource);

  return (
    <Screen>
      <TabHeader title={t('tabs.Nights')}>
        <Column>
          <IconButton
            icon="inbox"
            label={t('invites.title')}
            onPress={() => navigation.navigate('InviteInbox')}
          />
          <Badge count={invites.length} />
        </Column>
      </TabHeader>
      <SyncBanner />
      <LoadableContent
        source={nights}
        skeleton={<ListSkeleton cardHeight={220} />}>
        {groups => (
          <NightList
            groups={groups}
            refreshControl={refreshControl}
            source={nights}
            header={
              <Column hasGutter gap="md">
                {invites.slice(0, VISIBLE_INVITE_COUNT).map(invite => (
                  <InviteCard key={invite.id} invite={invite} />
                ))}
                {groups.live.map(night => (
                  <LiveNightCard key={night.id} night={night} />
                ))}
                {groups.live.length + groups.upcoming.length === 0 && (
                  <PlanPrompt />
                )}
              </Column>
            }
          />
        )}
      </LoadableContent>
      <Touchable
        aria-label={t('createNight.title')}
        style={styles.fab}
        onPress={() => navigation.navigate('CreateNight', {})}>
        <Icon name="plus" size={24} color="onAccent" />
      </Touchable>
    </Screen>
  );
}

function PlanPrompt(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Column gap="lg" style={styles.prompt}>
      <Column gap="xs">
        <Text role="heading" variant="title2">
          {t('nights.emptyTitle')}
        </Text>
        <Text color="muted">{t('nights.emptyMessage')}</Text>
      </Column>
      <WindowTiles
        cityId={useProfile().homeCity}
        onSelect={start => navigation.navigate('CreateNight', {start})}
      />
      <TextButton
        variant="strong"
        icon="link"
        label={t('invites.haveCode')}
        onPress={() => navigation.navigate('InviteInbox')}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  prompt: {marginTop: spacing.md},
  fab: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: sizes.fab,
    height: sizes.fab,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
