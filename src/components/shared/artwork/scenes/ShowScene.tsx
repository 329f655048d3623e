import type {ReactNode} from 'react';
import {Ellipse, Path, Rect} from 'react-native-svg';
import type {SceneProps} from './SceneProps';

export function ShowScene({palette}: SceneProps): ReactNode {
  return (
    <>
      <Path
        d="M-10-10H36L330 340H120Z"
        fill={palette.highlight}
        opacity={0.2}
      />
      <Path d="M410-10H364L70 340H280Z" fill={palette.accent} opacity={0.34} />
      <Rect y="330" width="400" height="70" fill={palette.shadow} />
      <Ellipse cx="200" cy="336" rx="132" ry="24" fill={palette.accent} />
      <Path
        d="M200 84L231 161L314 167L250 220L271 301L200 257L129 301L150 220L86 167L169 161Z"
        fill={palette.highlight}
      />
      <Path
        d="M200 204V84L231 161ZM200 204L314 167L250 220ZM200 204L271 301L200 257ZM200 204L129 301L150 220ZM200 204L86 167L169 161Z"
        fill={palette.accent}
      />
      <Ellipse
        cx="200"
        cy="336"
        rx="60"
        ry="8"
        fill={palette.shadow}
        opacity={0.35}
      />
      <Path
        d="M52 206Q52 226 72 226Q52 226 52 246Q52 226 32 226Q52 226 52 206Z"
        fill={palette.highlight}
      />
      <Path
        d="M350 231Q350 246 365 246Q350 246 350 261Q350 246 335 246Q350 246 350 231Z"
        fill={palette.highlight}
      />
      <Path
        d="M200 25Q200 38 213 38Q200 38 200 51Q200 38 187 38Q200 38 200 25Z"
        fill={palette.highlight}
      />
    </>
  );
}
