import {LIMITS} from '@nightjar/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Night} from '../../services/api/generated';
import {Banner, ListCard, ListRow} from '../shared';

export function NewBillOptions({night}: {night: Night}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nightId = night.id;
  if (night.bills.length >= LIMITS.billsPerNight) {
    return (
      <Banner
        icon="circleInfo"
        title={t('validation.billLimit', {limit: LIMITS.billsPerNight})}
      />
    );
  }
  return (
    <ListCard>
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
  );
}
