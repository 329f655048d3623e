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

/** Replaces or appends `items` by id. Items that the edit does not name stay as they are now. */
export function applyItemChanges<Item extends {id: string}>(
  currentItems: Item[],
  {
    items = [],
    removedItemIds = [],
  }: {items?: Item[]; removedItemIds?: string[]},
): Item[] {
  const itemsById = new Map(
    [...currentItems, ...items].map(item => [item.id, item]),
  );
  return [...itemsById.values()].filter(
    item => !removedItemIds.includes(item.id),
  );
}
