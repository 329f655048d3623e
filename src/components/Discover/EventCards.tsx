import {HOUR_MS} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCity} from '../../context/AccountContext';
import {useCountdown} from '../../hooks/useCountdown';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import {useNow} from '../../hooks/useNow';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {joinDetails} from '../../i18n/labels';
import type {CityEvent} from '../../services/api/generated';
import type {Tone} from '../../theme/colors';
import {getPalette} from '../../theme/palettes';
import {radii, spacing} from '../../theme/tokens';
import {isAllDay} from '../../utils/events';
import {Column, EventPoster, Pill, Row, Text, Touchable} from '../shared';

interface EventCardProps {
  event: CityEvent;
  showsDay: boolean;
  onPress: () => void;
}

const RECENT_START_MS = 12 * HOUR_MS;

function useEventTime({event, showsDay}: EventCardProps): string {
  const {t} = useTranslation();
  const {formatShortDay, formatLabelledTime} = useTimeFormat(event.city);
  const city = useCity(event.city);
  const isLongRunning = Date.parse(event.startsAt) < useNow() - RECENT_START_MS;
  return isLongRunning
    ? t('discover.onNow')
    : joinDetails(
        showsDay && formatShortDay(event.startsAt),
        isAllDay(event, city)
          ? t('discover.allDay')
          : formatLabelledTime(event.startsAt),
      );
}

export function CountdownPill({
  event,
  tone,
}: {
  event: CityEvent;
  tone: Tone;
}): ReactNode {
  const {t} = useTranslation();
  const countdown = useCountdown(event.startsAt);
  return (
    <Pill
      isLarge
      tone={tone}
      icon="clock"
      label={
        countdown === null
          ? t('discover.onNow')
          : t('discover.startsIn', {countdown})
      }
    />
  );
}

function EventPrice({
  event,
  isOnPoster,
}: {
  event: CityEvent;
  isOnPoster?: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const {formatPrice} = useMoneyFormat();
  if (event.priceFrom === null) {
    return null;
  }
  return (
    <Column align="flex-end">
      {event.priceFrom > 0 && (
        <Text variant="footnote" color={isOnPoster ? 'onPosterMuted' : 'muted'}>
          {t('discover.from')}
        </Text>
      )}
      <Text
        variant={isOnPoster ? 'headline' : 'strong'}
        color={isOnPoster ? 'onPoster' : 'text'}
        isNumeric>
        {event.priceFrom > 0
          ? formatPrice(event.priceFrom, event.currency)
          : t('discover.free')}
      </Text>
    </Column>
  );
}

export function FeaturedEventCard(props: EventCardProps): ReactNode {
  const {event, onPress} = props;
  const time = useEventTime(props);
  return (
    <Touchable
      style={[styles.featured, {backgroundColor: getPalette(event.id).top}]}
      onPress={onPress}>
      <EventPoster event={event} height={216} />
      <Row hasGutter gap="md" style={styles.featuredDetails}>
        <Column grow>
          <Text variant="title2" color="onPoster" numberOfLines={2}>
            {event.title}
          </Text>
          <Text color="onPosterMuted" numberOfLines={2}>
            {joinDetails(time, event.venueName)}
          </Text>
        </Column>
        <EventPrice event={event} isOnPoster />
      </Row>
      <Row style={styles.countdown}>
        <CountdownPill event={event} tone="scrim" />
      </Row>
    </Touchable>
  );
}

export function EventRow(props: EventCardProps): ReactNode {
  const {event, onPress} = props;
  const time = useEventTime(props);
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <EventPoster event={event} width={68} height={68} radius="md" />
      <Column grow>
        <Text variant="label" color="accentText">
          {time}
        </Text>
        <Text variant="headline" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="footnote" color="muted" numberOfLines={1}>
          {event.venueName}
        </Text>
      </Column>
      <EventPrice event={event} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  featured: {
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    borderRadius: radii.xl,
  },
  featuredDetails: {marginVertical: spacing.md},
  countdown: {position: 'absolute', top: spacing.md, left: spacing.md},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
});
