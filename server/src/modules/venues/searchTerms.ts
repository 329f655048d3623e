import type {Coordinates} from '@nightjar/domain';
import {getGridCell, getGridCellsAround} from './grid';

/**
 * A search widens through these radii until it has enough venues; the last
 * spans a city. Stored `searchTerms` depend on the values.
 */
export const SEARCH_RADII_METRES = [150, 450, 1350, 4000, 12_000, 81_000];

/**
 * Each word of `searchText`, prefixed with the venue's grid cell, once per
 * radius. A search for a common word then reads only the matches nearby.
 */
export function buildSearchTerms(
  searchText: string,
  location: Coordinates,
): string {
  const words = searchText.split(' ');
  return SEARCH_RADII_METRES.map(radius => getGridCell(location, radius))
    .flatMap(cell => words.map(word => cell + word))
    .join(' ');
}

/** An FTS5 query for all of `words` as prefixes, in the cells that the circle touches. */
export function buildMatchExpression(
  words: string[],
  centre: Coordinates,
  radiusMetres: number,
): string {
  return getGridCellsAround(centre, radiusMetres)
    .map(cell => words.map(word => `"${cell}${word}"*`).join(' AND '))
    .join(' OR ');
}
