import type {CityId, NightWindow} from '@nightjar/domain';
import {v4 as generateUuid} from 'uuid';
import {useOwnPerson} from '../context/AccountContext';
import {useSession} from '../context/SessionContext';

interface NightPlan {
  city: CityId;
  window: NightWindow;
  startsAt: number;
  title: string;
  inviteeIds: string[];
}

/** Returns the function that queues a night with its invites, and returns the night's id. */
export function useCreateNight(): (plan: NightPlan) => string {
  const {outbox} = useSession();
  const host = useOwnPerson();
  return ({inviteeIds, ...plan}) => {
    const nightId = generateUuid();
    const startsAt = new Date(plan.startsAt).toISOString();
    outbox.enqueue('createNight', {nightId, host, fields: {...plan, startsAt}});
    if (inviteeIds.length > 0) {
      outbox.enqueue('inviteUsers', {nightId, userIds: inviteeIds});
    }
    return nightId;
  };
}
