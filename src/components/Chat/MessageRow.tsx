import type {CityId} from '@nightjar/domain';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSession} from '../../context/SessionContext';
import type {Participants} from '../../hooks/useParticipants';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {joinDetails} from '../../i18n/labels';
import type {ChatMessage} from '../../services/api/messages';
import {spacing} from '../../theme/tokens';
import {Avatar, Column, Icon, Row, Text, useSheet} from '../shared';
import {MessageBubble} from './MessageBubble';
import {isNotice} from './messageGrouping';
import {MessageNotice} from './MessageNotice';
import {MessageSheet} from './MessageSheet';
import {Reactions} from './Reactions';

const AVATAR_SIZE = 28;

interface MessageRowProps {
  message: ChatMessage;
  cityId: CityId;
  participants: Participants;
  /** Set on the first message of a day. */
  dayLabel: string | null;
  startsGroup: boolean;
  endsGroup: boolean;
}

export const MessageRow = memo((props: MessageRowProps): ReactNode => {
  const {message, participants, dayLabel, startsGroup} = props;
  const time = useTimeFormat(props.cityId).formatTime(message.sentAt);
  return (
    <Column
      hasGutter
      style={startsGroup ? styles.groupStart : styles.groupMiddle}>
      {dayLabel !== null && (
        <Text
          role="heading"
          variant="overline"
          color="muted"
          align="center"
          style={styles.day}>
          {dayLabel}
        </Text>
      )}
      {isNotice(message) ? (
        <Row justify="center">
          <MessageNotice
            message={message}
            participants={participants}
            time={time}
          />
        </Row>
      ) : (
        <BubbleRow {...props} time={time} />
      )}
    </Column>
  );
});

function BubbleRow({
  message,
  participants,
  startsGroup,
  endsGroup,
  time,
}: MessageRowProps & {time: string}): ReactNode {
  const {openSheet} = useSheet();
  const isOwn = message.senderId === useSession().userId;
  const sender = participants.getParticipant(message.senderId);
  const justify = isOwn ? 'flex-end' : 'flex-start';
  return (
    <Column gap="xs">
      {startsGroup && !isOwn && (
        <Text variant="micro" color="muted" style={styles.indented}>
          {joinDetails(sender.displayName, time)}
        </Text>
      )}
      <Row gap="sm" align="flex-end" justify={justify}>
        {!isOwn && (
          <View style={styles.avatar}>
            {endsGroup && <Avatar person={sender} size={AVATAR_SIZE} />}
          </View>
        )}
        <MessageBubble
          message={message}
          isOwn={isOwn}
          onOpenActions={() =>
            openSheet(<MessageSheet message={message} sender={sender} />)
          }
        />
      </Row>
      {Object.keys(message.reactions).length > 0 && (
        <Row gap="xs" wrap justify={justify} style={styles.reactions}>
          <Reactions message={message} />
        </Row>
      )}
      {isOwn && (endsGroup || message.delivery) && (
        <DeliveryStatus status={message.delivery?.status} time={time} />
      )}
    </Column>
  );
}

function DeliveryStatus({
  status,
  time,
}: {
  status?: 'pending' | 'failed';
  time: string;
}): ReactNode {
  const {t} = useTranslation();
  const color = status === 'failed' ? 'danger' : 'muted';
  const icons = {pending: 'clock', failed: 'circleExclamation'} as const;
  return (
    <Row gap="xs" justify="flex-end">
      <Text variant="micro" color={color}>
        {status ? t(`chat.delivery.${status}`) : time}
      </Text>
      <Icon name={status ? icons[status] : 'check'} size={12} color={color} />
    </Row>
  );
}

const styles = StyleSheet.create({
  groupStart: {paddingTop: spacing.md},
  groupMiddle: {paddingTop: spacing.xs},
  day: {marginTop: spacing.xs, marginBottom: spacing.md},
  avatar: {width: AVATAR_SIZE},
  indented: {marginLeft: AVATAR_SIZE + spacing.md},
  reactions: {
    marginTop: -spacing.sm,
    marginLeft: AVATAR_SIZE + spacing.lg,
    marginRight: spacing.sm,
  },
});
