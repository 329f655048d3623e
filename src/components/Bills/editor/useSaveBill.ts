import {StackActions, useNavigation} from '@react-navigation/native';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {useSession} from '../../../context/SessionContext';
import {validateAmountLimit} from '../../../i18n/validation';
import type {Bill, BillChanges} from '../../../services/api/generated';
import type {PickedPhoto} from '../../../services/device/photos';
import type {BillFields} from '../../../services/sync/operations/bills';
import {
  computeFormTotals,
  parseFormItems,
  type BillFormValues,
} from '../../../utils/billForm';
import {getChangedFields} from '../../../utils/collections';
import {useQueuePhoto, useToast} from '../../shared';
import {useSaveGuest} from '../GuestForm';

type EditableFields = Omit<BillFields, 'id' | 'state' | 'mode'>;

interface SaveOptions {
  nightId: string;
  /** The bill as it was when the editor opened; omit it to create one. */
  initialBill?: Bill;
  receiptPhoto?: PickedPhoto;
  exitForm: (saveAndLeave: () => void) => void;
}

/** Only what differs from `bill`, so that other members' edits in the meantime survive. */
function getBillChanges(
  bill: Bill,
  fields: EditableFields,
): BillChanges | null {
  const changedItems = fields.items.filter(item => {
    const initialItem = bill.items.find(({id}) => id === item.id);
    return (
      initialItem === undefined ||
      getChangedFields<typeof item>(initialItem, item) !== null
    );
  });
  const removedItemIds = bill.items
    .map(item => item.id)
    .filter(id => !fields.items.some(item => item.id === id));
  return getChangedFields<EditableFields & {removedItemIds: string[]}>(
    {...bill, items: [], removedItemIds: []},
    {...fields, items: changedItems, removedItemIds},
  );
}

/** Returns the function that checks the total, queues the bill and leaves the editor. */
export function useSaveBill(
  form: UseFormReturn<BillFormValues>,
  {nightId, initialBill, receiptPhoto, exitForm}: SaveOptions,
): (values: BillFormValues, state?: 'draft' | 'open') => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {outbox} = useSession();
  const queuePhoto = useQueuePhoto();
  const saveGuest = useSaveGuest(nightId);
  const showToast = useToast();

  function createBill(bill: BillFields): void {
    outbox.enqueue('createBill', {nightId, bill});
    navigation.dispatch(
      StackActions.replace('Bill', {nightId, billId: bill.id}),
    );
    if (receiptPhoto) {
      queuePhoto(receiptPhoto).then(
        photo =>
          outbox.enqueue('attachReceipt', {nightId, billId: bill.id, photo}),
        () => showToast(t('scan.photoNotSaved')),
      );
    }
  }

  function editBill(bill: Bill, fields: EditableFields): void {
    const changes = getBillChanges(bill, fields);
    if (changes !== null) {
      outbox.enqueue('editBill', {nightId, billId: bill.id, changes});
    }
    navigation.goBack();
  }

  return (values, state = 'open') => {
    const {payerId, currency, participantIds} = values;
    const {subtotal, ...amounts} = computeFormTotals(values);
    const message =
      subtotal === 0
        ? t('validation.emptyBill')
        : validateAmountLimit(t, amounts.total, currency);
    if (message !== undefined) {
      form.setError('root', {message});
      return;
    }

    const items = parseFormItems(values);
    exitForm(() => {
      const guestId = saveGuest(values.guestDraft);
      const fields = {
        ...amounts,
        payerId,
        currency,
        participantIds:
          guestId === null ? participantIds : [...participantIds, guestId],
        items,
        title: values.title.trim(),
      };
      if (initialBill === undefined) {
        createBill({
          ...fields,
          id: generateUuid(),
          state,
          mode: items.length > 0 ? 'itemised' : 'equal',
        });
      } else {
        editBill(initialBill, fields);
      }
    });
  };
}
