import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import {useMoneyFormat} from '../../hooks/useMoneyFormat';
import type {NightView} from '../../hooks/useNight';
import {useParticipants} from '../../hooks/useParticipants';
import {joinDetails} from '../../i18n/labels';
import type {Bill} from '../../services/api/generated';
import {
  Column,
  ListCard,
  ListRow,
  PendingPill,
  Pill,
  Section,
  Text,
} from '../shared';
import {getBillTitle, getShareAmount} from './billHelpers';

const MODE_ICONS = {
  itemised: 'listCheck',
  equal: 'divide',
  treat: 'gift',
} as const;

export function BillList({night}: {night: NightView}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {userId} = useSession();
  const {getSubject} = useParticipants(night);
  const {formatMoney, formatTotals} = useMoneyFormat();
  const totals = night.bills
    .filter(bill => bill.state !== 'draft')
    .map(({total, currency}) => ({amount: total, currency}));

  return (
    <Section
      title={joinDetails(
        t('bills.count', {count: night.bills.length}),
        formatTotals(totals),
      )}
      detail={t('bills.yourShare')}>
      <ListCard>
        {night.bills.map(bill => (
          <ListRow
            key={bill.id}
            icon={MODE_ICONS[bill.mode]}
            title={getBillTitle(t, bill)}
            subtitle={joinDetails(
              t('bills.paid', {
                ...getSubject(bill.payerId),
                amount: formatMoney(bill.total, bill.currency),
              }),
              t(`bills.modeDetails.${bill.mode}`),
            )}
            onPress={() =>
              navigation.navigate(
                'Bill',
                {nightId: night.id, billId: bill.id},
                {pop: true},
              )
            }
            trailing={
              <Column align="flex-end" gap="xs">
                <Text variant="strong" isNumeric>
                  {formatMoney(getShareAmount(bill, userId), bill.currency)}
                </Text>
                {night.pendingIds.has(bill.id) ? (
                  <PendingPill />
                ) : (
                  <BillStatePill bill={bill} />
                )}
              </Column>
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}

function BillStatePill({bill}: {bill: Bill}): ReactNode {
  const {t} = useTranslation();
  switch (bill.state) {
    case 'draft':
      return <Pill tone="muted" label={t('bills.draft')} />;
    case 'settled':
      return <Pill icon="circleCheck" label={t('bills.settled')} />;
    case 'open':
      return (
        bill.unclaimedAmount > 0 && (
          <Pill tone="warning" label={t('bills.unclaimed')} />
        )
      );
  }
}
