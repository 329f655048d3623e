import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  de,
  en,
  fr,
  it,
  EmojiKeyboard as LibraryEmojiKeyboard,
} from 'rn-emoji-keyboard';
import {useTheme} from '../../context/ThemeContext';
import {typography} from '../../theme/tokens';
import type {EmojiKeyboardProps} from '../device/views';

/** The library has no Hungarian translation. */
const hu: typeof en = {
  recently_used: 'Legutóbbiak',
  smileys_emotion: 'Hangulatjelek és érzelmek',
  people_body: 'Emberek',
  animals_nature: 'Állatok és természet',
  food_drink: 'Étel és ital',
  travel_places: 'Utazás és helyek',
  activities: 'Tevékenységek',
  objects: 'Tárgyak',
  symbols: 'Szimbólumok',
  flags: 'Zászlók',
  search: 'Keresés',
};

const CATEGORY_NAMES: Record<string, typeof en> = {de, en, fr, hu, it};

export function EmojiKeyboard({onSelect}: EmojiKeyboardProps): ReactNode {
  const {colors} = useTheme();
  const {language} = useTranslation().i18n;
  const theme = useMemo(
    () => ({
      container: colors.surface,
      header: colors.muted,
      skinTonesContainer: colors.border,
      category: {
        icon: colors.muted,
        iconActive: colors.accentText,
        container: colors.surface,
        containerActive: colors.accentTint,
      },
      search: {
        background: colors.input,
        text: colors.text,
        placeholder: colors.muted,
        icon: colors.muted,
      },
    }),
    [colors],
  );
  return (
    <LibraryEmojiKeyboard
      onEmojiSelected={({emoji}) => onSelect(emoji)}
      translation={CATEGORY_NAMES[language] ?? en}
      // The search keywords exist only in English.
      enableSearchBar={language === 'en'}
      categoryPosition="bottom"
      disableSafeArea
      theme={theme}
      styles={styles}
    />
  );
}

const styles = StyleSheet.create({
  container: {borderRadius: 0, shadowOpacity: 0, elevation: 0},
  header: typography.overline,
});
