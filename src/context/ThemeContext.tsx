import {
  createContext,
  useContext,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {COLORS, type Colors, type ColorScheme} from '../theme/colors';
import {usePreferences} from './PreferencesContext';

/** Provide it directly to fix the scheme of a subtree, such as the receipt. */
export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function ThemeProvider({children}: PropsWithChildren): ReactNode {
  const [{theme}] = usePreferences();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return (
    <ColorSchemeContext value={theme === 'system' ? systemScheme : theme}>
      {children}
    </ColorSchemeContext>
  );
}

export function useTheme(): {scheme: ColorScheme; colors: Colors} {
  const scheme = useContext(ColorSchemeContext);
  return {scheme, colors: COLORS[scheme]};
}

/** Builds a style sheet once per scheme and returns the hook that selects it. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
    light: StyleSheet.create(buildStyles(COLORS.light)),
  };
  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
