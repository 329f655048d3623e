import {isParty} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSession} from '../../context/SessionContext';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import type {NightView} from '../../hooks/useNight';
import {getNightTitle} from '../../i18n/labels';
import type {ScreenProps} from '../../navigation/types';
import {PALETTES} from '../../theme/palettes';
import {radii, spacing} from '../../theme/tokens';
import {BalancePills} from '../Members/BalancePills';
import {
  Banner,
  Column,
  GradientCard,
  Header,
  Icon,
  NightBoundary,
  Screen,
  ScrollBody,
  SyncBanner,
  Text,
} from '../shared';
import {BillList} from './BillList';
import {CrewTransferList, getTransferKey} from './CrewTransferList';
import {PaymentList} from './PaymentList';
import {TransferCard} from './TransferCard';

export function SettleUpScreen({route}: ScreenProps<'SettleUp'>): ReactNode {
  const {t} = useTranslation();
  return (
    <NightBoundary
      nightId={route.params.nightId}
      title={t('settle.title')}
      allowsFormerMember>
      {night => <Settlement night={night} />}
    </NightBoundary>
  );
}

function Settlement({night}: {night: NightView}): ReactNode {
  const {t} = useTranslation();
  const {userId} = useSession();
  const {formatTotals} = useMoneyFormat();
  const ownTransfers = night.transfers
    .filter(transfer => isParty(transfer, userId))
    .sort((left, right) => right.amount - left.amount);
  const crewTransfers = night.transfers.filter(
    transfer => !isParty(transfer, userId),
  );
  const nonDraftBills = night.bills.filter(bill => bill.state !== 'draft');
  const unclaimedAmount = formatTotals(
    nonDraftBills.map(bill => ({
      amount: bill.unclaimedAmount,
      currency: bill.currency,
    })),
  );

  return (
    <Screen>
      <Header title={t('settle.title')} subtitle={getNightTitle(t, night)} />
      <SyncBanner />
      <ScrollBody>
        <Column hasGutter gap="md">
          {ownTransfers.length > 1 && <BalancePills transfers={ownTransfers} />}
          {ownTransfers.map(transfer => (
            <TransferCard
              key={getTransferKey(transfer)}
              night={night}
              transfer={transfer}
            />
          ))}
          {ownTransfers.length === 0 && unclaimedAmount === '' && (
            <GradientCard
              palette={PALETTES.jade}
              style={styles.settledCard}
              emblem={<Icon name="check" size={32} color="onPoster" />}>
              <Text variant="title2" color="onPoster">
                {t('settle.squareTitle')}
              </Text>
              <Text variant="footnote" color="onPosterMuted">
                {t('settle.squareMessage')}
              </Text>
            </GradientCard>
          )}
          {ownTransfers.length > 0 && nonDraftBills.length > 1 && (
            <Text variant="footnote" color="muted" align="center">
              {t('settle.netted')}
            </Text>
          )}
          {unclaimedAmount !== '' && (
            <Banner
              icon="triangleExclamation"
              title={t('bills.stillUnclaimed', {amount: unclaimedAmount})}
              message={t('settle.mayChange')}
            />
          )}
        </Column>
        {night.bills.length > 0 && <BillList night={night} />}
        {crewTransfers.length > 0 && (
          <CrewTransferList night={night} transfers={crewTransfers} />
        )}
        {night.payments.length > 0 && <PaymentList night={night} />}
        <Column padding="lg">
          <Text variant="footnote" color="muted" align="center">
            {t('settle.footnote')}
          </Text>
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  settledCard: {padding: spacing.lg, paddingTop: 56, borderRadius: radii.xl},
});
