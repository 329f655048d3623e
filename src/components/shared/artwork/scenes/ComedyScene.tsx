import type {ReactNode} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import type {SceneProps} from './SceneProps';

export function ComedyScene({palette}: SceneProps): ReactNode {
  return (
    <>
      <Path
        d="M200 200L150 0H250ZM200 200L400 150V250ZM200 200L250 400H150ZM200 200L0 250V150ZM200 200L330 0H400V70ZM200 200L400 330V400H330ZM200 200L70 400H0V330ZM200 200L0 70V0H70Z"
        fill={palette.highlight}
        opacity={0.14}
      />
      <Circle cx="180" cy="208" r="122" fill={palette.accent} />
      <Path
        d="M156 290V400M98 204V222A58 64 0 0 0 214 222V204"
        fill="none"
        stroke={palette.shadow}
        strokeWidth="12"
        strokeLinecap="round"
      />
      <G transform="rotate(-12 156 208)">
        <Rect
          x="114"
          y="116"
          width="84"
          height="146"
          rx="42"
          fill={palette.shadow}
        />
        <Path
          d="M128 156H146M166 156H184M128 176H146M166 176H184M128 196H146M166 196H184"
          stroke={palette.highlight}
          strokeWidth="8"
          strokeLinecap="round"
        />
        <Path d="M114 218H198" stroke={palette.bottom} strokeWidth="9" />
      </G>
      <G transform="rotate(10 284 138)">
        <Path
          d="M246 90H322A30 30 0 0 1 352 120V150A30 30 0 0 1 322 180H274L240 208L246 180A30 30 0 0 1 216 150V120A30 30 0 0 1 246 90Z"
          fill={palette.highlight}
        />
        <Path
          d="M241 116V154M241 135H264M264 116V154M281 154L295 116L309 154M286 144H304M327 116V138M327 154v.1"
          fill="none"
          stroke={palette.top}
          strokeWidth="10"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
      <Path
        d="M58 70Q58 92 80 92Q58 92 58 114Q58 92 36 92Q58 92 58 70Z"
        fill={palette.highlight}
      />
      <Path
        d="M336 284Q336 304 356 304Q336 304 336 324Q336 304 316 304Q336 304 336 284Z"
        fill={palette.highlight}
      />
    </>
  );
}
