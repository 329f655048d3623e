import {DAY_MS, getNightEndTime} from '@nightjar/domain';
import type {UserContext, WriteContext} from '../../context';
import type {InviteLinkRow, InviteRow} from '../../db/schema/invites';
import {runTransaction} from '../../db/transactions';
import {ApiError} from '../../errors';
import {limitFailedLookups} from '../../http/rateLimits';
import {generateCode} from '../../secrets';
import {formatInstant} from '../../time';
import {findMembership, getNight} from '../memberships/queries';
import {INVITE_LIFETIME_MS, serializeInvite} from './previews';
import {
  findInviteLink,
  findLinkValidAt,
  findUserInvite,
  insertInviteLink,
  upsertInvite,
} from './queries';
import type {Invite, InviteLink} from './schemas';
import {isAcceptable, requireInvitableNight} from './service';

/** Reuses the link issued in the last day, so a shared link has at least six days left. */
export function issueInviteLink(
  context: WriteContext,
  nightId: string,
): InviteLink {
  const {db, now, config, userId} = context;
  const night = requireInvitableNight(context, nightId);
  const expiresAt = now + INVITE_LIFETIME_MS;
  const link =
    findLinkValidAt(db, nightId, expiresAt - DAY_MS) ??
    insertInviteLink(db, {
      nightId,
      expiresAt,
      inviterId: userId,
      linkCode: generateCode(),
    });
  return {
    linkCode: link.linkCode,
    url: `${config.PUBLIC_URL}/invite/${link.linkCode}`,
    expiresAt: formatInstant(Math.min(link.expiresAt, getNightEndTime(night))),
  };
}

export async function redeemLinkCode(
  context: UserContext,
  linkCode: string,
): Promise<Invite> {
  const link = await limitFailedLookups(
    context.rateLimiters.failedCodeLookups,
    context.userId,
    () => findInviteLink(context.db, linkCode),
  );
  if (link === undefined) {
    throw new ApiError(
      'invite_not_found',
      'linkCode matches no invite',
      'linkCode',
    );
  }
  return runTransaction(context, writeContext =>
    redeemInviteLink(writeContext, link),
  );
}

/** A member who opens the link receives an accepted invite, which leads the app to the night. */
function redeemInviteLink(
  {db, userId, now}: WriteContext,
  link: InviteLinkRow,
): Invite {
  const night = getNight(db, link.nightId);
  const isMember =
    findMembership(db, {nightId: night.id, userId})?.status === 'active';
  const invite: Omit<InviteRow, 'id'> = {
    ...link,
    inviteeId: userId,
    status: isMember ? 'accepted' : 'pending',
  };
  if (!isMember && !isAcceptable(db, invite, night, now)) {
    throw new ApiError('invite_expired', 'linkCode has expired', 'linkCode');
  }
  // Replacing a direct invite would remove the caller from the night's invitedUserIds.
  const existingInvite = findUserInvite(db, night.id, userId);
  if (
    existingInvite?.linkCode === null &&
    isAcceptable(db, existingInvite, night, now)
  ) {
    return serializeInvite(db, existingInvite, night);
  }
  return serializeInvite(db, upsertInvite(db, invite), night);
}
