import {expect, it} from 'vitest';
import {readEvents} from '../support/eventFiles';

const PLACE = {
  '@type': 'Place',
  name: 'Cellar',
  address: {streetAddress: '1 Lane', addressLocality: 'London'},
  geo: {latitude: 51.52, longitude: '-0.12'},
};
const EVENT = {
  '@type': 'ComedyEvent',
  name: 'Salt &amp; Vinegar',
  startDate: '2027-07-01T20:00:00+0100',
  location: PLACE,
  offers: [
    {price: '30.00', priceCurrency: 'GBP', url: 'https://example.com/front'},
    {price: 12.5, priceCurrency: 'GBP', url: 'https://example.com/back'},
  ],
};

it.each([
  ['one event', JSON.stringify(EVENT)],
  ['an array with other types', JSON.stringify([{'@type': 'WebSite'}, EVENT])],
  ['an ItemList', JSON.stringify({itemListElement: [{item: EVENT}]})],
  [
    'a graph with references',
    JSON.stringify({
      '@graph': [
        {...EVENT, location: {'@id': '#cellar'}},
        {...PLACE, '@id': '#cellar'},
      ],
    }),
  ],
  [
    'a saved web page',
    `<html><script type="application/ld+json">${JSON.stringify(EVENT)}</script></html>`,
  ],
])('reads %s', async (_name, content) => {
  expect((await readEvents(content)).events).toMatchObject([
    {
      title: 'Salt & Vinegar',
      category: 'comedy',
      startsAt: Date.parse('2027-07-01T19:00Z'),
      venueName: 'Cellar',
      address: '1 Lane, London',
      lat: 51.52,
      lng: -0.12,
      priceFrom: 1250,
      ticketUrl: 'https://example.com/back',
    },
  ]);
});

it.each([
  ['cancelled', {eventStatus: 'https://schema.org/EventCancelled'}],
  ['online', {location: {'@type': 'VirtualLocation'}}],
])('rejects an event that is %s', async (status, properties) => {
  const {rejections} = await readEvents(
    JSON.stringify({...EVENT, ...properties}),
  );
  expect(rejections[0].reason).toBe(`The listing marks it as ${status}.`);
});

it('rejects malformed JSON', async () => {
  await expect(readEvents('{"@type": ')).rejects.toThrow('not valid JSON');
});

it('converts an HTML description to text', async () => {
  const description =
    '<p>Caf&eacute; set</p><p>Then <b>dancing</b>&hellip;</p>';

  const {events} = await readEvents(JSON.stringify({...EVENT, description}));

  expect(events[0].description).toBe('Café set\n\nThen dancing…');
});
