import { getBrushPasses } from '../model/brushPasses';
import { VALUES_PER_POINT, type Layer, type Point, type Stroke } from '../model/records';
import type { Settings } from '../model/settings';
import { stabilizePoint } from '../model/stabilizePoint';
import {
  getStrokeWidthPt,
  StrokeBuilder,
  type StrokeOptions,
  type StrokeSample,
} from '../model/StrokeBuilder';
import { StrokeSplitter } from '../model/StrokeSplitter';
import { hasSameSymmetry } from '../model/symmetry';
import { getDistance } from '../model/transform';
import type { LivePaint } from '../rendering/LiveRaster';
import type { Turntable } from './Turntable';

/** A pointer without a move event for this long is resting, and is sampled every frame. */
const REST_DELAY_MS = 40;
/** The first pressure arrives just after the first samples, which are then redrawn with it. */
const FIRST_PRESSURE_WINDOW_MS = 120;

/** One pointer's stroke, from the moment it lands until its pixels are in the scene's raster. */
export class LiveStroke {
  paint: LivePaint;

  private readonly splitter: StrokeSplitter;
  private readonly options: StrokeOptions;
  private readonly startMs = performance.now();
  private builder: StrokeBuilder;
  private lastSample: StrokeSample;
  private lastSampleMs = this.startMs;
  private lastMoveMs = this.startMs;
  private pressure: number | null = null;
  private readonly earlySamples: StrokeSample[];
  /** The line reaches a resting pointer once that position has been sampled twice. */
  private isCaughtUp = true;

  /** `viewPoint` is in view space. */
  constructor(
    private viewPoint: Point,
    public layer: Layer,
    private readonly settings: Settings,
    private readonly turntable: Turntable,
    zoom: number,
  ) {
    const streakSeed = settings.tool === 'fling' ? Math.floor(this.startMs * 1000) : null;
    this.options = { streakSeed, zoom };
    this.splitter = new StrokeSplitter(this.getAppearance());
    this.lastSample = this.createSample(viewPoint, this.startMs);
    this.earlySamples = [this.lastSample];
    this.builder = new StrokeBuilder(this.lastSample, this.options);
    this.paint = this.createPaint();
  }

  getPointCount(): number {
    return this.builder.values.length / VALUES_PER_POINT;
  }

  moveTo(viewPoint: Point): void {
    this.viewPoint = viewPoint;
    this.lastMoveMs = performance.now();
    this.addSample(this.createNextSample(this.lastMoveMs), this.lastMoveMs);
    this.isCaughtUp = false;
  }

  sampleIfResting(timestampMs: number): void {
    if (timestampMs - this.lastMoveMs < REST_DELAY_MS) return;
    const sample = this.createNextSample(timestampMs);
    const isUnchanged =
      sample.angleDeg === this.lastSample.angleDeg &&
      sample.widthPt === this.lastSample.widthPt &&
      getDistance(sample, this.lastSample) === 0;
    if (isUnchanged && this.isCaughtUp) return;
    this.addSample(sample, timestampMs);
    this.isCaughtUp = isUnchanged;
  }

  setPressure(pressure: number): void {
    if (!this.settings.isPressureOn) return;
    const isFirstPressure = this.pressure === null;
    this.pressure = pressure;
    if (!isFirstPressure || performance.now() - this.startMs > FIRST_PRESSURE_WINDOW_MS) return;

    const widthPt = getStrokeWidthPt(this.settings.brushSizePt, pressure);
    const [firstSample, ...samples] = this.earlySamples.map((sample) => ({ ...sample, widthPt }));
    this.builder = new StrokeBuilder(firstSample!, this.options);
    for (const sample of samples) this.builder.addSample(sample);
    this.paint = this.createPaint();
  }

  finish(): void {
    this.builder.addSample(this.createNextSample(performance.now()));
    this.builder.finish();
  }

  /** The stroke as far as it has been drawn: one record, or several if it is very long. */
  createStrokes(): Stroke[] {
    return this.splitter.createStrokes(this.builder.values);
  }

  /** Follows a change to the layer's symmetry that another finger makes during the stroke. */
  updateLayer(layers: readonly Layer[]): void {
    const layer = layers.find(({ id }) => id === this.layer.id);
    if (!layer || hasSameSymmetry(layer, this.layer)) return;
    this.layer = layer;
    this.paint = this.createPaint();
  }

  private getAppearance(): Pick<Stroke, 'brush' | 'colorIndex'> {
    const { tool, paintColorIndex } = this.settings;
    return { brush: tool === 'eraser' ? 'ink' : tool, colorIndex: paintColorIndex };
  }

  private createPaint(): LivePaint {
    return {
      values: this.builder.values,
      passes: getBrushPasses(this.getAppearance()),
      symmetry: this.layer,
      isEraser: this.settings.tool === 'eraser',
    };
  }

  private createSample({ x, y }: Point, timestampMs: number): StrokeSample {
    return {
      x,
      y,
      widthPt: getStrokeWidthPt(this.settings.brushSizePt, this.pressure),
      angleDeg: this.turntable.getAngleDeg(timestampMs) + this.layer.offsetDeg,
      speedDegPerS: this.turntable.getSpeedDegPerS(timestampMs),
    };
  }

  private createNextSample(timestampMs: number): StrokeSample {
    const elapsedMs = timestampMs - this.lastSampleMs;
    const point = this.turntable.isTurning(timestampMs)
      ? stabilizePoint(this.lastSample, this.viewPoint, elapsedMs, this.options.zoom)
      : this.viewPoint;
    return this.createSample(point, timestampMs);
  }

  private addSample(sample: StrokeSample, timestampMs: number): void {
    if (timestampMs - this.startMs <= FIRST_PRESSURE_WINDOW_MS) this.earlySamples.push(sample);
    this.builder.addSample(sample);
    this.lastSample = sample;
    this.lastSampleMs = timestampMs;
  }
}
