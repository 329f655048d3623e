import {computeSubtotal} from '@nightjar/domain';
import {useCallback, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../context/SessionContext';
import type {NightView} from '../../hooks/useNight';
import {useParticipants} from '../../hooks/useParticipants';
import type {Bill} from '../../services/api/generated';
import {ListCard, Section, useSheet} from '../shared';
import {BillItemRow} from './BillItemRow';
import {BillItemSheet} from './BillItemSheet';
import {useBreakdown} from './useBreakdown';

export function BillItems({
  night,
  bill,
}: {
  night: NightView;
  bill: Bill;
}): ReactNode {
  const {t} = useTranslation();
  const {openSheet} = useSheet();
  const {outbox, userId} = useSession();
  const participants = useParticipants(night);
  const breakdown = useBreakdown(bill, computeSubtotal(bill.items), bill.total);
  const {nightId, id: billId} = bill;

  const setOwnClaim = useCallback(
    (itemId: string, isClaimed: boolean) =>
      outbox.enqueue('setClaim', {nightId, billId, itemId, userId, isClaimed}),
    [outbox, nightId, billId, userId],
  );
  const openItem = useCallback(
    (itemId: string) =>
      openSheet(
        <BillItemSheet nightId={nightId} billId={billId} itemId={itemId} />,
      ),
    [openSheet, nightId, billId],
  );

  return (
    <Section title={t('bills.tickItems')} detail={breakdown}>
      <ListCard>
        {bill.items.map(item => (
          <BillItemRow
            key={item.id}
            item={item}
            currency={bill.currency}
            participants={participants}
            isClaimed={item.claimedBy.includes(userId)}
            isPending={night.pendingIds.has(item.id)}
            onToggle={setOwnClaim}
            onOpen={openItem}
          />
        ))}
      </ListCard>
    </Section>
  );
}
