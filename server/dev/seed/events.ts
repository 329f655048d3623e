import {CITIES, CITY_IDS, HOUR_MS, type CityId} from '@nightjar/domain';
import {and, eq, gte} from 'drizzle-orm';
import type {Db} from '../../src/db/connection';
import {events} from '../../src/db/schema/events';
import {normalizeSearchText} from '../../src/searchText';
import {EVENING_HOUR, getEveningTime} from './builders';
import {generateSeedId} from './crew';
import {DAILY_SLOTS, PROGRAMMES, VENUE_NAMES} from './eventCatalogue';

const DAY_COUNT = 28;
const FORINTS_PER_UNIT = 300;
const VENUE_SPREAD_DEGREES = 0.004;

/** Adds the days from yesterday on that are not listed yet. */
export function seedEvents(db: Db, now: number): void {
  for (const city of CITY_IDS) {
    for (let dayOffset = -1; dayOffset < DAY_COUNT; dayOffset++) {
      const evening = getEveningTime(now, dayOffset, city);
      const isListed = db
        .select()
        .from(events)
        .where(
          and(
            eq(events.city, city),
            gte(events.listedUntil, evening),
            eq(events.venueName, VENUE_NAMES[city].concert),
          ),
        )
        .get();
      if (!isListed) {
        db.insert(events)
          .values(buildDay(city, evening, dayOffset + CITY_IDS.indexOf(city)))
          .run();
      }
    }
  }
}

function buildDay(
  city: CityId,
  evening: number,
  rotation: number,
): (typeof events.$inferInsert)[] {
  const {centre, currency} = CITIES[city];
  return DAILY_SLOTS.map(
    ({category, startHour, durationHours, price}, slotIndex) => {
      const occurrence = DAILY_SLOTS.slice(0, slotIndex).filter(
        slot => slot.category === category,
      ).length;
      const [title = '', description = ''] =
        PROGRAMMES[category].at(
          (rotation + occurrence) % PROGRAMMES[category].length,
        ) ?? [];
      const venueName = VENUE_NAMES[city][category];
      const bearing = Object.keys(PROGRAMMES).indexOf(category);
      const startsAt = evening + (startHour - EVENING_HOUR) * HOUR_MS;
      return {
        id: generateSeedId(Math.abs(rotation) + slotIndex * 5),
        city,
        title,
        description,
        category,
        venueName,
        currency,
        startsAt,
        address: '',
        lat: centre.lat + Math.cos(bearing) * VENUE_SPREAD_DEGREES,
        lng: centre.lng + Math.sin(bearing) * VENUE_SPREAD_DEGREES,
        endsAt: startsAt + durationHours * HOUR_MS,
        priceFrom: price * (currency === 'HUF' ? FORINTS_PER_UNIT : 100),
        ticketUrl: 'https://example.com/',
        searchText: normalizeSearchText(`${title} ${venueName}`),
      };
    },
  );
}
