import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../context/ThemeContext';
import {radii, spacing} from '../../theme/tokens';
import {Checkbox} from './Checkbox';
import {Touchable} from './Touchable';

interface SelectableTileProps extends PropsWithChildren {
  label: string;
  /** Omit it for a tile that acts as a button. */
  isSelected?: boolean;
  onPress: () => void;
}

/** Puts a ring and a tick on artwork that is one choice of several. */
export function SelectableTile({
  label,
  isSelected,
  onPress,
  children,
}: SelectableTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.tile}>
      {children}
      {isSelected && (
        <View style={styles.ring}>
          <Checkbox isChecked isRound />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {flexGrow: 1},
  ring: {
    position: 'absolute',
    top: -4,
    right: -4,
    bottom: -4,
    left: -4,
    alignItems: 'flex-start',
    padding: spacing.md,
    borderRadius: radii.lg + 4,
    borderWidth: 2,
    borderColor: colors.accent,
  },
}));
