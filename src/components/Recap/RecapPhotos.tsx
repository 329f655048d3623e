import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useNightPhotos} from '../../hooks/useNightPhotos';
import type {Night} from '../../services/api/generated';
import {radii} from '../../theme/tokens';
import {Grid, Photo, Section, Touchable} from '../shared';

/** The viewer pages through the rest. */
const THUMBNAIL_COUNT = 9;

export function RecapPhotos({night}: {night: Night}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const urls = useNightPhotos(night);
  if (urls.length === 0) {
    return null;
  }
  return (
    <Section title={t('recap.photos')} detail={String(urls.length)}>
      <Grid columnCount={3}>
        {urls.slice(0, THUMBNAIL_COUNT).map((url, initialIndex) => (
          <Touchable
            key={url}
            aria-label={t('photos.photo')}
            onPress={() =>
              navigation.navigate('PhotoViewer', {urls, initialIndex})
            }>
            <Photo url={url} style={styles.thumbnail} />
          </Touchable>
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnail: {aspectRatio: 1, borderRadius: radii.md},
});
