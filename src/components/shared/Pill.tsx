import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createThemedStyles, useTheme} from '../../context/ThemeContext';
import {TONES, type Tone} from '../../theme/colors';
import {radii, sizes, spacing} from '../../theme/tokens';
import {Icon} from './Icon';
import type {IconName} from './icons';
import {Text} from './Text';

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function Pill({
  label,
  icon,
  tone = 'accent',
  isLarge,
}: PillProps): ReactNode {
  const {colors} = useTheme();
  const styles = useStyles();
  const {foreground, background} = TONES[tone];
  return (
    <View
      style={[
        styles.pill,
        isLarge && styles.large,
        {backgroundColor: colors[background]},
      ]}>
      {icon && <Icon name={icon} size={isLarge ? 14 : 12} color={foreground} />}
      <Text variant={isLarge ? 'label' : 'micro'} color={foreground}>
        {label}
      </Text>
    </View>
  );
}

export function LivePill(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles.live]}>
      <View style={styles.liveDot} />
      <Text variant="overline" color="onAccent">
        {t('nights.live')}
      </Text>
    </View>
  );
}

/** The clock mark of a queued change. */
export function PendingPill(): ReactNode {
  const {t} = useTranslation();
  return <Pill tone="warning" icon="clock" label={t('sync.pending')} />;
}

const MAX_BADGE_COUNT = 99;

/** Sits on the top-right corner of its parent. */
export function Badge({count}: {count: number}): ReactNode {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Text
        variant="micro"
        color="background"
        isNumeric
        maxFontSizeMultiplier={1}>
        {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    minHeight: sizes.pill,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.lg,
  },
  large: {minHeight: sizes.largePill, paddingHorizontal: spacing.md, gap: 6},
  live: {backgroundColor: colors.accent},
  liveDot: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.onAccent,
  },
  badge: {
    position: 'absolute',
    top: -4,
    right: 0,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
}));
