import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {onTestFinished} from 'vitest';
import {createCommitQueue} from '../../src/db/commitQueue';
import {openDatabase} from '../../src/db/connection';
import {importVenues} from '../../src/modules/venues/import/importVenues';
import {listVenues} from '../../src/modules/venues/service';

export const ORIGIN = {lat: 51.5134, lng: -0.1316};
const METRES_PER_DEGREE = {lat: 111_195, lng: 69_200};

/** A migrated temporary database that closes with the test. */
export function createStore() {
  const directory = mkdtempSync(path.join(tmpdir(), 'nightjar-venues-'));
  const db = openDatabase(directory);
  onTestFinished(() => {
    db.$client.close();
    rmSync(directory, {recursive: true});
  });
  return {db, commitQueue: createCommitQueue(db)};
}

/** A bar at `north` and `east` metres from ORIGIN. */
export function buildFeature(name, {north = 0, east = 0, ...properties} = {}) {
  return {
    type: 'Feature',
    properties: {name, amenity: 'bar', ...properties},
    geometry: {
      type: 'Point',
      coordinates: [
        ORIGIN.lng + east / METRES_PER_DEGREE.lng,
        ORIGIN.lat + north / METRES_PER_DEGREE.lat,
      ],
    },
  };
}

export function buildGeoJsonFile(
  features,
  {source = 'test.geojson', copyright} = {},
) {
  const collection = {type: 'FeatureCollection', copyright, features};
  return {bytes: Buffer.from(JSON.stringify(collection)), source};
}

export function importFeatures(store, features, fileOptions?) {
  return importVenues(store, buildGeoJsonFile(features, fileOptions));
}

export async function createStoreWith(features, fileOptions?) {
  const store = createStore();
  await importFeatures(store, features, fileOptions);
  return store;
}

export function queryVenues({db}, query = {}) {
  return listVenues(db, {...ORIGIN, limit: 50, ...query});
}

export function listNames(store, query?) {
  return queryVenues(store, query).venues.map(venue => venue.name);
}
