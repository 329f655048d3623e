import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../context/SessionContext';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import type {Night, Round} from '../../services/api/generated';
import {findCurrentStop} from '../../utils/stops';
import {Button, useUndoToast} from '../shared';

const DOUBLE_TAP_MS = 1000;

/** Repeats `round` at the current stop, with the signed-in user as its buyer. */
export function SameAgainButton({
  night,
  round,
}: {
  night: Night;
  round: Round;
}): ReactNode {
  const {amount, currency, drinks} = round;
  const {t} = useTranslation();
  const {clock} = useServices();
  const {outbox, userId} = useSession();
  const {formatMoney} = useMoneyFormat();
  const showUndoToast = useUndoToast();

  function repeatRound(): void {
    const now = clock.now();
    const isDoubleTap =
      round.authorId === userId &&
      Math.abs(now - Date.parse(round.boughtAt)) < DOUBLE_TAP_MS;
    if (isDoubleTap) {
      return;
    }
    const roundId = generateUuid();
    const stopId = findCurrentStop(night, now)?.id ?? round.stopId;
    outbox.enqueue('createRound', {
      nightId: night.id,
      stopId,
      round: {
        id: roundId,
        buyerId: userId,
        amount,
        currency,
        drinks,
        isOnBill: round.isOnBill && stopId === round.stopId,
        boughtAt: new Date(now).toISOString(),
      },
    });
    showUndoToast(
      t('rounds.added', {amount: formatMoney(amount, currency)}),
      () => outbox.enqueue('deleteRound', {nightId: night.id, roundId}),
    );
  }

  return (
    <Button
      grow
      size="small"
      variant="outline"
      icon="beerMugEmpty"
      label={t('rounds.sameAgain')}
      onPress={repeatRound}
    />
  );
}
