import fc from 'fast-check';
import {computeSettlement, CURRENCIES} from '.';

const MEMBER_IDS = ['A', 'B', 'C', 'D', 'E', 'F'];
const PROPERTY_OPTIONS = {seed: 20270108, numRuns: 500};

function buildBillsArbitrary(participantIds) {
  const billArbitrary = fc.record({
    payerId: fc.constantFrom(...MEMBER_IDS),
    currency: fc.constantFrom('GBP', 'HUF'),
    total: fc.integer({min: 1, max: 100_000}),
    participantIds: fc.subarray(participantIds, {minLength: 1}),
  });
  return fc.array(
    billArbitrary.map(bill => ({
      ...bill,
      mode: 'equal',
      state: 'open',
      items: [],
      treatingMemberId: null,
    })),
    {minLength: 1, maxLength: 8},
  );
}

/** Members, a guest, and up to two members who deleted their account. */
const nightArbitrary = fc.record({
  bills: buildBillsArbitrary([...MEMBER_IDS, 'guest']),
  unnettedIds: fc
    .subarray(['B', 'E'])
    .map(deletedIds => [...deletedIds, 'guest']),
});

it('brings every balance to zero', () => {
  fc.assert(
    fc.property(nightArbitrary, night => {
      const {bills, transfers} = computeSettlement(
        night.bills,
        [],
        night.unnettedIds,
      );
      const entries = [
        ...bills.flatMap(bill => [
          [bill.payerId, bill.currency, bill.total],
          ...bill.shares.map(share => [
            share.userId,
            bill.currency,
            -share.amount,
          ]),
        ]),
        ...transfers.flatMap(({senderId, recipientId, currency, amount}) => [
          [senderId, currency, amount],
          [recipientId, currency, -amount],
        ]),
      ];

      const balances = {};
      for (const [userId, currency, amount] of entries) {
        balances[userId + currency] =
          (balances[userId + currency] ?? 0) + amount;
      }

      expect(Object.values(balances).filter(balance => balance !== 0)).toEqual(
        [],
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('needs at most n − 1 transfers per currency among n members', () => {
  fc.assert(
    fc.property(
      buildBillsArbitrary(MEMBER_IDS),
      fc.constantFrom(...CURRENCIES),
      (bills, currency) => {
        const {transfers} = computeSettlement(bills, [], []);

        expect(
          transfers.filter(transfer => transfer.currency === currency).length,
        ).toBeLessThan(MEMBER_IDS.length);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('leaves the other transfers unchanged when one is recorded', () => {
  fc.assert(
    fc.property(nightArbitrary, fc.nat(), ({bills, unnettedIds}, choice) => {
      const {transfers} = computeSettlement(bills, [], unnettedIds);
      const payments = transfers.splice(choice % transfers.length, 1);

      expect(computeSettlement(bills, payments, unnettedIds).transfers).toEqual(
        transfers,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('settles every bill when the transfers are recorded in any order', () => {
  fc.assert(
    fc.property(
      nightArbitrary,
      fc.infiniteStream(fc.nat()),
      ({bills, unnettedIds}, choices) => {
        const payments = [];
        const transferCount = computeSettlement(bills, payments, unnettedIds)
          .transfers.length;

        for (const choice of choices.take(transferCount)) {
          const {transfers} = computeSettlement(bills, payments, unnettedIds);
          payments.push(transfers[choice % transfers.length]);
        }

        expect(
          computeSettlement(bills, payments, unnettedIds).bills.filter(
            bill => bill.state !== 'settled',
          ),
        ).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});
