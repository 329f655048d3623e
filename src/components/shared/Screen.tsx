import {useIsFocused} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StatusBar,
  View,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, useTheme} from '../../context/ThemeContext';
import {useIsKeyboardVisible} from '../../hooks/useKeyboard';
import {spacing} from '../../theme/tokens';

interface ScreenProps extends PropsWithChildren {
  /** What lies under the status bar. Artwork and maps extend to the top edge. */
  backdrop?: 'plain' | 'artwork' | 'map';
}

/** Android draws edge to edge and no longer resizes for the keyboard, so both platforms use padding. */
export function Screen({backdrop = 'plain', children}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isDarkBackdrop = useTheme().scheme === 'dark' || backdrop === 'artwork';
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, backdrop === 'plain' && {paddingTop: insets.top}]}>
      {isFocused && (
        <StatusBar
          barStyle={isDarkBackdrop ? 'light-content' : 'dark-content'}
        />
      )}
      {children}
    </KeyboardAvoidingView>
  );
}

export function ScrollBody(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={useStyles().scrollContent}
      {...props}
    />
  );
}

/** Holds the screen's main action, above the home indicator or the keyboard. */
export function Footer({
  isRaised,
  children,
}: PropsWithChildren<{isRaised?: boolean}>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The inset includes a gap above the home indicator, but none above Android's navigation bar.
  const bottomMargin =
    Platform.OS === 'android'
      ? insets.bottom + spacing.md
      : Math.max(insets.bottom, spacing.md);
  const paddingBottom = useIsKeyboardVisible() ? spacing.md : bottomMargin;
  return (
    <View style={[styles.footer, isRaised && styles.raised, {paddingBottom}]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  scrollContent: {flexGrow: 1, paddingBottom: spacing.xxl + spacing.lg},
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  raised: {backgroundColor: colors.surface},
}));
