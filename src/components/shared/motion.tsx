import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {Animated} from 'react-native';
import {useReducedMotion} from '../../hooks/useReducedMotion';

/** Springs its content whenever `value` changes. */
export function SpringOnChange({
  value,
  children,
}: PropsWithChildren<{value: unknown}>): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  const previousValue = useRef(value);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (value !== previousValue.current && !isMotionReduced) {
      scale.setValue(0.75);
      Animated.spring(scale, {
        toValue: 1,
        speed: 24,
        bounciness: 14,
        useNativeDriver: true,
      }).start();
    }
    previousValue.current = value;
  }, [value, isMotionReduced, scale]);

  return (
    <Animated.View style={{transform: [{scale}]}}>{children}</Animated.View>
  );
}

/** Fades and lifts its content into view when it mounts. */
export function FadeIn({
  delayMs = 0,
  children,
}: PropsWithChildren<{delayMs?: number}>): ReactNode {
  const [progress] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(1);
      return;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: 280,
      delay: delayMs,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [delayMs, isMotionReduced, progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [12, 0],
  });
  return (
    <Animated.View style={{opacity: progress, transform: [{translateY}]}}>
      {children}
    </Animated.View>
  );
}
