import {CITIES, getAttendeeIds, type Currency} from '@nightjar/domain';
import {v4 as generateUuid} from 'uuid';
import type {Night, Stop} from '../../services/api/generated';
import {formatAmountInput} from '../../utils/formatMoney';
import {
  buildPlace,
  buildStop,
  getDefaultStopTime,
  type StopFields,
} from '../../utils/stops';

export interface RoundFormValues {
  roundId: string;
  buyerId: string;
  /** The text of its field. A blank round that was never edited is not saved. */
  amount: string;
  currency: Currency;
  drinks: number;
  isOnBill: boolean;
}

export interface StopFormValues {
  stop: StopFields;
  ownDrinks: number | null;
  /** Only the rounds that the user may edit. */
  rounds: RoundFormValues[];
}

export function canEditStop(
  night: Night,
  stop: Stop | undefined,
  userId: string,
): boolean {
  return (
    stop === undefined || userId === stop.authorId || userId === night.hostId
  );
}

export function buildBlankRound(
  night: Night,
  stop: StopFields,
  buyerId: string,
): RoundFormValues {
  return {
    roundId: generateUuid(),
    buyerId,
    amount: '',
    currency: CITIES[night.city].currency,
    drinks: getAttendeeIds(stop, night.members).length,
    isOnBill: false,
  };
}

export function buildNewStopValues(
  night: Night,
  userId: string,
  now: number,
): StopFormValues {
  const stop = buildStop(
    buildPlace(''),
    getDefaultStopTime(night, now),
    night.stops,
  );
  return {
    stop,
    ownDrinks: null,
    rounds:
      night.state === 'planning' ? [] : [buildBlankRound(night, stop, userId)],
  };
}

export function buildStoredStopValues(
  night: Night,
  storedStop: Stop,
  userId: string,
  language: string,
): StopFormValues {
  const {id, order, at, drinks, foods, attendeeIds, ownDrinks} = storedStop;
  const rounds = night.rounds
    .filter(
      round =>
        round.stopId === id &&
        [round.authorId, round.buyerId, night.hostId].includes(userId),
    )
    .map(round => ({
      roundId: round.id,
      buyerId: round.buyerId,
      amount: formatAmountInput(round.amount, round.currency, language),
      currency: round.currency,
      drinks: round.drinks,
      isOnBill: round.isOnBill,
    }));
  return {
    stop: {
      ...buildPlace(storedStop.placeName, storedStop),
      id,
      order,
      at,
      drinks,
      foods,
      attendeeIds,
    },
    ownDrinks,
    rounds,
  };
}
