import {LIMITS} from '@nightjar/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePermission} from '../../hooks/usePermission';
import type {Night} from '../../services/api/generated';
import {Banner, Column, ListCard, ListRow, usePickPhoto} from '../shared';

export function NewBillOptions({night}: {night: Night}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const camera = usePermission('camera');
  const pickPhoto = usePickPhoto();
  const nightId = night.id;

  function scanReceipt(): void {
    pickPhoto({
      title: t('scan.action'),
      message: t('scan.explanation'),
      onPick: photo => navigation.navigate('Scan', {nightId, photo}),
    });
  }

  if (night.bills.length >= LIMITS.billsPerNight) {
    return (
      <Banner
        icon="circleInfo"
        title={t('validation.billLimit', {limit: LIMITS.billsPerNight})}
      />
    );
  }
  return (
    <Column gap="sm">
      <ListCard>
        {camera.state !== 'refused' && (
          <ListRow
            icon="camera"
            tone="accent"
            title={t('scan.action')}
            subtitle={t('scan.actionDetail')}
            onPress={scanReceipt}
          />
        )}
        <ListRow
          icon="listCheck"
          tone="accent"
          title={t('bills.manual')}
          subtitle={t('bills.manualDetail')}
          onPress={() =>
            navigation.navigate('BillEditor', {nightId, mode: 'itemised'})
          }
        />
        <ListRow
          icon="divide"
          tone="accent"
          title={t('bills.equal')}
          subtitle={t('bills.equalDetail')}
          onPress={() =>
            navigation.navigate('BillEditor', {nightId, mode: 'equal'})
          }
        />
      </ListCard>
      {camera.state === 'refused' && (
        <Banner
          icon="camera"
          title={t('photos.cameraOff')}
          message={t('scan.cameraOff')}
          action={{
            label: t('common.openSettings'),
            onPress: camera.openSettings,
          }}
        />
      )}
    </Column>
  );
}
