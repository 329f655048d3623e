import type {CityId, NightWindow} from '@nightjar/domain';
import {v4 as generateUuid} from 'uuid';
import {useOwnPerson} from '../context/AccountContext';
import {useSession} from '../context/SessionContext';
import type {CityEvent} from '../services/api/generated';
import {buildStop, type Place} from '../utils/stops';

export interface FirstStop {
  place: Place;
  event?: CityEvent;
}

interface NightPlan {
  city: CityId;
  window: NightWindow;
  startsAt: number;
  title: string;
  inviteeIds: string[];
  firstStop: FirstStop | null;
}

/** Returns the function that queues a night with its first stop and invites, and returns the night's id. */
export function useCreateNight(): (plan: NightPlan) => string {
  const {outbox} = useSession();
  const host = useOwnPerson();
  return ({inviteeIds, firstStop, ...plan}) => {
    const nightId = generateUuid();
    const startsAt = new Date(plan.startsAt).toISOString();
    outbox.enqueue('createNight', {
      nightId,
      host,
      fields: {...plan, startsAt, eventId: firstStop?.event?.id ?? null},
    });
    if (firstStop !== null) {
      const {event} = firstStop;
      const at =
        event && Date.parse(event.startsAt) > plan.startsAt
          ? event.startsAt
          : startsAt;
      outbox.enqueue('createStop', {
        nightId,
        stop: buildStop(firstStop.place, at, []),
      });
    }
    if (inviteeIds.length > 0) {
      outbox.enqueue('inviteUsers', {nightId, userIds: inviteeIds});
    }
    return nightId;
  };
}
