import {MINUTE_MS} from '@nightjar/domain';
import type {ChatMessage} from '../../services/api/messages';

const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

/** Late, home and system messages are notices; the others are bubbles. */
export function isNotice({kind}: ChatMessage): boolean {
  return kind !== 'text' && kind !== 'photo';
}

/** Consecutive bubbles from one sender share a name, an avatar and a time. */
export function isSameGroup(
  earlier: ChatMessage | undefined,
  later: ChatMessage | undefined,
): boolean {
  if (
    earlier === undefined ||
    later === undefined ||
    isNotice(earlier) ||
    isNotice(later)
  ) {
    return false;
  }
  return (
    earlier.senderId === later.senderId &&
    Date.parse(later.sentAt) - Date.parse(earlier.sentAt) < GROUP_INTERVAL_MS
  );
}
