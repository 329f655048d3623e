import {buildClusterIndex, getMarkers} from './clusters';
import {buildRegion} from './mapRegion';

const CENTRE = {lat: 51.5, lng: -0.13};
const GRID = Array.from({length: 3600}, (_, index) => ({
  lat: CENTRE.lat + ((index % 60) - 30) * 0.0002,
  lng: CENTRE.lng + (Math.floor(index / 60) - 30) * 0.0003,
}));

it.each([50, 200, 500, 1000, 5000, 50_000])(
  'returns 1 to 150 markers for a span of %d metres',
  spanMetres => {
    const {points, clusters} = getMarkers(
      buildClusterIndex(GRID),
      buildRegion(CENTRE, spanMetres),
      390,
    );

    expect(points.length + clusters.length).toBeGreaterThan(0);
    expect(points.length + clusters.length).toBeLessThanOrEqual(150);
  },
);

it('splits a cluster in its expanded region', () => {
  const index = buildClusterIndex([CENTRE, {...CENTRE, lat: 51.5003}]);
  const [cluster] = getMarkers(index, buildRegion(CENTRE, 2000), 390).clusters;

  expect(getMarkers(index, cluster.expandedRegion, 390).points).toHaveLength(2);
});
