import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import type {Palette} from '../../theme/palettes';
import {radii, spacing} from '../../theme/tokens';

interface GradientCardProps extends PropsWithChildren {
  palette: Palette;
  /** Drawn in the halo at the top right. */
  emblem?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function GradientCard({
  palette,
  emblem,
  style,
  children,
}: GradientCardProps): ReactNode {
  const {Gradient} = useServices().views;
  return (
    <View style={[styles.card, {backgroundColor: palette.top}, style]}>
      <Gradient
        colors={[palette.top, palette.bottom]}
        locations={[0.35, 1]}
        style={styles.gradient}
      />
      <View
        style={[
          styles.halo,
          styles.outerHalo,
          {backgroundColor: `${palette.highlight}12`},
        ]}>
        <View
          style={[
            styles.halo,
            styles.innerHalo,
            {backgroundColor: `${palette.highlight}1A`},
          ]}>
          {emblem}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden', padding: spacing.md, borderRadius: radii.lg},
  gradient: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    opacity: 0.85,
  },
  halo: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  outerHalo: {
    position: 'absolute',
    top: -20,
    right: -20,
    width: 112,
    height: 112,
  },
  innerHalo: {width: 72, height: 72},
});
