import {isNightOver, RSVPS} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {getNightTitle} from '../../i18n/labels';
import type {ScreenProps} from '../../navigation/types';
import type {Member, Night} from '../../services/api/generated';
import {
  Avatar,
  Column,
  Header,
  ListCard,
  ListRow,
  NightBoundary,
  Screen,
  ScrollBody,
  Section,
  SyncBanner,
  Text,
  useSheet,
} from '../shared';
import {MemberSheet} from './MemberSheet';
import {MemberStatusPill} from './MemberStatusPill';

export function CrewScreen({route}: ScreenProps<'Crew'>): ReactNode {
  return (
    <NightBoundary nightId={route.params.nightId}>
      {night => <CrewList night={night} />}
    </NightBoundary>
  );
}

function CrewList({night}: {night: Night}): ReactNode {
  const {t} = useTranslation();
  const groups = RSVPS.map(rsvp => ({
    rsvp,
    members: night.members.filter(member => member.rsvp === rsvp),
  })).filter(group => group.members.length > 0);
  const inviteCount = isNightOver(night.state)
    ? 0
    : night.invitedUserIds.length;
  return (
    <Screen>
      <Header title={t('members.title')} subtitle={getNightTitle(t, night)} />
      <SyncBanner />
      <ScrollBody>
        {groups.map(({rsvp, members}) => (
          <Section
            key={rsvp}
            title={t(`rsvp.${rsvp}`)}
            detail={String(members.length)}>
            <ListCard>
              {members.map(member => (
                <MemberRow key={member.userId} night={night} member={member} />
              ))}
            </ListCard>
          </Section>
        ))}
        {inviteCount > 0 && (
          <Column padding="lg">
            <Text variant="footnote" color="muted" align="center">
              {t('members.pendingInvites', {count: inviteCount})}
            </Text>
          </Column>
        )}
      </ScrollBody>
    </Screen>
  );
}

function MemberRow({night, member}: {night: Night; member: Member}): ReactNode {
  const {t} = useTranslation();
  const {openSheet} = useSheet();
  const isOwn = member.userId === useSession().userId;
  const hasStatus = member.homeAt !== null || member.lateMinutes !== null;
  return (
    <ListRow
      leading={<Avatar person={member} size={40} />}
      title={isOwn ? t('common.you') : member.displayName}
      subtitle={member.role === 'host' ? t('members.host') : undefined}
      trailing={
        hasStatus ? (
          <MemberStatusPill member={member} cityId={night.city} />
        ) : undefined
      }
      onPress={
        isOwn
          ? undefined
          : () => openSheet(<MemberSheet night={night} member={member} />)
      }
    />
  );
}
