import {
  applyItemChanges,
  findBillViolation,
  getBillEditorIds,
  getSplitMode,
  LIMITS,
} from '@nightjar/domain';
import type {UserContext, WriteContext} from '../../context';
import type {Db} from '../../db/connection';
import type {BillRow} from '../../db/schema/bills';
import {
  ApiError,
  createDuplicateIdError,
  requireCapacity,
  requireFound,
} from '../../errors';
import type {Created, Revision} from '../../http/schemas';
import {
  requireIdsOfNight,
  requireMember,
  requireMemberIds,
  requireRole,
} from '../memberships/authorization';
import {
  getNight,
  isActive,
  listGoingMemberships,
  listNightMemberships,
} from '../memberships/queries';
import {publishNightUpdate} from '../memberships/revisions';
import {deleteNotificationsAbout} from '../notifications/queries';
import {notifyMembers} from '../notifications/service';
import {deletePhoto, insertPhoto} from '../photos/storage';
import {listParticipantIds} from './participants';
import {
  countBills,
  deleteBillRow,
  deleteOtherItems,
  findBill,
  insertBill,
  listBillItems,
  updateBill,
  upsertItem,
} from './queries';
import type {BillChanges, BillItemInput, NewBill} from './schemas';

export function isBillVisible(
  bill: {state: string; authorId: string},
  userId: string,
): boolean {
  return bill.state !== 'draft' || bill.authorId === userId;
}

export function requireVisibleBill(
  context: UserContext,
  billId: string,
): BillRow {
  const storedBill = findBill(context.db, billId);
  const bill = requireFound(
    storedBill && isBillVisible(storedBill, context.userId)
      ? storedBill
      : undefined,
    'billId',
    billId,
  );
  requireMember(context, bill.nightId);
  return bill;
}

export function requireEditableBill(
  context: UserContext,
  billId: string,
): BillRow {
  const bill = requireVisibleBill(context, billId);
  requireRole(context, loadEditorIds(context.db, bill));
  return bill;
}

export function createBill(
  context: WriteContext,
  nightId: string,
  {items, participantIds, treatingMemberId, ...fields}: NewBill,
): Created {
  const {db, userId, now} = context;
  const {id} = fields;
  requireMember(context, nightId);
  const existingBill = findBill(db, id);
  if (existingBill?.authorId === userId && existingBill.nightId === nightId) {
    return {id, revision: getNight(db, nightId).revision};
  }
  if (existingBill !== undefined) {
    throw createDuplicateIdError(id);
  }
  requireCapacity(
    'bills per night',
    countBills(db, nightId),
    LIMITS.billsPerNight,
  );
  requireRole(context, {'treating member': treatingMemberId ?? userId});

  const bill: BillRow = {
    nightId,
    authorId: userId,
    participantIds:
      participantIds ??
      (fields.state === 'open' ? listGoingIds(db, nightId) : []),
    treatingMemberId: fields.mode === 'treat' ? userId : null,
    modeBeforeTreat: null,
    receiptPhotoId: null,
    createdAt: now,
    ...fields,
  };
  validateBill(db, bill, items);
  insertBill(db, bill);
  saveItems(db, id, items);
  if (bill.state === 'open') {
    notifyMembers(context, nightId, {kind: 'bill', billId: id});
  }
  return {id, ...publishNightUpdate(context, nightId)};
}

/** Items that keep their id keep their claims. */
export function editBill(
  context: WriteContext,
  billId: string,
  {items, removedItemIds, ...fields}: BillChanges,
): Revision {
  const {db} = context;
  const bill = requireEditableBill(context, billId);
  const isOpening = bill.state === 'draft' && fields.state === 'open';
  const changes = {
    participantIds:
      isOpening && bill.participantIds.length === 0
        ? listGoingIds(db, bill.nightId)
        : bill.participantIds,
    treatingMemberId: fields.mode === undefined ? bill.treatingMemberId : null,
    ...fields,
  };
  const nextItems = applyItemChanges<BillItemInput>(listBillItems(db, billId), {
    items,
    removedItemIds,
  });
  requireCapacity('items per bill', nextItems.length - 1, LIMITS.itemsPerBill);
  validateBill(db, {...bill, ...changes}, nextItems);
  updateBill(db, billId, changes);
  deleteOtherItems(
    db,
    billId,
    nextItems.map(item => item.id),
  );
  saveItems(db, billId, nextItems);
  if (isOpening) {
    notifyMembers(context, bill.nightId, {kind: 'bill', billId});
  }
  return publishNightUpdate(context, bill.nightId);
}

export function deleteBill(context: WriteContext, billId: string): Revision {
  const bill = requireEditableBill(context, billId);
  deletePhoto(context, bill.receiptPhotoId);
  deleteBillRow(context.db, billId);
  deleteNotificationsAbout(context.db, bill.authorId, 'billId', billId);
  return publishNightUpdate(context, bill.nightId);
}

export function attachReceipt(
  context: WriteContext,
  billId: string,
  photoId: string,
): Revision {
  const bill = requireEditableBill(context, billId);
  deletePhoto(context, bill.receiptPhotoId);
  insertPhoto(context.db, {
    id: photoId,
    purpose: 'receipt',
    subjectId: billId,
    uploaderId: context.userId,
  });
  updateBill(context.db, billId, {receiptPhotoId: photoId});
  return publishNightUpdate(context, bill.nightId);
}

export function startTreat(context: WriteContext, billId: string): Revision {
  const bill = requireVisibleBill(context, billId);
  updateBill(context.db, billId, {
    mode: 'treat',
    modeBeforeTreat: getSplitMode({
      ...bill,
      items: listBillItems(context.db, billId),
    }),
    treatingMemberId: context.userId,
  });
  return publishNightUpdate(context, bill.nightId);
}

export function cancelTreat(context: WriteContext, billId: string): Revision {
  const {db} = context;
  const bill = requireVisibleBill(context, billId);
  requireRole(context, {
    'treating member': bill.treatingMemberId,
    ...loadEditorIds(db, bill),
  });
  if (bill.mode === 'treat') {
    const items = listBillItems(db, billId);
    const mode = getSplitMode({...bill, items});
    validateBill(db, {...bill, mode}, items);
    updateBill(db, billId, {mode, treatingMemberId: null});
  }
  return publishNightUpdate(context, bill.nightId);
}

export function saveItems(
  db: Db,
  billId: string,
  items: BillItemInput[],
): void {
  for (const [position, {id, name, price, qty}] of items.entries()) {
    if (!upsertItem(db, {id, billId, position, name, price, qty})) {
      throw createDuplicateIdError(id);
    }
  }
}

function loadEditorIds(db: Db, bill: BillRow): Record<string, string> {
  const memberIds = listNightMemberships(db, bill.nightId)
    .filter(isActive)
    .map(membership => membership.userId);
  return getBillEditorIds(bill, getNight(db, bill.nightId).hostId, memberIds);
}

function listGoingIds(db: Db, nightId: string): string[] {
  return listGoingMemberships(db, nightId).map(membership => membership.userId);
}

/** A draft's amounts may be incomplete; they are checked when it opens. */
function validateBill(db: Db, bill: BillRow, items: BillItemInput[]): void {
  const {nightId, payerId} = bill;
  requireMemberIds(db, nightId, 'payerId', [payerId]);
  requireIdsOfNight(
    'participantIds',
    bill.participantIds,
    listParticipantIds(db, nightId),
  );
  const violation =
    bill.state === 'open' ? findBillViolation({items, ...bill}) : null;
  if (violation !== null) {
    throw new ApiError('invalid_request', violation.message, violation.field);
  }
}
