import {LIMITS} from '@nightjar/domain';
import type {ReactNode} from 'react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {useSession} from '../../context/SessionContext';
import {useNight} from '../../hooks/useNight';
import {useParticipants} from '../../hooks/useParticipants';
import type {Bill, BillItem, Guest, Night} from '../../services/api/generated';
import {PersonPicker} from '../Members/PersonPicker';
import {PersonGrid, PersonTile} from '../Members/PersonTile';
import {Button, SheetContent, useSheet} from '../shared';
import {canClaimForOthers, listSelectableParticipants} from './billHelpers';
import {GuestForm, useSaveGuest} from './GuestForm';

export function BillItemSheet({
  nightId,
  billId,
  itemId,
}: {
  nightId: string;
  billId: string;
  itemId: string;
}): ReactNode {
  const {t} = useTranslation();
  const night = useNight(nightId).data;
  const bill = night?.bills.find(({id}) => id === billId);
  const item = bill?.items.find(({id}) => id === itemId);
  return night && bill && item ? (
    <ItemClaimants night={night} bill={bill} item={item} />
  ) : (
    <SheetContent title={t('errors.not_found')} />
  );
}

function ItemClaimants({
  night,
  bill,
  item,
}: {
  night: Night;
  bill: Bill;
  item: BillItem;
}): ReactNode {
  const {t} = useTranslation();
  const {closeSheet} = useSheet();
  const saveGuest = useSaveGuest(night.id);
  const [guestDraft, setGuestDraft] = useState<Guest | null>(null);
  const session = useSession();
  const participants = useParticipants(night);
  const itemKey = {nightId: night.id, billId: bill.id, itemId: item.id};
  const canAssign = canClaimForOthers(night, bill, session.userId);
  const canSplit =
    item.qty > 1 && bill.items.length + item.qty - 1 <= LIMITS.itemsPerBill;

  function setClaim(userId: string, isClaimed: boolean): void {
    session.outbox.enqueue('setClaim', {...itemKey, userId, isClaimed});
  }

  function addGuest(): void {
    const guestId = saveGuest(guestDraft);
    setGuestDraft(null);
    if (guestId !== null) {
      setClaim(guestId, true);
    }
  }

  function finishEditing(): void {
    addGuest();
    closeSheet();
  }

  async function splitQuantity(): Promise<void> {
    await closeSheet();
    session.outbox.enqueue('splitItem', {
      ...itemKey,
      newItemIds: Array.from({length: item.qty - 1}, () => generateUuid()),
    });
  }

  return (
    <SheetContent
      title={t('bills.whoHad', {item: item.name})}
      message={t(canAssign ? 'bills.assignHint' : 'bills.claimHint')}>
      {canAssign ? (
        <>
          <PersonPicker
            persons={listSelectableParticipants(
              night,
              participants,
              item.claimedBy,
            )}
            selectedIds={item.claimedBy}
            onToggle={setClaim}
          />
          <GuestForm
            draft={guestDraft}
            onChange={setGuestDraft}
            onSubmit={addGuest}
          />
        </>
      ) : (
        <PersonGrid>
          {item.claimedBy.map(userId => (
            <PersonTile
              key={userId}
              person={participants.getParticipant(userId)}
              label={participants.getLabel(userId)}
            />
          ))}
        </PersonGrid>
      )}
      {canSplit && (
        <Button
          size="small"
          variant="outline"
          icon="scissors"
          label={t('bills.splitQuantity', {count: item.qty})}
          onPress={splitQuantity}
        />
      )}
      <Button label={t('common.done')} onPress={finishEditing} />
    </SheetContent>
  );
}
