import type {Coordinates} from '@nightjar/domain';
import Supercluster from 'supercluster';
import type {MapRegion} from './mapRegion';

const MAX_MARKER_COUNT = 150;

/** Clusters dissolve past this zoom level, where the map shows a few buildings. */
const MAX_ZOOM = 18;
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 40;

export interface Cluster {
  id: number;
  coordinates: Coordinates;
  count: number;
  /** The region in which the cluster splits. */
  expandedRegion: MapRegion;
}

export type ClusterIndex<Point> = Supercluster<{point: Point}, object>;

export function buildClusterIndex<Point extends Coordinates>(
  points: Point[],
): ClusterIndex<Point> {
  return new Supercluster<{point: Point}, object>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
  }).load(
    points.map(point => ({
      type: 'Feature',
      properties: {point},
      geometry: {type: 'Point', coordinates: [point.lng, point.lat]},
    })),
  );
}

/** The markers for a map that is `mapWidth` points wide. Clusters grow until at most 150 markers remain. */
export function getMarkers<Point>(
  index: ClusterIndex<Point>,
  region: MapRegion,
  mapWidth: number,
): {points: Point[]; clusters: Cluster[]} {
  const {lat, lng, latSpan, lngSpan} = region;
  const regionZoom = Math.log2((360 / lngSpan) * (mapWidth / TILE_SIZE));
  // The bounds reach half a screen past each edge, so a drag does not reveal an empty map.
  const getFeatures = (zoom: number): ReturnType<typeof index.getClusters> =>
    index.getClusters(
      [lng - lngSpan, lat - latSpan, lng + lngSpan, lat + latSpan],
      zoom,
    );
  let zoom = Math.min(Math.round(regionZoom), MAX_ZOOM + 1);
  while (zoom > 0 && getFeatures(zoom).length > MAX_MARKER_COUNT) {
    zoom -= 1;
  }

  const points: Point[] = [];
  const clusters: Cluster[] = [];
  for (const {properties, geometry} of getFeatures(zoom)) {
    if ('point' in properties) {
      points.push(properties.point);
    } else {
      const [clusterLng = lng, clusterLat = lat] = geometry.coordinates;
      const coordinates = {lat: clusterLat, lng: clusterLng};
      const scale =
        2 **
        Math.max(
          1,
          index.getClusterExpansionZoom(properties.cluster_id) - regionZoom,
        );
      clusters.push({
        id: properties.cluster_id,
        count: properties.point_count,
        coordinates,
        expandedRegion: {
          ...coordinates,
          latSpan: latSpan / scale,
          lngSpan: lngSpan / scale,
        },
      });
    }
  }
  return {points, clusters};
}
