import { findLayerIndex } from '../../model/layerEdits';
import type { Disc, Geometry } from '../../model/records';
import { forEachInSlices } from '../forEachInSlices';
import { convertPointsToJson } from '../points';
import { getStrokeFields } from '../strokeFields';
import { DISC_FILE_FORMAT, DISC_FILE_VERSION } from './discFileFormat';

/** Adds an array of values that are JSON already to the end of a non-empty object. */
function serializeWithArrays(fields: object, arrays: Record<string, readonly string[]>): string {
  const members = Object.entries(arrays).map(
    ([name, items]) => `"${name}":[\n${items.join(',\n')}]`,
  );
  return `${JSON.stringify(fields).slice(0, -1)},${members.join(',')}}`;
}

/** Returns UTF-8 JSON with one stroke or geometry on each line. */
export async function serializeDiscFile(disc: Disc): Promise<Uint8Array> {
  const indexByGeometry = new Map<Geometry, number>();
  const geometries: string[] = [];
  const layers: string[] = [];
  for (const { id: _id, strokes: layerStrokes, ...layerFields } of disc.layers) {
    const strokes: string[] = [];
    await forEachInSlices(layerStrokes, (stroke) => {
      if (!indexByGeometry.has(stroke.geometry)) {
        indexByGeometry.set(stroke.geometry, geometries.length);
        geometries.push(convertPointsToJson(stroke.geometry.points));
      }
      const geometryIndex = indexByGeometry.get(stroke.geometry);
      strokes.push(JSON.stringify({ geometryIndex, ...getStrokeFields(stroke) }));
    });
    layers.push(serializeWithArrays(layerFields, { strokes }));
  }

  const { id: _id, layers: _layers, activeLayerId, ...discFields } = disc;
  const header = {
    format: DISC_FILE_FORMAT,
    version: DISC_FILE_VERSION,
    ...discFields,
    activeLayerIndex: findLayerIndex(disc, activeLayerId),
  };
  return new TextEncoder().encode(`${serializeWithArrays(header, { layers, geometries })}\n`);
}
