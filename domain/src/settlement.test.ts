import {computeSettlement} from '.';

function buildEqualBill(payerId, total, overrides = {}) {
  return {
    mode: 'equal',
    state: 'open',
    currency: 'GBP',
    payerId,
    total,
    items: [],
    participantIds: ['A', 'B', 'C'],
    treatingMemberId: null,
    ...overrides,
  };
}

function buildTransfer(senderId, recipientId, amount, currency = 'GBP') {
  return {senderId, recipientId, amount, currency};
}

const BILLS = [buildEqualBill('A', 6000), buildEqualBill('B', 3000)];

it('nets two bills into one transfer', () => {
  expect(computeSettlement(BILLS, [], []).transfers).toEqual([
    buildTransfer('C', 'A', 3000),
  ]);
});

it('settles every bill when the transfers are recorded', () => {
  const {bills} = computeSettlement(BILLS, [buildTransfer('C', 'A', 3000)], []);

  expect(bills.map(bill => bill.state)).toEqual(['settled', 'settled']);
});

it('makes a guest owe each payer', () => {
  expect(computeSettlement(BILLS, [], ['C']).transfers).toEqual([
    buildTransfer('B', 'A', 1000),
    buildTransfer('C', 'A', 2000),
    buildTransfer('C', 'B', 1000),
  ]);
});

it('keeps a night settled when a member who paid a netted transfer is deleted', () => {
  expect(
    computeSettlement(BILLS, [buildTransfer('C', 'A', 3000)], ['C']).transfers,
  ).toEqual([]);
});

it('returns an overpayment to its sender', () => {
  expect(
    computeSettlement(BILLS, [buildTransfer('C', 'A', 3500)], []).transfers,
  ).toEqual([buildTransfer('A', 'C', 500)]);
});

it('keeps currencies apart', () => {
  const bills = [
    buildEqualBill('A', 200, {participantIds: ['B']}),
    buildEqualBill('B', 200, {participantIds: ['A'], currency: 'HUF'}),
  ];

  expect(computeSettlement(bills, [], []).transfers).toEqual([
    buildTransfer('B', 'A', 200),
    buildTransfer('A', 'B', 200, 'HUF'),
  ]);
});

it('ignores drafts', () => {
  expect(
    computeSettlement([buildEqualBill('A', 6000, {state: 'draft'})], [], [])
      .transfers,
  ).toEqual([]);
});

it('keeps a bill open while an item is unclaimed', () => {
  const bill = buildEqualBill('A', 700, {
    mode: 'itemised',
    items: [{price: 700, qty: 1, claimedBy: []}],
  });

  expect(computeSettlement([bill], [], []).bills[0].state).toBe('open');
});
