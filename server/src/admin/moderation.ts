import {
  and,
  asc,
  count,
  desc,
  eq,
  isNotNull,
  isNull,
  max,
  ne,
  type SQL,
} from 'drizzle-orm';
import type {TransactionContext} from '../context';
import type {Db} from '../db/connection';
import {reports, type ReportRow} from '../db/schema/reports';
import {users, type UserRow} from '../db/schema/users';
import {revokeUserSessions} from '../modules/auth/sessions';
import {findMessage} from '../modules/messages/queries';
import {eraseMessage} from '../modules/messages/service';
import {getUser, updateUser} from '../modules/users/queries';
import {replaceProfilePhoto, updateProfile} from '../modules/users/service';
import type {Pagination} from './queryStrings';

type SuspendedUser = Pick<UserRow, 'id' | 'displayName' | 'suspendedAt'> & {
  reportedContent: string | null;
};
type ReportState = 'open' | 'closed';

export interface Resolution {
  status: Exclude<ReportRow['status'], 'open'>;
  shouldRemoveContent: boolean;
}

/** An empty name would mean that the account has not been set up. */
const REPLACEMENT_DISPLAY_NAME = 'Nightjar member';

function matchState(state: ReportState): SQL {
  return (state === 'open' ? eq : ne)(reports.status, 'open');
}

export function countReports(db: Db, state: ReportState): number {
  return (
    db.select({rowCount: count()}).from(reports).where(matchState(state)).get()
      ?.rowCount ?? 0
  );
}

/** Open reports come oldest first, closed ones newest first. */
export function listReports(
  db: Db,
  state: ReportState,
  {limit, offset}: Pagination,
): ReportRow[] {
  return db
    .select()
    .from(reports)
    .where(matchState(state))
    .orderBy((state === 'open' ? asc : desc)(reports.createdAt))
    .limit(limit)
    .offset(offset)
    .all();
}

export function findOpenReport(
  db: Db,
  reportId: string,
): ReportRow | undefined {
  return db
    .select()
    .from(reports)
    .where(and(eq(reports.id, reportId), matchState('open')))
    .get();
}

/** The reported message's photo, or the reported person's. */
export function findReportedPhotoId(
  db: Db,
  {messageId, reportedUserId}: ReportRow,
): string | undefined {
  const subject =
    messageId === null
      ? getUser(db, reportedUserId)
      : findMessage(db, messageId);
  return subject?.photoId ?? undefined;
}

/** `reportedContent` identifies a user whose name was reset. */
export function listSuspendedUsers(db: Db): SuspendedUser[] {
  return db
    .select({
      id: users.id,
      displayName: users.displayName,
      suspendedAt: users.suspendedAt,
      reportedContent: max(reports.content),
    })
    .from(users)
    .leftJoin(
      reports,
      and(
        eq(reports.reportedUserId, users.id),
        eq(reports.status, 'suspended'),
      ),
    )
    .where(and(isNotNull(users.suspendedAt), isNull(users.deletedAt)))
    .groupBy(users.id)
    .orderBy(desc(users.suspendedAt))
    .all();
}

/** Also closes the other open reports of the same message. */
export function resolveReport(
  context: TransactionContext,
  report: ReportRow,
  {status, shouldRemoveContent}: Resolution,
): void {
  const {db, now} = context;
  if (shouldRemoveContent) {
    removeContent(context, report);
  }
  if (status === 'suspended') {
    updateUser(db, report.reportedUserId, {suspendedAt: now});
    revokeUserSessions(context, report.reportedUserId);
  }
  const isSameSubject =
    report.messageId === null
      ? eq(reports.id, report.id)
      : eq(reports.messageId, report.messageId);
  db.update(reports)
    .set({status})
    .where(and(matchState('open'), isSameSubject))
    .run();
}

function removeContent(
  context: TransactionContext,
  {messageId, reportedUserId}: ReportRow,
): void {
  if (messageId === null) {
    const userContext = {...context, userId: reportedUserId};
    replaceProfilePhoto(userContext, null);
    updateProfile(userContext, {displayName: REPLACEMENT_DISPLAY_NAME});
    return;
  }
  const message = findMessage(context.db, messageId);
  if (message?.deletedAt === null) {
    eraseMessage(context, message);
  }
}
