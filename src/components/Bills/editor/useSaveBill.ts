import {StackActions, useNavigation} from '@react-navigation/native';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {useSession} from '../../../context/SessionContext';
import {validateAmountLimit} from '../../../i18n/validation';
import type {Bill} from '../../../services/api/generated';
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

  /** Sends only the changed fields, which keeps what other members edited in the meantime. */
  function editBill(bill: Bill, fields: EditableFields): void {
    const items = bill.items.map(({id, name, price, qty}) => ({
      id,
      name,
      price,
      qty,
    }));
    const changes = getChangedFields<EditableFields>({...bill, items}, fields);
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
