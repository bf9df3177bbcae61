import * as v from 'valibot';

import { VALUES_PER_POINT } from '../model/records';

const INVALID_POINTS_MESSAGE = 'points must be x, y, width triples of 16-bit integers';

/** Checks the invariants of `Geometry.points`. */
function arePointsValid(points: Int16Array): boolean {
  const valueCount = points.length;
  if (valueCount === 0 || valueCount % VALUES_PER_POINT !== 0) return false;
  for (let offset = 2; offset < valueCount; offset += VALUES_PER_POINT) {
    if (points[offset] === 0) return false;
  }
  return points[2]! < 0;
}

/** Converts and validates in one loop; a schema for each element is ten times slower. */
function convertNumbers(values: readonly unknown[]): Int16Array | null {
  const valueCount = values.length;
  const points = new Int16Array(valueCount);
  for (let index = 0; index < valueCount; index += 1) {
    const value = values[index];
    // The shifts change every number that is not a 16-bit integer.
    if (typeof value !== 'number' || value !== (value << 16) >> 16) return null;
    points[index] = value;
  }
  return points;
}

/** op-sqlite returns a blob as an ArrayBuffer, and other SQLite bindings as a Uint8Array. */
export function isBlob(value: unknown): value is ArrayBuffer | Uint8Array {
  return typeof value === 'object' && value !== null && 'byteLength' in value;
}

function convertBlob(blob: ArrayBuffer | Uint8Array): Int16Array | null {
  if (blob.byteLength % Int16Array.BYTES_PER_ELEMENT !== 0) return null;
  // A view may start at an odd offset of a larger buffer, so its bytes are copied.
  return new Int16Array(ArrayBuffer.isView(blob) ? blob.slice().buffer : blob);
}

const validPointsSchema = v.custom<Int16Array>(
  (points) => points !== null && arePointsValid(points as Int16Array),
  INVALID_POINTS_MESSAGE,
);

/** The points in a disc file. */
export const pointsArraySchema = v.pipe(
  v.custom<readonly unknown[]>(Array.isArray),
  v.transform(convertNumbers),
  validPointsSchema,
);

/** The points in the database. Parsing them as JSON would take most of the time to open a disc. */
export const pointsBlobSchema = v.pipe(
  v.custom<ArrayBuffer | Uint8Array>(isBlob),
  v.transform(convertBlob),
  validPointsSchema,
);

export function convertPointsToJson(points: Int16Array): string {
  return `[${points.join(',')}]`;
}

/** Little-endian, which is the byte order of every iOS and Android device. */
export function convertPointsToBlob({ buffer, byteOffset, byteLength }: Int16Array): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}
