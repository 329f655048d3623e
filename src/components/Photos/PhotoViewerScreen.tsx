import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ColorSchemeContext} from '../../context/ThemeContext';
import type {ScreenProps} from '../../navigation/types';
import {Footer, Header, IconButton, Row, Screen, Text} from '../shared';
import {ZoomablePhoto} from './ZoomablePhoto';

export function PhotoViewerScreen({
  route,
}: ScreenProps<'PhotoViewer'>): ReactNode {
  const {urls, initialIndex = 0} = route.params;
  const {t} = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const url = urls[index];
  return (
    <ColorSchemeContext value="dark">
      <Screen>
        <Header isForm title={t('photos.photo')} />
        {url !== undefined && <ZoomablePhoto key={url} url={url} />}
        {urls.length > 1 && (
          <Footer>
            <Row justify="space-between">
              <IconButton
                icon="chevronLeft"
                label={t('photos.previous')}
                isDisabled={index === 0}
                onPress={() => setIndex(index - 1)}
              />
              <Text variant="label" color="muted">
                {t('common.fraction', {number: index + 1, total: urls.length})}
              </Text>
              <IconButton
                icon="chevronRight"
                label={t('photos.next')}
                isDisabled={index === urls.length - 1}
                onPress={() => setIndex(index + 1)}
              />
            </Row>
          </Footer>
        )}
      </Screen>
    </ColorSchemeContext>
  );
}
