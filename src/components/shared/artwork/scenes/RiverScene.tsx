import type {ReactNode} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';
import type {SceneProps} from './SceneProps';

export function RiverScene({palette}: SceneProps): ReactNode {
  return (
    <>
      <Circle
        cx="200"
        cy="176"
        r="128"
        fill={palette.highlight}
        opacity={0.07}
      />
      <Circle cx="200" cy="176" r="96" fill={palette.highlight} opacity={0.1} />
      <Path
        transform="translate(200 176) scale(1.32)"
        d="M4-49.8A50 50 0 1 0 48 14A40 40 0 0 1 4-49.8Z"
        fill={palette.accent}
      />
      <Path
        d="M84 90Q84 104 98 104Q84 104 84 118Q84 104 70 104Q84 104 84 90Z"
        fill={palette.highlight}
      />
      <Path
        d="M322 74Q322 84 332 84Q322 84 322 94Q322 84 312 84Q322 84 322 74Z"
        fill={palette.highlight}
      />
      <Path
        d="M40 70h.1M104 40h.1M52 190h.1M300 56h.1M356 130h.1M340 220h.1"
        stroke={palette.highlight}
        strokeWidth="3"
        strokeLinecap="round"
        opacity={0.7}
      />
      <Path
        d="M0 280V236Q60 226 130 280ZM400 280V222Q330 230 270 280Z"
        fill={palette.top}
      />
      <Rect y="280" width="400" height="120" fill={palette.shadow} />
      <Path
        d="M128 302H272M152 326H248M174 350H226M192 374H208"
        stroke={palette.accent}
        strokeWidth="9"
        strokeLinecap="round"
      />
      <Path
        d="M30 314H76M320 338H372M60 362H96"
        stroke={palette.bottom}
        strokeWidth="5"
        strokeLinecap="round"
        opacity={0.6}
      />
    </>
  );
}
