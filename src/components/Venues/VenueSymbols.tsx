import type {VenueType} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../context/ThemeContext';
import {radii, sizes} from '../../theme/tokens';
import {Icon, IconTile, Text} from '../shared';
import {VENUE_STYLES} from './venueStyles';

/** A stop without a venue type, such as free text, gets a plain tile. */
export function VenueTile({type}: {type: VenueType | null}): ReactNode {
  const styles = useStyles();
  if (type === null) {
    return <IconTile name="locationDot" tone="accent" />;
  }
  const {icon, color} = VENUE_STYLES[type];
  return (
    <View style={[styles.centred, styles.tile, {backgroundColor: color}]}>
      <Icon name={icon} size={18} color="onAvatar" />
    </View>
  );
}

export function VenuePin({
  type,
  isSelected,
}: {
  type: VenueType | null;
  isSelected: boolean;
}): ReactNode {
  const styles = useStyles();
  const style = type && VENUE_STYLES[type];
  return (
    <View style={[styles.centred, styles.target]}>
      <View
        style={[
          styles.centred,
          styles.pin,
          {backgroundColor: style?.color},
          isSelected && styles.selectedPin,
        ]}>
        <Icon
          name={style?.icon ?? 'locationDot'}
          size={isSelected ? 22 : 16}
          color="onAvatar"
        />
      </View>
    </View>
  );
}

export function ClusterPin({count}: {count: number}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.centred, styles.target, styles.clusterHalo]}>
      <View style={[styles.centred, styles.cluster]}>
        <Text
          variant="label"
          color="background"
          isNumeric
          maxFontSizeMultiplier={1}>
          {count}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  centred: {alignItems: 'center', justifyContent: 'center'},
  tile: {width: 40, height: 40, borderRadius: radii.md},
  target: {minWidth: sizes.touchTarget, minHeight: sizes.touchTarget},
  pin: {
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.background,
  },
  selectedPin: {
    width: sizes.control,
    height: sizes.control,
    borderWidth: 3,
    backgroundColor: colors.accent,
  },
  clusterHalo: {borderRadius: radii.pill, backgroundColor: `${colors.text}33`},
  cluster: {
    width: 34,
    height: 34,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
