import {useEffect, useRef, useState, type ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import NativeMapView, {Marker, type Region} from 'react-native-maps';
import {useTheme} from '../../context/ThemeContext';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import type {MapRegion} from '../../utils/mapRegion';
import type {MapMarker, MapViewProps} from '../device/views';
import {GOOGLE_MAP_STYLES} from './googleMapStyles';

const CAMERA_ANIMATION_MS = 350;
const MARKER_TRACKING_MS = 500;
const CENTRE_ANCHOR = {x: 0.5, y: 0.5};

/** Apple Maps on iOS and Google Maps on Android. */
export function MapView({
  camera,
  markers,
  showsUserLocation = false,
  isStatic = false,
  onRegionChange,
}: MapViewProps): ReactNode {
  const {scheme} = useTheme();
  const durationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const map = useRef<NativeMapView>(null);
  const appliedCamera = useRef(camera);
  const [initialRegion] = useState(() => convertToNativeRegion(camera));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && camera !== appliedCamera.current) {
      appliedCamera.current = camera;
      map.current?.animateToRegion(convertToNativeRegion(camera), durationMs);
    }
  }, [camera, durationMs, isReady]);

  return (
    <View
      style={StyleSheet.absoluteFill}
      pointerEvents={isStatic ? 'none' : 'auto'}>
      <NativeMapView
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        // Android reads `userInterfaceStyle` only at mount, so there `customMapStyle` follows the theme.
        userInterfaceStyle={Platform.OS === 'ios' ? scheme : 'light'}
        customMapStyle={GOOGLE_MAP_STYLES[scheme]}
        showsUserLocation={showsUserLocation}
        showsMyLocationButton={false}
        showsPointsOfInterests={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={region =>
          onRegionChange?.(convertFromNativeRegion(region))
        }>
        {markers.map(marker => (
          <ContentMarker key={marker.id} {...marker} />
        ))}
      </NativeMapView>
    </View>
  );
}

/** While `tracksViewChanges` is true, Google Maps rasterizes the content continuously. */
function ContentMarker({
  coordinates,
  label,
  content,
  onPress,
}: MapMarker): ReactNode {
  const [tracksViewChanges, setTracksViewChanges] = useState(
    Platform.OS === 'android',
  );

  useEffect(() => {
    const timer = setTimeout(
      () => setTracksViewChanges(false),
      MARKER_TRACKING_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{latitude: coordinates.lat, longitude: coordinates.lng}}
      anchor={CENTRE_ANCHOR}
      tracksViewChanges={tracksViewChanges}
      accessibilityLabel={label}
      onPress={() => onPress?.()}>
      <View
        collapsable={false}
        accessible
        role={onPress ? 'button' : 'img'}
        accessibilityLabel={label}>
        {content}
      </View>
    </Marker>
  );
}

function convertToNativeRegion(region: MapRegion): Region {
  return {
    latitude: region.lat,
    longitude: region.lng,
    latitudeDelta: region.latSpan,
    longitudeDelta: region.lngSpan,
  };
}

function convertFromNativeRegion(region: Region): MapRegion {
  return {
    lat: region.latitude,
    lng: region.longitude,
    latSpan: region.latitudeDelta,
    lngSpan: region.longitudeDelta,
  };
}
