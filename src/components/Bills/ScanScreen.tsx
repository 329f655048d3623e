import {CITIES} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useReceiptScan} from '../../hooks/useReceiptScan';
import type {ScreenProps} from '../../navigation/types';
import type {Night} from '../../services/api/generated';
import {PALETTES} from '../../theme/palettes';
import {
  EmptyState,
  Header,
  ListSkeleton,
  NightBoundary,
  Screen,
  usePickPhoto,
} from '../shared';
import {ScanReview} from './editor/ScanReview';

export function ScanScreen(props: ScreenProps<'Scan'>): ReactNode {
  return (
    <NightBoundary nightId={props.route.params.nightId}>
      {night => <ScanResult {...props} night={night} />}
    </NightBoundary>
  );
}

function ScanResult({
  navigation,
  route,
  night,
}: ScreenProps<'Scan'> & {night: Night}): ReactNode {
  const {nightId, photo} = route.params;
  const {t} = useTranslation();
  const pickPhoto = usePickPhoto();
  const receipt = useReceiptScan(photo.uri, CITIES[night.city].currency);

  function retakePhoto(): void {
    pickPhoto({
      title: t('scan.action'),
      message: t('scan.explanation'),
      onPick: nextPhoto => navigation.setParams({photo: nextPhoto}),
    });
  }

  if (receipt) {
    return (
      <ScanReview
        key={photo.uri}
        night={night}
        photo={photo}
        receipt={receipt}
        onRetake={retakePhoto}
      />
    );
  }
  return (
    <Screen>
      <Header
        isForm
        title={t(receipt === null ? 'scan.action' : 'scan.reading')}
      />
      {receipt === null ? (
        <EmptyState
          icons={['receipt', 'camera']}
          scene="hills"
          palette={PALETTES.amber}
          title={t('scan.unreadableTitle')}
          message={t('scan.unreadableMessage')}
          action={{
            label: t('scan.retake'),
            icon: 'camera',
            onPress: retakePhoto,
          }}
          secondaryAction={{
            label: t('bills.manual'),
            onPress: () =>
              navigation.replace('BillEditor', {nightId, mode: 'itemised'}),
          }}
        />
      ) : (
        <ListSkeleton cardHeight={64} rowCount={8} thumbnailSize={32} />
      )}
    </Screen>
  );
}
