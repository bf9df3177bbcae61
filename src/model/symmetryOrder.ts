import { getPaintedLayers } from './disc';
import { getStrokeBounds } from './geometry';
import { STROBE_STEP_COUNT_RANGE } from './ranges';
import type { Disc, Geometry, Layer, Stroke } from './records';
import { getRotationCount } from './symmetry';
import { getAngleDeg, getDistance, normalizeAngleDeg, ORIGIN } from './transform';

const DEFAULT_STROBE_STEP_COUNT = 12;
const ANGLE_TOLERANCE_DEG = 0.05;

function getPolarAngleDeg(stroke: Stroke): number {
  const center = getStrokeBounds(stroke);
  const isCentered = getDistance(ORIGIN, center) < 0.01;
  const angleDeg = isCentered ? stroke.transform.rotationDeg : getAngleDeg(ORIGIN, center);
  // The shift keeps 359.999° and 0° adjacent after sorting.
  return normalizeAngleDeg(angleDeg + ANGLE_TOLERANCE_DEG);
}

/** The largest n for which a turn by 360° / n maps the angles of `copies` onto themselves. */
function getAngularOrder(copies: readonly Stroke[]): number {
  const anglesDeg = copies
    .map(getPolarAngleDeg)
    .sort((first, second) => first - second)
    .filter((angleDeg, index, all) => !(angleDeg - all[index - 1]! < ANGLE_TOLERANCE_DEG));
  for (let stride = 1; stride < anglesDeg.length; stride += 1) {
    const order = anglesDeg.length / stride;
    const isPeriodic =
      Number.isInteger(order) &&
      anglesDeg
        .slice(stride)
        .every(
          (angleDeg, index) =>
            Math.abs(angleDeg - anglesDeg[index]! - 360 / order) < ANGLE_TOLERANCE_DEG,
        );
    if (isPeriodic) return order;
  }
  return 1;
}

function getLeastCommonMultiple(first: number, second: number): number {
  let multiple = first;
  while (multiple % second !== 0) multiple += first;
  return multiple;
}

const layerOrderCache = new WeakMap<Layer, number>();

function getLayerOrder(layer: Layer): number {
  const cachedOrder = layerOrderCache.get(layer);
  if (cachedOrder !== undefined) return cachedOrder;

  const copiesByGeometry = new Map<Geometry, Stroke[]>();
  for (const stroke of layer.strokes) {
    if (stroke.groupId === null) continue;
    if (!copiesByGeometry.has(stroke.geometry)) copiesByGeometry.set(stroke.geometry, []);
    copiesByGeometry.get(stroke.geometry)!.push(stroke);
  }
  const rotationCount = getRotationCount(layer);
  const order = [...copiesByGeometry.values()].reduce(
    (max, copies) => Math.max(max, getLeastCommonMultiple(getAngularOrder(copies), rotationCount)),
    rotationCount,
  );
  layerOrderCache.set(layer, order);
  return order;
}

/** The most repeats per revolution of any visible stroke, from layer symmetry or radial copies. */
export function getSymmetryOrder(layers: readonly Layer[]): number {
  return Math.max(1, ...getPaintedLayers(layers).map(getLayerOrder));
}

/** The user's step count, or else the largest one that divides the disc's symmetry. */
export function getStrobeStepCount(disc: Pick<Disc, 'layers' | 'strobeStepCount'>): number {
  if (disc.strobeStepCount !== null) return disc.strobeStepCount;
  const order = getSymmetryOrder(disc.layers);
  for (let count = STROBE_STEP_COUNT_RANGE.max; count >= STROBE_STEP_COUNT_RANGE.min; count -= 1) {
    if (order % count === 0) return count;
  }
  return DEFAULT_STROBE_STEP_COUNT;
}
