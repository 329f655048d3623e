import {computeSettlement, isParty, type Transfer} from '@nightjar/domain';
import {groupBy} from '../../collections';
import type {Db} from '../../db/connection';
import {formatInstant} from '../../time';
import {
  listBills,
  listGuests,
  listNightClaims,
  listNightItems,
} from '../bills/queries';
import type {Bill, Guest} from '../bills/schemas';
import {
  listMembers,
  listUserMemberships,
  type MemberRow,
} from '../memberships/queries';
import {getPhotoUrl} from '../photos/storage';
import {listPayments} from './queries';
import type {Payment} from './schemas';

export interface NightSettlement {
  /** Includes every author's drafts. */
  bills: Bill[];
  guests: Guest[];
  payments: Payment[];
  transfers: Transfer[];
}

export function loadSettlement(
  db: Db,
  nightId: string,
  members: MemberRow[],
): NightSettlement {
  const guests = listGuests(db, nightId);
  const payments = listPayments(db, nightId).map(
    ({id, senderId, recipientId, amount, currency, createdAt}) => ({
      id,
      senderId,
      recipientId,
      amount,
      currency,
      createdAt: formatInstant(createdAt),
    }),
  );
  const deletedIds = members
    .filter(member => member.deletedAt !== null)
    .map(member => member.userId);
  const unnettedIds = [...guests.map(guest => guest.id), ...deletedIds];
  return {
    guests,
    payments,
    ...computeSettlement(loadBills(db, nightId), payments, unnettedIds),
  };
}

/** The user's open transfers in all nights, former ones included. */
export function listUserTransfers(db: Db, userId: string): Transfer[] {
  return listUserMemberships(db, userId)
    .flatMap(
      ({nightId}) =>
        loadSettlement(db, nightId, listMembers(db, nightId)).transfers,
    )
    .filter(transfer => isParty(transfer, userId));
}

function loadBills(
  db: Db,
  nightId: string,
): Omit<Bill, 'shares' | 'unclaimedAmount'>[] {
  const itemsByBillId = groupBy(
    listNightItems(db, nightId),
    item => item.billId,
  );
  const claimsByItemId = groupBy(
    listNightClaims(db, nightId),
    claim => claim.itemId,
  );
  return listBills(db, nightId).map(({receiptPhotoId, ...bill}) => ({
    ...bill,
    receiptPhotoUrl: getPhotoUrl(receiptPhotoId),
    createdAt: formatInstant(bill.createdAt),
    items: (itemsByBillId.get(bill.id) ?? []).map(({id, name, price, qty}) => ({
      id,
      name,
      price,
      qty,
      claimedBy: (claimsByItemId.get(id) ?? [])
        .map(claim => claim.participantId)
        .sort(),
    })),
  }));
}
