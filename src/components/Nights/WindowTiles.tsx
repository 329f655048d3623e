import type {CityId, NightWindow} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useCity} from '../../context/AccountContext';
import {useNow} from '../../hooks/useNow';
import {useTimeFormat} from '../../hooks/useTimeFormat';
import {joinDetails} from '../../i18n/labels';
import {PALETTES, type Palette} from '../../theme/palettes';
import {
  getWindowStart,
  QUICK_WINDOWS,
  type QuickWindow,
} from '../../utils/getWindowStart';
import {GradientCard, Grid, SelectableTile, Text} from '../shared';
import {buildSparklePath, MOON_PATH} from '../shared/artwork/shapes';

/** Emblems are drawn around the origin, within a radius of 60. */
const ARTWORK: Record<QuickWindow, {palette: Palette; emblemPath: string}> = {
  now: {
    palette: PALETTES.crimson,
    emblemPath: 'M14-59L-41 9H-7L-18 59L41-14H5Z',
  },
  tonight: {palette: PALETTES.cobalt, emblemPath: MOON_PATH},
  tomorrow: {
    palette: PALETTES.lagoon,
    emblemPath:
      'M-50 2A50 50 0 0 1 50 2ZM-42 14H42V21H-42ZM-26 31H26V38H-26ZM-10 48H10V55H-10Z',
  },
  weekend: {
    palette: PALETTES.ember,
    emblemPath: buildSparklePath(-7, 7, 53) + buildSparklePath(38, -38, 22),
  },
};

interface WindowTilesProps {
  cityId: CityId;
  /** Omit it when a tile acts at once. */
  value?: NightWindow;
  onSelect: (window: QuickWindow) => void;
}

export function WindowTiles({
  cityId,
  value,
  onSelect,
}: WindowTilesProps): ReactNode {
  const {t} = useTranslation();
  const city = useCity(cityId);
  const now = useNow();
  const {formatShortDay, formatLabelledTime} = useTimeFormat(cityId);

  return (
    <Grid columnCount={2} gap="md">
      {QUICK_WINDOWS.map(window => {
        const {palette, emblemPath} = ARTWORK[window];
        const startsAt = getWindowStart(window, city, now);
        const name = t(`windows.${window}`);
        const time = joinDetails(
          window !== 'now' && formatShortDay(startsAt),
          formatLabelledTime(startsAt),
        );
        return (
          <SelectableTile
            key={window}
            label={`${name}, ${time}`}
            isSelected={value && window === value}
            onPress={() => onSelect(window)}>
            <GradientCard
              palette={palette}
              style={styles.tile}
              emblem={
                <Svg width={48} height={48} viewBox="-60 -60 120 120">
                  <Path d={emblemPath} fill={palette.highlight} />
                </Svg>
              }>
              <Text variant="headline" color="onPoster">
                {name}
              </Text>
              <Text variant="footnote" color="onPosterMuted">
                {time}
              </Text>
            </GradientCard>
          </SelectableTile>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, justifyContent: 'flex-end', paddingTop: 52},
});
