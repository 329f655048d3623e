import type {ReactNode} from 'react';
import {Circle, Path} from 'react-native-svg';
import type {SceneProps} from './SceneProps';

export function ConcertScene({palette}: SceneProps): ReactNode {
  return (
    <>
      <Circle cx="200" cy="190" r="186" fill={palette.bottom} opacity={0.4} />
      <Circle cx="200" cy="190" r="152" fill={palette.bottom} opacity={0.85} />
      <Circle cx="200" cy="190" r="120" fill={palette.shadow} />
      <Path
        d="M200 190L260 86A120 120 0 0 1 304 130ZM200 190L140 294A120 120 0 0 1 96 250Z"
        fill={palette.highlight}
        opacity={0.2}
      />
      <Circle
        cx="200"
        cy="190"
        r="104"
        fill="none"
        stroke={palette.bottom}
        strokeWidth="2"
        opacity={0.6}
      />
      <Circle
        cx="200"
        cy="190"
        r="86"
        fill="none"
        stroke={palette.bottom}
        strokeWidth="2"
        opacity={0.6}
      />
      <Circle
        cx="200"
        cy="190"
        r="68"
        fill="none"
        stroke={palette.bottom}
        strokeWidth="2"
        opacity={0.6}
      />
      <Circle cx="200" cy="190" r="46" fill={palette.accent} />
      <Circle cx="200" cy="190" r="8" fill={palette.shadow} />
      <Path
        d="M20 420V236M100 420V280M180 420V336M260 420V310M340 420V206"
        stroke={palette.highlight}
        strokeWidth="30"
        strokeLinecap="round"
      />
      <Path
        d="M60 420V190M140 420V302M220 420V322M300 420V264M380 420V250"
        stroke={palette.accent}
        strokeWidth="30"
        strokeLinecap="round"
      />
    </>
  );
}
