import type {Coordinates} from '@nightjar/domain';
import {z} from 'zod';

const degreesSchema = z
  .number()
  .or(z.string().regex(z.regexes.number).transform(Number));

const positionSchema = z
  .tuple([degreesSchema, degreesSchema], z.unknown())
  .transform(([lng, lat]) => [{lat, lng}]);

const nestedPositionsSchema: z.ZodType<Coordinates[]> = z.lazy(() =>
  positionSchema.or(
    z.array(nestedPositionsSchema).transform(parts => parts.flat()),
  ),
);

/** Parses any GeoJSON geometry to its vertices. */
export const geometrySchema: z.ZodType<Coordinates[]> = z.lazy(() =>
  z.union([
    z
      .object({coordinates: nestedPositionsSchema})
      .transform(geometry => geometry.coordinates),
    z
      .object({geometries: z.array(geometrySchema)})
      .transform(collection => collection.geometries.flat()),
  ]),
);

const nodeSchema = z
  .object({lat: degreesSchema, lon: degreesSchema})
  .transform(({lat, lon}) => [{lat, lng: lon}]);

/** Parses an Overpass node, or a way or relation of `out center`, `out bb` or `out geom`, to its vertices. */
export const elementGeometrySchema = z.union([
  nodeSchema,
  z.object({center: nodeSchema}).transform(element => element.center),
  z
    .object({
      bounds: z.record(
        z.enum(['minlat', 'minlon', 'maxlat', 'maxlon']),
        degreesSchema,
      ),
    })
    .transform(({bounds}) => [
      {lat: bounds.minlat, lng: bounds.minlon},
      {lat: bounds.maxlat, lng: bounds.maxlon},
    ]),
  z
    .object({geometry: z.array(nodeSchema)})
    .transform(element => element.geometry.flat()),
]);

function getMidrange(values: number[]): number {
  const minimum = values.reduce((left, right) => Math.min(left, right));
  const maximum = values.reduce((left, right) => Math.max(left, right));
  return Number(((minimum + maximum) / 2).toFixed(7));
}

/** The centre of the bounding box, as in Overpass's `out center`, so that every format gives a building one location. */
export function getCentre(vertices: Coordinates[]): Coordinates | undefined {
  if (vertices.length === 0) {
    return undefined;
  }
  return {
    lat: getMidrange(vertices.map(vertex => vertex.lat)),
    lng: getMidrange(vertices.map(vertex => vertex.lng)),
  };
}
