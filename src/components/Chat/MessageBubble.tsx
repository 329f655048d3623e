import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles} from '../../context/ThemeContext';
import type {ChatMessage} from '../../services/api/messages';
import {radii, spacing} from '../../theme/tokens';
import {Text, Touchable} from '../shared';
import {MessagePhoto} from './MessagePhoto';

interface MessageBubbleProps {
  message: ChatMessage;
  isOwn: boolean;
  onOpenActions: () => void;
}

export function MessageBubble({
  message,
  isOwn,
  onOpenActions,
}: MessageBubbleProps): ReactNode {
  const {photoUrl, delivery} = message;
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const shape = [styles.bubble, isOwn ? styles.ownCorner : styles.otherCorner];

  if (message.isDeleted) {
    return (
      <View style={[shape, styles.padded, styles.deleted]}>
        <Text color="muted">{t('chat.deleted')}</Text>
      </View>
    );
  }
  if (message.kind === 'photo') {
    return (
      <Touchable
        aria-label={t('photos.photo')}
        style={shape}
        onLongPress={onOpenActions}
        onPress={() =>
          photoUrl
            ? navigation.navigate('PhotoViewer', {urls: [photoUrl]})
            : onOpenActions()
        }>
        <MessagePhoto message={message} />
      </Touchable>
    );
  }
  return (
    <Touchable
      accessibilityHint={t('chat.actions')}
      hitSlop={spacing.xs}
      style={[
        shape,
        styles.padded,
        isOwn ? styles[delivery?.status ?? 'sent'] : styles.received,
      ]}
      onPress={onOpenActions}
      onLongPress={onOpenActions}>
      <Text color={isOwn && !delivery ? 'onAccent' : 'text'}>
        {message.body}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    flexShrink: 1,
    maxWidth: '80%',
    overflow: 'hidden',
    borderRadius: radii.lg,
  },
  ownCorner: {borderBottomRightRadius: radii.sm},
  otherCorner: {borderBottomLeftRadius: radii.sm},
  padded: {paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
  received: {backgroundColor: colors.bubble},
  sent: {backgroundColor: colors.accent},
  pending: {backgroundColor: colors.accentTint},
  failed: {backgroundColor: colors.dangerTint},
  deleted: {borderWidth: 1, borderColor: colors.border},
}));
