import type {ReactNode} from 'react';
import {Circle, Ellipse, G, Path} from 'react-native-svg';
import type {SceneProps} from './SceneProps';

export function MirrorballScene({palette}: SceneProps): ReactNode {
  return (
    <>
      <Path
        d="M200 200L0 290V370ZM200 200L90 400H160ZM200 200L240 400H310ZM200 200L400 370V290ZM200 200L0 110V170ZM200 200L400 110V170Z"
        fill={palette.highlight}
        opacity={0.16}
      />
      <Path d="M200 0V96" stroke={palette.highlight} strokeWidth="5" />
      <Circle cx="200" cy="200" r="110" fill={palette.accent} />
      <Path
        d="M278 122A110 110 0 0 1 122 278A150 150 0 0 0 278 122Z"
        fill={palette.bottom}
        opacity={0.55}
      />
      <Path
        d="M200 124H171Q165 142 162 162H200ZM162 162H125Q120 180 120 200H160ZM200 200H240Q240 220 238 238H200ZM229 124H258Q269 141 275 162H238Z"
        fill={palette.highlight}
      />
      <G fill="none" stroke={palette.top} strokeWidth="4">
        <Ellipse cx="200" cy="200" rx="40" ry="110" />
        <Ellipse cx="200" cy="200" rx="80" ry="110" />
        <Path d="M200 90V310M120 124H280M97 162H303M90 200H310M97 238H303M120 276H280" />
      </G>
      <Path
        d="M296 78Q296 120 338 120Q296 120 296 162Q296 120 254 120Q296 120 296 78Z"
        fill={palette.highlight}
      />
      <Path
        d="M62 262Q62 286 86 286Q62 286 62 310Q62 286 38 286Q62 286 62 262Z"
        fill={palette.highlight}
      />
      <Path
        d="M70 63Q70 78 85 78Q70 78 70 93Q70 78 55 78Q70 78 70 63Z"
        fill={palette.accent}
      />
    </>
  );
}
