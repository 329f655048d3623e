import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../../context/ThemeContext';
import {radii} from '../../theme/tokens';
import {ListRow, type ListRowProps} from './ListRow';
import {SpringOnChange} from './motion';
import {Touchable} from './Touchable';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which makes a larger target than the system's control. */
export function SwitchRow({isOn, onChange, ...row}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}>
      <ListRow
        {...row}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <SpringOnChange value={isOn}>
              <View style={styles.thumb} />
            </SpringOnChange>
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 50,
    alignItems: 'flex-start',
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  activeTrack: {alignItems: 'flex-end', backgroundColor: colors.accent},
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.onPoster,
  },
}));
