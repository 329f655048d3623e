import {isParty} from '@nightjar/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {getHomeSummary} from '../../i18n/labels';
import type {Night} from '../../services/api/generated';
import {BalancePills} from '../Members/BalancePills';
import {ListCard, ListRow} from '../shared';

/** The user's balance and who is home, once there is either. */
export function NightStatusCard({night}: {night: Night}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {userId} = useSession();
  const hasBalance = night.transfers.some(transfer =>
    isParty(transfer, userId),
  );
  const homeSummary = getHomeSummary(t, night);
  if (!hasBalance && homeSummary === null) {
    return null;
  }
  return (
    <ListCard>
      {hasBalance && (
        <ListRow
          icon="receipt"
          title={t('nights.balance')}
          trailing={<BalancePills transfers={night.transfers} />}
          onPress={() => navigation.navigate('SettleUp', {nightId: night.id})}
        />
      )}
      {homeSummary !== null && (
        <ListRow
          icon="house"
          title={homeSummary}
          onPress={() => navigation.navigate('Rides', {nightId: night.id})}
        />
      )}
    </ListCard>
  );
}
