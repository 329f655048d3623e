import type {ReactNode} from 'react';
import {StyleSheet, View, type FlexStyle, type ViewProps} from 'react-native';
import {spacing, type Spacing} from '../../theme/tokens';

export interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  /** Adds the screen's horizontal margin. */
  hasGutter?: boolean;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Column({
  gap = 'none',
  padding,
  hasGutter,
  align,
  justify,
  grow,
  style,
  ...props
}: StackProps): ReactNode {
  const layout = {
    gap: spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return (
    <View
      {...props}
      style={[
        layout,
        hasGutter && styles.gutter,
        grow && styles.growing,
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: StackProps & {wrap?: boolean}): ReactNode {
  return (
    <Column
      {...props}
      align={align}
      style={[styles.row, wrap && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
  growing: {flex: 1},
  gutter: {marginHorizontal: spacing.lg},
});
