import type {ProfileChanges} from '../../api/generated';
import {getProfileQuery} from '../../api/users';
import type {OperationDefinitions} from './types';

export interface AccountPayloads {
  updateProfile: {changes: ProfileChanges};
}

export const accountOperations: OperationDefinitions<AccountPayloads> = {
  updateProfile: {
    async send(context, {changes}) {
      const user = await context.api.request('PATCH /me', {body: changes});
      const {queryKey} = getProfileQuery(context);
      await context.queryClient.cancelQueries({queryKey});
      context.queryClient.setQueryData(queryKey, user);
    },
  },
};
