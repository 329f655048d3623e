import {LIMITS} from '@nightjar/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../context/SessionContext';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import type {NightView} from '../../hooks/useNight';
import {useNow} from '../../hooks/useNow';
import {joinDetails} from '../../i18n/labels';
import type {Night, Round, Stop} from '../../services/api/generated';
import {findCurrentStop} from '../../utils/stops';
import {
  Button,
  Column,
  ListCard,
  ListRow,
  Section,
  useToast,
  useUndoToast,
} from '../shared';
import {TimelineStop, type StopPhase} from './TimelineStop';

export function StopTimeline({night}: {night: NightView}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const now = useNow();
  const timeWidth =
    (useServices().deviceLocale.uses24HourClock() ? 46 : 66) *
    useWindowDimensions().fontScale;
  const currentStop = findCurrentStop(night, now);
  const lastRound = night.rounds.at(-1);

  function addStop(): void {
    if (night.stops.length >= LIMITS.stopsPerNight) {
      showToast(t('validation.stopLimit', {limit: LIMITS.stopsPerNight}));
    } else {
      navigation.navigate('StopEditor', {nightId: night.id});
    }
  }

  function getPhase(stop: Stop): StopPhase {
    if (stop === currentStop) {
      return 'current';
    }
    return Date.parse(stop.at) <= now && night.state !== 'cancelled'
      ? 'past'
      : 'upcoming';
  }

  return (
    <Section
      title={t('stops.title')}
      action={{icon: 'plus', label: t('stops.add'), onPress: addStop}}>
      {night.stops.length === 0 ? (
        <ListCard>
          <ListRow
            icon="locationDot"
            tone="accent"
            title={t('stops.emptyTitle')}
            subtitle={t('stops.emptyMessage')}
            onPress={addStop}
          />
        </ListCard>
      ) : (
        <Column>
          {night.stops.map(stop => (
            <TimelineStop
              key={stop.id}
              night={night}
              stop={stop}
              phase={getPhase(stop)}
              timeWidth={timeWidth}
            />
          ))}
        </Column>
      )}
      {night.state === 'live' && lastRound && (
        <SameAgainButton
          night={night}
          round={lastRound}
          stopId={currentStop?.id ?? lastRound.stopId}
        />
      )}
    </Section>
  );
}

function SameAgainButton({
  night,
  round,
  stopId,
}: {
  night: Night;
  round: Round;
  stopId: string;
}): ReactNode {
  const {amount, currency, drinks, isOnBill} = round;
  const {t} = useTranslation();
  const {clock} = useServices();
  const {outbox, userId} = useSession();
  const {formatMoney} = useMoneyFormat();
  const showUndoToast = useUndoToast();

  function repeatRound(): void {
    const roundId = generateUuid();
    const boughtAt = new Date(clock.now()).toISOString();
    outbox.enqueue('createRound', {
      nightId: night.id,
      stopId,
      round: {
        id: roundId,
        buyerId: userId,
        amount,
        currency,
        drinks,
        isOnBill,
        boughtAt,
      },
    });
    showUndoToast(t('rounds.added'), () =>
      outbox.enqueue('deleteRound', {nightId: night.id, roundId}),
    );
  }

  return (
    <Button
      size="small"
      variant="outline"
      icon="rotateRight"
      label={joinDetails(t('rounds.sameAgain'), formatMoney(amount, currency))}
      onPress={repeatRound}
    />
  );
}
