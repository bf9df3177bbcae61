import type { Layer, LayerSymmetry, Transform } from './records';
import { composeTransforms, IDENTITY, normalizeAngleDeg } from './transform';

/** The number of rotated copies that Central and Radial produce together. */
export function getRotationCount({
  hMirror,
  vMirror,
  central,
  radialCount,
}: LayerSymmetry): number {
  // Two perpendicular mirrors imply the half turn.
  const hasHalfTurn = central || (hMirror && vMirror);
  return hasHalfTurn && radialCount % 2 === 1 ? radialCount * 2 : radialCount;
}

/**
 * Returns one transform from layer space to disc space for each copy that the layer shows. Each
 * distinct copy occurs once, and the first is the original.
 */
export function getSymmetryTransforms(symmetry: LayerSymmetry): Transform[] {
  const rotationCount = getRotationCount(symmetry);
  const createRotations = (isReflected: boolean, startDeg: number): Transform[] =>
    Array.from({ length: rotationCount }, (_, index) => ({
      ...IDENTITY,
      isReflected,
      rotationDeg: normalizeAngleDeg(symmetry.offsetDeg + startDeg + (index * 360) / rotationCount),
    }));

  const rotations = createRotations(false, 0);
  if (!symmetry.hMirror && !symmetry.vMirror) return rotations;
  // Flipping y equals flipping x and turning by 180°.
  return [...rotations, ...createRotations(true, symmetry.hMirror ? 0 : 180)];
}

export function getCopyCount(symmetry: LayerSymmetry): number {
  return getRotationCount(symmetry) * (symmetry.hMirror || symmetry.vMirror ? 2 : 1);
}

export function hasSameSymmetry(first: LayerSymmetry, second: LayerSymmetry): boolean {
  return (
    first.hMirror === second.hMirror &&
    first.vMirror === second.vMirror &&
    first.central === second.central &&
    first.radialCount === second.radialCount &&
    first.offsetDeg === second.offsetDeg
  );
}

/** Returns every copy that the layer shows as a stroke in disc space, in draw order. */
export function expandSymmetry(layer: Layer): Layer['strokes'] {
  const symmetryTransforms = getSymmetryTransforms(layer);
  return layer.strokes.flatMap((stroke) =>
    symmetryTransforms.map((symmetryTransform) => ({
      ...stroke,
      transform: composeTransforms(symmetryTransform, stroke.transform),
    })),
  );
}
