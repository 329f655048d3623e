import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Participants} from '../../hooks/useParticipants';
import {joinDetails} from '../../i18n/labels';
import type {ChatMessage} from '../../services/api/messages';
import {Pill} from '../shared';

interface MessageNoticeProps {
  message: ChatMessage;
  participants: Participants;
  time: string;
}

export function MessageNotice({
  message,
  participants,
  time,
}: MessageNoticeProps): ReactNode {
  const {t} = useTranslation();
  const {kind, systemEvent, delivery} = message;
  const subject = participants.getSubject(message.senderId);
  const status = delivery
    ? t(delivery.status === 'failed' ? 'sync.notSent' : 'sync.pending')
    : time;
  if (message.isDeleted) {
    return <Pill tone="muted" label={t('chat.deleted')} />;
  }
  const pendingIcon = delivery && 'clock';

  if (kind === 'late') {
    return (
      <Pill
        isLarge
        tone="warning"
        icon={pendingIcon ?? 'personRunning'}
        label={joinDetails(
          t('chat.late', {...subject, minutes: message.lateMinutes}),
          status,
        )}
      />
    );
  }
  if (kind === 'home') {
    return (
      <Pill
        isLarge
        icon={pendingIcon ?? 'house'}
        label={joinDetails(t('chat.home', subject), status)}
      />
    );
  }
  return (
    systemEvent && (
      <Pill
        tone="muted"
        icon={pendingIcon}
        label={joinDetails(t(`chat.system.${systemEvent}`, subject), status)}
      />
    )
  );
}
