import { createRandom } from './createRandom';
import { createStreak } from './createStreak';
import { appendPoint, interpolatePoints, type StrokePoint } from './geometry';
import { DISC_RADIUS_PT } from './records';
import { getDistance, ORIGIN, rotatePoint } from './transform';

/** A pointer position in view space, which is disc space without the disc's rotation. */
export interface StrokeSample extends StrokePoint {
  /** The layer's angle at the time of the sample. It must not wrap at 360°. */
  readonly angleDeg: number;
  readonly speedDegPerS: number;
}

export interface StrokeOptions {
  /** Seeds the streaks of the Fling brush; null adds none. */
  readonly streakSeed: number | null;
  /** Divides the tolerances, so that detail drawn while zoomed in stays smooth. */
  readonly zoom: number;
}

const CURVE_TOLERANCE_PT = 0.05;
const MIN_POINT_SPACING_PT = 0.8;
/** Streaks take most of Fling's point budget, and they hide the coarser line. */
const MIN_FLING_POINT_SPACING_PT = 3;
const MIN_WIDTH_CHANGE_PT = 0.25;
/** Keeps a chord of the outermost circle within `CURVE_TOLERANCE_PT` of it. */
const MAX_STEP_DEG = 2.5;
/** Bounds the error at the edge, and the spacing of streaks. */
const MAX_STEP_PT = 10;
const EDGE_BISECTION_COUNT = 10;

export function getStrokeWidthPt(brushSizePt: number, pressure: number | null): number {
  return pressure ? brushSizePt * (0.3 + 0.7 * Math.min(1, pressure)) : brushSizePt;
}

function interpolateSamples(
  start: StrokeSample,
  end: StrokeSample,
  fraction: number,
): StrokeSample {
  const { x, y, widthPt } = interpolatePoints(start, end, fraction);
  const angleDeg = start.angleDeg + (end.angleDeg - start.angleDeg) * fraction;
  return { x, y, widthPt, angleDeg, speedDegPerS: end.speedDegPerS };
}

function convertToLayerPoint(sample: StrokeSample): StrokePoint {
  const { x, y } = rotatePoint(sample, -sample.angleDeg);
  return { x, y, widthPt: sample.widthPt };
}

function isOnDisc(point: StrokePoint): boolean {
  return getDistance(ORIGIN, point) <= DISC_RADIUS_PT;
}

function findEdgePoint(inside: StrokePoint, outside: StrokePoint): StrokePoint {
  for (let step = 0; step < EDGE_BISECTION_COUNT; step += 1) {
    const middle = interpolatePoints(inside, outside, 0.5);
    if (isOnDisc(middle)) inside = middle;
    else outside = middle;
  }
  return inside;
}

/**
 * Turns pointer samples into stroke points in layer space, at constant cost per sample.
 *
 * Position and angle are interpolated before the rotation is removed, so a resting pointer makes a
 * true arc however far apart its samples are.
 */
export class StrokeBuilder {
  /** Append-only, in the layout of `Geometry.points`. */
  readonly values: number[] = [];

  private curveStart: StrokeSample;
  private lastSample: StrokeSample;
  private lastPoint: StrokePoint;
  /** Null while the pointer is off the disc. */
  private lastStoredPoint: StrokePoint | null = null;
  private readonly getRandom: (() => number) | null;
  private distanceToStreakPt = 0;

  constructor(
    firstSample: StrokeSample,
    private readonly options: StrokeOptions,
  ) {
    this.curveStart = firstSample;
    this.lastSample = firstSample;
    this.lastPoint = convertToLayerPoint(firstSample);
    this.getRandom = options.streakSeed === null ? null : createRandom(options.streakSeed);
    this.addPoint(this.lastPoint);
  }

  addSample(sample: StrokeSample): void {
    // Quadratic curves between the midpoints of consecutive samples join without corners.
    const midpoint = interpolateSamples(this.lastSample, sample, 0.5);
    this.addCurve(this.lastSample, midpoint);
    this.lastSample = sample;
  }

  /** Extends the stroke from the last midpoint to the last sample. */
  finish(): void {
    this.addCurve(interpolateSamples(this.curveStart, this.lastSample, 0.5), this.lastSample);
    if (this.lastStoredPoint && getDistance(this.lastStoredPoint, this.lastPoint) > 0.05) {
      this.storePoint(this.lastPoint);
    }
  }

  private addCurve(control: StrokeSample, end: StrokeSample): void {
    const start = this.curveStart;
    const getPointAt = (fraction: number): StrokePoint =>
      convertToLayerPoint(
        interpolateSamples(
          interpolateSamples(start, control, fraction),
          interpolateSamples(control, end, fraction),
          fraction,
        ),
      );
    const endPoint = convertToLayerPoint(end);
    const chordMidpoint = interpolatePoints(this.lastPoint, endPoint, 0.5);
    const deviationPt = getDistance(getPointAt(0.5), chordMidpoint) * this.options.zoom;
    const stepCount = Math.ceil(
      Math.max(
        Math.sqrt(deviationPt / CURVE_TOLERANCE_PT),
        Math.abs(end.angleDeg - start.angleDeg) / MAX_STEP_DEG,
        getDistance(this.lastPoint, endPoint) / MAX_STEP_PT,
      ),
    );
    for (let step = 1; step < stepCount; step += 1) this.addPoint(getPointAt(step / stepCount));
    this.addPoint(endPoint);
    this.curveStart = end;
  }

  private addPoint(point: StrokePoint): void {
    const previousPoint = this.lastPoint;
    this.lastPoint = point;
    if (!isOnDisc(point)) {
      if (this.lastStoredPoint) this.storePoint(findEdgePoint(previousPoint, point));
      this.lastStoredPoint = null;
      return;
    }
    if (!isOnDisc(previousPoint)) this.storePoint(findEdgePoint(point, previousPoint));

    const stored = this.lastStoredPoint;
    const spacingPt = stored ? getDistance(stored, point) : 0;
    const minSpacingPt = this.getRandom ? MIN_FLING_POINT_SPACING_PT : MIN_POINT_SPACING_PT;
    const isRedundant =
      stored !== null &&
      spacingPt * this.options.zoom < minSpacingPt &&
      point.widthPt - stored.widthPt < MIN_WIDTH_CHANGE_PT;
    if (isRedundant) return;
    this.storePoint(point);
    this.addStreakIfDue(point, spacingPt);
  }

  private storePoint(point: StrokePoint): void {
    appendPoint(this.values, point, this.lastStoredPoint === null);
    this.lastStoredPoint = point;
  }

  private addStreakIfDue(point: StrokePoint, spacingPt: number): void {
    this.distanceToStreakPt -= spacingPt;
    if (!this.getRandom || this.distanceToStreakPt > 0) return;
    this.distanceToStreakPt = 2 + point.widthPt * 0.4 + 11 * this.getRandom();
    createStreak(point, this.lastSample.speedDegPerS, this.getRandom).forEach(
      (streakPoint, index) => appendPoint(this.values, streakPoint, index === 0),
    );
    // The line resumes from the root of the streak.
    appendPoint(this.values, point, true);
  }
}
