import {CITY_IDS, type CityId} from '@nightjar/domain';
import {eq} from 'drizzle-orm';
import {readFile} from 'node:fs/promises';
import {bundledVenueLoads, venues} from '../../../db/schema/venues';
import {insertVenueRow, venueColumns} from '../queries';
import type {VenueStore} from '../service';
import {BUNDLED_SOURCE, matchesBundledVenue} from './duplicates';
import {readVenueFile} from './readVenueFile';

async function loadCityVenues(
  {db, commitQueue}: VenueStore,
  city: CityId,
): Promise<void> {
  const {accepted} = await readVenueFile({
    bytes: await readFile(`data/venues/${city}.geojson`),
    source: BUNDLED_SOURCE,
    attribution: 'Venue list by Nightjar',
  });
  await commitQueue.enqueueWrite(() => {
    // An operator can import a city before the server's first start.
    const importedVenues = db
      .select(venueColumns)
      .from(venues)
      .where(eq(venues.city, city))
      .all();
    for (const record of accepted) {
      if (!importedVenues.some(venue => matchesBundledVenue(venue, record))) {
        insertVenueRow(db, record);
      }
    }
    db.insert(bundledVenueLoads).values({city}).run();
  });
}

/** Loads each file of `data/venues` once per database. */
export async function loadBundledVenues(store: VenueStore): Promise<void> {
  const loads = store.db.select().from(bundledVenueLoads).all();
  for (const city of CITY_IDS) {
    if (!loads.some(load => load.city === city)) {
      await loadCityVenues(store, city);
    }
  }
}
