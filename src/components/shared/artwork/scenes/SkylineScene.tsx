import type {CityId} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {Circle, Path} from 'react-native-svg';
import {buildSparklePath, MOON_PATH} from '../shapes';
import {DISTANT_BUILDINGS_PATH, SKYLINES} from '../skylines';
import type {SceneProps} from './SceneProps';

interface SkylineProps extends SceneProps {
  cityId: CityId;
}

export function SkylineScene({palette, cityId}: SkylineProps): ReactNode {
  return (
    <>
      <Circle
        cx="196"
        cy="194"
        r="92"
        fill={palette.highlight}
        opacity={0.06}
      />
      <Circle cx="196" cy="194" r="62" fill={palette.highlight} opacity={0.1} />
      <Path
        transform="translate(196 194) scale(0.72)"
        d={MOON_PATH}
        fill={palette.highlight}
      />
      <Stars palette={palette} />
      <Buildings palette={palette} cityId={cityId} />
    </>
  );
}

export function Stars({palette}: SceneProps): ReactNode {
  return (
    <>
      <Path
        d="M34 60h.1M112 168h.1M150 44h.1M262 150h.1M236 30h.1M372 52h.1M26 216h.1M330 208h.1M310 76h.1"
        stroke={palette.highlight}
        strokeWidth="3"
        strokeLinecap="round"
        opacity={0.7}
      />
      <Path d={buildSparklePath(106, 200, 8)} fill={palette.highlight} />
    </>
  );
}

export function Buildings({palette, cityId}: SkylineProps): ReactNode {
  const {silhouette, framework, windows, lamps} = SKYLINES[cityId];
  return (
    <>
      <Path d={DISTANT_BUILDINGS_PATH} fill={palette.top} opacity={0.45} />
      <Path d={silhouette} fill={palette.shadow} />
      <Path d={framework} fill="none" stroke={palette.shadow} strokeWidth="3" />
      <Path d={windows} stroke={palette.accent} strokeWidth="5" />
      <Path
        d={lamps}
        stroke={palette.highlight}
        strokeWidth="6"
        strokeLinecap="round"
      />
    </>
  );
}
