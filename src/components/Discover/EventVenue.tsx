import {DAY_MS, DAY_START_HOUR, HOUR_MS} from '@nightjar/domain';
import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCity} from '../../context/AccountContext';
import {useServices} from '../../context/ServicesContext';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import type {CityEvent} from '../../services/api/generated';
import {convertToWallClock, formatIsoDate} from '../../utils/cityTime';
import {isAllDay} from '../../utils/events';
import {buildRegion} from '../../utils/mapRegion';
import {buildStaysUrl} from '../../utils/travelLinks';
import {Icon, ListCard, ListRow} from '../shared';
import {useDirections} from '../Venues/useDirections';
import {VenuePin} from '../Venues/VenueSymbols';

const PREVIEW_SPAN_METRES = 400;

export function EventVenue({event}: {event: CityEvent}): ReactNode {
  const {startsAt, endsAt, venueName} = event;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clock, views} = useServices();
  const city = useCity(event.city);
  const {formatDay, formatTime, formatLabelledTime} = useTimeFormat(event.city);
  const openDirections = useDirections();
  const camera = useMemo(
    () => buildRegion(event, PREVIEW_SPAN_METRES),
    [event],
  );
  // The end is exclusive, so an event that ends at midnight ends on the day before.
  const lastInstant = Date.parse(endsAt ?? startsAt) - 1;
  const isMultiDay = lastInstant - Date.parse(startsAt) > DAY_MS + HOUR_MS;
  const timeRange =
    endsAt === null
      ? formatLabelledTime(startsAt)
      : `${formatTime(startsAt)} – ${formatLabelledTime(endsAt)}`;

  function openStays(): void {
    // An event after midnight belongs to the hotel night that began the day before.
    const checkIn = convertToWallClock(
      city,
      Math.max(Date.parse(startsAt), clock.now()),
    ).subtract(DAY_START_HOUR, 'hour');
    navigation.navigate('Browser', {
      url: buildStaysUrl(
        event,
        formatIsoDate(checkIn),
        formatIsoDate(checkIn.add(1, 'day')),
      ),
    });
  }

  return (
    <ListCard>
      <ListRow
        icon="calendarDays"
        title={
          isMultiDay
            ? `${formatDay(startsAt)} – ${formatDay(lastInstant)}`
            : formatDay(startsAt)
        }
        subtitle={isAllDay(event, city) ? t('discover.allDay') : timeRange}
      />
      <ListRow
        icon="locationDot"
        title={venueName}
        subtitle={event.address || t('venues.directions')}
        onPress={() =>
          openDirections({label: venueName, coordinates: event}, 'transit')
        }
      />
      <ListRow
        icon="bed"
        title={t('event.stays')}
        subtitle={t('event.staysDetail')}
        trailing={
          <Icon name="arrowUpRightFromSquare" size={14} color="muted" />
        }
        onPress={openStays}
      />
      {views.MapView && (
        <View aria-hidden style={styles.map}>
          <views.MapView
            isStatic
            camera={camera}
            markers={[
              {
                id: event.id,
                coordinates: event,
                label: venueName,
                content: <VenuePin type={null} isSelected />,
              },
            ]}
          />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({map: {height: 132, pointerEvents: 'none'}});
