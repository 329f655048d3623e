import type {NotificationTopic} from '@nightjar/domain';
import type {WriteContext} from '../../context';
import {listBlockedPairIds} from '../memberships/blocks';
import {findMembership} from '../memberships/queries';
import {startChatCooldown} from './chatCooldown';
import {
  findRecipient,
  getPayloadFields,
  listNightRecipients,
  type Recipient,
} from './queries';
import type {NotificationDetail, PushPayload} from './schemas';

const TOPICS: Record<NotificationDetail['kind'], NotificationTopic> = {
  invite: 'invites',
  rsvp: 'invites',
  rescheduled: 'invites',
  cancelled: 'invites',
  message: 'chat',
  late: 'whereabouts',
  home: 'whereabouts',
  homeReminder: 'whereabouts',
  bill: 'bills',
  payment: 'bills',
  paymentReminder: 'bills',
};

/** Tells the night's other members what the caller did. */
export function notifyMembers(
  context: WriteContext,
  nightId: string,
  detail: NotificationDetail,
): void {
  notifyRecipients(
    context,
    listNightRecipients(context.db, nightId),
    buildPayload(context, nightId, detail),
  );
}

export function notifyUser(
  context: WriteContext,
  userId: string,
  nightId: string,
  detail: NotificationDetail,
): void {
  const recipient = findRecipient(context.db, userId);
  if (recipient !== undefined) {
    const payload = buildPayload(context, nightId, detail);
    const {title} =
      findMembership(context.db, {nightId, userId})?.nightAtDeparture ??
      payload.night;
    notifyRecipients(context, [recipient], {
      ...payload,
      night: {...payload.night, title},
    });
  }
}

/** Sends after the commit, skipping the actor, their blocked pairs and anyone who muted the topic. */
function notifyRecipients(
  context: WriteContext,
  recipients: Recipient[],
  payload: PushPayload,
): void {
  const {db, userId, pushService, logger, afterCommit} = context;
  const excludedIds = listBlockedPairIds(db, userId).add(userId);
  const topic = TOPICS[payload.detail.kind];
  const subscribers = recipients.filter(
    ({id, mutedTopics}) =>
      !excludedIds.has(id) &&
      !mutedTopics.includes(topic) &&
      (topic !== 'chat' || startChatCooldown(context, payload.night.id, id)),
  );
  afterCommit(() => {
    for (const {id} of subscribers) {
      pushService
        .send(id, payload)
        .catch((error: unknown) =>
          logger.error({err: error}, 'sending notification failed'),
        );
    }
  });
}

function buildPayload(
  {db, userId}: WriteContext,
  nightId: string,
  detail: NotificationDetail,
): PushPayload {
  const {title, city, displayName} = getPayloadFields(db, nightId, userId);
  return {
    night: {id: nightId, title, city},
    actor: {userId, displayName},
    detail,
  };
}
