import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {MapView} from './MapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  Marker: 'Marker',
}));

const LONDON = {lat: 51.5, lng: -0.12, latSpan: 0.01, lngSpan: 0.02};
const PARIS = {lat: 48.85, lng: 2.35, latSpan: 0.03, lngSpan: 0.04};
const NATIVE_PARIS = {
  latitude: 48.85,
  longitude: 2.35,
  latitudeDelta: 0.03,
  longitudeDelta: 0.04,
};
const MARKER = {
  id: 'bar',
  coordinates: {lat: 51.51, lng: -0.13},
  label: 'Bar',
  content: null,
};

const animateToRegion = jest.fn();
const getMap = () => screen.UNSAFE_getByType('NativeMapView');
const getMarker = () => screen.UNSAFE_getByType('Marker');

function renderMap(props) {
  render(<MapView camera={LONDON} markers={[MARKER]} {...props} />, {
    createNodeMock: () => ({animateToRegion}),
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  animateToRegion.mockClear();
});

it('starts at the camera without an animation', () => {
  renderMap({camera: PARIS});
  fireEvent(getMap(), 'mapReady');
  expect(getMap()).toHaveProp('initialRegion', NATIVE_PARIS);
  expect(animateToRegion).not.toHaveBeenCalled();
});

it('defers a new camera until the map is ready', () => {
  renderMap();
  screen.rerender(<MapView camera={PARIS} markers={[]} />);
  expect(animateToRegion).not.toHaveBeenCalled();
  fireEvent(getMap(), 'mapReady');
  expect(animateToRegion.mock.calls).toEqual([[NATIVE_PARIS, 350]]);
});

it('reports the region when a movement ends', () => {
  const onRegionChange = jest.fn();
  renderMap({onRegionChange});
  fireEvent(getMap(), 'regionChangeComplete', NATIVE_PARIS);
  expect(onRegionChange).toHaveBeenCalledWith(PARIS);
});

it('reports a marker press', () => {
  const onPress = jest.fn();
  renderMap({markers: [{...MARKER, onPress}]});
  fireEvent.press(getMarker());
  expect(onPress).toHaveBeenCalledTimes(1);
});

it("stops tracking a marker's view after it is drawn", () => {
  renderMap();
  expect(getMarker()).toHaveProp(
    'tracksViewChanges',
    Platform.select({ios: false, android: true}),
  );
  act(() => jest.advanceTimersByTime(500));
  expect(getMarker()).toHaveProp('tracksViewChanges', false);
});

it('ignores gestures when it is static', () => {
  renderMap({isStatic: true});
  expect(screen.root).toHaveProp('pointerEvents', 'none');
});
