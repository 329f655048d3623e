import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import type {Transfer} from '../../services/api/generated';
import {Pill, Row} from '../shared';

export function BalancePills({transfers}: {transfers: Transfer[]}): ReactNode {
  const {t} = useTranslation();
  const {userId} = useSession();
  const {formatTotals} = useMoneyFormat();
  const debt = formatTotals(
    transfers.filter(transfer => transfer.senderId === userId),
  );
  const credit = formatTotals(
    transfers.filter(transfer => transfer.recipientId === userId),
  );
  if (debt === '' && credit === '') {
    return null;
  }
  return (
    <Row gap="xs" wrap>
      {debt !== '' && (
        <Pill
          tone="warning"
          icon="wallet"
          label={t('nights.youOwe', {amount: debt})}
        />
      )}
      {credit !== '' && (
        <Pill icon="wallet" label={t('nights.youAreOwed', {amount: credit})} />
      )}
    </Row>
  );
}
