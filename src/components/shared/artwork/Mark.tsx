import type {ReactNode} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../../../context/ThemeContext';
import {PALETTES} from '../../../theme/palettes';

/** Nightjar's bird, whose wing is a crescent moon. */
export function Mark({size}: {size: number}): ReactNode {
  const {colors, scheme} = useTheme();
  const {highlight} = PALETTES.jade;
  return (
    <Svg width={size} height={size} viewBox="40 40 432 432">
      <Path
        d="M458 272Q448 254 428 249C416 226 392 216 364 216C334 216 316 230 300 250C262 298 170 330 50 366L108 382L84 424L222 384C334 406 412 358 428 280Z"
        fill={colors.accent}
      />
      <Path
        d="M232 80A134 134 0 1 0 326 304A152 152 0 0 1 232 80Z"
        fill={scheme === 'dark' ? highlight : colors.onAccent}
      />
      <Circle cx="380" cy="262" r="19" fill={colors.onAccent} />
      <Circle cx="387" cy="256" r="5" fill={highlight} />
    </Svg>
  );
}
