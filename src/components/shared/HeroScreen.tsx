import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Palette} from '../../theme/palettes';
import {spacing} from '../../theme/tokens';
import {BackButton, HeaderRow} from './Header';
import {Screen} from './Screen';
import {Text} from './Text';

interface HeroScreenProps extends PropsWithChildren {
  title: string;
  palette: Palette;
  actions?: ReactNode;
  footer: ReactNode;
}

/** A screen that starts with artwork. A title bar fades in as the artwork scrolls away. */
export function HeroScreen({
  title,
  palette,
  actions,
  footer,
  children,
}: HeroScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [scrollY] = useState(() => new Animated.Value(0));
  const barOpacity = scrollY.interpolate({
    inputRange: [40, 100],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  const titleOpacity = scrollY.interpolate({
    inputRange: [120, 160],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  return (
    <Screen backdrop="artwork">
      <View style={[styles.bar, {paddingTop: insets.top}]}>
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            {opacity: barOpacity, backgroundColor: palette.shadow},
          ]}
        />
        <HeaderRow>
          <BackButton tone="scrim" />
          <Animated.View
            aria-hidden
            style={[styles.title, {opacity: titleOpacity}]}>
            <Text variant="headline" color="onPoster" numberOfLines={1}>
              {title}
            </Text>
          </Animated.View>
          {actions}
        </HeaderRow>
      </View>
      <Animated.ScrollView
        bounces={false}
        scrollEventThrottle={16}
        onScroll={Animated.event(
          [{nativeEvent: {contentOffset: {y: scrollY}}}],
          {useNativeDriver: true},
        )}
        contentContainerStyle={styles.content}>
        {children}
      </Animated.ScrollView>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0},
  title: {flex: 1},
  content: {paddingBottom: spacing.xl},
});
