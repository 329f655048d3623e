import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useBlockedIds} from '../../hooks/useBlockedPeople';
import {useParticipants} from '../../hooks/useParticipants';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import type {Night} from '../../services/api/generated';
import {PersonGrid, PersonTile} from '../Members/PersonTile';
import {Column, ListCard, Section, Text, TextButton, useToast} from '../shared';

export function HomeStatus({night}: {night: Night}): ReactNode {
  const {t} = useTranslation();
  const session = useSession();
  const {getLabel} = useParticipants(night);
  const {formatTime} = useTimeFormat(night.city);
  const blockedIds = useBlockedIds();
  const showToast = useToast();
  const members = night.members.filter(
    member =>
      (member.rsvp === 'going' || member.homeAt !== null) &&
      !blockedIds.includes(member.userId),
  );
  const membersOut = members.filter(member => member.homeAt === null);
  const othersOut = membersOut.filter(
    member => member.userId !== session.userId,
  );

  function sendReminders(): void {
    othersOut.forEach(({userId}) =>
      session.outbox.enqueue('sendHomeReminder', {nightId: night.id, userId}),
    );
    showToast(t('home.reminded', {count: othersOut.length}));
  }

  if (members.length === 0) {
    return null;
  }
  return (
    <Section
      title={t(membersOut.length > 0 ? 'home.notHomeYet' : 'home.allHome')}
      detail={
        membersOut.length > 0
          ? t('common.fraction', {
              number: membersOut.length,
              total: members.length,
            })
          : undefined
      }>
      <ListCard>
        <Column padding="md">
          <PersonGrid>
            {members.map(member => (
              <PersonTile
                key={member.userId}
                person={member}
                size={40}
                label={getLabel(member.userId)}
                badgeIcon={member.homeAt ? 'house' : undefined}>
                <Text
                  variant="footnote"
                  align="center"
                  color={member.homeAt ? 'accentText' : 'muted'}>
                  {member.homeAt
                    ? t('members.homeAt', {time: formatTime(member.homeAt)})
                    : t('home.stillOut')}
                </Text>
              </PersonTile>
            ))}
          </PersonGrid>
        </Column>
        {othersOut.length > 0 && (
          <TextButton
            icon="bell"
            label={t('home.remind')}
            onPress={sendReminders}
          />
        )}
      </ListCard>
    </Section>
  );
}
