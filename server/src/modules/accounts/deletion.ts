import {and, eq, or} from 'drizzle-orm';
import type {AppContext, WriteContext} from '../../context';
import {signInCodes} from '../../db/schema/auth';
import {bills} from '../../db/schema/bills';
import {invites} from '../../db/schema/invites';
import {nights, type MembershipRow} from '../../db/schema/nights';
import {notifications} from '../../db/schema/notifications';
import {operations} from '../../db/schema/operations';
import {photos} from '../../db/schema/photos';
import {reports} from '../../db/schema/reports';
import {monthStats} from '../../db/schema/stats';
import {drinkOverrides} from '../../db/schema/stops';
import {blocks, type UserRow} from '../../db/schema/users';
import {runTransaction} from '../../db/transactions';
import {requireFound} from '../../errors';
import {revokeUserSessions} from '../auth/sessions';
import {updateBill} from '../bills/queries';
import {expireInvites} from '../invites/queries';
import {endMembership} from '../members/service';
import {
  listNightMemberships,
  listUserMemberships,
  updateMembership,
} from '../memberships/queries';
import {
  findMessage,
  listUserMessages,
  listUserReactions,
} from '../messages/queries';
import {eraseMessage, saveReaction} from '../messages/service';
import {deletePhoto} from '../photos/storage';
import {getUser, updateUser} from '../users/queries';

const ERASED_PROFILE: Partial<UserRow> = {
  email: null,
  displayName: '',
  birthDate: null,
  homeCity: null,
  photoId: null,
  paymentHandles: {},
  mutedTopics: [],
  appleSubject: null,
  appleRefreshToken: null,
};

/** The user's row stays without personal fields, so each of their shares remains distinct and can be settled. */
export async function deleteAccount(
  context: AppContext,
  userId: string,
): Promise<void> {
  const {db, appleClient, logger} = context;
  const {email, appleRefreshToken} = getUser(db, userId);

  await runTransaction({...context, userId}, transaction => {
    eraseChatContent(transaction);
    erasePhotos(transaction);
    listUserMemberships(db, userId).forEach(membership =>
      eraseMembership(transaction, membership),
    );
    erasePrivateRows(transaction, email);
    revokeUserSessions(transaction, userId);
    updateUser(db, userId, {...ERASED_PROFILE, deletedAt: transaction.now});
  });
  // The write-ahead log holds earlier copies of the erased pages until it is truncated.
  db.$client.pragma('wal_checkpoint(TRUNCATE)');

  if (appleRefreshToken !== null) {
    await appleClient
      ?.revokeToken(appleRefreshToken)
      .catch((error: unknown) =>
        logger.warn({err: error}, 'revoking the Apple token failed'),
      );
  }
}

function eraseChatContent(context: WriteContext): void {
  const {db, userId} = context;
  for (const {messageId, emoji} of listUserReactions(db, userId)) {
    saveReaction(
      context,
      requireFound(findMessage(db, messageId), 'messageId', messageId),
      emoji,
      false,
    );
  }
  for (const message of listUserMessages(db, userId)) {
    eraseMessage(context, message);
  }
}

function erasePhotos(context: WriteContext): void {
  const {db, userId} = context;
  for (const photo of db
    .select()
    .from(photos)
    .where(eq(photos.uploaderId, userId))
    .all()) {
    if (photo.purpose === 'receipt') {
      updateBill(db, photo.subjectId, {receiptPhotoId: null});
    }
    deletePhoto(context, photo.id);
  }
}

/** A night that nobody else ever joined is deleted with everything in it. */
function eraseMembership(
  context: WriteContext,
  membership: MembershipRow,
): void {
  const {db, now} = context;
  const {nightId, userId} = membership;
  if (listNightMemberships(db, nightId).length === 1) {
    db.delete(nights).where(eq(nights.id, nightId)).run();
    return;
  }
  db.delete(bills)
    .where(
      and(
        eq(bills.nightId, nightId),
        eq(bills.authorId, userId),
        eq(bills.state, 'draft'),
      ),
    )
    .run();
  expireInvites(db, {nightId, inviterId: userId}, now);
  updateMembership(db, membership, {
    rsvp: 'none',
    homeAt: null,
    lateMinutes: null,
  });
  endMembership(context, nightId, userId, 'left');
}

function erasePrivateRows(
  {db, userId}: WriteContext,
  email: string | null,
): void {
  db.delete(monthStats).where(eq(monthStats.userId, userId)).run();
  db.delete(drinkOverrides).where(eq(drinkOverrides.userId, userId)).run();
  db.delete(invites).where(eq(invites.inviteeId, userId)).run();
  db.delete(operations).where(eq(operations.userId, userId)).run();
  db.delete(reports).where(eq(reports.reportedUserId, userId)).run();
  db.delete(blocks)
    .where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)))
    .run();
  db.delete(notifications)
    .where(
      or(eq(notifications.userId, userId), eq(notifications.actorId, userId)),
    )
    .run();
  if (email !== null) {
    db.delete(signInCodes).where(eq(signInCodes.email, email)).run();
  }
}
