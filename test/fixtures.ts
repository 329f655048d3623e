import {CITIES, CITY_IDS, computeSettlement} from '@nightjar/domain';
import {
  buildMember,
  buildProvisionalNight,
} from '../src/services/sync/operations/provisionalNight';
import {buildPlace, buildStop} from '../src/utils/stops';

/** A Thursday at 18:00 in London. */
export const NOW = Date.parse('2027-01-28T18:00:00Z');
export const NIGHT_ID = '00000000-0000-4000-8000-000000000001';

export const ADA = {userId: 'ada', displayName: 'Ada', photoUrl: null};
export const BEN = {userId: 'ben', displayName: 'Ben', photoUrl: null};

export const CREDENTIALS = {
  userId: 'ada',
  token: 'session-token',
  photoToken: 'photo-token',
};

export const USER = {
  id: 'ada',
  email: 'ada@example.com',
  displayName: 'Ada',
  photoUrl: null,
  birthDate: '1995-05-05',
  homeCity: 'london',
  paymentHandles: {},
  mutedTopics: [],
  createdAt: '2026-11-01T12:00:00.000Z',
};

const STANDARD_OFFSET_MINUTES = {
  london: 0,
  'new-york': -300,
  paris: 60,
  berlin: 60,
  rome: 60,
  budapest: 60,
};

export function buildCity(id) {
  const offsetMinutes = STANDARD_OFFSET_MINUTES[id];
  const [summerStart, summerEnd] =
    id === 'new-york'
      ? ['2027-03-14T07:00:00Z', '2027-11-07T06:00:00Z']
      : ['2027-03-28T01:00:00Z', '2027-10-31T01:00:00Z'];
  const transitions = [
    {at: '2027-01-01T00:00:00Z', offsetMinutes},
    {at: summerStart, offsetMinutes: offsetMinutes + 60},
    {at: summerEnd, offsetMinutes},
  ];
  return {id, ...CITIES[id], transitions};
}

export const ALL_CITIES = CITY_IDS.map(buildCity);

/** Ada hosts and Ben is Going; it starts two hours after `NOW`. */
export function buildNight(overrides = {}) {
  const night = buildProvisionalNight({
    id: NIGHT_ID,
    revision: 5,
    title: 'Payday',
    hostId: 'ada',
    city: 'london',
    startsAt: '2027-01-28T20:00:00.000Z',
    members: [
      buildMember(ADA, 'host', 'going'),
      buildMember(BEN, 'member', 'going'),
    ],
    ...overrides,
  });
  return {...night, ...computeSettlement(night.bills, night.payments, [])};
}

export function buildLiveNight(overrides = {}) {
  return buildNight({
    startsAt: '2027-01-28T16:00:00.000Z',
    state: 'live',
    ...overrides,
  });
}

/** Ben paid 30.00 for a pie and a wine that nobody has claimed. */
export function buildBill(overrides = {}) {
  return {
    id: 'bill',
    nightId: NIGHT_ID,
    authorId: 'ben',
    payerId: 'ben',
    title: 'Dinner',
    currency: 'GBP',
    mode: 'itemised',
    state: 'open',
    total: 3000,
    discount: 0,
    tax: 0,
    tip: 0,
    items: [
      {id: 'pie', name: 'Pie', price: 1000, qty: 1, claimedBy: []},
      {id: 'wine', name: 'Wine', price: 1000, qty: 2, claimedBy: []},
    ],
    participantIds: ['ada', 'ben'],
    treatingMemberId: null,
    modeBeforeTreat: null,
    receiptPhotoUrl: null,
    createdAt: '2027-01-28T17:00:00.000Z',
    ...overrides,
  };
}

export function buildInvite(overrides = {}) {
  return {
    id: 'invite',
    nightId: NIGHT_ID,
    status: 'pending',
    expiresAt: '2027-01-30T08:00:00.000Z',
    inviter: BEN,
    night: {
      id: NIGHT_ID,
      title: 'Birthday',
      host: BEN,
      city: 'london',
      startsAt: '2027-01-29T20:00:00.000Z',
      goingCount: 1,
    },
    ...overrides,
  };
}

export function buildMessage(sequence, overrides = {}) {
  return {
    id: `message-${sequence}`,
    nightId: NIGHT_ID,
    senderId: 'ben',
    kind: 'text',
    body: `Message ${sequence}`,
    photoUrl: null,
    photoAspectRatio: null,
    lateMinutes: null,
    systemEvent: null,
    sentAt: '2027-01-28T17:00:00.000Z',
    isDeleted: false,
    reactions: {},
    sequence,
    revision: sequence,
    ...overrides,
  };
}

export function buildMessagePage(messages, overrides = {}) {
  return {
    messages,
    hasMore: false,
    olderCursor: null,
    revision: 5,
    visibilityKey: 'key',
    ...overrides,
  };
}

export function buildStoredStop(overrides = {}) {
  return {
    ...buildStop(buildPlace('The Anchor'), '2027-01-28T17:00:00.000Z', []),
    id: 'stop',
    nightId: NIGHT_ID,
    authorId: 'ada',
    ownDrinks: null,
    ...overrides,
  };
}

export function buildRound(overrides = {}) {
  return {
    id: 'round',
    stopId: 'stop',
    authorId: 'ben',
    buyerId: 'ben',
    amount: 1400,
    currency: 'GBP',
    drinks: 2,
    isOnBill: false,
    boughtAt: '2027-01-28T17:05:00.000Z',
    ...overrides,
  };
}

export const VENUE = {
  id: '1',
  city: 'london',
  name: 'The Lantern',
  type: 'pub',
  address: '1 Dean Street',
  lat: 51.512,
  lng: -0.131,
  source: 'bundled',
};

export function buildEvent(overrides = {}) {
  return {
    id: 'event',
    city: 'london',
    title: 'The Paper Duchess',
    description: '',
    category: 'theatre',
    venueName: 'Marlowe’s',
    address: '',
    lat: 51.51,
    lng: -0.13,
    startsAt: '2027-01-28T19:30:00.000Z',
    endsAt: null,
    listedUntil: '2027-01-28T22:30:00.000Z',
    priceFrom: 3200,
    currency: 'GBP',
    ticketUrl: 'https://tickets.example/duchess',
    imageUrl: null,
    ...overrides,
  };
}
