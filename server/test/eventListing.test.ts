import {CITY_IDS, HOUR_MS} from '@nightjar/domain';
import {expect, it} from 'vitest';
import {seedEvents} from '../dev/seed/events';
import {listEvents} from '../src/modules/events/service';
import {getListingPeriod} from '../src/modules/events/windows';
import {START_TIME, startTestServer} from './support/testServer';

it.each([
  [
    {window: 'tonight'},
    '2027-01-28T18:00Z',
    '2027-01-28T18:00Z',
    '2027-01-29T05:00Z',
  ],
  [
    {window: 'tonight'},
    '2027-01-29T04:59Z',
    '2027-01-29T04:59Z',
    '2027-01-29T05:00Z',
  ],
  [
    {window: 'weekend'},
    '2027-01-28T18:00Z',
    '2027-01-29T17:00Z',
    '2027-02-01T05:00Z',
  ],
  [
    {window: 'weekend'},
    '2027-02-01T04:00Z',
    '2027-02-01T04:00Z',
    '2027-02-01T05:00Z',
  ],
  [
    {window: 'weekend'},
    '2027-02-01T05:00Z',
    '2027-02-05T17:00Z',
    '2027-02-08T05:00Z',
  ],
  [
    {window: 'weekend', city: 'budapest'},
    '2027-10-27T12:00Z',
    '2027-10-29T15:00Z',
    '2027-11-01T04:00Z',
  ],
  [
    {date: '2027-07-04', city: 'new-york'},
    '2027-01-28T18:00Z',
    '2027-07-04T09:00Z',
    '2027-07-05T09:00Z',
  ],
])('lists %o at %s from %s to %s', (query, now, expectedStart, expectedEnd) => {
  expect(getListingPeriod({city: 'london', ...query}, Date.parse(now))).toEqual(
    {start: Date.parse(expectedStart), end: Date.parse(expectedEnd)},
  );
});

async function startWithCatalogue() {
  const server = await startTestServer();
  server.db.transaction(() => seedEvents(server.db, START_TIME));
  return {server, ada: await server.createUser('Ada')};
}

it('starts without events', async () => {
  const ada = await (await startTestServer()).createUser('Ada');

  expect(
    await ada.getJson('/events?city=london&window=tonight&category='),
  ).toEqual({events: [], nextCursor: null});
});

it('searches venue names without case or accents', async () => {
  const {ada} = await startWithCatalogue();

  expect(
    (await ada.getJson('/events?city=paris&search=MUSEE')).events,
  ).toMatchObject([{venueName: 'Musée Delorme'}]);
});

it('filters by category', async () => {
  const {ada} = await startWithCatalogue();

  expect(
    (await ada.getJson('/events?city=london&category=comedy')).events,
  ).toMatchObject([{category: 'comedy'}, {category: 'comedy'}]);
});

it('pages through a weekend of 39 events', async () => {
  const {ada} = await startWithCatalogue();

  const firstPage = await ada.getJson('/events?city=london&window=weekend');
  const secondPage = await ada.getJson(
    `/events?city=london&window=weekend&cursor=${firstPage.nextCursor}`,
  );

  expect(
    new Set([...firstPage.events, ...secondPage.events].map(event => event.id))
      .size,
  ).toBe(39);
});

it('has seeded events in both windows of every city at every hour of a week', async () => {
  const {server} = await startWithCatalogue();
  const queries = CITY_IDS.flatMap(city => [
    {city, window: 'tonight'},
    {city, window: 'weekend'},
  ]);

  const eventCounts = Array.from({length: 7 * 24}, (_, hour) => {
    server.clock.time = START_TIME + hour * HOUR_MS;
    return queries.map(
      query => listEvents(server.context, query).events.length,
    );
  });

  expect(Math.min(...eventCounts.flat())).toBeGreaterThanOrEqual(3);
});
