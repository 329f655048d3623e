import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** Whether the system text size leaves too little room for side-by-side layouts. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
