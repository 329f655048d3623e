import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import type {NightView} from '../../hooks/useNight';
import {useParticipants} from '../../hooks/useParticipants';
import {joinDetails} from '../../i18n/labels';
import type {ScreenProps} from '../../navigation/types';
import {
  Banner,
  Column,
  EmptyState,
  Header,
  IconButton,
  NightBoundary,
  Screen,
  ScrollBody,
  SyncBanner,
} from '../shared';
import {BillFooter} from './BillFooter';
import {canEditBill, getBillTitle} from './billHelpers';
import {BillItems} from './BillItems';
import {BillShares} from './BillShares';
import {ReceiptPhotoRow} from './ReceiptPhotoRow';
import {SplitModeControls} from './SplitModeControls';

export function BillScreen({route}: ScreenProps<'Bill'>): ReactNode {
  const {nightId, billId} = route.params;
  return (
    <NightBoundary nightId={nightId}>
      {night => <BillDetail night={night} billId={billId} />}
    </NightBoundary>
  );
}

function BillDetail({
  night,
  billId,
}: {
  night: NightView;
  billId: string;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {userId} = useSession();
  const {getSubject} = useParticipants(night);
  const {formatMoney} = useMoneyFormat();
  const bill = night.bills.find(({id}) => id === billId);

  if (bill === undefined) {
    return (
      <Screen>
        <Header title={t('bills.defaultTitle')} />
        <SyncBanner />
        <EmptyState
          icons={['receipt', 'trash']}
          title={t('bills.missingTitle')}
          message={t('bills.missingMessage')}
          action={{label: t('common.back'), onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Header
        title={getBillTitle(t, bill)}
        subtitle={joinDetails(
          t('bills.paid', {
            ...getSubject(bill.payerId),
            amount: formatMoney(bill.total, bill.currency),
          }),
          night.pendingIds.has(billId) && t('sync.pending'),
        )}
        trailing={
          canEditBill(night, bill, userId) && (
            <IconButton
              icon="pen"
              label={t('billEditor.editTitle')}
              onPress={() =>
                navigation.navigate('BillEditor', {nightId: night.id, billId})
              }
            />
          )
        }
      />
      <SyncBanner />
      <ScrollBody>
        <Column hasGutter gap="md">
          {bill.state === 'draft' && (
            <Banner
              icon="lock"
              title={t('bills.draft')}
              message={t('bills.draftDetail')}
            />
          )}
          <SplitModeControls night={night} bill={bill} />
        </Column>
        {bill.mode === 'itemised' && <BillItems night={night} bill={bill} />}
        <BillShares night={night} bill={bill} />
        {bill.receiptPhotoUrl !== null && (
          <ReceiptPhotoRow url={bill.receiptPhotoUrl} />
        )}
      </ScrollBody>
      <BillFooter bill={bill} />
    </Screen>
  );
}
