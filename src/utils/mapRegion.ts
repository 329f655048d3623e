import {METRES_PER_DEGREE, type Coordinates} from '@nightjar/domain';

/** A centre and the degrees that are visible around it. */
export interface MapRegion extends Coordinates {
  latSpan: number;
  lngSpan: number;
}

export function buildRegion(
  {lat, lng}: Coordinates,
  spanMetres: number,
): MapRegion {
  const latSpan = spanMetres / METRES_PER_DEGREE;
  return {
    lat,
    lng,
    latSpan,
    lngSpan: latSpan / Math.cos(lat * (Math.PI / 180)),
  };
}
