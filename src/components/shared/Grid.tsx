import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type Spacing} from '../../theme/tokens';

/** Equal columns that wrap onto further rows. */
export function Grid({
  columnCount,
  gap = 'sm',
  children,
}: PropsWithChildren<{columnCount: number; gap?: Spacing}>): ReactNode {
  const inset = spacing[gap] / 2;
  return (
    <View style={[styles.grid, {margin: -inset}]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View
            key={child.key}
            style={{
              width: `${Math.floor(1000 / columnCount) / 10}%`,
              padding: inset,
            }}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
});
