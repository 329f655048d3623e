import {METRES_PER_DEGREE, type Coordinates} from '@nightjar/domain';

type BoundingBox = Record<'south' | 'north' | 'west' | 'east', number>;

/** The smallest box that contains the circle around `centre`. */
export function getBoundingBox(
  centre: Coordinates,
  radiusMetres: number,
): BoundingBox {
  const latRadius = radiusMetres / METRES_PER_DEGREE;
  const lngRadius = latRadius / Math.cos((centre.lat * Math.PI) / 180);
  return {
    south: centre.lat - latRadius,
    north: centre.lat + latRadius,
    west: centre.lng - lngRadius,
    east: centre.lng + lngRadius,
  };
}

/** The alphanumeric key of a cell at least `2 * radiusMetres` wide, up to latitude 60°. */
export function getGridCell(
  {lat, lng}: Coordinates,
  radiusMetres: number,
): string {
  const cellHeight = (2 * radiusMetres) / METRES_PER_DEGREE;
  const row = Math.floor((lat + 90) / cellHeight);
  const column = Math.floor((lng + 180) / (2 * cellHeight));
  return `${radiusMetres}r${row}c${column}w`;
}

/** The one to four cells that cover the circle around `centre`. */
export function getGridCellsAround(
  centre: Coordinates,
  radiusMetres: number,
): string[] {
  const {south, north, west, east} = getBoundingBox(centre, radiusMetres);
  const cornerCells = [south, north].flatMap(lat =>
    [west, east].map(lng => getGridCell({lat, lng}, radiusMetres)),
  );
  return [...new Set(cornerCells)];
}
