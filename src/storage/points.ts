import * as v from 'valibot';

import { VALUES_PER_POINT } from '../model/records';

/** Returns null unless `values` satisfies the invariants of `Geometry.points`. */
function convertToPoints(values: readonly unknown[]): Int16Array | null {
  const valueCount = values.length;
  if (valueCount === 0 || valueCount % VALUES_PER_POINT !== 0) return null;
  const points = new Int16Array(valueCount);
  for (let index = 0; index < valueCount; index += VALUES_PER_POINT) {
    const x = values[index];
    const y = values[index + 1];
    const width = values[index + 2];
    if (typeof x !== 'number' || typeof y !== 'number' || typeof width !== 'number') return null;
    // The shifts change every number that is not a 16-bit integer.
    if (x !== (x << 16) >> 16 || y !== (y << 16) >> 16 || width !== (width << 16) >> 16) {
      return null;
    }
    if (width === 0) return null;
    points[index] = x;
    points[index + 1] = y;
    points[index + 2] = width;
  }
  return points[2]! < 0 ? points : null;
}

/** Validates and converts in one loop; a schema for each element is ten times slower. */
export const pointsSchema = v.pipe(
  v.custom<readonly unknown[]>(Array.isArray),
  v.transform(convertToPoints),
  v.instance(Int16Array, 'points must be x, y, width triples of 16-bit integers'),
);

export function serializePoints(points: Int16Array): string {
  return `[${points.join(',')}]`;
}
