import {useFormContext, useWatch, type UseFormReturn} from 'react-hook-form';
import {
  computeFormTotals,
  type BillFormTotals,
  type BillFormValues,
} from '../../../utils/billForm';

export function useBillForm(): UseFormReturn<BillFormValues> &
  Pick<BillFormValues, 'currency'> {
  const form = useFormContext<BillFormValues>();
  return {
    ...form,
    currency: useWatch({control: form.control, name: 'currency'}),
  };
}

export function useFormTotals(): BillFormTotals {
  return useWatch({
    control: useFormContext<BillFormValues>().control,
    compute: computeFormTotals,
  });
}
