import {
  computeSettlement,
  isParty,
  sumAmounts,
  type Transfer,
} from '@nightjar/domain';
import {LRUCache} from 'lru-cache';
import {groupBy} from '../../collections';
import {createPerConnection, type Db} from '../../db/connection';
import type {NightRow} from '../../db/schema/nights';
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
  listMembershipsWithNights,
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

interface CacheEntry {
  version: string;
  settlement: NightSettlement;
}

/** Bills, shares, items, claims and so on; about 20 MB. */
const MAX_CACHED_RECORD_COUNT = 100_000;

const getCache = createPerConnection(
  () =>
    new LRUCache<string, CacheEntry>({
      maxSize: MAX_CACHED_RECORD_COUNT,
      sizeCalculation: ({settlement}) => 1 + countRecords(settlement),
    }),
);

/** `loadSettlement`, once per revision. The result is shared between viewers and must not be mutated. */
export function getCachedSettlement(
  db: Db,
  night: NightRow,
  members?: MemberRow[],
): NightSettlement {
  // A night that was deleted with its host's account can be created again under the same id.
  const version = `${night.hostId}:${night.revision}`;
  const entry = getCache(db).get(night.id);
  if (entry?.version === version) {
    return entry.settlement;
  }
  const settlement = loadSettlement(
    db,
    night.id,
    members ?? listMembers(db, night.id),
  );
  // After a rollback, another write would reuse the revision.
  if (!db.$client.inTransaction) {
    getCache(db).set(night.id, {version, settlement});
  }
  return settlement;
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
  return listMembershipsWithNights(db, userId)
    .flatMap(({night}) => getCachedSettlement(db, night).transfers)
    .filter(transfer => isParty(transfer, userId));
}

function countRecords({
  bills,
  guests,
  payments,
  transfers,
}: NightSettlement): number {
  const lists = [
    bills,
    guests,
    payments,
    transfers,
    ...bills.flatMap(({shares, items}) => [
      shares,
      items,
      ...items.map(item => item.claimedBy),
    ]),
  ];
  return sumAmounts(lists.map(list => list.length));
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
  return listBills(db, nightId).map(({receiptPhotoId, createdAt, ...bill}) => ({
    receiptPhotoUrl: getPhotoUrl(receiptPhotoId),
    createdAt: formatInstant(createdAt),
    items: (itemsByBillId.get(bill.id) ?? []).map(({id, name, price, qty}) => ({
      id,
      name,
      price,
      qty,
      claimedBy: (claimsByItemId.get(id) ?? [])
        .map(claim => claim.participantId)
        .sort(),
    })),
    ...bill,
  }));
}
