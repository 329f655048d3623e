import type {AppContext, UserContext} from '../../context';
import type {PhotoRow} from '../../db/schema/photos';
import {ApiError} from '../../errors';
import {findSessionByPhotoToken} from '../auth/sessions';
import {findBill} from '../bills/queries';
import {isBillVisible} from '../bills/service';
import {listInvites} from '../invites/service';
import {listBlockedPairIds} from '../memberships/blocks';
import {findMembership} from '../memberships/queries';
import {findMessage} from '../messages/queries';
import {listCrewUsers} from '../users/queries';
import {findPhoto} from './storage';

/** An event's image is public. Any other photo needs the photo token of someone who can currently see it. */
export function requirePhotoAccess(
  context: AppContext,
  photoId: string,
  photoToken = '',
): void {
  const {db} = context;
  const photo = findPhoto(db, photoId);
  if (photo?.purpose === 'event') {
    return;
  }
  const session = findSessionByPhotoToken(db, photoToken);
  if (session === undefined) {
    throw new ApiError(
      'unauthorized',
      'token is missing, unknown or revoked',
      'token',
    );
  }
  if (photo === undefined || !canSeePhoto({...context, ...session}, photo)) {
    throw new ApiError(
      'not_found',
      `photoId (${photoId}) does not exist or is not visible to the caller`,
      'photoId',
    );
  }
}

function canSeePhoto(
  context: UserContext,
  {purpose, subjectId}: PhotoRow,
): boolean {
  const {db, userId} = context;
  const isMember = (nightId: string): boolean =>
    findMembership(db, {nightId, userId})?.status === 'active';
  switch (purpose) {
    case 'event':
      return true;
    case 'message': {
      const message = findMessage(db, subjectId);
      return (
        message !== undefined &&
        isMember(message.nightId) &&
        !listBlockedPairIds(db, userId).has(message.senderId)
      );
    }
    case 'receipt': {
      const bill = findBill(db, subjectId);
      return (
        bill !== undefined &&
        isMember(bill.nightId) &&
        isBillVisible(bill, userId)
      );
    }
    case 'avatar':
      return (
        subjectId === userId ||
        listCrewUsers(db, userId).some(user => user.id === subjectId) ||
        listInvites(context).some(({inviter, night}) =>
          [inviter.userId, night.host.userId].includes(subjectId),
        )
      );
  }
}
