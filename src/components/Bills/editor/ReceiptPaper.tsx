import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line, Path} from 'react-native-svg';
import {ColorSchemeContext} from '../../../context/ThemeContext';
import {COLORS} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/tokens';

const TOOTH_COUNT = 22;
const TORN_EDGE_PATH = `M0 0${'l1 1l1-1'.repeat(TOOTH_COUNT)}Z`;

/** White in both themes, like the paper that it copies. */
export function ReceiptPaper({children}: PropsWithChildren): ReactNode {
  return (
    <ColorSchemeContext value="light">
      <View>
        <View style={styles.paper}>{children}</View>
        <Svg
          width="100%"
          height={spacing.sm}
          viewBox={`0 0 ${TOOTH_COUNT * 2} 1`}
          preserveAspectRatio="none">
          <Path d={TORN_EDGE_PATH} fill={COLORS.light.surface} />
        </Svg>
      </View>
    </ColorSchemeContext>
  );
}

export function DashedRule(): ReactNode {
  return (
    <Svg width="100%" height={spacing.sm}>
      <Line
        x1="0"
        y1="4"
        x2="100%"
        y2="4"
        stroke={COLORS.light.border}
        strokeWidth={2}
        strokeDasharray="6 4"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  paper: {
    gap: spacing.xs,
    padding: spacing.md,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: COLORS.light.surface,
  },
});
