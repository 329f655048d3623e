import {
  CITIES,
  CITY_IDS,
  findCityAt,
  type CityId,
  type Coordinates,
} from '@nightjar/domain';
import {parseDegrees} from '../../files/degrees';
import {normalizeSearchText} from '../../searchText';
import {FieldError, quoteValue} from './fieldError';

const CITIES_BY_NAME = new Map<string, CityId>([
  ...CITY_IDS.map(city => [normalizeSearchText(city), city] as const),
  ['nyc', 'new-york'],
  ['new york city', 'new-york'],
  ['roma', 'rome'],
]);

export function findCityByName(name: string): CityId | undefined {
  return CITIES_BY_NAME.get(normalizeSearchText(name));
}

export function parseCity(text: string): CityId {
  const city = findCityByName(text);
  if (city === undefined) {
    throw new FieldError(
      text === ''
        ? 'The city is missing.'
        : `${quoteValue(text)} is not one of Nightjar’s cities.`,
    );
  }
  return city;
}

/** Requiring a point in the city also catches swapped axes and a lost minus sign. */
export function parseCoordinates(
  latText: string,
  lngText: string,
  city: CityId,
): Coordinates {
  if (latText === '' && lngText === '') {
    throw new FieldError('The latitude and longitude are missing.');
  }
  const lat = parseAxis(latText, 'latitude');
  const lng = parseAxis(lngText, 'longitude');
  if (findCityAt({lat, lng}) !== city) {
    throw new FieldError(
      findCityAt({lat: lng, lng: lat}) === city
        ? `The latitude (${lat}) and longitude (${lng}) are swapped.`
        : `The coordinates ${lat}, ${lng} are not in ${CITIES[city].name}.`,
    );
  }
  return {lat, lng};
}

function parseAxis(text: string, axisName: string): number {
  if (text === '') {
    throw new FieldError(`The ${axisName} is missing.`);
  }
  const degrees = parseDegrees(text);
  if (Number.isNaN(degrees)) {
    throw new FieldError(
      `The ${axisName} ${quoteValue(text)} is not a decimal number.`,
    );
  }
  return degrees;
}
