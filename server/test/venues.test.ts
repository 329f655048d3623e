import {getDistanceMetres, VENUE_TYPES} from '@nightjar/domain';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {
  deleteVenue,
  getVenue,
  searchCityVenues,
  updateVenue,
} from '../src/modules/venues/service';
import {startTestServer} from './support/testServer';
import {
  buildFeature,
  createStore,
  createStoreWith,
  importFeatures,
  listNames,
  ORIGIN,
  queryVenues,
} from './support/venues';

describe('GET /venues', () => {
  it('returns venues with their source and attribution', async () => {
    const server = await startTestServer();
    await importFeatures(server.context, [
      buildFeature('Heron', {'addr:full': '1 Invented Lane'}),
    ]);
    const ada = await server.createUser('Ada');

    expect(await ada.getJson('/venues?lat=51.51&lng=-0.13&type=bar')).toEqual({
      venues: [
        {
          id: '1',
          city: 'london',
          name: 'Heron',
          type: 'bar',
          address: '1 Invented Lane',
          lat: 51.5134,
          lng: -0.1316,
          source: 'test.geojson',
        },
      ],
      attributions: ['© OpenStreetMap contributors, ODbL 1.0'],
    });
  });

  it('rejects an unknown type', async () => {
    const ada = await (await startTestServer()).createUser('Ada');
    const {body} = await ada.get('/venues?lat=51.5&lng=0&type=zoo').expect(400);
    expect(body.error.field).toBe('type');
  });
});

describe('nearby search', () => {
  it('orders by metres, not degrees', async () => {
    const store = await createStoreWith([
      buildFeature('Suburb', {north: 30_000}),
      buildFeature('North', {north: 100}),
      buildFeature('East', {east: 80}),
    ]);
    expect(listNames(store)).toEqual(['East', 'North', 'Suburb']);
  });

  it.each(VENUE_TYPES)('filters by the type %s', async type => {
    const store = await createStoreWith(
      VENUE_TYPES.map(amenity => buildFeature(amenity, {amenity})),
    );
    expect(listNames(store, {type})).toEqual([type]);
  });

  it('is empty outside every city', async () => {
    const store = await createStoreWith([buildFeature('Heron')]);
    expect(listNames(store, {lat: 52})).toEqual([]);
  });

  it('excludes the venues of other cities', async () => {
    const store = await createStoreWith([buildFeature('Heron')]);
    expect(listNames(store, {lat: 48.86, lng: 2.35})).toEqual([]);
  });

  it('lists each credit once', async () => {
    const store = await createStoreWith([buildFeature('Heron')]);
    await importFeatures(store, [buildFeature('Otter')], {
      copyright: 'OpenStreetMap contributors, ODbL 1.0; Example Guide',
    });
    expect(queryVenues(store).attributions).toEqual([
      '© OpenStreetMap contributors, ODbL 1.0',
      '© Example Guide',
    ]);
  });

  it.each([undefined, 'heron'])(
    'equals a full sort when search is %s',
    async search => {
      const store = createStore();
      const spiral = Array.from({length: 400}, (_, index) =>
        buildFeature(`Heron ${index}`, {
          north: (Math.sin(index) * index ** 2) / 10,
          east: (Math.cos(index) * index ** 2) / 10,
        }),
      );
      const {accepted} = await importFeatures(store, spiral);
      const offsets = fc
        .integer({min: -3000, max: 3000})
        .map(value => value / 1e5);

      fc.assert(
        fc.property(
          offsets,
          offsets,
          fc.integer({min: 1, max: 300}),
          (latOffset, lngOffset, limit) => {
            const centre = {
              lat: ORIGIN.lat + latOffset,
              lng: ORIGIN.lng + lngOffset,
            };
            const expectedNames = accepted
              .toSorted(
                (left, right) =>
                  getDistanceMetres(centre, left) -
                  getDistanceMetres(centre, right),
              )
              .slice(0, limit)
              .map(venue => venue.name);
            expect(listNames(store, {...centre, limit, search})).toEqual(
              expectedNames,
            );
          },
        ),
      );
    },
  );
});

describe('name search', () => {
  it.each([
    ['CAFE', 'Café de l’Étoile'],
    ["l'etoile", 'Café de l’Étoile'],
    ['etoile', 'Café de l’Étoile'],
    ['tuzh soroz', 'Tűzhely Söröző'],
    ['weisse', 'Weiße Eule'],
    ['the otter and oar', 'Otter & Oar'],
    ['oar otter', 'Otter & Oar'],
    ['the', 'The Heron'],
    ['"heron*" (', 'The Heron'],
  ])('%s finds %s', async (search, name) => {
    const store = await createStoreWith([
      buildFeature(name),
      buildFeature('Other'),
    ]);
    expect(listNames(store, {search})).toEqual([name]);
  });

  it('treats an FTS5 operator as a word', async () => {
    const store = await createStoreWith([buildFeature('Heron')]);
    expect(listNames(store, {search: 'heron OR otter'})).toEqual([]);
  });

  it('combines with the type filter', async () => {
    const store = await createStoreWith([
      buildFeature('Heron Bar'),
      buildFeature('Heron Arms', {amenity: 'pub'}),
    ]);
    expect(listNames(store, {search: 'heron', type: 'pub'})).toEqual([
      'Heron Arms',
    ]);
  });
});

describe('operator functions', () => {
  const fields = {name: 'Otter', type: 'pub', address: '', ...ORIGIN};

  it('searchCityVenues pages the matches in name order', async () => {
    const store = await createStoreWith(
      ['Red Heron', 'Otter', 'Blue Heron', 'Grey Heron'].map(name =>
        buildFeature(name),
      ),
    );
    expect(
      searchCityVenues(store.db, {
        city: 'london',
        search: 'her',
        limit: 1,
        offset: 1,
      }),
    ).toMatchObject({venues: [{name: 'Grey Heron'}], totalCount: 3});
  });

  it('updateVenue reindexes the name', async () => {
    const store = await createStoreWith([buildFeature('Heron')]);
    await updateVenue(store, '1', fields);
    expect(listNames(store, {search: 'heron'})).toEqual([]);
    expect(listNames(store, {search: 'otter'})).toEqual(['Otter']);
  });

  it('updateVenue moves a venue to the city of its coordinates', async () => {
    const store = await createStoreWith([buildFeature('Heron')]);
    const paris = {lat: 48.86, lng: 2.35};
    await updateVenue(store, '1', {...fields, ...paris});
    expect(queryVenues(store, {...paris, type: 'pub'}).venues).toMatchObject([
      {id: '1', city: 'paris'},
    ]);
  });

  it('updateVenue rejects coordinates outside every city', async () => {
    const store = await createStoreWith([buildFeature('Heron')]);
    await expect(
      updateVenue(store, '1', {...fields, lat: 0}),
    ).rejects.toMatchObject({field: 'lat'});
    expect(getVenue(store.db, '1').name).toBe('Heron');
  });

  it('deleteVenue removes the venue from searches', async () => {
    const store = await createStoreWith([buildFeature('Heron')]);
    await deleteVenue(store, '1');
    expect(listNames(store)).toEqual([]);
    expect(listNames(store, {search: 'heron'})).toEqual([]);
  });

  it.each(['7', 'abc'])('getVenue rejects the unknown id %s', venueId => {
    expect(() => getVenue(createStore().db, venueId)).toThrow('does not exist');
  });
});
