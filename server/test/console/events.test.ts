import {readdirSync} from 'node:fs';
import {describe, expect, it} from 'vitest';
import {events} from '../../src/db/schema/events';
import {createImage, startWithOperator} from '../support/console';
import {formatInterval} from '../support/eventFiles';
import {createNight} from '../support/nights';

const NEW_PATH = '/admin/events/new';
const FORM = {
  title: 'Jazz',
  category: 'concert',
  city: 'london',
  startDate: '2027-01-28',
  startTime: '20:00',
  venueName: 'Zither Hall',
  lat: '51.5',
  lng: '-0.1',
};

async function startWithEvent(overrides = {}) {
  const setup = await startWithOperator();
  await setup.operator
    .submitForm(NEW_PATH, {...FORM, ...overrides})
    .expect(303);
  const [event] = await setup.listEvents();
  return {...setup, event};
}

describe('editor', () => {
  it('shows an edit in Discover', async () => {
    const {operator, event, listEvents} = await startWithEvent();
    await operator.submitForm(`/admin/events/${event.id}`, {
      ...FORM,
      price: '8',
    });
    expect(await listEvents()).toMatchObject([{id: event.id, priceFrom: 800}]);
  });

  it('keeps the typed values beside an error', async () => {
    const {operator} = await startWithOperator();
    const {text} = await operator
      .submitForm(NEW_PATH, {...FORM, ticketUrl: 'box office'})
      .expect(400);
    expect(text).toContain('is not a web address');
    expect(text).toContain('value="Zither Hall"');
  });

  it('rejects an unchanged duplicate', async () => {
    const {operator} = await startWithEvent();
    await operator.submitForm(NEW_PATH, FORM).expect(400, /already listed/);
  });

  it('fills a duplicate from its original', async () => {
    const {operator, event} = await startWithEvent();
    expect(
      await operator.getPage(`${NEW_PATH}?duplicateOf=${event.id}`),
    ).toContain('value="Zither Hall"');
  });

  it('repeats at the same local time across a clock change', async () => {
    const {server} = await startWithEvent({
      startDate: '2027-03-26',
      weekdays: ['6', '0'],
      repeatUntil: '2027-04-03',
    });
    expect(
      server.db
        .select()
        .from(events)
        .orderBy(events.startsAt)
        .all()
        .map(formatInterval),
    ).toEqual([
      '2027-03-26T20:00',
      '2027-03-27T20:00',
      '2027-03-28T19:00',
      '2027-04-03T19:00',
    ]);
  });

  it('keeps a night when its event is deleted', async () => {
    const {operator, user, event, listEvents} = await startWithEvent();
    const nightId = await createNight(user, {eventId: event.id});
    const expectedNight = await user.getJson(`/nights/${nightId}`);
    await operator.submitForm('/admin/events/delete', {eventIds: event.id});
    expect(await listEvents()).toEqual([]);
    expect(await user.getJson(`/nights/${nightId}`)).toEqual(expectedNight);
  });

  it('suggests the venue of an earlier event', async () => {
    const {operator} = await startWithEvent();
    const {body} = await operator.agent.get(
      '/admin/venues/suggestions?city=london&search=zith',
    );
    expect(body).toEqual([
      {name: 'Zither Hall', address: '', lat: 51.5, lng: -0.1},
    ]);
  });
});

describe('image', () => {
  it('is deleted with the last event that shares it', async () => {
    const {server, operator, listEvents} = await startWithOperator();
    await operator.uploadFile(NEW_PATH, await createImage(), {
      ...FORM,
      weekdays: '5',
      repeatUntil: '2027-01-29',
    });
    const [original] = await listEvents();
    const [repetition] = await listEvents('window=weekend');

    await operator.submitForm('/admin/events/delete', {eventIds: original.id});
    await server.anonymous.get(repetition.imageUrl).expect(200);
    await operator.submitForm('/admin/events/delete', {
      eventIds: repetition.id,
    });
    expect(readdirSync(`${server.dataDirectory}/photos`)).toEqual([]);
  });

  it.each([
    ['is not an image', 'text', /Choose a JPEG/],
    ['exceeds 15 MB', Buffer.alloc(15 * 1024 ** 2 + 1), /limit of 15 MB/],
  ])('is rejected when it %s', async (_name, content, expectedMessage) => {
    const {operator, listEvents} = await startWithOperator();
    await operator
      .uploadFile(NEW_PATH, content, FORM)
      .expect(400, expectedMessage);
    expect(await listEvents()).toEqual([]);
  });
});

describe('list', () => {
  it('escapes a title', async () => {
    const {operator} = await startWithEvent({title: '<b>Jazz</b>'});
    const page = await operator.getPage('/admin/events');
    expect(page).toContain('&lt;b&gt;Jazz');
    expect(page).not.toContain('<b>Jazz');
  });

  it.each([
    'search=opera',
    'city=paris',
    'category=tour',
    'period=weekend',
    'period=past',
  ])('filters by %s', async query => {
    const {operator} = await startWithEvent();
    expect(await operator.getPage(`/admin/events?${query}`)).toContain(
      'No events here',
    );
  });

  it('continues on a second page', async () => {
    const {operator} = await startWithEvent({
      weekdays: [...'0123456'],
      repeatUntil: '2027-02-26',
    });
    expect(
      await operator.getPage('/admin/events?search=zither&page=2'),
    ).toContain('26–30 of 30');
  });

  it('counts the gaps in the overview', async () => {
    const {operator} = await startWithEvent();
    expect(await operator.getPage('/admin')).toContain('11 gaps');
  });
});
