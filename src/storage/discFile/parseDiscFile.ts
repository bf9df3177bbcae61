import * as v from 'valibot';

import { createId } from '../../model/createId';
import { normalizeTitle } from '../../model/discTitle';
import { DISC_LIMITS, findExceededLimit } from '../../model/limits';
import type { Disc, Geometry, Layer, Stroke } from '../../model/records';
import { DISC_FIELDS, LAYER_FIELDS, STROKE_FIELDS } from '../fieldSchemas';
import { forEachInSlices } from '../forEachInSlices';
import { pointsArraySchema } from '../points';
import { restoreStroke } from '../strokeFields';
import {
  assertDiscFileSize,
  DISC_FILE_FORMAT,
  DISC_FILE_VERSION,
  DiscFileError,
} from './discFileFormat';

const FALLBACK_TITLE = 'Imported disc';
const HEADER_BYTE_COUNT = 256;

// The elements are validated afterward, in slices.
const uncheckedArraySchema = v.custom<readonly unknown[]>(Array.isArray);
const formatSchema = v.object({ format: v.literal(DISC_FILE_FORMAT) });
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(DISC_FILE_VERSION)) });
const fileSchema = v.object({
  version: v.literal(DISC_FILE_VERSION),
  ...DISC_FIELDS,
  activeLayerIndex: v.number(),
  layers: uncheckedArraySchema,
  geometries: uncheckedArraySchema,
});
const layerSchema = v.object({ ...LAYER_FIELDS, strokes: uncheckedArraySchema });
const strokeSchema = v.object({ geometryIndex: v.number(), ...STROKE_FIELDS });

function parseValue<Output>(schema: v.GenericSchema<unknown, Output>, value: unknown): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success) throw new DiscFileError('invalid', v.summarize(result.issues));
  return result.output;
}

function getElement<Element>(elements: readonly Element[], index: number): Element {
  const element = elements[index];
  if (element === undefined) throw new DiscFileError('invalid', `Index ${index} is out of range`);
  return element;
}

function parseJson(bytes: Uint8Array): unknown {
  // TextDecoder drops a byte order mark. The header spares decoding a large photo or video.
  const header = new TextDecoder().decode(bytes.subarray(0, HEADER_BYTE_COUNT));
  if (/^\s*[^\s{]/.test(header)) throw new DiscFileError('foreign');
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    const isDiscFile = header.includes(DISC_FILE_FORMAT) || bytes.length === 0;
    throw new DiscFileError(isDiscFile ? 'truncated' : 'foreign', String(error));
  }
}

async function parseLayers(file: v.InferOutput<typeof fileSchema>): Promise<Layer[]> {
  // Counts come first, so that an oversized file is refused before its elements are validated.
  if (file.layers.length > DISC_LIMITS.layerCount) throw new DiscFileError('layerCount');
  const fileLayers = file.layers.map((layer) => parseValue(layerSchema, layer));
  const strokeCount = fileLayers.reduce((sum, { strokes }) => sum + strokes.length, 0);
  if (Math.max(strokeCount, file.geometries.length) > DISC_LIMITS.strokeCount) {
    throw new DiscFileError('strokeCount');
  }

  const geometries: Geometry[] = [];
  await forEachInSlices(file.geometries, (values) => {
    geometries.push({ id: createId(), points: parseValue(pointsArraySchema, values) });
  });
  const layers: Layer[] = [];
  for (const fileLayer of fileLayers) {
    const strokes: Stroke[] = [];
    await forEachInSlices(fileLayer.strokes, (value) => {
      const fields = parseValue(strokeSchema, value);
      strokes.push(restoreStroke(createId(), getElement(geometries, fields.geometryIndex), fields));
    });
    layers.push({ ...fileLayer, id: createId(), strokes });
  }
  return layers;
}

/** Resolves to a valid disc with new ids, or rejects with a `DiscFileError`. */
export async function parseDiscFile(bytes: Uint8Array): Promise<Disc> {
  assertDiscFileSize(bytes.length);
  const json = parseJson(bytes);
  if (!v.is(formatSchema, json)) throw new DiscFileError('foreign');
  if (v.is(newerVersionSchema, json)) throw new DiscFileError('newer');

  const file = parseValue(fileSchema, json);
  const layers = await parseLayers(file);
  const limitName = findExceededLimit(layers);
  if (limitName !== null) throw new DiscFileError(limitName);

  const { turntableColorIndex, rotationDeg, isAutoOn, strobeStepCount } = file;
  return {
    id: createId(),
    title: normalizeTitle(file.title) || FALLBACK_TITLE,
    turntableColorIndex,
    layers,
    activeLayerId: getElement(layers, file.activeLayerIndex).id,
    rotationDeg,
    isAutoOn,
    strobeStepCount,
  };
}
