import {isParty} from '@nightjar/domain';
import type {UserContext} from '../../context';
import type {MembershipRow, NightRow} from '../../db/schema/nights';
import {slicePage, type Cursor} from '../../http/cursors';
import {mergeObjects} from '../../objects';
import {isBillVisible} from '../bills/service';
import {listNightInvites} from '../invites/queries';
import {getVisibleNight, requireMember} from '../memberships/authorization';
import {listBlockedPairIds} from '../memberships/blocks';
import {
  getNight,
  isActive,
  listMembers,
  listUserMemberships,
  type MemberRow,
} from '../memberships/queries';
import {countUnreadMessages} from '../messages/history';
import {getCachedSettlement} from '../payments/settlement';
import {listRounds, listStops} from '../stops/queries';
import {listUserNights} from './queries';
import type {Night, NightPage, NightSummary} from './schemas';
import {
  serializeFormerMember,
  serializeMember,
  serializeNightFields,
} from './serializers';

const PAGE_SIZE = 30;

export function getNightSnapshot(context: UserContext, nightId: string): Night {
  const {db, userId} = context;
  const membership = requireMember(context, nightId);
  const night = getNight(db, nightId);
  const members = listMembers(db, nightId);
  const {bills, guests, payments, transfers} = getCachedSettlement(
    db,
    night,
    members,
  );
  return mergeObjects(buildSummary(context, night, membership, members), {
    transfers,
    guests,
    payments,
    bills: bills.filter(bill => isBillVisible(bill, userId)),
    formerMembers: members
      .filter(member => !isActive(member))
      .map(member => serializeFormerMember(member, userId, transfers)),
    invitedUserIds: listVisibleInviteeIds(context, nightId),
    rounds: listRounds(db, nightId),
  });
}

export function listNights(context: UserContext, cursor?: Cursor): NightPage {
  const {rows, nextCursor} = slicePage(
    listUserNights(context.db, context.userId, PAGE_SIZE + 1, cursor),
    PAGE_SIZE,
  );
  return {
    nights: rows.map(night => {
      const members = listMembers(context.db, night.id);
      return {
        ...buildSummary(
          context,
          night,
          requireMember(context, night.id),
          members,
        ),
        transfers: getCachedSettlement(context.db, night, members).transfers,
      };
    }),
    nextCursor,
  };
}

/** Nights that the caller left or was removed from and has a transfer or payment in. */
export function listFormerNights(context: UserContext): Night[] {
  return listUserMemberships(context.db, context.userId)
    .filter(membership => !isActive(membership))
    .map(membership =>
      buildFormerMemberSnapshot(
        context,
        getVisibleNight(getNight(context.db, membership.nightId), membership),
      ),
    )
    .filter(night => night.transfers.length > 0 || night.payments.length > 0);
}

/** An invite across a block is listed for its inviter alone, so others can still invite that person. */
function listVisibleInviteeIds(
  {db, userId, clock}: UserContext,
  nightId: string,
): string[] {
  return listNightInvites(db, nightId, clock.now())
    .filter(
      ({linkCode, inviterId, inviteeId}) =>
        linkCode === null &&
        (inviterId === userId ||
          !listBlockedPairIds(db, inviteeId).has(inviterId)),
    )
    .map(invite => invite.inviteeId);
}

/** These fields depend on the viewer or the clock, so they are never cached. */
function buildSummary(
  {db, userId, clock}: UserContext,
  night: NightRow,
  membership: MembershipRow,
  members: MemberRow[],
): Omit<NightSummary, 'transfers'> {
  const blockedIds = listBlockedPairIds(db, userId);
  return mergeObjects(serializeNightFields(night, clock.now()), {
    members: members
      .filter(isActive)
      .map(member =>
        serializeMember(member, night.hostId, blockedIds.has(member.userId)),
      ),
    stops: listStops(db, night.id, userId),
    unreadCount: countUnreadMessages(db, membership, blockedIds),
  });
}

/** Holds the caller's own transfers and payments, and the other parties as `formerMembers`. */
function buildFormerMemberSnapshot(
  {db, userId, clock}: UserContext,
  night: NightRow,
): Night {
  const members = listMembers(db, night.id);
  const settlement = getCachedSettlement(db, night, members);
  const transfers = settlement.transfers.filter(transfer =>
    isParty(transfer, userId),
  );
  const payments = settlement.payments.filter(payment =>
    isParty(payment, userId),
  );
  const partyIds = new Set(
    [...transfers, ...payments].flatMap(({senderId, recipientId}) => [
      senderId,
      recipientId,
    ]),
  );
  return {
    ...serializeNightFields(night, clock.now()),
    transfers,
    payments,
    formerMembers: members
      .filter(member => partyIds.has(member.userId))
      .map(member => serializeFormerMember(member, userId, transfers)),
    guests: settlement.guests.filter(guest => partyIds.has(guest.id)),
    members: [],
    invitedUserIds: [],
    bills: [],
    stops: [],
    rounds: [],
    unreadCount: 0,
  };
}
