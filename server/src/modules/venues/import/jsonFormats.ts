import {z} from 'zod';
import {createFileError} from '../../../files/importFiles';
import {elementGeometrySchema, geometrySchema, getCentre} from './geometry';
import {
  normalizeKey,
  type SourceFile,
  type SourceRecord,
} from './sourceRecords';

// A malformed record parses as an empty one, which validation skips with a reason.
const objectSchema = z.record(z.string(), z.unknown()).catch({});
const copyrightSchema = z.string().optional().catch(undefined);

function normalizeProperties(
  properties: Record<string, unknown>,
): SourceRecord['properties'] {
  return new Map(
    Object.entries(properties).map(([key, value]) => [
      normalizeKey(key),
      value,
    ]),
  );
}

function readFeature(feature: unknown): SourceRecord {
  const {id, properties, geometry} = objectSchema.parse(feature);
  return {
    properties: normalizeProperties({
      '@id': id,
      ...objectSchema.parse(properties),
    }),
    location: getCentre(geometrySchema.safeParse(geometry).data ?? []),
  };
}

function readElement(element: unknown): SourceRecord {
  const {id, type, tags} = objectSchema.parse(element);
  return {
    properties: normalizeProperties({
      '@id': id,
      '@type': type,
      ...objectSchema.parse(tags),
    }),
    location: getCentre(elementGeometrySchema.safeParse(element).data ?? []),
  };
}

const jsonFileSchema = z.union([
  z
    .object({features: z.array(z.unknown()), copyright: copyrightSchema})
    .transform(({features, copyright}) => ({
      copyright,
      recordReaders: features.map(feature => () => readFeature(feature)),
    })),
  z
    .looseObject({type: z.literal('Feature')})
    .transform(feature => ({recordReaders: [() => readFeature(feature)]})),
  z.object({elements: z.array(z.unknown())}).transform(({elements}) => ({
    recordReaders: elements.map(element => () => readElement(element)),
  })),
]);

/** Overpass reports a timeout in a well-formed file with some or no elements. */
const overpassFailureSchema = z.object({
  remark: z.string().startsWith('runtime error'),
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createFileError(`The file is not valid JSON (${String(error)})`);
  }
}

export function parseJsonFile(text: string): SourceFile {
  const json = parseJson(text);
  const failure = overpassFailureSchema.safeParse(json).data;
  if (failure !== undefined) {
    throw createFileError(
      `The Overpass export is incomplete (${failure.remark})`,
    );
  }
  const file = jsonFileSchema.safeParse(json).data;
  if (file === undefined) {
    throw createFileError(
      'Expected GeoJSON with a "features" array or Overpass JSON with an "elements" array',
    );
  }
  return file;
}
