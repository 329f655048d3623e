import type {CityId} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {FirstStop} from '../../hooks/useCreateNight';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {joinDetails} from '../../i18n/labels';
import type {CityEvent} from '../../services/api/generated';
import {buildPlace, type Place} from '../../utils/stops';
import {
  EventPoster,
  IconButton,
  ListRow,
  SheetContent,
  useSheet,
} from '../shared';
import {PlacePicker} from '../Venues/PlacePicker';
import {VenueTile} from '../Venues/VenueSymbols';

export function getInitialFirstStop({
  event,
  firstPlace,
}: {
  event?: CityEvent;
  firstPlace?: Place;
}): FirstStop | null {
  if (event) {
    return {
      event,
      place: buildPlace(event.venueName, {
        ...event,
        placeRef: event.id,
        eventTitle: event.title,
      }),
    };
  }
  return firstPlace ? {place: firstPlace} : null;
}

interface FirstStopRowProps {
  cityId: CityId;
  value: FirstStop | null;
  onChange: (firstStop: FirstStop | null) => void;
}

export function FirstStopRow({
  cityId,
  value,
  onChange,
}: FirstStopRowProps): ReactNode {
  const {t} = useTranslation();
  const {openSheet, closeSheet} = useSheet();
  const {formatTime} = useTimeFormat(cityId);

  function pickPlace(): void {
    openSheet(
      <SheetContent title={t('createNight.firstStop')}>
        <PlacePicker
          cityId={cityId}
          onPick={pickedPlace =>
            closeSheet().then(() => onChange({place: pickedPlace}))
          }
        />
      </SheetContent>,
    );
  }

  if (value === null) {
    return (
      <ListRow
        icon="locationDot"
        title={t('createNight.firstStop')}
        value={t('common.add')}
        onPress={pickPlace}
      />
    );
  }
  const {event} = value;
  const {placeName, address, venueType} = value.place;
  return (
    <ListRow
      leading={
        event ? (
          <EventPoster event={event} width={40} height={40} radius="sm" />
        ) : (
          <VenueTile type={venueType} />
        )
      }
      title={event?.title ?? placeName}
      subtitle={
        event
          ? joinDetails(formatTime(event.startsAt), placeName)
          : joinDetails(t('createNight.firstStop'), address)
      }
      trailing={
        <IconButton
          icon="xmark"
          tone="plain"
          label={t('createNight.removeFirstStop')}
          onPress={() => onChange(null)}
        />
      }
    />
  );
}
