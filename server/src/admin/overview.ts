import {CITY_IDS} from '@nightjar/domain';
import type {RequestHandler} from 'express';
import type {AppContext} from '../context';
import {countEvents} from '../modules/events/queries';
import {formatCityTime, sendPage} from '../pages/rendering';

export function createOverviewHandler({db, clock}: AppContext): RequestHandler {
  return (_request, response) => {
    const now = clock.now();
    const cities = CITY_IDS.map(city => ({
      id: city,
      localTime: formatCityTime(now, city, 'ddd HH:mm'),
      counts: {
        tonight: countEvents(db, {city, period: 'tonight'}, now),
        weekend: countEvents(db, {city, period: 'weekend'}, now),
        upcoming: countEvents(db, {city, period: 'upcoming'}, now),
      },
    }));
    const gapCount = cities
      .flatMap(({counts}) => [counts.tonight, counts.weekend])
      .filter(count => count === 0).length;
    sendPage(response, 'admin/overview', {cities, gapCount});
  };
}
