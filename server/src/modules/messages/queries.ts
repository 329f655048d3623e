import {
  and,
  count,
  desc,
  eq,
  gt,
  isNotNull,
  isNull,
  lt,
  ne,
  sql,
} from 'drizzle-orm';
import {prepareStatement, type Db} from '../../db/connection';
import {createRowPlaceholders} from '../../db/placeholders';
import {
  messages,
  reactions,
  type MessageRow,
  type ReactionRow,
} from '../../db/schema/messages';

const hasNightId = eq(messages.nightId, sql.placeholder('nightId'));

const selectMessage = prepareStatement(db =>
  db
    .select()
    .from(messages)
    .where(eq(messages.id, sql.placeholder('messageId'))),
);
const insertStatement = prepareStatement(db =>
  db
    .insert(messages)
    .values(createRowPlaceholders(messages))
    .onConflictDoNothing(),
);

const selectChanged = prepareStatement(db =>
  db
    .select()
    .from(messages)
    .where(and(hasNightId, gt(messages.revision, sql.placeholder('revision'))))
    .orderBy(messages.revision)
    .limit(sql.placeholder('limit')),
);

const selectEarlier = prepareStatement(db =>
  db
    .select()
    .from(messages)
    .where(and(hasNightId, lt(messages.sequence, sql.placeholder('sequence'))))
    .orderBy(desc(messages.sequence))
    .limit(sql.placeholder('limit')),
);

const selectSenderCounts = prepareStatement(db =>
  db
    .select({senderId: messages.senderId, messageCount: count()})
    .from(messages)
    .where(
      and(
        hasNightId,
        gt(messages.sequence, sql.placeholder('sequence')),
        ne(messages.kind, 'system'),
        isNull(messages.deletedAt),
      ),
    )
    .groupBy(messages.senderId),
);

const selectReactions = prepareStatement(db =>
  db
    .select()
    .from(reactions)
    .where(
      sql`${reactions.messageId} in (select value from json_each(${sql.placeholder('messageIds')}))`,
    )
    .orderBy(sql`rowid`),
);

export function findMessage(db: Db, messageId: string): MessageRow | undefined {
  return selectMessage(db).get({messageId});
}

/** Returns false when the id is taken. */
export function insertMessage(db: Db, message: MessageRow): boolean {
  return insertStatement(db).run(message).changes === 1;
}

export function updateMessage(
  db: Db,
  messageId: string,
  changes: Partial<MessageRow>,
): MessageRow {
  return db
    .update(messages)
    .set(changes)
    .where(eq(messages.id, messageId))
    .returning()
    .get();
}

export function listMessagesChangedAfter(
  db: Db,
  nightId: string,
  revision: number,
  limit: number,
): MessageRow[] {
  return selectChanged(db).all({nightId, revision, limit});
}

/** Latest first. */
export function listMessagesBefore(
  db: Db,
  nightId: string,
  sequence: number,
  limit: number,
): MessageRow[] {
  return selectEarlier(db).all({nightId, sequence, limit});
}

export function listPhotoMessages(db: Db, nightId: string): MessageRow[] {
  return db
    .select()
    .from(messages)
    .where(and(hasNightId, isNotNull(messages.photoId)))
    .orderBy(messages.sequence)
    .all({nightId});
}

export function listUserMessages(db: Db, userId: string): MessageRow[] {
  return db
    .select()
    .from(messages)
    .where(and(eq(messages.senderId, userId), isNull(messages.deletedAt)))
    .all();
}

export function countMessagesBySender(
  db: Db,
  nightId: string,
  afterSequence: number,
): {senderId: string; messageCount: number}[] {
  return selectSenderCounts(db).all({nightId, sequence: afterSequence});
}

export function listReactions(db: Db, messageIds: string[]): ReactionRow[] {
  return selectReactions(db).all({messageIds: JSON.stringify(messageIds)});
}

export function listUserReactions(db: Db, userId: string): ReactionRow[] {
  return db.select().from(reactions).where(eq(reactions.userId, userId)).all();
}

export function insertReaction(db: Db, reaction: ReactionRow): void {
  db.insert(reactions).values(reaction).onConflictDoNothing().run();
}

export function deleteReaction(
  db: Db,
  {messageId, userId, emoji}: ReactionRow,
): void {
  db.delete(reactions)
    .where(
      and(
        eq(reactions.messageId, messageId),
        eq(reactions.userId, userId),
        eq(reactions.emoji, emoji),
      ),
    )
    .run();
}

export function deleteMessageReactions(db: Db, messageId: string): void {
  db.delete(reactions).where(eq(reactions.messageId, messageId)).run();
}
