import {eq, or, sql} from 'drizzle-orm';
import {prepareStatement, type Db} from '../../db/connection';
import {blocks} from '../../db/schema/users';

const selectBlocks = prepareStatement(db =>
  db
    .select()
    .from(blocks)
    .where(
      or(
        eq(blocks.blockerId, sql.placeholder('userId')),
        eq(blocks.blockedId, sql.placeholder('userId')),
      ),
    ),
);

/** Users who blocked `userId` or whom `userId` blocked. */
export function listBlockedPairIds(db: Db, userId: string): Set<string> {
  const rows = selectBlocks(db).all({userId});
  return new Set(
    rows.map(row => (row.blockerId === userId ? row.blockedId : row.blockerId)),
  );
}

/** Only the users whom `userId` blocked; who blocked `userId` is never disclosed. */
export function listBlockedIds(db: Db, userId: string): Set<string> {
  return new Set(
    selectBlocks(db)
      .all({userId})
      .filter(row => row.blockerId === userId)
      .map(row => row.blockedId),
  );
}
