import {isParty} from '@nightjar/domain';
import type {SessionContext} from '../../context';
import type {NightRow} from '../../db/schema/nights';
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
import {loadSettlement} from '../payments/settlement';
import {listUserNights} from './queries';
import {nightSummarySchema, type Night, type NightPage} from './schemas';
import {
  serializeFormerMember,
  serializeMember,
  serializeNightFields,
} from './serializers';

const PAGE_SIZE = 30;

export function getNightSnapshot(
  context: SessionContext,
  nightId: string,
): Night {
  requireMember(context, nightId);
  return buildSnapshot(context, getNight(context.db, nightId));
}

export function listNights(
  context: SessionContext,
  cursor?: Cursor,
): NightPage {
  const {rows, nextCursor} = slicePage(
    listUserNights(context.db, context.userId, PAGE_SIZE + 1, cursor),
    PAGE_SIZE,
  );
  // Parsing strips the fields that a summary lacks.
  return {
    nights: rows.map(night =>
      nightSummarySchema.parse(buildSnapshot(context, night)),
    ),
    nextCursor,
  };
}

/** Nights that the caller left or was removed from and has a transfer or payment in. */
export function listFormerNights(context: SessionContext): Night[] {
  return listUserMemberships(context.db, context.userId)
    .filter(membership => !isActive(membership))
    .map(({nightId}) =>
      buildFormerMemberSnapshot(context, getNight(context.db, nightId)),
    )
    .filter(night => night.transfers.length > 0 || night.payments.length > 0);
}

function buildSnapshot(
  {db, userId, clock}: SessionContext,
  night: NightRow,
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
  };
}

/** Holds the caller's own transfers and payments, and the other parties as `formerMembers`. */
function buildFormerMemberSnapshot(
  {db, userId, clock}: SessionContext,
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
  };
}
