import {getAttendeeIds, parseAmount} from '@nightjar/domain';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../context/SessionContext';
import type {NewRound, Night} from '../../services/api/generated';
import {getChangedFields} from '../../utils/collections';
import {findCurrentStop, getOrderByTime} from '../../utils/stops';
import type {RoundFormValues, StopFormValues} from './stopForm';

function parseRounds(rounds: RoundFormValues[]): Omit<NewRound, 'boughtAt'>[] {
  return rounds.flatMap(({roundId: id, amount: amountText, ...fields}) => {
    const amount = parseAmount(amountText, fields.currency);
    return amount === null ? [] : [{...fields, id, amount}];
  });
}

/** Returns the function that queues only what the user changed, so that someone else's edit to another field survives. */
export function useSaveStop(
  night: Night,
  initialValues: StopFormValues,
  isNew: boolean,
): (values: StopFormValues) => void {
  const {clock} = useServices();
  const {outbox} = useSession();
  const nightId = night.id;
  const stopId = initialValues.stop.id;

  function saveStopFields({stop}: StopFormValues): void {
    const isReordered = stop.order !== initialValues.stop.order;
    const isRetimed = isNew || stop.at !== initialValues.stop.at;
    const order =
      isRetimed && !isReordered
        ? getOrderByTime(
            stop.at,
            night.stops.filter(({id}) => id !== stopId),
          )
        : stop.order;
    if (isNew) {
      // Attendance at a stop that has begun is fixed, so someone who joins later is not counted.
      const attendeeIds =
        Date.parse(stop.at) <= clock.now()
          ? getAttendeeIds(stop, night.members)
          : stop.attendeeIds;
      outbox.enqueue('createStop', {
        nightId,
        stop: {...stop, order, attendeeIds},
      });
      return;
    }
    const changes = getChangedFields(initialValues.stop, {...stop, order});
    if (changes !== null) {
      outbox.enqueue('editStop', {nightId, stopId, changes});
    }
  }

  function saveRounds(values: StopFormValues): void {
    const initialRounds = parseRounds(initialValues.rounds);
    const rounds = parseRounds(values.rounds);
    const boughtAt =
      findCurrentStop(night, clock.now())?.id === stopId
        ? new Date(clock.now()).toISOString()
        : values.stop.at;
    for (const initialRound of initialRounds) {
      const round = rounds.find(({id}) => id === initialRound.id);
      const changes = round && getChangedFields(initialRound, round);
      if (round === undefined) {
        outbox.enqueue('deleteRound', {nightId, roundId: initialRound.id});
      } else if (changes) {
        outbox.enqueue('editRound', {nightId, roundId: round.id, changes});
      }
    }
    for (const round of rounds.filter(
      ({id}) => !initialRounds.some(initialRound => initialRound.id === id),
    )) {
      outbox.enqueue('createRound', {
        nightId,
        stopId,
        round: {...round, boughtAt},
      });
    }
  }

  return values => {
    saveStopFields(values);
    saveRounds(values);
    if (values.ownDrinks !== initialValues.ownDrinks) {
      outbox.enqueue('setOwnDrinks', {
        nightId,
        stopId,
        drinks: values.ownDrinks,
      });
    }
  };
}
