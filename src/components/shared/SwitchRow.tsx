import type {ReactNode} from 'react';
import {Switch} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {ListRow, type ListRowProps} from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({isOn, onChange, ...row}: SwitchRowProps): ReactNode {
  const {colors} = useTheme();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={isOn}
          onValueChange={onChange}
          thumbColor={colors.onPoster}
          trackColor={{true: colors.accent, false: colors.muted}}
        />
      }
    />
  );
}
