import {useState, type ReactNode, type Ref} from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {createThemedStyles, useTheme} from '../../context/ThemeContext';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
  type TextVariant,
} from '../../theme/tokens';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Column} from './Layout';
import {Text} from './Text';

export interface TextFieldProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  /** Also shows the label, inside the field. */
  hasVisibleLabel?: boolean;
  icon?: IconName;
  variant?: TextVariant;
  error?: string;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hasVisibleLabel,
  icon,
  variant = 'body',
  error,
  isInvalid = Boolean(error),
  leading,
  trailing,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const {colors, scheme} = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  // A line height would misalign the text of a single-line input on iOS.
  const {fontSize, fontWeight} = typography[variant];

  return (
    <Column gap="xs">
      <View
        style={[
          styles.box,
          boxStyle,
          isFocused && styles.focused,
          isInvalid && styles.invalid,
        ]}>
        {icon ? <Icon name={icon} color="muted" /> : leading}
        <Column grow>
          {hasVisibleLabel && (
            <Text
              aria-hidden
              variant="overline"
              color={isFocused ? 'accentText' : 'muted'}
              numberOfLines={1}
              style={styles.label}>
              {label}
            </Text>
          )}
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.muted}
            // Android fills a selection with this colour as given; iOS lightens it.
            selectionColor={
              Platform.OS === 'android' ? colors.textSelection : colors.accent
            }
            selectionHandleColor={colors.accent}
            cursorColor={colors.accent}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            {...inputProps}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, {fontSize, fontWeight}, style]}
          />
        </Column>
        {trailing}
      </View>
      <FieldError message={error} />
    </Column>
  );
}

export function FieldError({message}: {message?: string | null}): ReactNode {
  useAnnouncement(message ?? '', '');
  return message ? (
    <Text role="alert" variant="footnote" color="danger">
      {message}
    </Text>
  ) : null;
}

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: {borderColor: colors.accentText},
  invalid: {borderColor: colors.danger},
  label: {marginTop: spacing.sm, marginBottom: -6},
  input: {
    width: '100%',
    minHeight: sizes.touchTarget - 2,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
  },
}));
