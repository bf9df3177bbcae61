import { PAINT_COLORS, TURNTABLE_COLORS } from '../colors';
import { createId } from '../createId';
import { createDisc, createLayer } from '../disc';
import { createGeometry } from '../geometry';
import type { BrushKind, Disc, Layer, Point, Stroke } from '../records';
import { StrokeBuilder, type StrokeSample } from '../StrokeBuilder';
import { IDENTITY, rotatePoint } from '../transform';

const MIN_SAMPLE_COUNT = 14;
const SAMPLE_SPACING_DEG = 10;

export interface StrokeDefinition {
  readonly color: string;
  readonly brush?: BrushKind;
  /** `progress` runs from 0 to 1 along the stroke. */
  readonly getPoint: (progress: number) => Point;
  readonly getWidthPt: (progress: number) => number;
  /** How far the disc turns under the pointer during the stroke. */
  readonly turnDeg?: number;
  /** Sets the length of Fling streaks. */
  readonly speedDegPerS?: number;
}

export function interpolateNumber(start: number, end: number, progress: number): number {
  return start + (end - start) * progress;
}

/** `angleDeg` is clockwise from the top of the disc. */
export function getPolarPoint(radiusPt: number, angleDeg: number): Point {
  return rotatePoint({ x: 0, y: -radiusPt }, angleDeg);
}

/** A pointer that moves straight along the radius at `angleDeg`. */
export function createRadialPath(
  startRadiusPt: number,
  endRadiusPt: number,
  angleDeg = 0,
): StrokeDefinition['getPoint'] {
  return (progress) =>
    getPolarPoint(interpolateNumber(startRadiusPt, endRadiusPt, progress), angleDeg);
}

/** Pressure that rises to `maxWidthPt` in the middle and falls to a point at both ends. */
export function createTaper(maxWidthPt: number): StrokeDefinition['getWidthPt'] {
  return (progress) => interpolateNumber(0.6, maxWidthPt, Math.sin(Math.PI * progress));
}

/** Feeds the definition to the builder that the Studio uses for pointer samples. */
export function paintStroke(definition: StrokeDefinition): Stroke {
  const { color, brush = 'ink', getPoint, getWidthPt, turnDeg = 0, speedDegPerS = 0 } = definition;
  const colorIndex = PAINT_COLORS.findIndex(({ name }) => name === color);
  const getSample = (progress: number): StrokeSample => ({
    ...getPoint(progress),
    widthPt: getWidthPt(progress),
    angleDeg: turnDeg * progress,
    speedDegPerS,
  });
  const streakSeed = brush === 'fling' ? colorIndex + speedDegPerS : null;
  const builder = new StrokeBuilder(getSample(0), { streakSeed, zoom: 1 });
  const sampleCount = Math.max(MIN_SAMPLE_COUNT, Math.ceil(turnDeg / SAMPLE_SPACING_DEG));
  for (let index = 1; index <= sampleCount; index += 1) {
    builder.addSample(getSample(index / sampleCount));
  }
  builder.finish();
  const geometry = createGeometry(builder.values);
  return { id: createId(), geometry, transform: IDENTITY, brush, colorIndex, groupId: null };
}

export function paintDot(color: string, point: Point, widthPt: number, brush?: BrushKind): Stroke {
  return paintStroke({ color, brush, getPoint: () => point, getWidthPt: () => widthPt });
}

/** A pointer that rests at `radiusPt` for one revolution. */
export function paintRing(color: string, radiusPt: number, widthPt: number): Stroke {
  const getPoint = createRadialPath(radiusPt, radiusPt);
  return paintStroke({ color, getPoint, getWidthPt: () => widthPt, turnDeg: 360 });
}

/** The bottom layer is active, so that no layer opens as an onion ghost. */
export function assembleDisc(turntableColor: string, layerFields: readonly Partial<Layer>[]): Disc {
  const layers = layerFields.map((fields) => ({ ...createLayer(), ...fields }));
  const turntableColorIndex = TURNTABLE_COLORS.findIndex(({ name }) => name === turntableColor);
  return { ...createDisc(''), turntableColorIndex, layers, activeLayerId: layers[0]!.id };
}
