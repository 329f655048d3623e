import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../context/ThemeContext';

/** `progress` runs from 0 to 1. The bar keeps its space but disappears at 1. */
export function ProgressBar({progress}: {progress: number}): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  return (
    <View style={styles.track}>
      {progress < 1 && (
        <View
          role="progressbar"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={[styles.bar, {width: `${percentage}%`}]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {alignSelf: 'stretch', height: 3},
  bar: {flex: 1, minWidth: 12, backgroundColor: colors.accent},
}));
