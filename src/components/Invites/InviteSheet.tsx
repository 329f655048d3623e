import {formatCode} from '@nightjar/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useCrew} from '../../hooks/useCrew';
import {useInviteLink} from '../../hooks/useInviteLink';
import {useNight} from '../../hooks/useNight';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {getErrorMessage, getNightTitle} from '../../i18n/labels';
import type {InviteLink, Night} from '../../services/api/generated';
import {setInclusion} from '../../utils/collections';
import {findMember} from '../../utils/nights';
import {PersonPicker} from '../Members/PersonPicker';
import {
  Banner,
  Button,
  Card,
  Column,
  hasFailed,
  IconButton,
  Row,
  SheetContent,
  Text,
  useCopy,
  useShare,
  useSheet,
  useToast,
} from '../shared';

export function InviteSheet({nightId}: {nightId: string}): ReactNode {
  const {t} = useTranslation();
  const night = useNight(nightId).data;
  return (
    <SheetContent
      title={t('invites.inviteCrew')}
      message={t('invites.consent')}>
      {night && <InviteLinkCard night={night} />}
      {night && <PastCrewInvites night={night} />}
    </SheetContent>
  );
}

function InviteLinkCard({night}: {night: Night}): ReactNode {
  const {t} = useTranslation();
  const {shareText} = useShare();
  const {closeSheet} = useSheet();
  const copyText = useCopy();
  const {formatDay} = useTimeFormat(night.city);
  const source = useInviteLink(night);
  const link = source.data;

  async function shareLink({url, linkCode}: InviteLink): Promise<void> {
    await closeSheet();
    await shareText(
      t('invites.shareText', {
        title: getNightTitle(t, night),
        url,
        code: formatCode(linkCode),
      }),
    );
  }

  if (link === undefined && hasFailed(source)) {
    const message = source.isPaused
      ? t('invites.linkNeedsConnection')
      : getErrorMessage(t, source.error);
    return (
      <Banner
        icon="link"
        title={t('invites.linkUnavailable')}
        message={message}
        action={{label: t('common.retry'), onPress: source.refetch}}
      />
    );
  }
  return (
    <Card padding="md" gap="md">
      <Row gap="md">
        <Column grow>
          <Text variant="overline" color="muted">
            {t('invites.code')}
          </Text>
          <Text variant="title2" selectable color={link ? 'text' : 'muted'}>
            {link ? formatCode(link.linkCode) : '…'}
          </Text>
          {link && (
            <Text variant="footnote" color="muted">
              {t('invites.expiry', {day: formatDay(link.expiresAt)})}
            </Text>
          )}
        </Column>
        {link && (
          <IconButton
            icon="copy"
            label={t('invites.copyLink')}
            onPress={() => closeSheet().then(() => copyText(link.url))}
          />
        )}
      </Row>
      <Button
        icon="link"
        label={t('invites.shareLink')}
        isLoading={!link}
        onPress={() => link && shareLink(link)}
      />
    </Card>
  );
}

function PastCrewInvites({night}: {night: Night}): ReactNode {
  const {t} = useTranslation();
  const {outbox} = useSession();
  const {closeSheet} = useSheet();
  const showToast = useToast();
  const [userIds, setUserIds] = useState<string[]>([]);
  const candidates = (useCrew().data ?? []).filter(
    ({userId}) =>
      !findMember(night, userId) && !night.invitedUserIds.includes(userId),
  );

  async function sendInvites(): Promise<void> {
    await closeSheet();
    outbox.enqueue('inviteUsers', {nightId: night.id, userIds});
    showToast(t('invites.invited', {count: userIds.length}));
  }

  if (candidates.length === 0) {
    return null;
  }
  return (
    <>
      <Text role="heading" variant="overline" color="muted">
        {t('invites.pastCrew')}
      </Text>
      <PersonPicker
        persons={candidates}
        selectedIds={userIds}
        onToggle={(userId, isSelected) =>
          setUserIds(setInclusion(userIds, userId, isSelected))
        }
      />
      <Button
        variant="tinted"
        isDisabled={userIds.length === 0}
        label={t('invites.send')}
        onPress={sendInvites}
      />
    </>
  );
}
