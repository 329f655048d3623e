import {describe, expect, it} from 'vitest';
import {parseEventFields} from '../../src/modules/events/eventFields';
import {formatInterval} from '../support/eventFiles';

function parseFields(overrides) {
  return parseEventFields({
    title: 'Jazz',
    city: 'london',
    startDate: '2027-03-19 20:00',
    venueName: 'The Hall',
    lat: '51.5',
    lng: '-0.1',
    ...overrides,
  });
}

describe('start', () => {
  it.each([
    '2027-03-19T20:00:00',
    '2027/03/19 20:00',
    '46465.833333',
    '2027. 03. 19. 20:00',
    '19/03/2027 20:00',
    '3/19/27 8:00 PM',
    '19.03.2027, 20.00 Uhr',
    'Fri 19 Mar 2027 8pm',
    'March 19th, 2027 at 8 p.m.',
    '19-Mar-27 20:00',
    '19 mars 2027 20h',
    '19. März 2027 20:00',
    '2027-03-19T21:00:00+0100',
    '2027-03-19T16:00-04:00',
    '2027-03-19T20:00:00.000Z',
  ])('parses %s', startDate => {
    expect(formatInterval(parseFields({startDate}).values)).toBe(
      '2027-03-19T20:00',
    );
  });

  it.each([
    ['03/04/2027 20:00', 'is ambiguous'],
    ['2027-02-30', 'is not a date'],
    ['19 March 20:00', 'is not a full date'],
    ['2027-03-19 25:00', 'is not a time of day'],
    ['2027-03-19 10:00-12:00', 'looks like a range'],
    ['2027-03-19 20:00 PST', 'is not a full date'],
    ['', 'is missing'],
  ])('rejects "%s"', (startDate, expectedMessage) => {
    expect(parseFields({startDate}).errors.startDate.message).toContain(
      expectedMessage,
    );
  });
});

describe('schedule', () => {
  it.each([
    ['summer time', {startDate: '2027-07-01 20:00'}, '2027-07-01T19:00'],
    ['a skipped time', {startDate: '2027-03-28 01:30'}, '2027-03-28T01:30'],
    ['a repeated time', {startDate: '2027-10-31 01:30'}, '2027-10-31T00:30'],
    [
      'a date without a time',
      {startDate: '2027-03-28'},
      '2027-03-28T00:00/2027-03-28T23:00',
    ],
    [
      'an end after midnight',
      {endTime: '02:00'},
      '2027-03-19T20:00/2027-03-20T02:00',
    ],
    ['the start date as the end', {endDate: '2027-03-19'}, '2027-03-19T20:00'],
    [
      'a later end date',
      {endDate: '2027-03-21'},
      '2027-03-19T20:00/2027-03-22T00:00',
    ],
    [
      'a time field with another date',
      {startDate: '2027-03-19', startTime: '2027-01-02 18:00:00'},
      '2027-03-19T18:00',
    ],
  ])('resolves %s', (_name, fields, expectedInterval) => {
    expect(formatInterval(parseFields(fields).values)).toBe(expectedInterval);
  });

  it('rejects an end before the start', () => {
    expect(
      parseFields({endDate: '2027-03-18 22:00'}).errors.endDate.message,
    ).toBe('The end is before the start.');
  });
});

describe('price', () => {
  it.each([
    ['£12.50', 1250, 'GBP'],
    ['12,5', 1250, 'GBP'],
    ['1.250,00 €', 125000, 'EUR'],
    ['12.500 Ft', 12500, 'HUF'],
    ['from $8', 800, 'USD'],
    ['£10 – £25', 1000, 'GBP'],
    ['15,- €', 1500, 'EUR'],
    ['Free', 0, 'GBP'],
    ['', null, 'GBP'],
  ])('parses "%s"', (price, priceFrom, currency) => {
    expect(parseFields({price}).values).toMatchObject({priceFrom, currency});
  });

  it.each([
    [{price: '1.250'}, 'is ambiguous'],
    [{price: '-5'}, 'is not an amount'],
    [{price: '€5', currency: 'GBP'}, 'is not in GBP'],
    [{price: '10000000.01'}, 'above the limit'],
  ])('rejects %o', (fields, expectedMessage) => {
    expect(parseFields(fields).errors.price.message).toContain(expectedMessage);
  });
});

describe('other fields', () => {
  it.each(['javascript:alert(1)', 'tel:123', 'at the door'])(
    'rejects the ticket link %s',
    ticketUrl => {
      expect(parseFields({ticketUrl}).errors.ticketUrl.message).toContain(
        'is not a web address',
      );
    },
  );

  it.each([
    [{lat: '-0.1', lng: '51.5'}, 'are swapped'],
    [{lat: '48.85', lng: '2.35'}, 'are not in London'],
    [{lng: ''}, 'The longitude is missing'],
  ])('rejects the coordinates %o', (fields, expectedMessage) => {
    expect(parseFields(fields).errors.lat.message).toContain(expectedMessage);
  });

  it('accepts a title of 120 characters', () => {
    expect(parseFields({title: 'a'.repeat(120)}).errors).toEqual({});
  });

  it('rejects a title of 121 characters', () => {
    expect(
      parseFields({title: 'a'.repeat(121)}).errors.title.message,
    ).toContain('the limit is 120');
  });
});
