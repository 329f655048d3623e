import {isNightOver} from '@nightjar/domain';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {NightView} from '../../hooks/useNight';
import {getNightTitle} from '../../i18n/labels';
import type {ScreenProps} from '../../navigation/types';
import {getPalette} from '../../theme/palettes';
import {spacing} from '../../theme/tokens';
import {InviteSheet} from '../Invites/InviteSheet';
import {
  Column,
  HeroScreen,
  IconButton,
  NightBoundary,
  SyncBanner,
  useSheet,
} from '../shared';
import {StopTimeline} from '../Stops/StopTimeline';
import {CrewCard} from './CrewCard';
import {MainNightAction} from './MainNightAction';
import {NightActionBar} from './NightActionBar';
import {NightEvent} from './NightEvent';
import {NightHero} from './NightHero';
import {NightMenuSheet} from './NightMenuSheet';
import {NightStatusCard} from './NightStatusCard';
import {NotificationPrompt} from './NotificationPrompt';
import {QuickActions} from './QuickActions';

export function NightDetailScreen({
  route,
}: ScreenProps<'NightDetail'>): ReactNode {
  const {nightId, isInviting} = route.params;
  const {openSheet} = useSheet();

  useEffect(() => {
    if (isInviting) {
      openSheet(<InviteSheet nightId={nightId} />);
    }
  }, [isInviting, nightId, openSheet]);

  return (
    <NightBoundary nightId={nightId}>
      {night => <NightDetail night={night} />}
    </NightBoundary>
  );
}

function NightDetail({night}: {night: NightView}): ReactNode {
  const {t} = useTranslation();
  const {openSheet} = useSheet();
  const isOver = isNightOver(night.state);
  const openInviteSheet = (): void =>
    openSheet(<InviteSheet nightId={night.id} />);

  return (
    <HeroScreen
      title={getNightTitle(t, night)}
      palette={getPalette(night.id)}
      actions={
        <>
          {!isOver && (
            <IconButton
              tone="scrim"
              icon="userPlus"
              label={t('invites.invitePeople')}
              onPress={openInviteSheet}
            />
          )}
          <IconButton
            tone="scrim"
            icon="ellipsis"
            label={t('common.more')}
            onPress={() => openSheet(<NightMenuSheet night={night} />)}
          />
        </>
      }
      footer={
        <NightActionBar night={night}>
          <MainNightAction night={night} onInvite={openInviteSheet} />
        </NightActionBar>
      }>
      <NightHero night={night} />
      <SyncBanner />
      <Column hasGutter gap="sm" style={{marginTop: spacing.md}}>
        <CrewCard night={night} />
        <QuickActions night={night} />
        {isOver && <NightStatusCard night={night} />}
      </Column>
      <StopTimeline night={night} />
      <NightEvent night={night} />
      {!isOver && (
        <Column padding="lg" gap="md">
          <NightStatusCard night={night} />
          <NotificationPrompt />
        </Column>
      )}
    </HeroScreen>
  );
}
