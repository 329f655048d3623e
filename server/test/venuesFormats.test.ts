import iconv from 'iconv-lite';
import {readFileSync} from 'node:fs';
import {describe, expect, it} from 'vitest';
import {readVenueFile} from '../src/modules/venues/import/readVenueFile';
import {buildFeature, buildGeoJsonFile} from './support/venues';

function readText(
  text,
  {encoding = 'utf-8', addBOM = false, attribution} = {},
) {
  return readVenueFile({
    bytes: iconv.encode(text, encoding, {addBOM}),
    source: 'test',
    attribution,
  });
}

it.each(['venues.geojson', 'overpass.json', 'venues.csv'])(
  'reads %s and assigns cities',
  async source => {
    const bytes = readFileSync(`test/fixtures/venues/${source}`);
    expect((await readVenueFile({bytes, source})).accepted).toMatchObject([
      {
        city: 'paris',
        name: 'Café Lumière',
        type: 'cafe',
        address: '4 Rue Imaginaire, 75004',
        lat: 48.8571,
        lng: 2.3542,
      },
      {
        city: 'london',
        name: 'The Otter’s Oar',
        type: 'pub',
        address: '1 Invented Lane',
        lat: 51.5131,
        lng: -0.1312,
      },
      {
        city: 'berlin',
        name: 'Kellerstübchen',
        type: 'club',
        address: 'Beispielstraße 7',
        lat: 52.5012,
        lng: 13.4203,
      },
    ]);
  },
);

describe('CSV', () => {
  it.each([
    ['utf-8', true],
    ['utf-16le', true],
    ['utf-16be', true],
    ['windows-1252', false],
  ])('decodes %s (BOM: %s)', async (encoding, addBOM) => {
    const {accepted} = await readText(
      'name,type,lat,lon\nL’Œuf Brûlé,bar,48.86,2.35',
      {encoding, addBOM},
    );
    expect(accepted[0].name).toBe('L’Œuf Brûlé');
  });

  it('decodes a Budapest file as windows-1250', async () => {
    const {accepted} = await readText(
      'name,type,lat,lon\nTűzhely Söröző,pub,47.5,19.06',
      {encoding: 'windows-1250'},
    );
    expect(accepted[0].name).toBe('Tűzhely Söröző');
  });

  it.each([
    [
      'decimal commas',
      'Name;Category;Latitude;Longitude\r\nHeron;Café;51,5;-0,13\r\n',
    ],
    ['a title row', 'Venue\n\nname;type;lat;lng\nHeron;cafe;51,5;-0,13\n;;;\n'],
    ['a sep= row', 'sep=;\nname;type;lat;lng\nHeron;cafe;51.5;-0.13'],
    [
      'Overpass columns',
      '@type\t@id\t@lat\t@lon\tname\tamenity\nnode\t1\t51.5\t-0.13\tHeron\tcafe',
    ],
  ])('reads a file with %s', async (_, text) => {
    expect(await readText(text)).toMatchObject({
      accepted: [{name: 'Heron', type: 'cafe', lat: 51.5, lng: -0.13}],
      skipped: [],
    });
  });

  it('does not read a blank longitude as Greenwich', async () => {
    const {skipped} = await readText('name,type,lat,lon\nHeron,bar,51.5,');
    expect(skipped).toEqual([
      {recordNumber: 1, name: 'Heron', reason: 'missing_coordinates'},
    ]);
  });
});

describe('attribution', () => {
  const text = 'name,type,lat,lon\nHeron,bar,51.5,-0.13';

  it('is empty for a file without OpenStreetMap tags', async () => {
    expect((await readText(text)).accepted[0].attribution).toBe('');
  });

  it('can be set by the operator', async () => {
    const {accepted} = await readText(text, {attribution: 'City Guide'});
    expect(accepted[0].attribution).toBe('City Guide');
  });
});

describe('records', () => {
  it.each([
    ['missing_name', buildFeature(' ')],
    ['missing_name', null],
    ['name_too_long', buildFeature('x'.repeat(121))],
    ['address_too_long', buildFeature('Otter', {address: 'x'.repeat(201)})],
    ['unsupported_type', buildFeature('Otter', {amenity: 'bank'})],
    ['missing_coordinates', {...buildFeature('Otter'), geometry: null}],
    ['outside_cities', buildFeature('Otter', {north: 50_000})],
    ['duplicate', buildFeature('The Heron', {north: 20})],
    ['duplicate', buildFeature('Otter', {'@id': 'way/1'})],
  ])('are skipped for %s (case %#)', async (reason, feature) => {
    const file = buildGeoJsonFile([
      buildFeature('Heron', {'@id': 'way/1'}),
      feature,
    ]);
    expect(await readVenueFile(file)).toMatchObject({
      accepted: [{name: 'Heron'}],
      skipped: [{recordNumber: 2, reason}],
    });
  });

  it('can have coordinates as strings', async () => {
    const geometry = {type: 'Point', coordinates: ['-0.13', '51.5']};
    const file = buildGeoJsonFile([{...buildFeature('Heron'), geometry}]);
    expect((await readVenueFile(file)).accepted).toMatchObject([
      {lat: 51.5, lng: -0.13},
    ]);
  });
});

it.each([
  ['The file is empty', '\n'],
  ['not valid JSON', '{"features": ['],
  ['"features" array', '{"venues": []}'],
  [
    'export is incomplete',
    '{"elements": [], "remark": "runtime error: Query timed out"}',
  ],
  ['no lon column', 'name,amenity,lat\nHeron,bar,51.5'],
  [
    'Row 2: Quoted field unterminated',
    'name,amenity,lat,lon\n"Heron,bar,51.5,0',
  ],
  ['Expected GeoJSON, Overpass JSON, or CSV', '<osm></osm>'],
])('rejects a file with the message %s', async (message, text) => {
  await expect(readText(text)).rejects.toThrow(message);
});

describe('limits', {timeout: 60_000}, () => {
  const readBytes = byteCount => readText('{"features": []}'.padEnd(byteCount));
  const readRows = rowCount =>
    readText(`name,type,lat,lon${'\nx'.repeat(rowCount)}`);

  it('accepts 50 MB', async () => {
    expect(await readBytes(52_428_800)).toEqual({accepted: [], skipped: []});
  });

  it('rejects one byte more', async () => {
    await expect(readBytes(52_428_801)).rejects.toThrow('limited to 50 MB');
  });

  it('reads 200,000 records', async () => {
    expect((await readRows(200_000)).skipped).toHaveLength(200_000);
  });

  it('rejects one record more', async () => {
    await expect(readRows(200_001)).rejects.toThrow(
      'limited to 200,000 records',
    );
  });
});
