import {randomUUID} from 'node:crypto';

export async function createStop(author, nightId, overrides = {}) {
  const stop = {
    id: randomUUID(),
    placeName: 'The Anchor',
    at: '2027-01-28T20:00:00Z',
    ...overrides,
  };
  return (await author.post(`/nights/${nightId}/stops`, stop).expect(200)).body
    .id;
}

export async function createRound(buyer, stopId, overrides = {}) {
  const round = {
    id: randomUUID(),
    buyerId: buyer.id,
    amount: 1800,
    currency: 'GBP',
    drinks: 3,
    isOnBill: false,
    boughtAt: '2027-01-28T20:05:00Z',
    ...overrides,
  };
  return (await buyer.post(`/stops/${stopId}/rounds`, round).expect(200)).body
    .id;
}
