import type {ReactNode} from 'react';
import {Circle, Path, Rect} from 'react-native-svg';
import type {SceneProps} from './SceneProps';

export function MuseumScene({palette}: SceneProps): ReactNode {
  return (
    <>
      <Path
        d="M84 330V170A116 116 0 0 1 316 170V330Z"
        fill={palette.highlight}
      />
      <Path d="M118 330V176A95 104 0 0 1 308 172V330Z" fill={palette.shadow} />
      <Path
        d="M150 330V302H190V274H230V246H270V218H308V330Z"
        fill={palette.bottom}
      />
      <Path
        transform="translate(226 152) scale(0.76)"
        d="M4-49.8A50 50 0 1 0 48 14A40 40 0 0 1 4-49.8Z"
        fill={palette.highlight}
      />
      <Rect y="330" width="400" height="70" fill={palette.top} />
      <Path d="M84 330H316L400 400H130Z" fill={palette.shadow} opacity={0.55} />
      <Circle cx="92" cy="298" r="58" fill={palette.accent} />
      <Path
        d="M133 257A58 58 0 0 1 51 339A78 78 0 0 0 133 257Z"
        fill={palette.shadow}
        opacity={0.25}
      />
      <Path d="M352 268L390 364H314Z" fill={palette.highlight} />
      <Path d="M352 268L390 364H360Z" fill={palette.accent} />
    </>
  );
}
