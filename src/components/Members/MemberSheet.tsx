import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import type {Member, Night} from '../../services/api/generated';
import {
  Avatar,
  ConfirmSheet,
  ListCard,
  ListRow,
  Pill,
  Row,
  SheetContent,
  useSheet,
} from '../shared';
import {MemberStatusPill} from './MemberStatusPill';
import {SafetyActions} from './SafetyActions';

/** Another member's card. */
export function MemberSheet({
  night,
  member,
}: {
  night: Night;
  member: Member;
}): ReactNode {
  const {t} = useTranslation();
  const {outbox, userId} = useSession();
  const {openSheet} = useSheet();
  const name = member.displayName;

  function confirmRemoval(): void {
    openSheet(
      <ConfirmSheet
        title={t('members.removeTitle', {name})}
        message={t('members.removeMessage')}
        confirmLabel={t('members.remove')}
        onConfirm={() =>
          outbox.enqueue('removeMember', {
            nightId: night.id,
            userId: member.userId,
          })
        }
      />,
    );
  }

  return (
    <SheetContent title={name} leading={<Avatar person={member} size={48} />}>
      <Row gap="sm" wrap>
        {member.role === 'host' && (
          <Pill icon="crown" label={t('members.host')} />
        )}
        <Pill tone="muted" label={t(`rsvp.${member.rsvp}`)} />
        <MemberStatusPill member={member} cityId={night.city} />
      </Row>
      <SafetyActions person={member} />
      <ListCard>
        {night.hostId === userId && (
          <ListRow
            icon="userMinus"
            tone="danger"
            title={t('members.remove')}
            onPress={confirmRemoval}
          />
        )}
      </ListCard>
    </SheetContent>
  );
}
