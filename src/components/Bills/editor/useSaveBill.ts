import {LIMITS} from '@nightjar/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {useSession} from '../../../context/SessionContext';
import {validateAmountLimit} from '../../../i18n/validation';
import {
  computeFormTotals,
  parseFormItems,
  type BillFormValues,
} from '../../../utils/billForm';
import {useFormExit} from '../../shared';

interface SaveOptions {
  nightId: string;
  /** The bill being edited; omit it to create one. */
  billId?: string;
  hasUnsavedEdits: boolean;
}

/** Returns the function that validates the form, queues the bill and leaves the editor. */
export function useSaveBill(
  form: UseFormReturn<BillFormValues>,
  {nightId, billId, hasUnsavedEdits}: SaveOptions,
): (state: 'draft' | 'open') => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {outbox} = useSession();
  const exitForm = useFormExit(hasUnsavedEdits);

  function saveValues(values: BillFormValues, state: 'draft' | 'open'): void {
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

    const items = parseFormItems(values, LIMITS.titleLength);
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
        const id = generateUuid();
        outbox.enqueue('createBill', {
          nightId,
          bill: {
            ...fields,
            id,
            state,
            mode: items.length > 0 ? 'itemised' : 'equal',
          },
        });
        navigation.dispatch(
          StackActions.replace('Bill', {nightId, billId: id}),
        );
      } else {
        outbox.enqueue('editBill', {nightId, billId, changes: fields});
        navigation.goBack();
      }
    });
  }

  return state => form.handleSubmit(values => saveValues(values, state))();
}
