import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {createThemedStyles, useTheme} from '../../context/ThemeContext';
import {TONES, type ColorName, type Tone} from '../../theme/colors';
import {radii, sizes, spacing} from '../../theme/tokens';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANT_TONES = {
  primary: 'solid',
  secondary: 'neutral',
  outline: 'plain',
  tinted: 'accent',
  danger: 'danger',
  poster: 'poster',
  inverse: 'inverse',
} as const satisfies Record<string, Tone>;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANT_TONES;
  size?: 'regular' | 'small';
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  accessibilityLabel = label,
  isLoading,
  isDisabled,
  grow,
}: ButtonProps): ReactNode {
  const {colors} = useTheme();
  const styles = useStyles();
  const {foreground, background} = TONES[VARIANT_TONES[variant]];
  const hasBorder = variant === 'secondary' || variant === 'outline';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        {backgroundColor: colors[background]},
        hasBorder && styles.bordered,
        grow && styles.growing,
        isDisabled && styles.disabled,
      ]}>
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && (
          <Icon
            name={icon}
            size={size === 'small' ? 16 : 18}
            color={foreground}
          />
        )
      )}
      <Text
        variant={size === 'small' ? 'strong' : 'headline'}
        color={foreground}
        align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** `label` is read by screen readers only. */
export function IconButton({
  icon,
  label,
  onPress,
  tone = 'neutral',
  isDisabled,
}: Required<Action> & {tone?: Tone; isDisabled?: boolean}): ReactNode {
  const {colors} = useTheme();
  const styles = useStyles();
  const {foreground, background} = TONES[tone];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.iconButton,
        {backgroundColor: colors[background]},
        tone === 'neutral' && styles.bordered,
        isDisabled && styles.disabled,
      ]}>
      <Icon name={icon} size={18} color={foreground} />
    </Touchable>
  );
}

interface TextButtonProps extends Action {
  color?: ColorName;
  variant?: 'label' | 'strong';
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'accentText',
  variant = 'label',
}: TextButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.textButton}>
      {icon && (
        <Icon name={icon} size={variant === 'label' ? 13 : 17} color={color} />
      )}
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  regular: {minHeight: sizes.control},
  small: {minHeight: sizes.touchTarget},
  bordered: {borderWidth: 1, borderColor: colors.border},
  growing: {flexGrow: 1, flexShrink: 1},
  disabled: {opacity: 0.4},
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  textButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
}));
