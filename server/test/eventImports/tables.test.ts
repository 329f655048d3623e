import iconv from 'iconv-lite';
import {readFileSync} from 'node:fs';
import {describe, expect, it} from 'vitest';
import {buildTemplateCsv} from '../../src/modules/eventImports/csvExport';
import {formatInterval, readEvents} from '../support/eventFiles';

const CSV =
  'title,category,start,lat,lng,price\nCafé Jazz,Live music,2027-03-19 20:00,51.51,-0.13,£12.50\n';

describe('CSV', () => {
  it.each([
    ['commas', CSV],
    [
      'semicolons and decimal commas',
      CSV.replaceAll(',', ';').replaceAll('.', ','),
    ],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['a BOM', `\uFEFF${CSV}`],
    ['Windows-1252', iconv.encode(CSV, 'windows-1252')],
    ['upper-case headers', CSV.replace(/.*/, header => header.toUpperCase())],
    ['blank rows', CSV.replaceAll('\n', '\r\n,,,,,\r\n\r\n')],
    [
      'a title above the header',
      `March listings\n\n${CSV.replaceAll(',', ';')}`,
    ],
    [
      'one coordinates column',
      CSV.replace('lat,lng', 'coordinates').replace(
        '51.51,-0.13',
        '"51.51, -0.13"',
      ),
    ],
    ['an HTML escape', CSV.replace('é', '&#233;')],
  ])('reads a file with %s', async (_name, content) => {
    expect(await readEvents(content)).toMatchObject({
      rejections: [],
      events: [
        {
          title: 'Café Jazz',
          category: 'concert',
          startsAt: Date.parse('2027-03-19T20:00Z'),
          lat: 51.51,
          lng: -0.13,
          priceFrom: 1250,
        },
      ],
    });
  });

  it('takes the currency from the price header', async () => {
    const {events} = await readEvents('Title,Start,Price (€)\nA,2027-03-19,5');
    expect(events).toMatchObject([{priceFrom: 500, currency: 'EUR'}]);
  });

  it('takes the date order from an unambiguous row', async () => {
    const {events} = await readEvents(
      'title,start\nA,03/04/2027 20:00\nB,03/19/2027 20:00',
    );
    expect(formatInterval(events[0])).toBe('2027-03-04T20:00');
  });

  it('asks for the date order when no row proves it', async () => {
    expect(await readEvents('title,start\nA,03/04/2027')).toMatchObject({
      events: [],
      hasAmbiguousDates: true,
    });
  });

  it('skips events that are over before from', async () => {
    expect(await readEvents(CSV, {from: '2027-03-20'})).toMatchObject({
      events: [],
      rejections: [],
      pastCount: 1,
    });
  });

  it('rejects a repeated row with the number of the first', async () => {
    const {rejections} = await readEvents(
      'title,start\nA,2027-03-19\n\nA,2027-03-19',
    );
    expect(rejections).toEqual([
      {
        label: 'Row 4',
        title: 'A',
        reason: 'Row 2 has the same title, venue and start.',
      },
    ]);
  });

  it('rejects a row that an unquoted separator has shifted', async () => {
    const {rejections} = await readEvents(
      'title,start,price\nA,2027-03-19,12,50',
    );
    expect(rejections[0].reason).toContain('more cells than the header');
  });

  it('gives performances that share an id distinct ids', async () => {
    const {events} = await readEvents(
      'id,title,start\nplay,A,2027-03-19\nplay,A,2027-03-20',
    );
    expect(new Set(events.map(event => event.id)).size).toBe(2);
  });
});

describe('XLSX', () => {
  const workbook = readFileSync('test/fixtures/events/listings.xlsx');

  it('reads date and time cells from the sheet with the listings', async () => {
    const {events} = await readEvents(workbook);
    expect(events.map(formatInterval)).toEqual([
      '2027-03-04T19:20/2027-03-05T01:00',
      '2027-03-05T20:00/2027-03-06T00:00',
      '2027-03-07T00:00/2027-03-08T00:00',
    ]);
  });

  it('reads the same two events from both templates', async () => {
    const xlsxImport = await readEvents(
      readFileSync('assets/nightjar-events-template.xlsx'),
    );
    const csvImport = await readEvents(
      buildTemplateCsv(Date.parse('2035-03-09T12:00Z')),
    );
    expect(xlsxImport.events).toHaveLength(2);
    expect(xlsxImport).toEqual(csvImport);
  });

  it('rejects a truncated workbook', async () => {
    await expect(readEvents(workbook.subarray(0, 500))).rejects.toThrow(
      'not a readable XLSX workbook',
    );
  });
});

describe('limits', () => {
  const buildRows = rowCount =>
    `title,start\n${'A,2020-01-01\n'.repeat(rowCount)}`;

  it('accepts 200,000 records', async () => {
    expect((await readEvents(buildRows(200_000))).pastCount).toBe(200_000);
  });

  it('rejects 200,001 records', async () => {
    await expect(readEvents(buildRows(200_001))).rejects.toThrow(
      '200,000 records',
    );
  });

  it('rejects a file one byte above 50 MB', async () => {
    await expect(readEvents(Buffer.alloc(50 * 1024 ** 2 + 1))).rejects.toThrow(
      '50 MB',
    );
  });
});
