import type {ReactNode} from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import type {ColorName} from '../../theme/colors';
import {MAX_FONT_SCALE, typography, type TextVariant} from '../../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Tabular digits, for amounts and times. The text also keeps its width in a row. */
  isNumeric?: boolean;
  /** Takes the free space of its row. */
  grow?: boolean;
}

/** Titles are already large, so they scale less than body text, as the system's own do. */
const TITLE_FONT_SCALE = 1.3;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isNumeric,
  grow,
  style,
  ...props
}: TextProps): ReactNode {
  const {colors} = useTheme();
  const isTitle = typography[variant].fontSize > typography.headline.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? TITLE_FONT_SCALE : MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        isNumeric ? styles.numeric : styles.shrinking,
        grow && styles.growing,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  numeric: {fontVariant: ['tabular-nums'], flexShrink: 0},
  shrinking: {flexShrink: 1, maxWidth: '100%'},
  growing: {flex: 1},
});
