import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {PALETTES, type Palette} from '../../theme/palettes';
import {MOON_PATH} from '../shared/artwork/shapes';
import {Sky} from '../shared/artwork/Sky';

export function RideArtwork({palette}: {palette: Palette}): ReactNode {
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 356 116"
        preserveAspectRatio="xMidYMid slice">
        <Sky
          horizonY={116}
          stops={[
            [0, palette.top],
            [0.55, palette.bottom],
            [0.9, palette.accent],
          ]}
        />
        <Path
          transform="translate(180 34) scale(0.34)"
          d={MOON_PATH}
          fill={palette.highlight}
        />
        <Path
          d="M30 20h.1M104 30h.1M232 18h.1M336 24h.1M138 12h.1"
          stroke={palette.highlight}
          strokeWidth="3"
          strokeLinecap="round"
          opacity={0.7}
        />
        <Path
          d="M0 50H20V66H36V42H58V72H80V60H100V84Q190 66 250 80T356 66V116H0Z"
          fill={palette.top}
          opacity={0.5}
        />
        <Path
          d="M0 102H262V66L288 44L300 54V46H308V61L314 66V102H328V92A12 16 0 1 1 332 92V102H356V116H0ZM110 97V87Q110 82 116 82L122 71H148L156 82L168 85Q171 86 171 90V97Z"
          fill={palette.shadow}
        />
        <Path
          d="M123 97h.1M158 97h.1"
          stroke={palette.shadow}
          strokeWidth="13"
          strokeLinecap="round"
        />
        <Path
          d="M171 87L240 80V102H216L171 92Z"
          fill={palette.highlight}
          opacity={0.3}
        />
        <Path
          d="M125 75H134V82H121ZM137 75H146L151 82H137ZM131 67H139V70H131ZM272 72H283V84H272ZM292 78H304V102H292Z"
          fill={PALETTES.amber.accent}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({artwork: {aspectRatio: 356 / 116}});
