import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSession} from '../context/SessionContext';
import type {ChatMessage} from '../services/api/messages';
import {useIsForeground} from './useIsForeground';

/** Marks the latest received message as read while the chat is on screen. */
export function useMarkAsRead(
  nightId: string,
  messages: ChatMessage[] = [],
): void {
  const {outbox, userId} = useSession();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const sequence = messages
    .filter(message => message.senderId !== userId)
    .at(-1)?.sequence;

  useEffect(() => {
    if (isVisible && sequence !== undefined) {
      outbox.enqueue('markAsRead', {nightId, sequence});
    }
  }, [isVisible, nightId, outbox, sequence]);
}
