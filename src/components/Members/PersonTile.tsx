import type {PropsWithChildren, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {createThemedStyles} from '../../context/ThemeContext';
import type {Person} from '../../services/api/generated';
import {radii, spacing} from '../../theme/tokens';
import {Avatar, Column, Grid, Icon, Text, type IconName} from '../shared';

interface PersonTileProps extends PropsWithChildren {
  person: Person;
  label: string;
  badgeIcon?: IconName;
  isDimmed?: boolean;
  size?: number;
}

/** An avatar with a name under it, followed by `children`. */
export function PersonTile({
  person,
  label,
  badgeIcon,
  isDimmed,
  size = 48,
  children,
}: PersonTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center">
      <View style={styles.avatar}>
        <Avatar person={person} size={size} isDimmed={isDimmed} />
        {badgeIcon && (
          <View style={styles.badge}>
            <Icon name={badgeIcon} size={11} color="onAccent" />
          </View>
        )}
      </View>
      <Text
        variant="label"
        color={isDimmed ? 'muted' : 'text'}
        numberOfLines={1}>
        {label}
      </Text>
      {children}
    </Column>
  );
}

/** As many columns as fit the screen at the user's text size. */
export function PersonGrid({
  tileWidth = 66,
  children,
}: PropsWithChildren<{tileWidth?: number}>): ReactNode {
  const {width, fontScale} = useWindowDimensions();
  const columnCount = Math.max(
    2,
    Math.floor((width - 2 * spacing.lg) / (tileWidth * fontScale)),
  );
  return <Grid columnCount={columnCount}>{children}</Grid>;
}

const useStyles = createThemedStyles(colors => ({
  avatar: {marginBottom: spacing.xs},

  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
