import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useOwnPerson} from '../../context/AccountContext';
import {useSession} from '../../context/SessionContext';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {getNightTitle, joinDetails} from '../../i18n/labels';
import type {Invite} from '../../services/api/generated';
import {
  Avatar,
  Button,
  Card,
  Column,
  NightPoster,
  Row,
  Text,
  useToast,
  useUndoToast,
} from '../shared';

export function InviteCard({invite}: {invite: Invite}): ReactNode {
  const {night, nightId, inviter} = invite;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {outbox} = useSession();
  const invitee = useOwnPerson();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const {formatDayAndTime} = useTimeFormat(night.city);

  function acceptInvite(): void {
    outbox.enqueue('acceptInvite', {nightId, invite, invitee});
    navigation.navigate('NightDetail', {nightId});
  }

  function declineInvite(): void {
    const operationId = outbox.enqueue('declineInvite', {inviteId: invite.id});
    showUndoToast(t('invites.declined'), () => {
      if (!outbox.withdraw(operationId)) {
        showToast(t('invites.alreadyDeclined'));
      }
    });
  }

  return (
    <Card padding="md" gap="md">
      <Row gap="md">
        <NightPoster night={night} width={64} height={64} radius="md" />
        <Column grow>
          <Row gap="xs">
            <Avatar person={inviter} size={20} />
            <Text grow variant="label" color="accentText" numberOfLines={1}>
              {t('invites.from', {name: inviter.displayName})}
            </Text>
          </Row>
          <Text variant="headline" numberOfLines={2}>
            {getNightTitle(t, night)}
          </Text>
          <Text variant="footnote" color="muted">
            {formatDayAndTime(night.startsAt)}
          </Text>
          <Text variant="footnote" color="muted">
            {joinDetails(
              t(`cities.${night.city}`),
              t('nights.goingCount', {count: night.goingCount}),
              night.host.userId !== inviter.userId &&
                t('nights.hosting', {name: night.host.displayName}),
            )}
          </Text>
        </Column>
      </Row>
      <Row gap="sm">
        <Button
          grow
          size="small"
          variant="outline"
          label={t('invites.decline')}
          onPress={declineInvite}
        />
        <Button
          grow
          size="small"
          variant="tinted"
          icon="check"
          label={t('invites.accept')}
          onPress={acceptInvite}
        />
      </Row>
    </Card>
  );
}
