import {getAttendeeIds} from '@nightjar/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles} from '../../context/ThemeContext';
import type {NightView} from '../../hooks/useNight';
import {useParticipants} from '../../hooks/useParticipants';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {joinDetails} from '../../i18n/labels';
import type {Stop} from '../../services/api/generated';
import {radii, sizes, spacing} from '../../theme/tokens';
import {findMember} from '../../utils/nights';
import {Column, Icon, PendingPill, Pill, Row, Text, Touchable} from '../shared';
import {RoundLine} from './RoundLine';

export type StopPhase = 'past' | 'current' | 'upcoming';

interface TimelineStopProps {
  night: NightView;
  stop: Stop;
  phase: StopPhase;
  timeWidth: number;
}

export function TimelineStop({
  night,
  stop,
  phase,
  timeWidth,
}: TimelineStopProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const participants = useParticipants(night);
  const {formatTime} = useTimeFormat(night.city);
  const presentCount = getAttendeeIds(stop, night.members).filter(
    userId => findMember(night, userId)?.homeAt === null,
  ).length;
  const details = joinDetails(
    stop.eventTitle,
    phase === 'current' && t('stops.hereCount', {count: presentCount}),
    stop.drinks > 0 && t('stops.drinksEachCount', {count: stop.drinks}),
    stop.foods > 0 && t('stops.foodCount', {count: stop.foods}),
  );

  return (
    <Touchable
      style={styles.stop}
      onPress={() =>
        navigation.navigate('StopEditor', {nightId: night.id, stopId: stop.id})
      }>
      <Text
        variant="label"
        isNumeric
        color={phase === 'current' ? 'accentText' : 'muted'}
        style={{width: timeWidth}}>
        {formatTime(stop.at)}
      </Text>
      <Column align="center">
        <View style={[styles.marker, styles[phase]]}>
          {phase === 'past' && (
            <Icon name="check" size={11} color="accentText" />
          )}
        </View>
        {stop !== night.stops.at(-1) && (
          <View
            style={[styles.connector, phase === 'past' && styles.pastConnector]}
          />
        )}
      </Column>
      <Column grow gap="xs" style={styles.details}>
        <Row gap="sm" align="flex-start">
          <Column grow>
            <Text variant="strong">{stop.placeName}</Text>
            {(details || stop.address) !== '' && (
              <Text variant="footnote" color="muted">
                {details || stop.address}
              </Text>
            )}
          </Column>
          {night.pendingIds.has(stop.id) ? (
            <PendingPill />
          ) : (
            phase === 'current' && <Pill label={t('stops.hereNow')} />
          )}
        </Row>
        {night.rounds
          .filter(round => round.stopId === stop.id)
          .map(round => (
            <RoundLine
              key={round.id}
              night={night}
              round={round}
              participants={participants}
            />
          ))}
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  stop: {flexDirection: 'row', minHeight: sizes.control},
  details: {marginLeft: spacing.md, marginBottom: spacing.md},
  marker: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  past: {backgroundColor: colors.accentTint},
  current: {borderWidth: 6, borderColor: colors.accent},
  upcoming: {borderWidth: 2, borderColor: colors.muted},
  connector: {
    flex: 1,
    width: 2,
    marginVertical: spacing.xs,
    backgroundColor: colors.border,
  },
  pastConnector: {backgroundColor: colors.accent},
}));
