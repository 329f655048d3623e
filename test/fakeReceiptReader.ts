import type {ReceiptReader} from '../src/services/device/photos';

const ITEM_ROWS = [
  'PIZZERIA LUNA',
  '2 x Margherita 22.00',
  '2 x Nduja pizza 28.00',
  'Burrata 9.00',
  'House red 27.00',
];
const TOTAL_ROWS = ['Service 10% 9.30', 'Total 102.30', 'Card 102.30'];

const RECEIPT_ROWS = {
  clean: [...ITEM_ROWS, 'Tiramisu 7.00', ...TOTAL_ROWS],
  misread: [...ITEM_ROWS, 'Tiramisu 1.00', ...TOTAL_ROWS],
  noTotal: ITEM_ROWS,
  unreadable: [],
};

export type ReceiptFixtureName = keyof typeof RECEIPT_ROWS;

/** Returns the same lines for every photo. */
export function createFakeReceiptReader(
  fixtureName: ReceiptFixtureName,
): ReceiptReader {
  return {
    readLines: async () =>
      RECEIPT_ROWS[fixtureName].map((text, index) => ({
        text,
        frame: {left: 20, top: index * 30, width: 360, height: 22},
      })),
  };
}
