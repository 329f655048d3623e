import type {MapStyleElement} from 'react-native-maps';
import {COLORS, type ColorScheme} from '../../theme/colors';

const {background, surface, border, muted} = COLORS.dark;
const DARK_PARK_COLOR = '#17261D';
const DARK_WATER_COLOR = '#101C28';

/** Google's own venue labels would compete with the app's markers. */
const HIDDEN_VENUE_LABELS: MapStyleElement = {
  featureType: 'poi',
  elementType: 'labels',
  stylers: [{visibility: 'off'}],
};

function buildFill(featureType: string, color: string): MapStyleElement {
  return {featureType, elementType: 'geometry', stylers: [{color}]};
}

export const GOOGLE_MAP_STYLES: Record<ColorScheme, MapStyleElement[]> = {
  light: [HIDDEN_VENUE_LABELS],
  dark: [
    buildFill('all', surface),
    buildFill('road', border),
    buildFill('poi.park', DARK_PARK_COLOR),
    buildFill('water', DARK_WATER_COLOR),
    {elementType: 'labels.text.fill', stylers: [{color: muted}]},
    {elementType: 'labels.text.stroke', stylers: [{color: background}]},
    HIDDEN_VENUE_LABELS,
  ],
};
