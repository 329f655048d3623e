import type {Coordinates} from '@nightjar/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {useSession} from '../../context/SessionContext';
import {useNights} from '../../hooks/useNights';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {getNightTitle, joinDetails} from '../../i18n/labels';
import type {NightSummary, Venue} from '../../services/api/generated';
import {buildStop, getDefaultStopTime} from '../../utils/stops';
import {getDestination} from '../../utils/travelLinks';
import {
  Button,
  ListCard,
  NightPoster,
  Row,
  SheetAction,
  SheetContent,
  useSheet,
  useUndoToast,
} from '../shared';
import {useDirections} from './useDirections';
import {useStopCapacity} from './useStopCapacity';
import {formatDistance} from './VenueRow';
import {getVenuePlace} from './venueStyles';
import {VenueTile} from './VenueSymbols';

interface VenueSheetProps {
  venue: Venue;
  origin: Coordinates;
  originKind: 'user' | 'centre' | 'event';
}

export function VenueSheet({
  venue,
  origin,
  originKind,
}: VenueSheetProps): ReactNode {
  const {t} = useTranslation();
  const {openSheet} = useSheet();
  const openDirections = useDirections();
  const distance = t(`venues.distanceFrom.${originKind}`, {
    distance: formatDistance(t, origin, venue),
  });
  return (
    <SheetContent
      title={venue.name}
      leading={<VenueTile type={venue.type} />}
      message={joinDetails(
        t(`venues.type.${venue.type}`),
        venue.address,
        distance,
      )}>
      <Row gap="sm" wrap>
        <Button
          grow
          variant="secondary"
          icon="diamondTurnRight"
          label={t('venues.directions')}
          onPress={() =>
            openDirections(getDestination(getVenuePlace(venue)), 'walking')
          }
        />
        <Button
          grow
          icon="plus"
          label={t('venues.addToNight')}
          onPress={() => openSheet(<NightChoiceSheet venue={venue} />)}
        />
      </Row>
    </SheetContent>
  );
}

function NightChoiceSheet({venue}: {venue: Venue}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {clock} = useServices();
  const {outbox} = useSession();
  const {formatDayAndTime} = useTimeFormat(venue.city);
  const showUndoToast = useUndoToast();
  const checkStopCapacity = useStopCapacity();
  const groups = useNights().data;
  const nights = groups
    ? [...groups.live, ...groups.upcoming].filter(
        night => night.city === venue.city,
      )
    : [];
  const venuePlace = getVenuePlace(venue);

  function addStop(night: NightSummary): void {
    if (!checkStopCapacity(night)) {
      return;
    }
    const stop = buildStop(
      venuePlace,
      getDefaultStopTime(night, clock.now()),
      night.stops,
    );
    outbox.enqueue('createStop', {nightId: night.id, stop});
    showUndoToast(t('venues.added', {title: getNightTitle(t, night)}), () =>
      outbox.enqueue('deleteStop', {nightId: night.id, stopId: stop.id}),
    );
  }

  return (
    <SheetContent title={t('venues.addToNight')} message={venue.name}>
      <ListCard>
        {nights.map(night => (
          <SheetAction
            key={night.id}
            leading={
              <NightPoster night={night} width={40} height={40} radius="md" />
            }
            title={getNightTitle(t, night)}
            subtitle={formatDayAndTime(night.startsAt)}
            onPress={() => addStop(night)}
          />
        ))}
        <SheetAction
          icon="plus"
          tone="accent"
          title={t('createNight.title')}
          subtitle={t('venues.startHere')}
          onPress={() =>
            navigation.navigate('CreateNight', {
              city: venue.city,
              firstPlace: venuePlace,
            })
          }
        />
      </ListCard>
    </SheetContent>
  );
}
