import {isParty} from '@nightjar/domain';
import type {UserContext} from '../../context';
import type {MembershipRow, NightRow} from '../../db/schema/nights';
import {slicePage, type Cursor} from '../../http/cursors';
import {isBillVisible} from '../bills/service';
import {listInviteeIds} from '../invites/queries';
import {requireMember} from '../memberships/authorization';
import {listBlockedPairIds} from '../memberships/blocks';
import {
  getNight,
  isActive,
  listMembers,
  listUserMemberships,
} from '../memberships/queries';
import {countUnreadMessages} from '../messages/history';
import {loadSettlement} from '../payments/settlement';
import {listRounds, listStops} from '../stops/queries';
import {listUserNights} from './queries';
import {nightSummarySchema, type Night, type NightPage} from './schemas';
import {
  serializeFormerMember,
  serializeMember,
  serializeNightFields,
} from './serializers';

const PAGE_SIZE = 30;

export function getNightSnapshot(context: UserContext, nightId: string): Night {
  const membership = requireMember(context, nightId);
  return buildSnapshot(context, getNight(context.db, nightId), membership);
}

export function listNights(context: UserContext, cursor?: Cursor): NightPage {
  const {rows, nextCursor} = slicePage(
    listUserNights(context.db, context.userId, PAGE_SIZE + 1, cursor),
    PAGE_SIZE,
  );
  // Parsing strips the fields that a summary lacks.
  return {
    nights: rows.map(night =>
      nightSummarySchema.parse(getNightSnapshot(context, night.id)),
    ),
    nextCursor,
  };
}

/** Nights that the caller left or was removed from and has a transfer or payment in. */
export function listFormerNights(context: UserContext): Night[] {
  return listUserMemberships(context.db, context.userId)
    .filter(membership => !isActive(membership))
    .map(({nightId}) =>
      buildFormerMemberSnapshot(context, getNight(context.db, nightId)),
    )
    .filter(night => night.transfers.length > 0 || night.payments.length > 0);
}

function buildSnapshot(
  {db, userId, clock}: UserContext,
  night: NightRow,
  membership: MembershipRow,
): Night {
  const now = clock.now();
  const members = listMembers(db, night.id);
  const blockedIds = listBlockedPairIds(db, userId);
  const settlement = loadSettlement(db, night.id, members);
  return {
    ...serializeNightFields(night, now),
    ...settlement,
    bills: settlement.bills.filter(bill => isBillVisible(bill, userId)),
    members: members
      .filter(isActive)
      .map(member =>
        serializeMember(member, night.hostId, blockedIds.has(member.userId)),
      ),
    formerMembers: members
      .filter(member => !isActive(member))
      .map(serializeFormerMember),
    invitedUserIds: listInviteeIds(db, night.id, now),
    stops: listStops(db, night.id, userId),
    rounds: listRounds(db, night.id),
    unreadCount: countUnreadMessages(db, membership, blockedIds),
  };
}

/** Holds the caller's own transfers and payments, and the other parties as `formerMembers`. */
function buildFormerMemberSnapshot(
  {db, userId, clock}: UserContext,
  night: NightRow,
): Night {
  const members = listMembers(db, night.id);
  const settlement = loadSettlement(db, night.id, members);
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
      .map(serializeFormerMember),
    guests: settlement.guests.filter(guest => partyIds.has(guest.id)),
    members: [],
    invitedUserIds: [],
    bills: [],
    stops: [],
    rounds: [],
    unreadCount: 0,
  };
}
