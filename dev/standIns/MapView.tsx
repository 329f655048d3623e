import type {Coordinates} from '@nightjar/domain';
import {
  useEffect,
  useEffectEvent,
  useState,
  type CSSProperties,
  type PointerEvent,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../src/context/ThemeContext';
import type {MapViewProps} from '../../src/services/device/views';
import {readDeviceSettings} from '../deviceSettings';

const GRID_COLORS = {
  dark: {ground: '#1A1E24', street: '#2A303A'},
  light: {ground: '#E9EDF1', street: '#FFFFFF'},
};

/** Markers at their true positions on a drawn street grid. Drag to move and scroll to zoom. */
export function MapView({
  camera,
  markers,
  showsUserLocation,
  onRegionChange,
}: MapViewProps): ReactNode {
  const {ground, street} = GRID_COLORS[useTheme().scheme];
  const [region, setRegion] = useState(camera);
  const [{width, height}, setSize] = useState({width: 1, height: 1});
  const pixelsPerLng = width / region.lngSpan;
  const pixelsPerLat = pixelsPerLng / Math.cos(region.lat * (Math.PI / 180));

  const reportRegion = useEffectEvent(() =>
    onRegionChange?.({...region, latSpan: height / pixelsPerLat}),
  );
  useEffect(() => setRegion(camera), [camera]);
  useEffect(() => reportRegion(), [region, height]);

  function getPosition({lat, lng}: Coordinates): CSSProperties {
    return {
      position: 'absolute',
      left: width / 2 + (lng - region.lng) * pixelsPerLng,
      top: height / 2 - (lat - region.lat) * pixelsPerLat,
      translate: '-50% -50%',
    };
  }

  function dragMap({buttons, movementX, movementY}: PointerEvent): void {
    if (buttons === 1) {
      setRegion(current => ({
        ...current,
        lat: current.lat + movementY / pixelsPerLat,
        lng: current.lng - movementX / pixelsPerLng,
      }));
    }
  }

  const drawStreets = (
    angle: number,
    thickness: number,
    interval: number,
  ): string =>
    `repeating-linear-gradient(${angle}deg, ${street} 0 ${thickness}px, transparent ${thickness + 1}px ${interval}px)`;
  return (
    <View
      style={{flex: 1, overflow: 'hidden'}}
      onLayout={event =>
        event.nativeEvent.layout.width > 0 && setSize(event.nativeEvent.layout)
      }>
      <div
        data-map-centre={`${region.lat.toFixed(3)},${region.lng.toFixed(3)}`}
        onPointerMove={dragMap}
        onWheel={({deltaY}) =>
          setRegion({
            ...region,
            lngSpan: Math.min(region.lngSpan * 2 ** (deltaY / 500), 2),
          })
        }
        style={{
          flex: 1,
          touchAction: 'none',
          background: [
            drawStreets(78, 4, 58),
            drawStreets(168, 4, 74),
            drawStreets(168, 12, 370),
            drawStreets(128, 10, 420),
            ground,
          ].join(),
        }}>
        {showsUserLocation && (
          <div
            style={{
              ...getPosition(readDeviceSettings().position),
              padding: 7,
              border: '3px solid white',
              borderRadius: 99,
              background: '#3D9BFF',
              boxShadow: '0 0 0 14px #3D9BFF33',
            }}
          />
        )}
        {markers.map(({id, coordinates, label, content, onPress}) => (
          <div
            key={id}
            role="button"
            aria-label={label}
            style={getPosition(coordinates)}
            onClick={onPress}>
            {content}
          </div>
        ))}
      </div>
    </View>
  );
}
