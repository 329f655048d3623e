import type {NewReport, Person, ProfileChanges} from '../../api/generated';
import {updateCachedData} from '../../api/queries';
import {getBlockedPeopleQuery, getProfileQuery} from '../../api/users';
import type {OperationDefinitions, QueuedPhoto} from './types';

export interface AccountPayloads {
  updateProfile: {changes: ProfileChanges};
  setProfilePhoto: {photo: QueuedPhoto | null};
  setBlocked: {person: Person; isBlocked: boolean};
  sendReport: {report: NewReport};
}

export function applyBlock(
  blockedPeople: Person[],
  {person, isBlocked}: AccountPayloads['setBlocked'],
): Person[] {
  const otherPeople = blockedPeople.filter(
    ({userId}) => userId !== person.userId,
  );
  return isBlocked ? [...otherPeople, person] : otherPeople;
}

export const accountOperations: OperationDefinitions<AccountPayloads> = {
  updateProfile: {
    async send(context, {changes}) {
      const user = await context.api.request('PATCH /me', {body: changes});
      await updateCachedData(context, getProfileQuery(context), () => user);
    },
  },
  setProfilePhoto: {
    lane: 'photos',
    async send(context, {photo}) {
      const {photoUrl} = await (photo
        ? context.uploadPhoto('PUT /me/photo', {}, photo)
        : context.api.request('DELETE /me/photo', {}));
      await updateCachedData(context, getProfileQuery(context), user => ({
        ...user,
        photoUrl,
      }));
    },
  },
  setBlocked: {
    async send(context, payload) {
      await context.api.request(
        payload.isBlocked
          ? 'PUT /me/blocks/{userId}'
          : 'DELETE /me/blocks/{userId}',
        {path: {userId: payload.person.userId}},
      );
      await updateCachedData(
        context,
        getBlockedPeopleQuery(context),
        blockedPeople => applyBlock(blockedPeople, payload),
      );
    },
  },
  sendReport: {
    async send({api}, {report}) {
      await api.request('POST /reports', {body: report});
    },
  },
};
