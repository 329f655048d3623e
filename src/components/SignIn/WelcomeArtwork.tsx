import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {G} from 'react-native-svg';
import {ColorSchemeContext, useTheme} from '../../context/ThemeContext';
import {PALETTES} from '../../theme/palettes';
import {Column, Mark, Text} from '../shared';
import {Buildings, Stars} from '../shared/artwork/scenes/SkylineScene';
import {Sky} from '../shared/artwork/Sky';

export function WelcomeArtwork(): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {scheme, colors} = useTheme();
  const palette =
    scheme === 'dark'
      ? {...PALETTES.ember, shadow: colors.background}
      : PALETTES.ember;
  return (
    <View style={[styles.artwork, {paddingTop: insets.top}]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 400 400"
          preserveAspectRatio="xMidYMax slice">
          <Sky
            horizonY={400}
            stops={[
              [0, PALETTES.violet.shadow],
              [0.5, palette.top],
              [0.82, palette.bottom],
              [0.96, palette.accent],
            ]}
          />
          <Stars palette={palette} />
          <G transform="translate(0 90)">
            <Buildings
              palette={{...palette, top: PALETTES.amber.top}}
              cityId="london"
            />
          </G>
        </Svg>
      </View>
      <ColorSchemeContext value="dark">
        <Column align="center">
          <Mark size={132} />
          <Text variant="display" color="onPoster">
            {t('common.appName')}
          </Text>
        </Column>
      </ColorSchemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {flexGrow: 1, justifyContent: 'center', paddingBottom: 96},
});
