import {LRUCache} from 'lru-cache';
import type {TransactionContext} from '../../context';
import {createPerConnection} from '../../db/connection';

export const CHAT_COOLDOWN_MS = 10_000;

const getCooldownEndTimes = createPerConnection(
  () => new LRUCache<string, number>({max: 100_000}),
);

/** A burst of messages notifies each member once. Returns false while `userId` is in the night's cooldown. */
export function startChatCooldown(
  {db, now}: TransactionContext,
  nightId: string,
  userId: string,
): boolean {
  const endTimes = getCooldownEndTimes(db);
  const key = `${nightId}:${userId}`;
  if (now < (endTimes.get(key) ?? 0)) {
    return false;
  }
  endTimes.set(key, now + CHAT_COOLDOWN_MS);
  return true;
}
