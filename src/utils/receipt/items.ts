import {LIMITS} from '@nightjar/domain';
import {applyReplacements, type Replacement} from './normalizeText';
import {resolveQuantities, type PricedEntry} from './quantities';
import type {ReceiptItem} from './types';

/** Shown for a price whose name was not recognised. */
const FALLBACK_NAME = 'Item';

const NAME_REPLACEMENTS: Replacement[] = [
  // Leaders and decoration: "Pie.....", "**Pie**".
  [/[.\-_=]{2,}|[*|]/g, ' '],
  [/\s+/g, ' '],
  // Article numbers: "#801 Cola", "044 Naan", "37.Beef", "4001234 Pils".
  [/^ ?(?:#\d+ |0\d+ |\d{5,} |\d{1,3}\. ?(?=[a-z]{2}))/i, ''],
  // VAT rates and codes: "Pizza 10%", "Pizza (10,00%)", "Pizza VI*".
  [/ \(?\d{1,2}(?:[.,]00?)? ?%\)? ?$| VI $/, ''],
  // A misread l: "Bow]".
  [/^([^[]*[a-z])\]/, '$1l'],
  // Litres with a misread unit: "0,51", "0,5]".
  [/\b(0[.,](?:25|33|75|[1-7])) ?[1I\]](?= |\.?$)/g, '$1l'],
  // Punctuation at either end.
  [/^[\s!#%&)+,./:;<=>?@\\\]^_~•-]+|[\s#$&(+,/:;<=>@[\\^_~£€-]+$/g, ''],
];

function cleanName(label: string): string {
  const name = applyReplacements(label, NAME_REPLACEMENTS);
  return /[a-zÀ-ž]|\d{3}/i.test(name) ? name : FALLBACK_NAME;
}

function createItem({label, quantity, amount}: PricedEntry): ReceiptItem {
  const count = quantity ?? 1;
  const qty = amount % count === 0 ? count : 1;
  const name =
    qty === count ? cleanName(label) : `${count} x ${cleanName(label)}`;
  return {
    name: name.slice(0, LIMITS.titleLength).trim(),
    price: amount / qty,
    qty,
  };
}

export function buildItems(entries: readonly PricedEntry[]): ReceiptItem[] {
  return resolveQuantities(entries.filter(({amount}) => amount > 0)).map(
    createItem,
  );
}
