import {memo, type ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';
import {TONES, type ColorName, type Tone} from '../../theme/colors';
import {radii} from '../../theme/tokens';
import {ICONS, type IconName} from './icons';
import {Column} from './Layout';

/** Font Awesome paths can reach this far above and below their nominal box. */
const VERTICAL_OVERFLOW = 32;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(
  ({name, size = 16, color = 'text'}: IconProps): ReactNode => {
    const {colors} = useTheme();
    const [width, height, , , pathData] = ICONS[name].icon;
    const viewBox = [
      0,
      -VERTICAL_OVERFLOW,
      width,
      height + 2 * VERTICAL_OVERFLOW,
    ];
    return (
      <Column aria-hidden>
        <Svg width={size} height={size} viewBox={viewBox.join(' ')}>
          <Path d={String(pathData)} fill={colors[color]} />
        </Svg>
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
