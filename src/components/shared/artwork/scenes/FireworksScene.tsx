import type {ReactNode} from 'react';
import {Circle, Path} from 'react-native-svg';
import type {SceneProps} from './SceneProps';

export function FireworksScene({palette}: SceneProps): ReactNode {
  return (
    <>
      <Circle
        cx="246"
        cy="172"
        r="82"
        fill="none"
        stroke={palette.accent}
        strokeWidth="56"
        strokeDasharray="7 21.62"
      />
      <Circle
        cx="246"
        cy="172"
        r="126"
        fill="none"
        stroke={palette.highlight}
        strokeWidth="8"
        strokeLinecap="round"
        strokeDasharray=".1 43.88"
        strokeDashoffset="-5"
      />
      <Path
        d="M246 136Q246 172 282 172Q246 172 246 208Q246 172 210 172Q246 172 246 136Z"
        fill={palette.highlight}
      />
      <Circle
        cx="78"
        cy="252"
        r="38"
        fill="none"
        stroke={palette.highlight}
        strokeWidth="30"
        strokeDasharray="4 15.9"
      />
      <Circle cx="78" cy="252" r="7" fill={palette.accent} />
      <Path
        transform="translate(70 104) scale(0.52)"
        d="M4-49.8A50 50 0 1 0 48 14A40 40 0 0 1 4-49.8Z"
        fill={palette.highlight}
      />
      <Path
        d="M28 40h.1M134 36h.1M376 44h.1M160 300h.1M372 290h.1M24 170h.1"
        stroke={palette.highlight}
        strokeWidth="3"
        strokeLinecap="round"
        opacity={0.7}
      />
      <Path
        d="M0 352L40 324L80 352V336H130V356L172 328L214 356V340H270V322H300V354L350 324L400 354V400H0Z"
        fill={palette.shadow}
      />
    </>
  );
}
