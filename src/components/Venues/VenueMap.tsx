import {
  getDistanceMetres,
  METRES_PER_DEGREE,
  type Coordinates,
} from '@nightjar/domain';
import {useMemo, useState, type ComponentType, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Venue} from '../../services/api/generated';
import type {MapMarker, MapViewProps} from '../../services/device/views';
import {spacing} from '../../theme/tokens';
import {buildClusterIndex, getMarkers} from '../../utils/clusters';
import type {MapRegion} from '../../utils/mapRegion';
import {Button, Column} from '../shared';
import {ClusterPin, VenuePin} from './VenueSymbols';

export const MAP_VENUE_LIMIT = 300;
export const MAP_SPAN_METRES = 1000;

/** "Search this area" appears once the map has moved this fraction of its height. */
const SEARCH_AREA_THRESHOLD = 0.15;

interface VenueMapProps {
  MapView: ComponentType<MapViewProps>;
  /** The map moves there whenever it receives a new object. */
  targetRegion: MapRegion;
  venues: Venue[] | undefined;
  searchCentre: Coordinates;
  selectedId?: string;
  showsUserLocation?: boolean;
  onSelect: (venue: Venue) => void;
  onSearchArea: (centre: Coordinates) => void;
}

export function VenueMap({
  MapView,
  targetRegion,
  venues,
  searchCentre,
  selectedId,
  showsUserLocation,
  onSelect,
  onSearchArea,
}: VenueMapProps): ReactNode {
  const {t} = useTranslation();
  const {width} = useWindowDimensions();
  // A map that mounts again starts where its venues were searched.
  const [camera, setCamera] = useState({...targetRegion, ...searchCentre});
  const [region, setRegion] = useState(camera);
  const [appliedTargetRegion, setAppliedTargetRegion] = useState(targetRegion);
  if (targetRegion !== appliedTargetRegion) {
    setAppliedTargetRegion(targetRegion);
    setCamera(targetRegion);
  }

  const index = useMemo(() => buildClusterIndex(venues ?? []), [venues]);
  const {points, clusters} = useMemo(
    () => getMarkers(index, region, width),
    [index, region, width],
  );

  const clusterMarkers = clusters.map(
    ({id, coordinates, count, expandedRegion}): MapMarker => ({
      id: `cluster:${id}:${count}`,
      coordinates,
      label: t('venues.count', {count}),
      content: <ClusterPin count={count} />,
      onPress: () => setCamera({...expandedRegion}),
    }),
  );
  const venueMarkers = points.map((venue): MapMarker => ({
    id: `${venue.id === selectedId ? 'selected' : 'venue'}:${venue.id}`,
    coordinates: venue,
    label: `${venue.name}, ${t(`venues.type.${venue.type}`)}`,
    content: (
      <VenuePin type={venue.type} isSelected={venue.id === selectedId} />
    ),
    onPress: () => onSelect(venue),
  }));
  const hasMoved =
    getDistanceMetres(region, searchCentre) >
    region.latSpan * METRES_PER_DEGREE * SEARCH_AREA_THRESHOLD;

  return (
    <Column grow>
      <MapView
        camera={camera}
        markers={[...clusterMarkers, ...venueMarkers]}
        showsUserLocation={showsUserLocation}
        onRegionChange={setRegion}
      />
      {hasMoved && (
        <View style={styles.searchArea}>
          <Button
            size="small"
            variant="secondary"
            icon="rotateRight"
            label={t('map.searchArea')}
            onPress={() => onSearchArea(region)}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  searchArea: {position: 'absolute', alignSelf: 'center', bottom: spacing.xxl},
});
