import type {Currency} from '@nightjar/domain';
import {useQuery} from '@tanstack/react-query';
import {useServices} from '../context/ServicesContext';
import {TRANSIENT} from '../services/api/queries';
import {parseReceipt} from '../utils/receipt/parseReceipt';
import type {Receipt} from '../utils/receipt/types';

/** Undefined while reading, and null when the photo yields no items. */
export function useReceiptScan(
  uri: string,
  currency: Currency,
): Receipt | null | undefined {
  const {receiptReader} = useServices();
  const {data, isError} = useQuery({
    ...TRANSIENT,
    queryKey: ['receiptScan', uri, currency],
    queryFn: async () =>
      parseReceipt(await receiptReader.readLines(uri), currency),
    networkMode: 'always',
    staleTime: 'static',
  });
  return isError || data?.items.length === 0 ? null : data;
}
