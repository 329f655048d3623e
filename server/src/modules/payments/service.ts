import {
  countPairPayments,
  getPaymentRecorderIds,
  type Transfer,
} from '@nightjar/domain';
import type {WriteContext} from '../../context';
import type {PaymentRow} from '../../db/schema/bills';
import {ApiError, createDuplicateIdError, requireFound} from '../../errors';
import type {Created, Revision} from '../../http/schemas';
import {listParticipantIds} from '../bills/participants';
import {
  requireCurrentOrFormerMember,
  requireIdsOfNight,
  requireRole,
} from '../memberships/authorization';
import {
  findMembership,
  getNight,
  isActive,
  listMembers,
} from '../memberships/queries';
import {nightUpdateEvent, publishNightUpdate} from '../memberships/revisions';
import {deleteNotificationsAbout} from '../notifications/queries';
import {notifyUser} from '../notifications/service';
import {
  deletePayment,
  findPayment,
  insertPayment,
  listPayments,
} from './queries';
import type {NewPayment} from './schemas';
import {loadSettlement} from './settlement';

export function recordPayment(
  context: WriteContext,
  nightId: string,
  {seenPaymentCount, ...fields}: NewPayment,
): Created {
  const {db, userId, now} = context;
  const payment: PaymentRow = {...fields, nightId, createdAt: now};
  requireRecorder(context, payment);
  const participantIds = listParticipantIds(db, nightId);
  requireIdsOfNight('senderId', [payment.senderId], participantIds);
  requireIdsOfNight('recipientId', [payment.recipientId], participantIds);

  const paymentCount = countPairPayments(listPayments(db, nightId), payment);
  if (paymentCount > seenPaymentCount) {
    throw new ApiError(
      'already_recorded',
      `Already recorded: the pair has ${paymentCount} payments, but seenPaymentCount is ${seenPaymentCount}`,
    );
  }
  if (findPayment(db, payment.id) !== undefined) {
    throw createDuplicateIdError(payment.id);
  }
  if (
    !isActive(requireCurrentOrFormerMember(context, nightId)) &&
    payment.amount > (findTransfer(context, payment)?.amount ?? 0)
  ) {
    throw new ApiError(
      'forbidden',
      `amount (${payment.amount}) exceeds the former member's open transfer`,
      'amount',
    );
  }
  insertPayment(db, payment);
  const otherPartyId =
    userId === payment.senderId ? payment.recipientId : payment.senderId;
  notifyUser(context, otherPartyId, nightId, {
    kind: 'payment',
    paymentId: payment.id,
    amount: payment.amount,
    currency: payment.currency,
  });
  return {id: payment.id, ...publishPaymentChange(context, payment)};
}

export function undoPayment(
  context: WriteContext,
  paymentId: string,
): Revision {
  const payment = requireFound(
    findPayment(context.db, paymentId),
    'paymentId',
    paymentId,
  );
  requireRecorder(context, payment);
  deletePayment(context.db, paymentId);
  for (const actorId of [payment.senderId, payment.recipientId]) {
    deleteNotificationsAbout(context.db, actorId, 'paymentId', paymentId);
  }
  return publishPaymentChange(context, payment);
}

export function sendPaymentReminder(
  context: WriteContext,
  nightId: string,
  {senderId, currency}: Pick<NewPayment, 'senderId' | 'currency'>,
): void {
  requireCurrentOrFormerMember(context, nightId);
  const debt = findTransfer(context, {
    nightId,
    senderId,
    recipientId: context.userId,
    currency,
  });
  // A queued reminder can arrive after the debt was settled.
  if (debt !== undefined) {
    notifyUser(context, senderId, nightId, {
      kind: 'paymentReminder',
      amount: debt.amount,
      currency,
    });
  }
}

function findTransfer(
  {db}: WriteContext,
  {
    nightId,
    senderId,
    recipientId,
    currency,
  }: Omit<Transfer, 'amount'> & {nightId: string},
): Transfer | undefined {
  return loadSettlement(db, nightId, listMembers(db, nightId)).transfers.find(
    transfer =>
      transfer.senderId === senderId &&
      transfer.recipientId === recipientId &&
      transfer.currency === currency,
  );
}

function requireRecorder(context: WriteContext, payment: PaymentRow): void {
  requireCurrentOrFormerMember(context, payment.nightId);
  const {hostId} = getNight(context.db, payment.nightId);
  const accountIds = listMembers(context.db, payment.nightId)
    .filter(member => member.deletedAt === null)
    .map(member => member.userId);
  requireRole(context, getPaymentRecorderIds(payment, hostId, accountIds));
}

/** A former member is not in the night's room, so a party who left is addressed directly. */
function publishPaymentChange(
  context: WriteContext,
  {nightId, senderId, recipientId}: PaymentRow,
): Revision {
  const {revision} = publishNightUpdate(context, nightId);
  for (const userId of [senderId, recipientId]) {
    const membership = findMembership(context.db, {nightId, userId});
    if (membership !== undefined && !isActive(membership)) {
      context.afterCommit(() =>
        context.realtime.emitToUser(userId, nightUpdateEvent, {
          nightId,
          revision,
        }),
      );
    }
  }
  return {revision};
}
