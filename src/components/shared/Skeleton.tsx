import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View, type DimensionValue} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {radii, spacing, type Radius} from '../../theme/tokens';
import {Column, Row} from './Layout';

const PULSE_DURATION_MS = 800;

/** Pulses its placeholder blocks and announces that content is loading. */
export function Skeleton({children}: PropsWithChildren): ReactNode {
  const {t} = useTranslation();
  const [opacity] = useState(() => new Animated.Value(0.8));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) {
      return;
    }
    const steps = [0.4, 0.8].map(toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        useNativeDriver: true,
      }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, {opacity}]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width,
  height,
  radius = 'sm',
}: {
  width?: DimensionValue;
  height: number;
  radius?: Radius;
}): ReactNode {
  const {colors} = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radii[radius],
        backgroundColor: colors.border,
      }}
    />
  );
}

interface ListSkeletonProps {
  /** Height of a card above the rows. */
  cardHeight?: number;
  rowCount?: number;
  thumbnailSize?: number;
}

export function ListSkeleton({
  cardHeight,
  rowCount = 5,
  thumbnailSize = 56,
}: ListSkeletonProps): ReactNode {
  return (
    <Skeleton>
      {cardHeight !== undefined && (
        <SkeletonBlock height={cardHeight} radius="xl" />
      )}
      {Array.from({length: rowCount}, (_, index) => (
        <Row key={index} gap="md">
          <SkeletonBlock
            width={thumbnailSize}
            height={thumbnailSize}
            radius="md"
          />
          <Column grow gap="sm">
            <SkeletonBlock
              width={index % 2 === 0 ? '75%' : '90%'}
              height={16}
            />
            <SkeletonBlock
              width={index % 2 === 0 ? '55%' : '40%'}
              height={12}
            />
          </Column>
          <SkeletonBlock width={36} height={16} />
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flexShrink: 1,
    overflow: 'hidden',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
