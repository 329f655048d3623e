import type {ReactNode} from 'react';
import {useSession} from '../../context/SessionContext';
import {createThemedStyles} from '../../context/ThemeContext';
import type {ChatMessage} from '../../services/api/messages';
import {radii, sizes, spacing} from '../../theme/tokens';
import {Text, Touchable} from '../shared';

/** Returns the function that adds the user's reaction, or removes it if it is there. */
export function useToggleReaction({
  id: messageId,
  nightId,
  reactions,
}: ChatMessage): (emoji: string) => void {
  const {outbox, userId} = useSession();
  return emoji =>
    outbox.enqueue('setReaction', {
      nightId,
      messageId,
      emoji,
      isActive: !reactions[emoji]?.includes(userId),
    });
}

export function Reactions({message}: {message: ChatMessage}): ReactNode {
  const styles = useStyles();
  const {userId} = useSession();
  const toggleReaction = useToggleReaction(message);
  return Object.entries(message.reactions).map(([emoji, userIds]) => {
    const isActive = userIds.includes(userId);
    return (
      <Touchable
        key={emoji}
        role="checkbox"
        aria-checked={isActive}
        hitSlop={spacing.sm}
        style={[styles.reaction, isActive && styles.active]}
        onPress={() => toggleReaction(emoji)}>
        <Text
          variant="label"
          color={
            isActive ? 'accentText' : 'text'
          }>{`${emoji} ${userIds.length}`}</Text>
      </Touchable>
    );
  });
}

const useStyles = createThemedStyles(colors => ({
  reaction: {
    justifyContent: 'center',
    minHeight: sizes.largePill,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  active: {borderColor: colors.accentText},
}));
