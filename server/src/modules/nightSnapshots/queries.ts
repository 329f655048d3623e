import {and, desc, eq, getTableColumns, sql} from 'drizzle-orm';
import {prepareStatement, type Db} from '../../db/connection';
import {memberships, nights, type NightRow} from '../../db/schema/nights';
import type {Cursor} from '../../http/cursors';

const FIRST_PAGE: Cursor = {time: Number.MAX_SAFE_INTEGER, id: ''};

const selectUserNights = prepareStatement(db =>
  db
    .select(getTableColumns(nights))
    .from(memberships)
    .innerJoin(nights, eq(nights.id, memberships.nightId))
    .where(
      and(
        eq(memberships.userId, sql.placeholder('userId')),
        eq(memberships.status, 'active'),
        sql`(${nights.startsAt}, ${nights.id}) < (${sql.placeholder('time')}, ${sql.placeholder('id')})`,
      ),
    )
    .orderBy(desc(nights.startsAt), desc(nights.id))
    .limit(sql.placeholder('limit')),
);

export function listUserNights(
  db: Db,
  userId: string,
  limit: number,
  cursor = FIRST_PAGE,
): NightRow[] {
  return selectUserNights(db).all({userId, limit, ...cursor});
}
