import {
  CITIES,
  findCityAt,
  type CityId,
  type Coordinates,
} from '@nightjar/domain';
import {useState, type ComponentType, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useVenues} from '../../hooks/useCatalogue';
import {useDevicePosition} from '../../hooks/useMapOrigin';
import type {MapViewProps} from '../../services/device/views';
import {buildRegion} from '../../utils/mapRegion';
import {buildPlace, type Place} from '../../utils/stops';
import {
  Card,
  Column,
  hasFailed,
  ListCard,
  ListRow,
  ListSkeleton,
  SearchField,
  SegmentedControl,
} from '../shared';
import {MAP_SPAN_METRES, MAP_VENUE_LIMIT, VenueMap} from './VenueMap';
import {VenueAttribution, VenueRow, VenuesUnavailable} from './VenueRow';
import {getVenuePlace} from './venueStyles';

const RESULT_COUNT = 6;

interface PickerProps {
  origin: Coordinates;
  onPick: (pickedPlace: Place) => void;
}

/** Chooses where a stop is: a venue from search or the map, or whatever the user typed. */
export function PlacePicker({
  cityId,
  onPick,
}: {cityId: CityId} & Pick<PickerProps, 'onPick'>): ReactNode {
  const {t} = useTranslation();
  const {MapView} = useServices().views;
  const {position} = useDevicePosition();
  const [method, setMethod] = useState<'search' | 'map'>('search');
  const origin =
    position && findCityAt(position) === cityId
      ? position
      : CITIES[cityId].centre;
  return (
    <Column gap="md">
      {MapView && (
        <SegmentedControl
          options={[
            {
              value: 'search',
              icon: 'magnifyingGlass',
              label: t('venues.searchOrType'),
            },
            {value: 'map', icon: 'mapLocationDot', label: t('venues.onMap')},
          ]}
          value={method}
          onChange={setMethod}
        />
      )}
      {MapView && method === 'map' ? (
        <MapPicker MapView={MapView} origin={origin} onPick={onPick} />
      ) : (
        <SearchPicker origin={origin} onPick={onPick} />
      )}
    </Column>
  );
}

function SearchPicker({origin, onPick}: PickerProps): ReactNode {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const source = useVenues({...origin, search, limit: RESULT_COUNT});
  const name = search.trim();
  const venues = source.data?.venues ?? [];
  return (
    <>
      <SearchField
        label={t('venues.searchLabel')}
        value={search}
        onChangeText={setSearch}
      />
      {(venues.length > 0 || name !== '') && (
        <ListCard>
          {venues.map(venue => (
            <VenueRow
              key={venue.id}
              venue={venue}
              origin={origin}
              onPress={() => onPick(getVenuePlace(venue))}
            />
          ))}
          {name !== '' && (
            <ListRow
              icon="pen"
              tone="accent"
              title={t('venues.useText', {name})}
              subtitle={t('venues.useTextDetail')}
              onPress={() => onPick(buildPlace(name))}
            />
          )}
        </ListCard>
      )}
      {source.data && <VenueAttribution list={source.data} />}
      {!source.data &&
        (hasFailed(source) ? (
          <VenuesUnavailable
            source={source}
            message={t('venues.typeInstead')}
          />
        ) : (
          <ListSkeleton rowCount={3} thumbnailSize={40} />
        ))}
    </>
  );
}

function MapPicker({
  MapView,
  origin,
  onPick,
}: PickerProps & {MapView: ComponentType<MapViewProps>}): ReactNode {
  const [targetRegion] = useState(() => buildRegion(origin, MAP_SPAN_METRES));
  const [searchCentre, setSearchCentre] = useState(origin);
  const source = useVenues({...searchCentre, limit: MAP_VENUE_LIMIT});
  return (
    <>
      {!source.data && hasFailed(source) && (
        <VenuesUnavailable source={source} />
      )}
      <Card style={styles.map}>
        <VenueMap
          MapView={MapView}
          targetRegion={targetRegion}
          venues={source.data?.venues}
          searchCentre={searchCentre}
          onSearchArea={setSearchCentre}
          onSelect={venue => onPick(getVenuePlace(venue))}
        />
      </Card>
      {source.data && <VenueAttribution list={source.data} />}
    </>
  );
}

const styles = StyleSheet.create({map: {height: 380}});
