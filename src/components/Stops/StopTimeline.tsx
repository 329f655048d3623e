import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import type {NightView} from '../../hooks/useNight';
import {useNow} from '../../hooks/useNow';
import type {Stop} from '../../services/api/generated';
import {findCurrentStop} from '../../utils/stops';
import {Column, ListCard, ListRow, Section} from '../shared';
import {useStopCapacity} from '../Venues/useStopCapacity';
import {TimelineStop, type StopPhase} from './TimelineStop';

export function StopTimeline({night}: {night: NightView}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const checkStopCapacity = useStopCapacity();
  const now = useNow();
  const timeWidth =
    (useServices().deviceLocale.uses24HourClock() ? 46 : 66) *
    useWindowDimensions().fontScale;
  const currentStop = findCurrentStop(night, now);

  function addStop(): void {
    if (checkStopCapacity(night)) {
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
    </Section>
  );
}
