import type {ReactNode} from 'react';
import {Circle, Path} from 'react-native-svg';
import type {SceneProps} from './SceneProps';

export function HillsScene({palette}: SceneProps): ReactNode {
  return (
    <>
      <Circle cx="250" cy="220" r="150" fill={palette.accent} opacity={0.1} />
      <Circle cx="250" cy="220" r="114" fill={palette.accent} opacity={0.2} />
      <Circle cx="250" cy="220" r="80" fill={palette.highlight} />
      <Path
        d="M40 70h.1M120 40h.1M36 190h.1M190 66h.1M330 44h.1M372 110h.1M104 186h.1"
        stroke={palette.highlight}
        strokeWidth="3"
        strokeLinecap="round"
        opacity={0.7}
      />
      <Path
        d="M84 106Q84 126 104 126Q84 126 84 146Q84 126 64 126Q84 126 84 106Z"
        fill={palette.highlight}
      />
      <Path d="M0 250Q80 204 190 256T400 244V400H0Z" fill={palette.accent} />
      <Path d="M0 300Q110 310 210 280T400 290V400H0Z" fill={palette.top} />
      <Path d="M0 316Q90 290 200 334T400 330V400H0Z" fill={palette.shadow} />
    </>
  );
}
