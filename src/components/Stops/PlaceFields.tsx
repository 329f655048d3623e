import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCity} from '../../context/AccountContext';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {joinDetails} from '../../i18n/labels';
import type {Night} from '../../services/api/generated';
import {convertFromWallClock, convertToWallClock} from '../../utils/cityTime';
import {getDayCorrection, type StopFields} from '../../utils/stops';
import {getDestination} from '../../utils/travelLinks';
import {
  DateTimeField,
  IconButton,
  ListCard,
  ListRow,
  Row,
  TextButton,
} from '../shared';
import {useDirections} from '../Venues/useDirections';
import {VenueTile} from '../Venues/VenueSymbols';

export interface StopFieldsProps {
  night: Night;
  stop: StopFields;
  /** Undefined when the user may not edit the stop. */
  onChange?: (changes: Partial<StopFields>) => void;
}

export function PlaceFields({
  night,
  stop,
  onChange,
  onChangePlace,
}: StopFieldsProps & {onChangePlace: () => void}): ReactNode {
  const {t} = useTranslation();
  const city = useCity(night.city);
  const {formatLabelledTime} = useTimeFormat(night.city);
  const openDirections = useDirections();
  const stopCount = night.stops.length;
  const canReorder =
    stopCount > 1 && night.stops.some(({id}) => id === stop.id);

  function changeTime(pickedTime: number): void {
    const dayCount = getDayCorrection(
      pickedTime,
      Date.parse(night.startedAt ?? night.startsAt),
    );
    onChange?.({
      at: new Date(
        convertFromWallClock(
          city,
          convertToWallClock(city, pickedTime).add(dayCount, 'day'),
        ),
      ).toISOString(),
    });
  }

  return (
    <ListCard>
      <ListRow
        leading={<VenueTile type={stop.venueType} />}
        title={stop.placeName}
        subtitle={joinDetails(
          stop.eventTitle,
          stop.venueType && t(`venues.type.${stop.venueType}`),
          stop.address,
        )}
        trailing={
          <Row gap="md">
            {onChange && (
              <TextButton label={t('common.change')} onPress={onChangePlace} />
            )}
            <IconButton
              icon="diamondTurnRight"
              label={t('venues.directions')}
              onPress={() => openDirections(getDestination(stop), 'walking')}
            />
          </Row>
        }
      />
      <ListRow
        icon="clock"
        title={t('time.time')}
        subtitle={onChange && t(`cities.${night.city}`)}
        value={onChange ? undefined : formatLabelledTime(stop.at)}
        trailing={
          onChange && (
            <DateTimeField
              mode="time"
              label={t('time.time')}
              cityId={night.city}
              value={Date.parse(stop.at)}
              onChange={changeTime}
            />
          )
        }
      />
      {onChange && canReorder && (
        <ListRow
          icon="list"
          title={t('stops.position', {
            number: stop.order + 1,
            total: stopCount,
          })}
          trailing={
            <Row gap="sm">
              <IconButton
                icon="arrowUp"
                label={t('stops.moveEarlier')}
                isDisabled={stop.order === 0}
                onPress={() => onChange({order: stop.order - 1})}
              />
              <IconButton
                icon="arrowDown"
                label={t('stops.moveLater')}
                isDisabled={stop.order >= stopCount - 1}
                onPress={() => onChange({order: stop.order + 1})}
              />
            </Row>
          }
        />
      )}
    </ListCard>
  );
}
