import type {UserContext, WriteContext} from '../../context';
import type {UserRow} from '../../db/schema/users';
import {listBlockedIds} from '../memberships/blocks';
import {listUserMemberships} from '../memberships/queries';
import {publishNightUpdate} from '../memberships/revisions';
import {deletePhoto, getPhotoUrl, insertPhoto} from '../photos/storage';
import {getUser, listCrewUsers, updateUser} from './queries';
import type {Person, User} from './schemas';

export function serializePerson(
  user: Pick<UserRow, 'id' | 'displayName' | 'photoId'>,
): Person {
  return {
    userId: user.id,
    displayName: user.displayName,
    photoUrl: getPhotoUrl(user.photoId),
  };
}

export function serializeUser(user: UserRow): User {
  const {
    id,
    email,
    displayName,
    birthDate,
    homeCity,
    paymentHandles,
    mutedTopics,
  } = user;
  return {
    id,
    email,
    displayName,
    birthDate,
    homeCity,
    paymentHandles,
    mutedTopics,
    photoUrl: getPhotoUrl(user.photoId),
    createdAt: new Date(user.createdAt).toISOString(),
  };
}

export function updateProfile(
  context: WriteContext,
  changes: Partial<UserRow>,
): void {
  const {db, userId} = context;
  updateUser(db, userId, changes);
  const isVisibleToCrew = [
    changes.displayName,
    changes.photoId,
    changes.paymentHandles,
  ].some(value => value !== undefined);
  if (isVisibleToCrew) {
    for (const {nightId} of listUserMemberships(db, userId)) {
      publishNightUpdate(context, nightId);
    }
  }
}

export function replaceProfilePhoto(
  context: WriteContext,
  photoId: string | null,
): Pick<User, 'photoUrl'> {
  const {db, userId} = context;
  deletePhoto(context, getUser(db, userId).photoId);
  if (photoId !== null) {
    insertPhoto(db, {
      id: photoId,
      purpose: 'avatar',
      subjectId: userId,
      uploaderId: userId,
    });
  }
  updateProfile(context, {photoId});
  return {photoUrl: getPhotoUrl(photoId)};
}

/** The people to suggest when inviting. */
export function listCrew({db, userId}: UserContext): Person[] {
  const blockedIds = listBlockedIds(db, userId);
  return listCrewUsers(db, userId)
    .filter(user => user.deletedAt === null && !blockedIds.has(user.id))
    .map(serializePerson);
}
