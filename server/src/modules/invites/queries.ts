import {and, eq, gt, sql} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {prepareStatement, type Db} from '../../db/connection';
import {
  inviteLinks,
  invites,
  type InviteLinkRow,
  type InviteRow,
} from '../../db/schema/invites';

const isPending = eq(invites.status, 'pending');

const selectNightInvites = prepareStatement(db =>
  db
    .select()
    .from(invites)
    .where(
      and(
        eq(invites.nightId, sql.placeholder('nightId')),
        isPending,
        gt(invites.expiresAt, sql.placeholder('now')),
      ),
    ),
);

export function findInvite(db: Db, inviteId: string): InviteRow | undefined {
  return db.select().from(invites).where(eq(invites.id, inviteId)).get();
}

export function findUserInvite(
  db: Db,
  nightId: string,
  inviteeId: string,
): InviteRow | undefined {
  return db
    .select()
    .from(invites)
    .where(and(eq(invites.nightId, nightId), eq(invites.inviteeId, inviteeId)))
    .get();
}

export function listPendingInvites(
  db: Db,
  inviteeId: string,
  now: number,
): InviteRow[] {
  return db
    .select()
    .from(invites)
    .where(
      and(
        eq(invites.inviteeId, inviteeId),
        isPending,
        gt(invites.expiresAt, now),
      ),
    )
    .all();
}

/** Pending and unexpired invites only. */
export function listNightInvites(
  db: Db,
  nightId: string,
  now: number,
): InviteRow[] {
  return selectNightInvites(db).all({nightId, now});
}

/** A user has one invite per night; a later one replaces it and keeps its id. */
export function upsertInvite(db: Db, invite: Omit<InviteRow, 'id'>): InviteRow {
  return db
    .insert(invites)
    .values({...invite, id: randomUUID()})
    .onConflictDoUpdate({
      target: [invites.nightId, invites.inviteeId],
      set: invite,
    })
    .returning()
    .get();
}

export function updateInviteStatus(
  db: Db,
  inviteId: string,
  status: InviteRow['status'],
): void {
  db.update(invites).set({status}).where(eq(invites.id, inviteId)).run();
}

export function expireInvites(
  db: Db,
  {nightId, inviterId}: {nightId: string; inviterId?: string},
  now: number,
): void {
  db.update(invites)
    .set({expiresAt: now})
    .where(
      and(
        eq(invites.nightId, nightId),
        inviterId ? eq(invites.inviterId, inviterId) : undefined,
      ),
    )
    .run();
}

export function findInviteLink(
  db: Db,
  linkCode: string,
): InviteLinkRow | undefined {
  return db
    .select()
    .from(inviteLinks)
    .where(eq(inviteLinks.linkCode, linkCode))
    .get();
}

export function findLinkValidAt(
  db: Db,
  nightId: string,
  time: number,
): InviteLinkRow | undefined {
  return db
    .select()
    .from(inviteLinks)
    .where(
      and(eq(inviteLinks.nightId, nightId), gt(inviteLinks.expiresAt, time)),
    )
    .get();
}

export function insertInviteLink(db: Db, link: InviteLinkRow): InviteLinkRow {
  return db.insert(inviteLinks).values(link).returning().get();
}

export function expireInviteLinks(db: Db, nightId: string, now: number): void {
  db.update(inviteLinks)
    .set({expiresAt: now})
    .where(eq(inviteLinks.nightId, nightId))
    .run();
}
