import {isParty} from '@nightjar/domain';
import {eq} from 'drizzle-orm';
import type {UserContext} from '../../context';
import {sessions} from '../../db/schema/auth';
import {invites} from '../../db/schema/invites';
import type {MembershipRow} from '../../db/schema/nights';
import {photos} from '../../db/schema/photos';
import {reports} from '../../db/schema/reports';
import {formatInstant, formatNullableInstant} from '../../time';
import {isBillVisible} from '../bills/service';
import {getVisibleNight} from '../memberships/authorization';
import {getNight, isActive, listUserMemberships} from '../memberships/queries';
import {serializeMessage} from '../messages/history';
import {listUserMessages, listUserReactions} from '../messages/queries';
import {listBlockedPeople} from '../moderation/service';
import {getCachedSettlement} from '../payments/settlement';
import {getPhotoUrl} from '../photos/storage';
import {computeMonthStats, getNightMonth} from '../stats/service';
import {listRounds, listStops} from '../stops/queries';
import {getUser} from '../users/queries';
import {serializeUser} from '../users/service';
import type {AccountExport, ExportedNight} from './schemas';

export function exportAccount(context: UserContext): AccountExport {
  const {db, userId, clock} = context;
  const user = getUser(db, userId);
  const memberships = listUserMemberships(db, userId);
  const months = new Set(
    memberships.map(({nightId}) => getNightMonth(getNight(db, nightId))),
  );
  const sessionRows = db
    .select()
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .all();
  const reportRows = db
    .select()
    .from(reports)
    .where(eq(reports.reporterId, userId))
    .all();
  const photoRows = db
    .select()
    .from(photos)
    .where(eq(photos.uploaderId, userId))
    .all();
  return {
    exportedAt: formatInstant(clock.now()),
    profile: serializeUser(user),
    appleSubject: user.appleSubject,
    sessions: sessionRows.map(({createdAt, pushToken}) => ({
      createdAt: formatInstant(createdAt),
      pushToken,
    })),
    nights: memberships.map(membership => exportNight(context, membership)),
    invites: db
      .select({nightId: invites.nightId, status: invites.status})
      .from(invites)
      .where(eq(invites.inviteeId, userId))
      .all(),
    messages: listUserMessages(db, userId).map(message =>
      serializeMessage(message),
    ),
    reactions: listUserReactions(db, userId),
    photoUrls: photoRows.flatMap(photo => getPhotoUrl(photo.id) ?? []),
    stats: [...months].sort().map(month => computeMonthStats(context, month)),
    blockedPeople: listBlockedPeople(context),
    reports: reportRows.map(({reportedUserId, reason, createdAt}) => ({
      reportedUserId,
      reason,
      createdAt: formatInstant(createdAt),
    })),
  };
}

/** A former member gets their own rounds and payments, but not the crew's stops and bills. */
function exportNight(
  {db, userId}: UserContext,
  membership: MembershipRow,
): ExportedNight {
  const {id, title, city, startsAt} = getVisibleNight(
    getNight(db, membership.nightId),
    membership,
  );
  const {bills, payments} = getCachedSettlement(db, getNight(db, id));
  return {
    id,
    title,
    city,
    startsAt: formatInstant(startsAt),
    status: membership.status,
    rsvp: membership.rsvp,
    homeAt: formatNullableInstant(membership.homeAt),
    stops: isActive(membership) ? listStops(db, id, userId) : [],
    bills: isActive(membership)
      ? bills.filter(bill => isBillVisible(bill, userId))
      : [],
    rounds: listRounds(db, id).filter(round => round.buyerId === userId),
    payments: payments.filter(payment => isParty(payment, userId)),
  };
}
