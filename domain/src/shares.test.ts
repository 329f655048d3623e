import fc from 'fast-check';
import {
  computeShares,
  computeSubtotal,
  computeTip,
  findBillViolation,
  sumAmounts,
} from '.';

const USER_IDS = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];
const PROPERTY_OPTIONS = {seed: 20270108, numRuns: 500};

function buildBill(overrides) {
  return {
    mode: 'itemised',
    payerId: 'A',
    items: [],
    participantIds: [],
    treatingMemberId: null,
    discount: 0,
    tax: 0,
    tip: 0,
    ...overrides,
  };
}

function buildItem(price, claimedBy) {
  return {price, qty: 1, claimedBy};
}

function computeAmounts(overrides) {
  return Object.fromEntries(
    computeShares(buildBill(overrides)).shares.map(share => [
      share.userId,
      share.amount,
    ]),
  );
}

describe('equal split', () => {
  it('assigns the remainder to the payer', () => {
    expect(
      computeAmounts({mode: 'equal', total: 10000, participantIds: USER_IDS}),
    ).toEqual({A: 1432, B: 1428, C: 1428, D: 1428, E: 1428, F: 1428, G: 1428});
  });

  it('assigns only the remainder to a payer who is not a participant', () => {
    expect(
      computeAmounts({
        mode: 'equal',
        total: 10000,
        participantIds: ['B', 'C', 'D'],
      }),
    ).toEqual({A: 1, B: 3333, C: 3333, D: 3333});
  });
});

describe('treat', () => {
  it('assigns the total to the treating member', () => {
    expect(
      computeAmounts({
        mode: 'treat',
        total: 8000,
        participantIds: ['A', 'B'],
        treatingMemberId: 'B',
      }),
    ).toEqual({A: 0, B: 8000});
  });
});

describe('itemised split', () => {
  it('spreads the tip by subtotal', () => {
    expect(
      computeAmounts({
        total: 5500,
        items: [buildItem(3000, ['A', 'B']), buildItem(2000, ['B'])],
      }),
    ).toEqual({A: 1650, B: 3850});
  });

  it('spreads the discount by subtotal', () => {
    expect(
      computeAmounts({
        total: 3200,
        items: [buildItem(3000, ['A']), buildItem(1000, ['B'])],
      }),
    ).toEqual({A: 2400, B: 800});
  });

  it('rounds down when rounding half up would make the payer share negative', () => {
    expect(
      computeAmounts({total: 2000, items: [buildItem(2000, ['B', 'C', 'D'])]}),
    ).toEqual({A: 2, B: 666, C: 666, D: 666});
  });

  it('includes the tip on unclaimed items in unclaimedAmount', () => {
    const bill = buildBill({
      total: 3300,
      items: [buildItem(2000, ['B']), buildItem(1000, [])],
    });

    expect(computeShares(bill)).toEqual({
      shares: [{userId: 'B', amount: 2200}],
      unclaimedAmount: 1100,
    });
  });
});

describe('properties', () => {
  const itemArbitrary = fc.record({
    price: fc.integer({min: 1, max: 1_000_000}),
    qty: fc.integer({min: 1, max: 9}),
    claimedBy: fc.shuffledSubarray(USER_IDS),
  });
  const billArbitrary = fc
    .record({
      mode: fc.constantFrom('itemised', 'equal', 'treat'),
      payerId: fc.constantFrom(...USER_IDS),
      treatingMemberId: fc.constantFrom(...USER_IDS),
      participantIds: fc.shuffledSubarray(USER_IDS, {minLength: 1}),
      items: fc.array(itemArbitrary, {minLength: 1, maxLength: 30}),
      totalPercentage: fc.integer({min: 0, max: 150}),
    })
    .map(bill => ({
      ...bill,
      total: Math.floor(
        (computeSubtotal(bill.items) * bill.totalPercentage) / 100,
      ),
    }));

  it('returns non-negative integers', () => {
    fc.assert(
      fc.property(billArbitrary, bill => {
        const invalidShares = computeShares(bill).shares.filter(
          ({amount}) => !Number.isInteger(amount) || amount < 0,
        );
        expect(invalidShares).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('sums shares and unclaimedAmount to the total', () => {
    fc.assert(
      fc.property(billArbitrary, bill => {
        const {shares, unclaimedAmount} = computeShares(bill);
        expect(
          sumAmounts(shares.map(share => share.amount)) + unclaimedAmount,
        ).toBe(bill.total);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is independent of the order of items and members', () => {
    fc.assert(
      fc.property(billArbitrary, bill => {
        const reorderedBill = {
          ...bill,
          participantIds: [...bill.participantIds].sort(),
          items: bill.items
            .map(item => ({...item, claimedBy: [...item.claimedBy].sort()}))
            .sort((left, right) => left.price - right.price),
        };
        expect(computeShares(reorderedBill)).toEqual(computeShares(bill));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('computeTip', () => {
  it('rounds half up', () => {
    expect(computeTip(3004, 12.5)).toBe(376);
  });
});

describe('findBillViolation', () => {
  it.each([
    ['discount', {total: 0, discount: 4100, items: [buildItem(4000, [])]}],
    ['total', {total: 3999, items: [buildItem(4000, [])]}],
    ['items', {total: 0, items: [buildItem(0, [])]}],
    ['participantIds', {mode: 'equal', total: 100}],
  ])('names the field %s', (expectedField, overrides) => {
    expect(findBillViolation(buildBill(overrides)).field).toBe(expectedField);
  });
});
