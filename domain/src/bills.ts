import type {BillMode} from './shares';

type SplitMode = Exclude<BillMode, 'treat'>;

/** How the bill is split when nobody treats. */
export function getSplitMode(bill: {
  mode: BillMode;
  modeBeforeTreat: BillMode | null;
  items: unknown[];
}): SplitMode {
  const mode = bill.mode === 'treat' ? bill.modeBeforeTreat : bill.mode;
  return mode === 'equal' || bill.items.length === 0 ? 'equal' : 'itemised';
}

/** The host takes over a bill whose author and payer have both left or been removed. */
export function getBillEditorIds(
  {authorId, payerId}: {authorId: string; payerId: string},
  hostId: string,
  memberIds: string[],
): Record<string, string> {
  return memberIds.includes(authorId) || memberIds.includes(payerId)
    ? {author: authorId, payer: payerId}
    : {host: hostId};
}
