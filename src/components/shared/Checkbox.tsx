import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../context/ThemeContext';
import {radii} from '../../theme/tokens';
import {Icon} from './Icon';
import {SpringOnChange} from './motion';

/** The mark only; its row is the control. */
export function Checkbox({
  isChecked,
  isRound,
}: {
  isChecked: boolean;
  isRound?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <SpringOnChange value={isChecked}>
      <View
        style={[
          styles.box,
          isChecked && styles.checked,
          isRound && styles.round,
        ]}>
        {isChecked && <Icon name="check" size={14} color="onAccent" />}
      </View>
    </SpringOnChange>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  checked: {borderColor: colors.accent, backgroundColor: colors.accent},
  round: {borderRadius: radii.pill},
}));
