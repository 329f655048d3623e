import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {radii} from '../../theme/tokens';
import {Column, ListCard, ListRow, Photo} from '../shared';

export function ReceiptPhotoRow({url}: {url: string}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Column padding="lg">
      <ListCard>
        <ListRow
          leading={<Photo url={url} style={styles.thumbnail} />}
          title={t('scan.viewPhoto')}
          onPress={() => navigation.navigate('PhotoViewer', {urls: [url]})}
        />
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: {width: 40, height: 40, borderRadius: radii.sm},
});
