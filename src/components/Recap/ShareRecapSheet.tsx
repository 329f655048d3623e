import {useMutation} from '@tanstack/react-query';
import {useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {ColorSchemeContext} from '../../context/ThemeContext';
import {getErrorMessage} from '../../i18n/labels';
import type {Night} from '../../services/api/generated';
import {getPalette} from '../../theme/palettes';
import {radii} from '../../theme/tokens';
import type {Recap} from '../../utils/recap';
import {
  Button,
  Column,
  FieldError,
  Mark,
  Row,
  SheetContent,
  Text,
} from '../shared';
import {RecapFigure, RecapSummary} from './RecapSummary';
import {TitleCards} from './TitleCards';

/** Shows the picture that is shared. It holds no amounts and no drink count. */
export function ShareRecapSheet({
  night,
  recap,
}: {
  night: Night;
  recap: Recap;
}): ReactNode {
  const {t} = useTranslation();
  const {shareSheet} = useServices();
  const captureViewRef = useRef<View>(null);
  const shareMutation = useMutation({
    mutationFn: (view: View) => shareSheet.shareView(view),
  });

  return (
    <SheetContent title={t('recap.share')} message={t('recap.shareMessage')}>
      <Button
        icon="arrowUpFromBracket"
        label={t('recap.shareImage')}
        isLoading={shareMutation.isPending}
        onPress={() =>
          captureViewRef.current && shareMutation.mutate(captureViewRef.current)
        }
      />
      {shareMutation.error && (
        <FieldError message={getErrorMessage(t, shareMutation.error)} />
      )}
      <ColorSchemeContext value="dark">
        <View style={styles.frame}>
          <View
            ref={captureViewRef}
            collapsable={false}
            role="img"
            aria-label={t('recap.picture')}
            style={{backgroundColor: getPalette(night.id).shadow}}>
            <RecapSummary night={night} posterHeight={160}>
              <RecapFigure
                value={recap.goingCount}
                label={t('recap.people', {count: recap.goingCount})}
              />
              <RecapFigure
                value={night.stops.length}
                label={t('recap.stops', {count: night.stops.length})}
              />
              <Row gap="sm">
                <Mark size={32} />
                <Text variant="headline" color="onPoster">
                  {t('common.appName')}
                </Text>
              </Row>
            </RecapSummary>
            <Column padding="md">
              <TitleCards night={night} titles={recap.titles} />
            </Column>
          </View>
        </View>
      </ColorSchemeContext>
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', borderRadius: radii.xl},
});
