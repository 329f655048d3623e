import {LIMITS} from '@nightjar/domain';
import type {WriteContext} from '../../context';
import type {BillItemRow, BillRow} from '../../db/schema/bills';
import {
  ApiError,
  createDuplicateIdError,
  requireCapacity,
  requireFound,
} from '../../errors';
import type {Revision} from '../../http/schemas';
import {requireIdsOfNight, requireRole} from '../memberships/authorization';
import {getNight} from '../memberships/queries';
import {publishNightUpdate} from '../memberships/revisions';
import {listParticipantIds} from './participants';
import {
  deleteClaim,
  findItem,
  insertClaims,
  listBillItems,
  listClaimantIds,
} from './queries';
import type {UnclaimedSplit} from './schemas';
import {requireVisibleBill, saveItems} from './service';

export function setClaim(
  context: WriteContext,
  itemId: string,
  participantId: string,
  isClaimed: boolean,
): Revision {
  const {db} = context;
  const {bill} = requireVisibleItem(context, itemId);
  requireRole(context, {
    claimant: participantId,
    payer: bill.payerId,
    host: getNight(db, bill.nightId).hostId,
  });
  requireIdsOfNight(
    'userId',
    [participantId],
    listParticipantIds(db, bill.nightId),
  );
  if (isClaimed) {
    insertClaims(db, itemId, [participantId]);
  } else {
    deleteClaim(db, itemId, participantId);
  }
  return publishNightUpdate(context, bill.nightId);
}

/** Skips items that someone claimed after the caller saw them unclaimed. */
export function splitUnclaimedItems(
  context: WriteContext,
  billId: string,
  {itemIds, participantIds}: UnclaimedSplit,
): Revision {
  const {db} = context;
  const bill = requireVisibleBill(context, billId);
  requireRole(context, {
    author: bill.authorId,
    payer: bill.payerId,
    host: getNight(db, bill.nightId).hostId,
  });
  requireIdsOfNight(
    'participantIds',
    participantIds,
    listParticipantIds(db, bill.nightId),
  );
  for (const item of listBillItems(db, billId)) {
    if (
      itemIds.includes(item.id) &&
      listClaimantIds(db, item.id).length === 0
    ) {
      insertClaims(db, item.id, participantIds);
    }
  }
  return publishNightUpdate(context, bill.nightId);
}

/** Every unit inherits the item's claims, so no share changes and any member may do it. */
export function splitItemQuantity(
  context: WriteContext,
  itemId: string,
  newItemIds: string[],
): Revision {
  const {db} = context;
  const {bill, item} = requireVisibleItem(context, itemId);
  if (
    new Set(newItemIds).size !== item.qty - 1 ||
    newItemIds.length !== item.qty - 1
  ) {
    throw new ApiError(
      'invalid_request',
      `newItemIds must hold ${item.qty - 1} distinct ids`,
      'newItemIds',
    );
  }
  const usedId = newItemIds.find(id => findItem(db, id) !== undefined);
  if (usedId !== undefined) {
    throw createDuplicateIdError(usedId);
  }

  const units = [itemId, ...newItemIds].map(id => ({...item, id, qty: 1}));
  const items = listBillItems(db, bill.id).flatMap(billItem =>
    billItem.id === itemId ? units : billItem,
  );
  requireCapacity('items per bill', items.length - 1, LIMITS.itemsPerBill);
  saveItems(db, bill.id, items);
  const claimantIds = listClaimantIds(db, itemId);
  for (const newItemId of newItemIds) {
    insertClaims(db, newItemId, claimantIds);
  }
  return publishNightUpdate(context, bill.nightId);
}

function requireVisibleItem(
  context: WriteContext,
  itemId: string,
): {bill: BillRow; item: BillItemRow} {
  const item = requireFound(findItem(context.db, itemId), 'itemId', itemId);
  return {item, bill: requireVisibleBill(context, item.billId)};
}
