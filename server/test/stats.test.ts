import fc from 'fast-check';
import {expect, it} from 'vitest';
import {monthStats} from '../src/db/schema/stats';
import {
  createBill,
  createNight,
  joinNight,
  startWithCrew,
} from './support/nights';
import {createRound, createStop} from './support/stops';
import {startTestServer} from './support/testServer';

const LIVE_NIGHT = {startsAt: '2027-01-28T17:00:00Z'};

function readStats(member, month = '2027-01') {
  return member.getJson(`/users/${member.id}/stats?month=${month}`);
}

it('returns 403 when userId is not the session user', async () => {
  const {ada, ben} = await startWithCrew();

  await ben.get(`/users/${ada.id}/stats?month=2027-01`).expect(403);
});

it('counts a night in the month of its city', async () => {
  const ada = await (await startTestServer()).createUser('Ada');

  await createNight(ada, {city: 'new-york', startsAt: '2027-01-01T02:00:00Z'});

  expect((await readStats(ada, '2026-12')).nights).toBe(1);
});

it('does not count a night that has not started', async () => {
  const {ada} = await startWithCrew();

  expect((await readStats(ada)).nights).toBe(0);
});

const statsEntryArbitrary = fc.record({
  currency: fc.constantFrom('GBP', 'HUF'),
  billTotal: fc.integer({min: 1, max: 50_000}),
  roundAmount: fc.integer({min: 0, max: 9000}),
  isOnBill: fc.boolean(),
  drinks: fc.integer({min: 0, max: 4}),
  ownDrinks: fc.option(fc.integer({min: 0, max: 4}), {freq: 2}),
  isPresent: fc.boolean(),
});

/** Each entry is created with its first values, edited to its second, and may then be deleted. */
const historyArbitrary = fc.array(
  fc.record({
    initial: statsEntryArbitrary,
    edited: statsEntryArbitrary,
    isDeleted: fc.boolean(),
  }),
  {minLength: 1, maxLength: 4},
);

/** Ben's stats when he buys each round and splits each of Ada's bills with her. */
function recomputeStats(entries) {
  const sumSpending = currency =>
    entries
      .filter(entry => entry.currency === currency)
      .reduce(
        (sum, entry) =>
          sum +
          Math.floor(entry.billTotal / 2) +
          (entry.isOnBill ? 0 : entry.roundAmount),
        0,
      );
  return {
    nights: 1,
    drinks: entries.reduce(
      (sum, entry) =>
        sum + (entry.ownDrinks ?? (entry.isPresent ? entry.drinks : 0)),
      0,
    ),
    spent: ['GBP', 'HUF']
      .map(currency => ({currency, amount: sumSpending(currency)}))
      .filter(money => money.amount > 0),
  };
}

async function applyStatsEntry({ada, ben, billId, stopId, roundId}, entry) {
  await ada
    .patch(`/bills/${billId}`, {
      total: entry.billTotal,
      currency: entry.currency,
    })
    .expect(200);
  await ben
    .patch(`/stops/${stopId}`, {
      drinks: entry.drinks,
      attendeeIds: entry.isPresent ? [ben.id] : [ada.id],
    })
    .expect(200);
  await ben
    .patch(`/rounds/${roundId}`, {
      amount: entry.roundAmount,
      currency: entry.currency,
      isOnBill: entry.isOnBill,
    })
    .expect(200);
  await ben
    .put(`/stops/${stopId}/own-drinks`, {drinks: entry.ownDrinks})
    .expect(200);
  await readStats(ben);
}

it('stores stats that equal an independent recomputation after random edits and deletions', async () => {
  const {createUser, db} = await startTestServer();

  const property = fc.asyncProperty(historyArbitrary, async history => {
    const [ada, ben] = [await createUser('Ada'), await createUser('Ben')];
    const nightId = await createNight(ada, LIVE_NIGHT);
    await joinNight(ada, nightId, ben);
    for (const {initial, edited, isDeleted} of history) {
      const stopId = await createStop(ben, nightId);
      const records = {
        ada,
        ben,
        stopId,
        billId: await createBill(ada, nightId),
        roundId: await createRound(ben, stopId),
      };
      await applyStatsEntry(records, initial);
      await applyStatsEntry(records, edited);
      if (isDeleted) {
        await Promise.all([
          ada.delete(`/bills/${records.billId}`),
          ben.delete(`/stops/${stopId}`),
        ]);
      }
    }

    await readStats(ben);

    const storedRows = db
      .select()
      .from(monthStats)
      .all()
      .filter(row => row.userId === ben.id);
    expect(storedRows).toMatchObject([
      recomputeStats(
        history.filter(entry => !entry.isDeleted).map(entry => entry.edited),
      ),
    ]);
  });

  await fc.assert(property, {seed: 20270108, numRuns: 15});
});
