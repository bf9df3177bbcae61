import { VALUES_PER_POINT } from '../../model/records';
import type { VectorScene } from './buildVectorScene';

/** A vector file is assembled in memory, and printers reject much larger ones. */
export const VECTOR_FILE_LIMIT_MB = 60;

// Typical sizes in PDF, the more verbose format.
const CENTERLINE_POINT_BYTE_COUNT = 16;
const ENVELOPE_POINT_BYTE_COUNT = 250;
const INSTANCE_BYTE_COUNT = 70;
const DEFINITION_BYTE_COUNT = 250;

export class VectorLimitError extends Error {}

export function assertWithinVectorLimit({ paths, symbols, strokes }: VectorScene): void {
  let byteCount = (paths.length + symbols.length) * DEFINITION_BYTE_COUNT;
  for (const { points, envelopePass } of paths) {
    const pointByteCount = envelopePass ? ENVELOPE_POINT_BYTE_COUNT : CENTERLINE_POINT_BYTE_COUNT;
    byteCount += (points.length / VALUES_PER_POINT) * pointByteCount;
  }
  for (const stroke of strokes) byteCount += stroke.symmetryTransforms.length * INSTANCE_BYTE_COUNT;
  if (byteCount > VECTOR_FILE_LIMIT_MB * 1e6) {
    throw new VectorLimitError(
      `Estimated byteCount ${byteCount} exceeds ${VECTOR_FILE_LIMIT_MB} MB`,
    );
  }
}
