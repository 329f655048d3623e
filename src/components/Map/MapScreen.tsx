import {getDistanceMetres, type Coordinates} from '@nightjar/domain';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../../context/ServicesContext';
import {useVenues} from '../../hooks/useCatalogue';
import {useMapOrigin} from '../../hooks/useMapOrigin';
import type {Venue} from '../../services/api/generated';
import {spacing} from '../../theme/tokens';
import {buildRegion} from '../../utils/mapRegion';
import {
  Column,
  hasFailed,
  IconButton,
  Pill,
  Row,
  Screen,
  SyncBanner,
  useSheet,
} from '../shared';
import {MAP_SPAN_METRES, MAP_VENUE_LIMIT, VenueMap} from '../Venues/VenueMap';
import {VenueAttribution, VenuesUnavailable} from '../Venues/VenueRow';
import {VenueSheet} from '../Venues/VenueSheet';
import {LocationBanner} from './LocationBanner';
import {MapFilters, type VenueCriteria} from './MapFilters';
import {VenueResults} from './VenueResults';

/** A new fix within this distance leaves the map where the user dragged it. */
const RECENTRE_DISTANCE_METRES = 100;

/** Without a position, the map shows the districts around the city centre. */
const CITY_SPAN_METRES = 3000;

export function MapScreen(): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {openSheet} = useSheet();
  const {MapView} = useServices().views;
  const {cityId, centre, position, notice, showNearMe} = useMapOrigin();

  const [criteria, setCriteria] = useState<VenueCriteria>({search: ''});
  const [prefersList, setPrefersList] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const originRegion = buildRegion(
    centre,
    position ? MAP_SPAN_METRES : CITY_SPAN_METRES,
  );
  const [targetRegion, setTargetRegion] = useState(originRegion);
  const [searchCentre, setSearchCentre] = useState<Coordinates>(centre);
  const source = useVenues({
    ...searchCentre,
    ...criteria,
    limit: MAP_VENUE_LIMIT,
  });

  function recentreMap(): void {
    setTargetRegion(originRegion);
    setSearchCentre(centre);
  }

  if (getDistanceMetres(targetRegion, centre) > RECENTRE_DISTANCE_METRES) {
    recentreMap();
  }

  function selectVenue(venue: Venue): void {
    setSelectedId(venue.id);
    openSheet(
      <VenueSheet
        venue={venue}
        origin={position ?? centre}
        originKind={position ? 'user' : 'centre'}
      />,
    );
  }

  function returnToPosition(): void {
    recentreMap();
    showNearMe();
  }

  // Matches can lie anywhere in the city, so a search lists them.
  const canShowMap = MapView !== null && criteria.search === '';
  const isMapShown = canShowMap && !prefersList;
  return (
    <Screen backdrop="map">
      <View style={[styles.controls, {paddingTop: insets.top}]}>
        <MapFilters
          cityId={cityId}
          criteria={criteria}
          onChange={setCriteria}
          onNearMe={returnToPosition}
        />
        <SyncBanner />
        <Column hasGutter gap="sm" style={styles.banners}>
          {notice && criteria.search === '' && (
            <LocationBanner notice={notice} cityId={cityId} />
          )}
          {isMapShown &&
            !source.data &&
            (hasFailed(source) ? (
              <VenuesUnavailable source={source} />
            ) : (
              <Row justify="center">
                <Pill isLarge tone="inverse" label={t('map.loading')} />
              </Row>
            ))}
        </Column>
      </View>
      {isMapShown ? (
        <View style={StyleSheet.absoluteFill}>
          <VenueMap
            MapView={MapView}
            targetRegion={targetRegion}
            venues={source.data?.venues}
            searchCentre={searchCentre}
            selectedId={selectedId}
            showsUserLocation={position !== null}
            onSelect={selectVenue}
            onSearchArea={setSearchCentre}
          />
          <View style={styles.attribution}>
            {source.data && <VenueAttribution list={source.data} />}
          </View>
        </View>
      ) : (
        <VenueResults
          source={source}
          origin={searchCentre}
          onSelect={selectVenue}
          onClearFilters={() => setCriteria({search: ''})}
        />
      )}
      {canShowMap && (
        <View style={styles.viewToggle}>
          <IconButton
            tone="inverse"
            icon={isMapShown ? 'list' : 'mapLocationDot'}
            label={t(isMapShown ? 'map.showList' : 'map.showMap')}
            onPress={() => setPrefersList(isMapShown)}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {zIndex: 1, pointerEvents: 'box-none'},
  banners: {marginVertical: spacing.xs},
  attribution: {
    position: 'absolute',
    left: 72,
    right: 72,
    bottom: spacing.xs,
    pointerEvents: 'none',
  },
  viewToggle: {position: 'absolute', right: spacing.lg, bottom: spacing.xxl},
});
