import {applyItemChanges, getSplitMode} from '@nightjar/domain';
import {
  insertIfAbsent,
  removeById,
  setInclusion,
  updateById,
} from '../../../utils/collections';
import {ignoreFailure} from '../../api/ApiError';
import type {
  Bill,
  BillChanges,
  BillItem,
  BillItemInput,
  Guest,
  NewBill,
  Night,
} from '../../api/generated';
import type {OperationDefinitions, QueuedPhoto} from './types';

export type BillFields = Required<Omit<NewBill, 'treatingMemberId'>>;
type BillKey = {nightId: string; billId: string};

export interface BillPayloads {
  createBill: {nightId: string; bill: BillFields};
  editBill: BillKey & {changes: BillChanges};
  deleteBill: BillKey;
  attachReceipt: BillKey & {photo: QueuedPhoto};
  setTreat: BillKey & {isTreating: boolean};
  setClaim: BillKey & {itemId: string; userId: string; isClaimed: boolean};
  splitUnclaimed: BillKey & {itemIds: string[]; participantIds: string[]};
  splitItem: BillKey & {itemId: string; newItemIds: string[]};
  addGuest: {nightId: string; guest: Guest};
}

function updateBill(
  night: Night,
  billId: string,
  getChanges: (bill: Bill) => Partial<Bill>,
): Night {
  return {...night, bills: updateById(night.bills, billId, getChanges)};
}

function attachClaims(
  items: BillItemInput[],
  previousItems: BillItem[],
): BillItem[] {
  const claimsById = new Map(
    previousItems.map(item => [item.id, item.claimedBy]),
  );
  return items.map(item => ({
    ...item,
    claimedBy: claimsById.get(item.id) ?? [],
  }));
}

export const billOperations: OperationDefinitions<BillPayloads> = {
  createBill: {
    send: ({api}, {nightId, bill}) =>
      api.request('POST /nights/{nightId}/bills', {
        path: {nightId},
        body: bill,
      }),
    applyToNight: (night, {nightId, bill}, {userId, tappedAt}) => ({
      ...night,
      bills: insertIfAbsent(night.bills, {
        ...bill,
        nightId,
        authorId: userId,
        items: attachClaims(bill.items, []),
        treatingMemberId: bill.mode === 'treat' ? userId : null,
        modeBeforeTreat: null,
        receiptPhotoUrl: null,
        shares: [],
        unclaimedAmount: 0,
        createdAt: tappedAt,
      }),
    }),
    getCreatedIds: ({bill}) => [bill.id],
    getReferencedIds: ({bill}) => bill.participantIds,
  },
  editBill: {
    send: ({api}, {billId, changes}) =>
      api.request('PATCH /bills/{billId}', {path: {billId}, body: changes}),
    applyToNight: (night, {billId, changes: {removedItemIds, ...changes}}) =>
      updateBill(night, billId, bill => ({
        ...changes,
        items: attachClaims(
          applyItemChanges<BillItemInput>(bill.items, {
            items: changes.items,
            removedItemIds,
          }),
          bill.items,
        ),
        treatingMemberId: changes.mode ? null : bill.treatingMemberId,
      })),
    getChangedIds: ({billId}) => [billId],
    getReferencedIds: ({changes}) => changes.participantIds ?? [],
  },
  deleteBill: {
    send: ({api}, {billId}) =>
      api
        .request('DELETE /bills/{billId}', {path: {billId}})
        .catch(ignoreFailure('not_found')),
    applyToNight: (night, {billId}) => ({
      ...night,
      bills: removeById(night.bills, billId),
    }),
    getChangedIds: ({billId}) => [billId],
  },
  attachReceipt: {
    lane: 'photos',
    send: ({uploadPhoto}, {billId, photo}) =>
      uploadPhoto('PUT /bills/{billId}/receipt', {path: {billId}}, photo),
    getReferencedIds: ({billId}) => [billId],
  },
  setTreat: {
    send: ({api}, {billId, isTreating}) =>
      api.request(
        isTreating
          ? 'PUT /bills/{billId}/treat'
          : 'DELETE /bills/{billId}/treat',
        {path: {billId}},
      ),
    applyToNight: (night, {billId, isTreating}, {userId}) =>
      updateBill(night, billId, bill => {
        const splitMode = getSplitMode(bill);
        return isTreating
          ? {
              mode: 'treat',
              modeBeforeTreat: splitMode,
              treatingMemberId: userId,
            }
          : {mode: splitMode, treatingMemberId: null};
      }),
    getChangedIds: ({billId}) => [billId],
  },
  setClaim: {
    send: ({api}, {itemId, userId, isClaimed}) =>
      api.request(
        isClaimed
          ? 'PUT /bill-items/{itemId}/claims/{userId}'
          : 'DELETE /bill-items/{itemId}/claims/{userId}',
        {path: {itemId, userId}},
      ),
    applyToNight: (night, {billId, itemId, userId, isClaimed}) =>
      updateBill(night, billId, bill => ({
        items: updateById(bill.items, itemId, item => ({
          claimedBy: setInclusion(item.claimedBy, userId, isClaimed).sort(),
        })),
      })),
    getChangedIds: ({itemId}) => [itemId],
    getReferencedIds: ({billId, userId}) => [billId, userId],
  },
  splitUnclaimed: {
    send: ({api}, {billId, itemIds, participantIds}) =>
      api.request('POST /bills/{billId}/split-unclaimed', {
        path: {billId},
        body: {itemIds, participantIds},
      }),
    applyToNight: (night, {billId, itemIds, participantIds}) =>
      updateBill(night, billId, bill => ({
        items: bill.items.map(item =>
          itemIds.includes(item.id) && item.claimedBy.length === 0
            ? {...item, claimedBy: [...participantIds].sort()}
            : item,
        ),
      })),
    getChangedIds: ({itemIds}) => itemIds,
    getReferencedIds: ({billId, participantIds}) => [billId, ...participantIds],
  },
  splitItem: {
    send: ({api}, {itemId, newItemIds}) =>
      api.request('POST /bill-items/{itemId}/split', {
        path: {itemId},
        body: {newItemIds},
      }),
    applyToNight: (night, {billId, itemId, newItemIds}) =>
      updateBill(night, billId, bill => ({
        items: bill.items.flatMap(item =>
          item.id === itemId && item.qty === newItemIds.length + 1
            ? [itemId, ...newItemIds].map(id => ({...item, id, qty: 1}))
            : item,
        ),
      })),
    getCreatedIds: ({newItemIds}) => newItemIds,
    getChangedIds: ({itemId}) => [itemId],
    getReferencedIds: ({billId}) => [billId],
  },
  addGuest: {
    send: ({api}, {nightId, guest}) =>
      api.request('POST /nights/{nightId}/guests', {
        path: {nightId},
        body: guest,
      }),
    applyToNight: (night, {guest}) => ({
      ...night,
      guests: insertIfAbsent(night.guests, guest),
    }),
    getCreatedIds: ({guest}) => [guest.id],
  },
};
