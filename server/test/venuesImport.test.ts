import {CITY_IDS, VENUE_TYPES} from '@nightjar/domain';
import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {setImmediate} from 'node:timers/promises';
import {describe, expect, it} from 'vitest';
import {loadBundledVenues} from '../src/modules/venues/import/bundledVenues';
import {importVenues} from '../src/modules/venues/import/importVenues';
import {
  deleteVenue,
  getVenue,
  searchCityVenues,
} from '../src/modules/venues/service';
import {
  buildFeature,
  buildGeoJsonFile,
  createStore,
  createStoreWith,
  importFeatures,
  listNames,
  queryVenues,
} from './support/venues';

function countVenues({db}, city = 'london', type?) {
  return searchCityVenues(db, {city, type, limit: 1}).totalCount;
}

describe('importVenues', () => {
  it('creates nothing on a second import', async () => {
    const features = [buildFeature('Heron'), buildFeature('Otter')];
    const store = await createStoreWith(features);
    expect(await importFeatures(store, features)).toMatchObject({
      createdCount: 0,
      updatedCount: 2,
    });
    expect(countVenues(store)).toBe(2);
  });

  it('creates no duplicate in concurrent imports', async () => {
    const store = createStore();
    const features = [buildFeature('Heron')];
    await Promise.all([
      importFeatures(store, features),
      importFeatures(store, features),
    ]);
    expect(listNames(store)).toEqual(['Heron']);
  });

  it('renames the venue with the same OpenStreetMap id', async () => {
    const store = await createStoreWith([
      buildFeature('Heron', {'@id': 'node/1'}),
    ]);
    await importFeatures(store, [buildFeature('Otter', {'@id': 'node/1'})]);
    expect(listNames(store)).toEqual(['Otter']);
  });

  it('keeps a distant venue with the same id', async () => {
    const store = await createStoreWith([
      buildFeature('Heron', {'@id': 'node/1'}),
    ]);
    await importFeatures(store, [
      buildFeature('Otter', {'@id': 'node/1', north: 5000}),
    ]);
    expect(listNames(store)).toEqual(['Heron', 'Otter']);
  });

  it('keeps two branches of a chain', async () => {
    const store = await createStoreWith([
      buildFeature('Chain'),
      buildFeature('Chain', {north: 80}),
    ]);
    expect(listNames(store)).toEqual(['Chain', 'Chain']);
  });

  it('keeps the stored address when the record has none', async () => {
    const store = await createStoreWith([
      buildFeature('Heron', {address: '1 Invented Lane'}),
    ]);
    await importFeatures(store, [buildFeature('Heron')], {source: 'new.json'});
    expect(getVenue(store.db, '1')).toMatchObject({
      address: '1 Invented Lane',
      source: 'new.json',
    });
  });

  it('reports without storing in a dry run', async () => {
    const store = await createStoreWith([buildFeature('Heron')]);
    const file = buildGeoJsonFile(
      ['The Heron', 'Otter', '', ''].map(name => buildFeature(name)),
    );
    expect(await importVenues(store, file, {isDryRun: true})).toMatchObject({
      createdCount: 1,
      updatedCount: 1,
      skippedByReason: [{reason: 'missing_name', count: 2}],
    });
    expect(listNames(store)).toEqual(['Heron']);
  });

  it('yields to the event loop between batches', async () => {
    const store = createStore();
    const pendingImport = importFeatures(
      store,
      Array.from({length: 500}, (_, index) => buildFeature(`Bar ${index}`)),
    );
    while (countVenues(store) === 0) {
      await setImmediate();
    }
    expect(countVenues(store)).toBe(100);
    await pendingImport;
  });
});

describe('an import over a bundled venue', () => {
  async function importOverBundled(bundledName, features) {
    const store = await createStoreWith(
      [buildFeature(bundledName, {address: '5 Invented Lane'})],
      {source: 'bundled'},
    );
    await importFeatures(store, features);
    return store;
  }

  it.each([
    ['The Otter & Oar', 'Otter and Oar', ''],
    ['Heron & Co', 'Heron and Company', ''],
    ['Heron Theatre Pub', 'Heron Theater', ''],
    ['Heron', 'Heron Jazz Club', 'W1D 4HT'],
    ['Heron', 'Old Heron', '5 Invented Ln'],
  ])('merges %s with %s', async (bundledName, name, address) => {
    const store = await importOverBundled(bundledName, [
      buildFeature(name, {north: 120, address}),
    ]);
    expect(listNames(store)).toEqual([name]);
  });

  it.each([
    ['Heron Grill', {address: '9 Invented Lane'}],
    ['Little Heron', {}],
    ['Otter Bar', {}],
    ['Heron Bar', {north: 400}],
  ])('keeps Heron Bar beside %s %o', async (name, properties) => {
    const store = await importOverBundled('Heron Bar', [
      buildFeature(name, properties),
    ]);
    expect(listNames(store)).toEqual(['Heron Bar', name]);
  });

  it('prefers an equal name to an earlier similar one', async () => {
    const store = await importOverBundled('Heron', [
      buildFeature('Heron Deli'),
      buildFeature('The Heron', {north: 100}),
    ]);
    expect(getVenue(store.db, '1').name).toBe('The Heron');
  });
});

describe('loadBundledVenues', () => {
  it('loads at least 80 venues per city and 8 per type', async () => {
    const store = createStore();
    await loadBundledVenues(store);
    for (const city of CITY_IDS) {
      expect(countVenues(store, city), city).toBeGreaterThanOrEqual(80);
      for (const type of VENUE_TYPES) {
        expect(
          countVenues(store, city, type),
          `${city} ${type}`,
        ).toBeGreaterThanOrEqual(8);
      }
    }
  });

  it('does not restore a deleted venue', async () => {
    const store = createStore();
    await loadBundledVenues(store);
    await deleteVenue(
      store,
      queryVenues(store, {search: 'ronnie'}).venues[0].id,
    );
    await loadBundledVenues(store);
    expect(listNames(store, {search: 'ronnie'})).toEqual([]);
  });

  it('does not duplicate a venue imported before the first start', async () => {
    const store = await createStoreWith([buildFeature('Ronnie Scott’s Club')]);
    await loadBundledVenues(store);
    expect(listNames(store, {search: 'ronnie'})).toEqual([
      'Ronnie Scott’s Club',
    ]);
  });
});

describe('npm run import:venues', {timeout: 60_000}, () => {
  function runCommand({db}, ...commandArguments) {
    return spawnSync(
      process.execPath,
      ['--import=tsx', 'src/commands/importVenues.ts', ...commandArguments],
      {
        encoding: 'utf8',
        env: {
          DATA_DIRECTORY: path.dirname(db.$client.name),
          INIT_CWD: path.resolve('test/fixtures/venues'),
        },
      },
    );
  }

  it('stores a file relative to INIT_CWD', () => {
    const store = createStore();
    expect(runCommand(store, 'venues.csv').stdout).toBe(
      'Accepted 3: 3 created, 0 updated\n',
    );
    expect(listNames(store)).toEqual(['The Otter’s Oar']);
  });

  it('prints only a JSON array in a dry run', () => {
    const store = createStore();
    const {stdout} = runCommand(store, 'venues.csv', '--dry-run');
    expect(JSON.parse(stdout)).toHaveLength(3);
    expect(listNames(store)).toEqual([]);
  });

  it('fails with the path of a missing file', () => {
    expect(runCommand(createStore(), 'missing.csv')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('missing.csv'),
    });
  });
});
