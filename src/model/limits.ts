import { getPointCount } from './geometry';
import type { Geometry, Layer, Stroke } from './records';
import { MAX_PART_POINT_COUNT } from './StrokeSplitter';
import { getCopyCount } from './symmetry';

export const DISC_LIMITS = {
  layerCount: 24,
  strokeCount: 50_000,
  /** Shared geometry counts once. */
  storedPointCount: 2_000_000,
  /** Every copy counts, including those that a layer's symmetry adds. */
  renderedPointCount: 10_000_000,
} as const;

export type LimitName = keyof typeof DISC_LIMITS;
export type DiscUsage = Readonly<Record<LimitName, number>>;

/** Shown to the user. */
export const LIMIT_MESSAGES: Readonly<Record<LimitName, string>> = {
  layerCount: 'A disc can have up to 24 layers.',
  strokeCount: 'A disc can hold up to 50,000 objects.',
  storedPointCount: 'A disc can hold up to 2 million points.',
  renderedPointCount: 'A disc can show up to 10 million points, copies included.',
};

export class LimitError extends Error {
  constructor(readonly limitName: LimitName) {
    super(`${limitName} would exceed ${DISC_LIMITS[limitName]}`);
  }
}

const pointCountCache = new WeakMap<readonly Stroke[], number>();

export function sumPointCounts(strokes: readonly Stroke[]): number {
  let pointCount = pointCountCache.get(strokes);
  if (pointCount === undefined) {
    pointCount = strokes.reduce((sum, stroke) => sum + getPointCount(stroke.geometry), 0);
    pointCountCache.set(strokes, pointCount);
  }
  return pointCount;
}

function countDistinctPoints(layers: readonly Layer[]): number {
  const geometries = new Set<Geometry>();
  for (const layer of layers) for (const stroke of layer.strokes) geometries.add(stroke.geometry);
  return [...geometries].reduce((sum, geometry) => sum + getPointCount(geometry), 0);
}

/** `storedPointCount` is an upper bound while that is under half the limit, and exact above. */
function getUsage(layers: readonly Layer[]): DiscUsage {
  const sumOverLayers = (getCount: (layer: Layer) => number): number =>
    layers.reduce((sum, layer) => sum + getCount(layer), 0);
  const maxStoredPointCount = sumOverLayers((layer) => sumPointCounts(layer.strokes));
  return {
    layerCount: layers.length,
    strokeCount: sumOverLayers((layer) => layer.strokes.length),
    storedPointCount:
      maxStoredPointCount < DISC_LIMITS.storedPointCount / 2
        ? maxStoredPointCount
        : countDistinctPoints(layers),
    renderedPointCount: sumOverLayers(
      (layer) => sumPointCounts(layer.strokes) * getCopyCount(layer),
    ),
  };
}

/** Returns the first limit that `layers` would exceed after growing by `growth`, if any. */
export function findExceededLimit(
  layers: readonly Layer[],
  growth: Partial<DiscUsage> = {},
): LimitName | null {
  const usage = getUsage(layers);
  const names = Object.keys(DISC_LIMITS) as LimitName[];
  return names.find((name) => usage[name] + (growth[name] ?? 0) > DISC_LIMITS[name]) ?? null;
}

/** Batch edits call this with their `growth` before they create anything. */
export function assertWithinLimits(layers: readonly Layer[], growth?: Partial<DiscUsage>): void {
  const limitName = findExceededLimit(layers, growth);
  if (limitName) throw new LimitError(limitName);
}

/** The growth that adding `copyCount` copies of `strokes` to `layer` causes. */
export function getCopyGrowth(
  layer: Layer,
  strokes: readonly Stroke[],
  copyCount: number,
): Partial<DiscUsage> {
  return {
    strokeCount: strokes.length * copyCount,
    renderedPointCount: sumPointCounts(strokes) * copyCount * getCopyCount(layer),
  };
}

export interface PointCapacity {
  readonly pointCount: number;
  /** The limit that is reached when `pointCount` more points have been drawn. */
  readonly limitName: LimitName;
}

/** The room for `strokeCount` new strokes on `layer`. */
export function getPointCapacity(
  layers: readonly Layer[],
  layer: Layer,
  strokeCount: number,
): PointCapacity {
  const usage = getUsage(layers);
  // A long stroke is stored in parts, each of which is an object.
  const partCount = DISC_LIMITS.strokeCount - usage.strokeCount - (strokeCount - 1);
  const renderedRoom = DISC_LIMITS.renderedPointCount - usage.renderedPointCount;
  const capacities: PointCapacity[] = [
    { limitName: 'strokeCount', pointCount: Math.max(0, partCount) * (MAX_PART_POINT_COUNT - 1) },
    { limitName: 'renderedPointCount', pointCount: Math.floor(renderedRoom / getCopyCount(layer)) },
    {
      limitName: 'storedPointCount',
      pointCount: DISC_LIMITS.storedPointCount - usage.storedPointCount,
    },
  ];
  return capacities.reduce((least, other) => (other.pointCount < least.pointCount ? other : least));
}
