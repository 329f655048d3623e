import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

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
