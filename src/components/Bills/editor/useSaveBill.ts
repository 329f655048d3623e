import {StackActions, useNavigation} from '@react-navigation/native';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {useSession} from '../../../context/SessionContext';
import {validateAmountLimit} from '../../../i18n/validation';
import type {PickedPhoto} from '../../../services/device/photos';
import type {BillFields} from '../../../services/sync/operations/bills';
import {
  computeFormTotals,
  parseFormItems,
  type BillFormValues,
} from '../../../utils/billForm';
import {useFormExit, useQueuePhoto, useToast} from '../../shared';

interface SaveOptions {
  nightId: string;
  /** The bill being edited; omit it to create one. */
  billId?: string;
  receiptPhoto?: PickedPhoto;
  hasUnsavedEdits: boolean;
}

/** Returns the function that checks the total, queues the bill and leaves the editor. */
export function useSaveBill(
  form: UseFormReturn<BillFormValues>,
  {nightId, billId, receiptPhoto, hasUnsavedEdits}: SaveOptions,
): (values: BillFormValues, state?: 'draft' | 'open') => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {outbox} = useSession();
  const queuePhoto = useQueuePhoto();
  const showToast = useToast();
  const exitForm = useFormExit(hasUnsavedEdits);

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
    const fields = {
      ...amounts,
      payerId,
      currency,
      participantIds,
      items,
      title: values.title.trim(),
    };
    exitForm(() => {
      if (billId === undefined) {
        createBill({
          ...fields,
          id: generateUuid(),
          state,
          mode: items.length > 0 ? 'itemised' : 'equal',
        });
      } else {
        outbox.enqueue('editBill', {nightId, billId, changes: fields});
        navigation.goBack();
      }
    });
  };
}
