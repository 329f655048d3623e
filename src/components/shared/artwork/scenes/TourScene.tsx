import type {ReactNode} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';
import type {SceneProps} from './SceneProps';

export function TourScene({palette}: SceneProps): ReactNode {
  return (
    <>
      <Circle
        cx="250"
        cy="162"
        r="120"
        fill={palette.highlight}
        opacity={0.1}
      />
      <Circle cx="250" cy="162" r="88" fill={palette.accent} />
      <Path
        d="M72 232V150H66V98H74L98 42L122 98H130V150H124V232Z"
        fill={palette.highlight}
      />
      <Circle cx="98" cy="124" r="18" fill={palette.top} />
      <Path
        d="M98 113V124L106 129"
        fill="none"
        stroke={palette.highlight}
        strokeWidth="4"
        strokeLinecap="round"
      />
      <Path
        d="M0 226H400V312H384A52 58 0 0 0 280 312H252A52 58 0 0 0 148 312H120A52 58 0 0 0 16 312H0Z"
        fill={palette.highlight}
      />
      <Path
        d="M0 238H400"
        stroke={palette.top}
        strokeWidth="5"
        strokeDasharray="5 9"
        opacity={0.5}
      />
      <Rect y="312" width="400" height="88" fill={palette.shadow} />
      <Path
        d="M170 334H318M196 356H292M224 378H264"
        stroke={palette.accent}
        strokeWidth="9"
        strokeLinecap="round"
      />
      <Path
        d="M70 334H126M84 356H112"
        stroke={palette.bottom}
        strokeWidth="9"
        strokeLinecap="round"
      />
    </>
  );
}
