import {scaleBand, scaleLinear} from 'd3-scale';
import {useId, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';
import {PALETTES} from '../../theme/palettes';
import {radii, spacing} from '../../theme/tokens';
import {Row, Text} from '../shared';

export interface Bar {
  label: string;
  value: number;
  valueLabel: string;
}

const CHART_HEIGHT = 184;
const VALUE_LABEL_HEIGHT = 22;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_WIDTH = 64;

export function BarChart({
  title,
  bars,
}: {
  title: string;
  bars: Bar[];
}): ReactNode {
  const {colors} = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));
  const slotScale = scaleBand(bars.keys(), [0, width]);
  const heightScale = scaleLinear(
    [0, maxValue],
    [MIN_BAR_HEIGHT, CHART_HEIGHT - VALUE_LABEL_HEIGHT],
  );
  const slotWidth = slotScale.bandwidth();
  const barWidth = Math.min(slotWidth * 0.84, MAX_BAR_WIDTH);
  const slots = bars.map((bar, index) => ({
    ...bar,
    index,
    left: slotScale(index) ?? 0,
    height: heightScale(bar.value),
    isHighest: bar.value === maxValue,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${bars.map(bar => `${bar.label}: ${bar.valueLabel}`).join(', ')}`}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width="100%" height={CHART_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={PALETTES.jade.accent} />
            <Stop offset="0.7" stopColor={colors.accent} />
          </LinearGradient>
        </Defs>
        {slots.map(({index, left, height, isHighest}) => (
          <Rect
            key={index}
            x={left + (slotWidth - barWidth) / 2}
            y={CHART_HEIGHT - height}
            width={barWidth}
            height={height}
            rx={Math.min(radii.md, height / 2)}
            fill={isHighest ? `url(#${gradientId})` : colors.accent}
            opacity={isHighest ? 1 : 0.5}
          />
        ))}
      </Svg>
      <View style={styles.valueLabels}>
        {slots.map(({index, left, height, isHighest, valueLabel}) => (
          <Text
            key={index}
            variant="micro"
            align="center"
            maxFontSizeMultiplier={1}
            color={isHighest ? 'accentText' : 'muted'}
            style={[
              styles.valueLabel,
              {left, width: slotWidth, bottom: height + spacing.xs},
            ]}>
            {valueLabel}
          </Text>
        ))}
      </View>
      <Row align="flex-start" style={styles.axis}>
        {slots.map(({index, label, isHighest}) => (
          <Text
            key={index}
            grow
            variant="micro"
            align="center"
            maxFontSizeMultiplier={1}
            color={isHighest ? 'text' : 'muted'}>
            {label}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  valueLabels: {position: 'absolute', width: '100%', height: CHART_HEIGHT},
  valueLabel: {position: 'absolute'},
  axis: {marginTop: spacing.sm},
});
