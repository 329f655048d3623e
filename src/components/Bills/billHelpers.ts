import {getBillEditorIds} from '@nightjar/domain';
import type {TFunction} from 'i18next';
import type {Participant, Participants} from '../../hooks/useParticipants';
import type {Bill, Night} from '../../services/api/generated';
import {removeDuplicates} from '../../utils/collections';
import {getUserIds} from '../../utils/nights';

export function getBillTitle(t: TFunction, bill: Bill): string {
  return bill.title || t('bills.defaultTitle');
}

export function getShareAmount(bill: Bill, userId: string): number {
  return bill.shares.find(share => share.userId === userId)?.amount ?? 0;
}

export function canEditBill(night: Night, bill: Bill, userId: string): boolean {
  return Object.values(
    getBillEditorIds(bill, night.hostId, getUserIds(night.members)),
  ).includes(userId);
}

export function canClaimForOthers(
  night: Night,
  bill: Bill,
  userId: string,
): boolean {
  return userId === bill.payerId || userId === night.hostId;
}

/** Members and guests, and any former member among `selectedIds`. */
export function listSelectableParticipants(
  night: Night,
  participants: Participants,
  selectedIds: string[],
): Participant[] {
  return removeDuplicates([
    ...getUserIds(night.members),
    ...night.guests.map(guest => guest.id),
    ...selectedIds,
  ]).map(participants.getParticipant);
}
