import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../context/SessionContext';
import {createThemedStyles} from '../../context/ThemeContext';
import type {Person} from '../../services/api/generated';
import type {ChatMessage} from '../../services/api/messages';
import {radii, sizes} from '../../theme/tokens';
import {SafetyActions} from '../Members/SafetyActions';
import {
  IconButton,
  ListCard,
  Row,
  SheetAction,
  SheetContent,
  Text,
  Touchable,
  useCopy,
  useSheet,
} from '../shared';
import {useToggleReaction} from './Reactions';

const QUICK_REACTIONS = ['❤️', '😂', '👍', '😍', '🍻'];

export function MessageSheet({
  message,
  sender,
}: {
  message: ChatMessage;
  sender: Person;
}): ReactNode {
  const {id: messageId, nightId, body, delivery} = message;
  const {t} = useTranslation();
  const {outbox, userId} = useSession();
  const copyText = useCopy();
  const isOwn = sender.userId === userId;
  const failedId = delivery?.status === 'failed' ? delivery.operationId : null;

  function deleteMessage(): void {
    // A message that may have reached the server is deleted there; any other is withdrawn.
    if (delivery === undefined || !outbox.withdraw(delivery.operationId)) {
      outbox.enqueue('deleteMessage', {nightId, messageId});
    }
  }

  return (
    <SheetContent title={isOwn ? t('chat.yourMessage') : sender.displayName}>
      {failedId === null && <QuickReactions message={message} />}
      <ListCard>
        {failedId !== null && (
          <SheetAction
            icon="rotateRight"
            title={t('common.retry')}
            onPress={() => outbox.retry(failedId)}
          />
        )}
        {body !== null && (
          <SheetAction
            icon="copy"
            title={t('chat.copy')}
            onPress={() => copyText(body)}
          />
        )}
        {isOwn && (
          <SheetAction
            icon="trash"
            tone="danger"
            title={t('chat.delete')}
            onPress={deleteMessage}
          />
        )}
      </ListCard>
      {!isOwn && <SafetyActions person={sender} messageId={messageId} />}
    </SheetContent>
  );
}

function QuickReactions({message}: {message: ChatMessage}): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const {openSheet, closeSheet} = useSheet();
  const toggleReaction = useToggleReaction(message);
  return (
    <Row justify="space-between">
      {QUICK_REACTIONS.map(emoji => (
        <Touchable
          key={emoji}
          style={styles.reaction}
          onPress={() => closeSheet().then(() => toggleReaction(emoji))}>
          <Text variant="title2" maxFontSizeMultiplier={1}>
            {emoji}
          </Text>
        </Touchable>
      ))}
      <IconButton
        icon="plus"
        label={t('chat.allEmoji')}
        onPress={() => openSheet(<EmojiSheet onSelect={toggleReaction} />)}
      />
    </Row>
  );
}

function EmojiSheet({
  onSelect,
}: {
  onSelect: (emoji: string) => void;
}): ReactNode {
  const {EmojiKeyboard} = useServices().views;
  const {closeSheet} = useSheet();
  return (
    <View style={useStyles().keyboard}>
      <EmojiKeyboard
        onSelect={emoji => closeSheet().then(() => onSelect(emoji))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  reaction: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.input,
  },
  keyboard: {height: 380},
}));
