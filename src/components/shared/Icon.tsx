import {FontAwesomeIcon} from '@fortawesome/react-native-fontawesome';
import {memo, type ReactNode} from 'react';
import {useTheme} from '../../context/ThemeContext';
import {TONES, type ColorName, type Tone} from '../../theme/colors';
import {radii} from '../../theme/tokens';
import {ICONS, type IconName} from './icons';
import {Column} from './Layout';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(
  ({name, size = 16, color = 'text'}: IconProps): ReactNode => {
    const {colors} = useTheme();
    return (
      <Column aria-hidden>
        <FontAwesomeIcon icon={ICONS[name]} size={size} color={colors[color]} />
      </Column>
    );
  },
);

export function IconTile({
  name,
  tone = 'neutral',
  size = 40,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const {colors} = useTheme();
  const {foreground, background} = TONES[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: radii.md,
        backgroundColor: colors[background],
      }}>
      <Icon name={name} size={18} color={foreground} />
    </Column>
  );
}
