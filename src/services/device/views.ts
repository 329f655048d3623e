import type {Coordinates} from '@nightjar/domain';
import type {ReactNode, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {MapRegion} from '../../utils/mapRegion';

/** A linear gradient from the bottom-left corner to the top-right corner. */
export interface GradientProps {
  colors: string[];
  locations: number[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** An inline control that opens the platform's picker. Values have no time zone. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  /** `value` in the user's language, for platforms without a control of their own. */
  displayValue: string;
  minimumDate?: string;
  onChange: (value: string) => void;
}

export interface MapMarker {
  /** Changes whenever `content` looks different, because native maps draw a marker once. */
  id: string;
  coordinates: Coordinates;
  label: string;
  /** Centred on `coordinates`. */
  content: ReactNode;
  onPress?: () => void;
}

/** The map fills its parent and follows the app's theme. */
export interface MapViewProps {
  /** The map moves there whenever it receives a new object. */
  camera: MapRegion;
  markers: MapMarker[];
  showsUserLocation?: boolean;
  /** A preview that ignores gestures. */
  isStatic?: boolean;
  /** Called when a movement ends. */
  onRegionChange?: (region: MapRegion) => void;
}

export interface WebPageState {
  url: string;
  canGoBack: boolean;
}

export interface WebViewHandle {
  goBack(): void;
}

/** The view fills its parent. */
export interface WebViewProps {
  url: string;
  /** Decides each navigation. A refused address is never handed to another app. */
  isUrlAllowed: (url: string) => boolean;
  onPageChange: (page: WebPageState) => void;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
  onError: () => void;
  ref?: Ref<WebViewHandle>;
}

/** An inline keyboard that fills its parent. */
export interface EmojiKeyboardProps {
  onSelect: (emoji: string) => void;
}
