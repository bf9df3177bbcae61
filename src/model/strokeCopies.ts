import { HUE_COUNT } from './colors';
import { createId } from './createId';
import { getGroupBounds, getPointCount, getStrokeBounds, readPoint, type Circle } from './geometry';
import { transformStroke } from './layerEdits';
import { clamp, SCALE_RANGE } from './ranges';
import {
  DISC_RADIUS_PT,
  VALUES_PER_POINT,
  type Point,
  type Stroke,
  type Transform,
} from './records';
import {
  composeTransforms,
  createRotation,
  createScaling,
  createTranslation,
  getAngleDeg,
  getDistance,
  getMatrix,
  IDENTITY,
  ORIGIN,
  rotatePoint,
} from './transform';

export const MOTIONS = ['none', 'bounce', 'pulse', 'spin', 'rainbow'] as const;
export type Motion = (typeof MOTIONS)[number];

const MAX_BOUNCE_PT = 80;
/** Copies closer to the center than this overlap their neighbors. */
const MIN_BOUNCE_RADIUS_PT = 30;
const MIN_ROW_SPACING_PT = 12;
const ROW_GAP_PT = 2;
const COPY_DISTANCE_RANGE_PT = { min: 17, max: 34 };
/** A power of 2 above `UNITS_PER_PT`, so that no stored coordinate is on a rounding boundary. */
const KEY_UNITS_PER_PT = 1024;

function copyStrokes(strokes: readonly Stroke[], transform: Transform): Stroke[] {
  return strokes.map((stroke) => ({ ...transformStroke(stroke, transform), id: createId() }));
}

/** Limits `factor` so that the scale of every stroke stays within `SCALE_RANGE`. */
export function clampScaleFactor(strokes: readonly Stroke[], factor: number): number {
  return strokes.reduce(
    (limitedFactor, { transform: { scale } }) =>
      clamp(limitedFactor, { min: SCALE_RANGE.min / scale, max: SCALE_RANGE.max / scale }),
    factor,
  );
}

/** A parabola along the radius, toward whichever side has more clearance. */
function createBounce(bounds: Circle, phase: number): Transform {
  const radiusPt = getDistance(ORIGIN, bounds);
  const inwardClearancePt = radiusPt - MIN_BOUNCE_RADIUS_PT;
  const outwardClearancePt = DISC_RADIUS_PT - radiusPt - bounds.radius;
  const heightPt = clamp(Math.max(inwardClearancePt, outwardClearancePt), {
    min: 20,
    max: MAX_BOUNCE_PT,
  });
  const offsetPt =
    (inwardClearancePt > outwardClearancePt ? -heightPt : heightPt) * 4 * phase * (1 - phase);
  const offset = rotatePoint({ x: offsetPt, y: 0 }, getAngleDeg(ORIGIN, bounds));
  return createTranslation(offset.x, offset.y);
}

/** Returns the strokes at `phase`, from 0 (unchanged) to 1 (one full cycle). */
function applyMotion(strokes: readonly Stroke[], motion: Motion, phase: number): readonly Stroke[] {
  const bounds = getGroupBounds(strokes);
  const transformAll = (transform: Transform): Stroke[] =>
    strokes.map((stroke) => transformStroke(stroke, transform));
  switch (motion) {
    case 'none':
      return strokes;
    case 'bounce':
      return transformAll(createBounce(bounds, phase));
    case 'pulse': {
      const factor = clampScaleFactor(strokes, 1.8 ** Math.sin(2 * Math.PI * phase));
      return transformAll(createScaling(factor, bounds));
    }
    case 'spin':
      return transformAll(createRotation(360 * phase, bounds));
    case 'rainbow':
      return strokes.map((stroke) => ({
        ...stroke,
        colorIndex: (stroke.colorIndex + Math.round(phase * HUE_COUNT)) % HUE_COUNT,
      }));
  }
}

/** Returns the `totalCount - 1` copies that, with `strokes`, are evenly spaced around the center. */
export function createRadialCopies(
  strokes: readonly Stroke[],
  totalCount: number,
  motion: Motion,
): Stroke[] {
  // Copies run counterclockwise, so that a clockwise disc plays the phases in ascending order.
  return Array.from({ length: totalCount - 1 }, (_, index) => (index + 1) / totalCount).flatMap(
    (phase) => copyStrokes(applyMotion(strokes, motion, phase), createRotation(-360 * phase)),
  );
}

/** The interval that the paint covers along the unit vector `direction`. */
function getExtent(strokes: readonly Stroke[], direction: Point): { min: number; max: number } {
  let [min, max] = [Infinity, -Infinity];
  for (const { geometry, transform } of strokes) {
    const [a, b, c, d, e, f] = getMatrix(transform);
    for (let offset = 0; offset < geometry.points.length; offset += VALUES_PER_POINT) {
      const { x, y, widthPt } = readPoint(geometry.points, offset);
      const position = (a * x + c * y + e) * direction.x + (b * x + d * y + f) * direction.y;
      min = Math.min(min, position - (widthPt * transform.scale) / 2);
      max = Math.max(max, position + (widthPt * transform.scale) / 2);
    }
  }
  return { min, max };
}

/** Returns `sideCount` copies along `angleDeg` and their mirror images on the opposite side. */
export function createMirroredRow(
  strokes: readonly Stroke[],
  angleDeg: number,
  sideCount: number,
): Stroke[] {
  const direction = rotatePoint({ x: 1, y: 0 }, angleDeg);
  const { min, max } = getExtent(strokes, direction);
  const spacingPt = Math.max(MIN_ROW_SPACING_PT, max - min + ROW_GAP_PT);
  const reflection: Transform = {
    ...IDENTITY,
    isReflected: true,
    rotationDeg: 2 * angleDeg,
    dx: direction.x * (min + max),
    dy: direction.y * (min + max),
  };
  return Array.from({ length: sideCount }, (_, index) => (index + 1) * spacingPt).flatMap(
    (offsetPt) => {
      const translation = createTranslation(direction.x * offsetPt, direction.y * offsetPt);
      return [
        ...copyStrokes(strokes, translation),
        ...copyStrokes(strokes, composeTransforms(reflection, translation)),
      ];
    },
  );
}

function getAppearanceKey(stroke: Stroke): string {
  const { x, y } = getStrokeBounds(stroke);
  const [a, b, c, d] = getMatrix(stroke.transform);
  // A dot looks the same at every rotation.
  const shape = getPointCount(stroke.geometry) === 1 ? [stroke.transform.scale] : [a, b, c, d];
  const roundedValues = [x, y, ...shape].map((value) => Math.round(value * KEY_UNITS_PER_PT));
  return [stroke.geometry.id, stroke.colorIndex, ...roundedValues].join();
}

/** Drops each copy that coincides with an existing stroke or an earlier copy. */
export function removeCoincidentCopies(
  copies: readonly Stroke[],
  existingStrokes: readonly Stroke[],
): Stroke[] {
  const geometries = new Set(copies.map((copy) => copy.geometry));
  const keys = new Set(
    existingStrokes.filter((stroke) => geometries.has(stroke.geometry)).map(getAppearanceKey),
  );
  return copies.filter((copy) => {
    const key = getAppearanceKey(copy);
    if (keys.has(key)) return false;
    keys.add(key);
    return true;
  });
}

/**
 * Returns the translation that puts a copy of `strokes` visibly beside them: along the diagonal
 * across which they are narrower, toward the center, and past their earlier copies.
 */
export function findCopyTranslation(
  strokes: readonly Stroke[],
  existingStrokes: readonly Stroke[],
): Point {
  const getWidthPt = (angleDeg: number): number => {
    const { min, max } = getExtent(strokes, rotatePoint({ x: 1, y: 0 }, angleDeg));
    return Math.round(max - min);
  };
  const bounds = getGroupBounds(strokes);
  const axisDeg = getWidthPt(45) <= getWidthPt(135) ? 45 : 135;
  const isOutward = rotatePoint(bounds, -axisDeg).x > 0;
  const stepPt = clamp(bounds.radius, COPY_DISTANCE_RANGE_PT) * (isOutward ? -1 : 1);
  for (let stepCount = 1; ; stepCount += 1) {
    const { x, y } = rotatePoint({ x: stepPt * stepCount, y: 0 }, axisDeg);
    const copy = transformStroke(strokes[0]!, createTranslation(x, y));
    const leavesDisc = getDistance(ORIGIN, { x: bounds.x + x, y: bounds.y + y }) > DISC_RADIUS_PT;
    if (leavesDisc || removeCoincidentCopies([copy], existingStrokes).length > 0) return { x, y };
  }
}
