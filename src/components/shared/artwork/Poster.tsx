import {CITY_IDS, type CityId} from '@nightjar/domain';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import Svg from 'react-native-svg';
import {
  getPalette,
  getVariant,
  PALETTE_COUNT,
  type Palette,
} from '../../../theme/palettes';
import {radii, type Radius} from '../../../theme/tokens';
import {ComedyScene} from './scenes/ComedyScene';
import {ConcertScene} from './scenes/ConcertScene';
import {FireworksScene} from './scenes/FireworksScene';
import {HillsScene} from './scenes/HillsScene';
import {MirrorballScene} from './scenes/MirrorballScene';
import {MuseumScene} from './scenes/MuseumScene';
import {RiverScene} from './scenes/RiverScene';
import {ShowScene} from './scenes/ShowScene';
import {SkylineScene} from './scenes/SkylineScene';
import {TheatreScene} from './scenes/TheatreScene';
import {TourScene} from './scenes/TourScene';
import {Sky} from './Sky';

const SCENES = {
  river: RiverScene,
  hills: HillsScene,
  fireworks: FireworksScene,
  concert: ConcertScene,
  show: ShowScene,
  theatre: TheatreScene,
  comedy: ComedyScene,
  tour: TourScene,
  museum: MuseumScene,
  other: MirrorballScene,
};

/** A landscape, an event category, or a city for its skyline. */
export type SceneName = keyof typeof SCENES | CityId;

export interface PosterFrame {
  width?: DimensionValue;
  height: number;
  radius?: Radius;
}

function isCityId(scene: SceneName): scene is CityId {
  return CITY_IDS.some(cityId => cityId === scene);
}

export const Poster = memo(
  ({
    scene,
    palette,
    width = '100%',
    height,
    radius,
  }: PosterFrame & {scene: SceneName; palette: Palette}): ReactNode => {
    return (
      <View
        aria-hidden
        style={[
          styles.frame,
          {width, height, borderRadius: radius && radii[radius]},
        ]}>
        {isCityId(scene) ? (
          <SkylineCanvas cityId={scene} palette={palette} />
        ) : (
          <SceneCanvas scene={scene} palette={palette} />
        )}
      </View>
    );
  },
);

export function NightPoster({
  night,
  ...frame
}: PosterFrame & {night: {id: string; city: CityId}}): ReactNode {
  const scenes = [
    night.city,
    'river',
    'hills',
    'fireworks',
    night.city,
    night.city,
  ] as const;
  const sceneIndex =
    Math.floor(getVariant(night.id) / PALETTE_COUNT) % scenes.length;
  return (
    <Poster
      {...frame}
      scene={scenes[sceneIndex] ?? night.city}
      palette={getPalette(night.id)}
    />
  );
}

function SceneCanvas({
  scene,
  palette,
}: {
  scene: keyof typeof SCENES;
  palette: Palette;
}): ReactNode {
  const Scene = SCENES[scene];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 400 400"
      preserveAspectRatio="xMidYMid slice">
      <Sky
        stops={[
          [0, palette.top],
          [1, palette.bottom],
        ]}
      />
      <Scene palette={palette} />
    </Svg>
  );
}

/** Anchored at the street, so a wide frame crops the sky and keeps the landmarks. */
function SkylineCanvas({
  cityId,
  palette,
}: {
  cityId: CityId;
  palette: Palette;
}): ReactNode {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 400 312"
      preserveAspectRatio="xMidYMax slice">
      <Sky
        stops={[
          [0, palette.shadow],
          [0.3, palette.top],
          [0.68, palette.bottom],
          [0.92, palette.accent],
        ]}
      />
      <SkylineScene palette={palette} cityId={cityId} />
    </Svg>
  );
}

const styles = StyleSheet.create({frame: {overflow: 'hidden'}});
