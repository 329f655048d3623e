import {isNightOver} from '@nightjar/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import type {NightView} from '../../hooks/useNight';
import {useParticipants} from '../../hooks/useParticipants';
import {joinDetails} from '../../i18n/labels';
import {RSVP_ROW_ID} from '../../services/sync/operations/nights';
import {findMember} from '../../utils/nights';
import {MemberStatusPill} from '../Members/MemberStatusPill';
import {Avatar, Column, ListCard, Row, Text} from '../shared';
import {RsvpBar} from './RsvpBar';
import {RsvpButtons} from './RsvpButtons';

export function CrewCard({night}: {night: NightView}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {outbox, userId} = useSession();
  const nightId = night.id;
  const isOver = isNightOver(night.state);
  const {getSubject} = useParticipants(night);

  const lateMembers = isOver
    ? []
    : night.members.filter(member => member.lateMinutes !== null);
  const unansweredNames = night.members
    .filter(member => member.rsvp === 'none')
    .map(member => member.displayName);
  const inviteCount = night.invitedUserIds.length;
  const pendingRsvpLabel = joinDetails(
    unansweredNames.length > 0 &&
      t('rsvp.unanswered', {names: unansweredNames.join(', ')}),
    inviteCount > 0 && t('invites.invited', {count: inviteCount}),
  );

  return (
    <ListCard>
      <Column padding="md" gap="md">
        <RsvpBar
          members={night.members}
          onPress={() => navigation.navigate('Crew', {nightId})}
        />
        {!isOver && pendingRsvpLabel !== '' && (
          <Text variant="footnote" color="muted" numberOfLines={3}>
            {pendingRsvpLabel}
          </Text>
        )}
        {night.state !== 'cancelled' && (
          <RsvpButtons
            value={findMember(night, userId)?.rsvp}
            isPending={night.pendingIds.has(RSVP_ROW_ID)}
            onChange={rsvp => outbox.enqueue('setRsvp', {nightId, rsvp})}
          />
        )}
      </Column>
      {lateMembers.map(member => (
        <Row key={member.userId} gap="sm" padding="md">
          <Avatar person={member} size={24} />
          <Text variant="label" grow>
            {t('late.onTheWay', getSubject(member.userId))}
          </Text>
          <MemberStatusPill member={member} cityId={night.city} />
        </Row>
      ))}
    </ListCard>
  );
}
