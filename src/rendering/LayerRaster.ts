import { Skia } from '@shopify/react-native-skia';
import type { SkImage, SkSurface } from '@shopify/react-native-skia';

import { getBrushPasses } from '../model/brushPasses';
import type { BrushPass } from '../model/brushPasses';
import type { Circle } from '../model/geometry';
import type { Layer, Stroke, Transform } from '../model/records';
import { getSymmetryTransforms } from '../model/symmetry';
import { composeTransforms } from '../model/transform';
import { Checkpoints } from './Checkpoints';
import { countCommonStrokes, countStrokes, hasSamePaint } from './scene';
import { StrokePainter } from './StrokePainter';
import { createDiscSurface, drawDiscImage } from './surfaces';

/** A finished picture of consecutive layers. */
export interface LayerImage {
  readonly layers: readonly Layer[];
  readonly image: SkImage;
}

export interface LayerRasterOptions {
  readonly region?: Circle;
  readonly keepsCheckpoints?: boolean;
  readonly getPasses?: (stroke: Stroke) => readonly BrushPass[];
  /** Pictures of the same region, which are copied instead of drawing their layers again. */
  readonly getReusableImages?: () => readonly LayerImage[];
}

/** Draws layers on one surface in time slices, and after a change redraws only what it must. */
export class LayerRaster {
  private layers: readonly Layer[] = [];
  private surface: SkSurface | null = null;
  private readonly checkpoints = new Checkpoints();
  private job: Generator<void, void> | null = null;
  private finishedStrokeCount = 0;
  private hasPartialStroke = false;

  constructor(
    private readonly sizePx: number,
    private readonly options: LayerRasterOptions = {},
  ) {}

  getLayers(): readonly Layer[] {
    return this.layers;
  }

  getProgress(): number {
    return this.job ? this.finishedStrokeCount / countStrokes(this.layers) : 1;
  }

  /** `layers` must be visible and not empty. Returns false if they show the same paint as before. */
  setLayers(layers: readonly Layer[]): boolean {
    const isUnchanged =
      layers.length === this.layers.length &&
      layers.every((layer, index) => hasSamePaint(layer, this.layers[index]));
    if (isUnchanged) return false;

    const commonStrokeCount = countCommonStrokes(this.layers, layers);
    this.job?.return();
    this.layers = layers;
    if (this.hasPartialStroke || this.finishedStrokeCount > commonStrokeCount) {
      this.rewind(commonStrokeCount);
    }
    if (layers.length === 0) {
      this.surface?.dispose();
      this.surface = null;
      this.job = null;
    } else {
      this.surface ??= createDiscSurface(this.sizePx, this.options.region);
      this.job = this.drawRemainingLayers(this.surface);
    }
    return true;
  }

  /** Draws until `performance.now()` passes `deadlineMs`. Returns true once all is drawn. */
  advance(deadlineMs: number): boolean {
    while (this.job) {
      if (this.job.next().done) this.job = null;
      else if (performance.now() >= deadlineMs) return false;
    }
    return true;
  }

  /** Returns null if there are no layers. The caller disposes the image. */
  createSnapshot(): SkImage | null {
    return this.surface?.makeImageSnapshot() ?? null;
  }

  dispose(): void {
    this.setLayers([]);
  }

  private rewind(maxStrokeCount: number): void {
    const checkpoint = this.checkpoints.truncate(maxStrokeCount);
    const canvas = this.surface!.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    if (checkpoint) drawDiscImage(canvas, checkpoint.image, { region: this.options.region });
    this.finishedStrokeCount = checkpoint?.strokeCount ?? 0;
    this.hasPartialStroke = false;
  }

  private *drawRemainingLayers(surface: SkSurface): Generator<void, void> {
    const totalStrokeCount = countStrokes(this.layers);
    let layerStart = 0;
    for (const [layerIndex, layer] of this.layers.entries()) {
      if (this.finishedStrokeCount === layerStart) this.copyReusableImage(surface, layerIndex);
      const symmetryTransforms = getSymmetryTransforms(layer);
      while (this.finishedStrokeCount < layerStart + layer.strokes.length) {
        if (this.options.keepsCheckpoints) {
          this.checkpoints.captureIfDue(surface, this.finishedStrokeCount, totalStrokeCount);
        }
        const stroke = layer.strokes[this.finishedStrokeCount - layerStart]!;
        yield* this.drawStroke(surface, stroke, symmetryTransforms);
      }
      layerStart += layer.strokes.length;
    }
  }

  private *drawStroke(
    surface: SkSurface,
    stroke: Stroke,
    symmetryTransforms: readonly Transform[],
  ): Generator<void, void> {
    const canvas = surface.getCanvas();
    const passes = (this.options.getPasses ?? getBrushPasses)(stroke);
    const painter = new StrokePainter(stroke.geometry.points, passes);
    try {
      for (const [copyIndex, symmetryTransform] of symmetryTransforms.entries()) {
        painter.draw(canvas, composeTransforms(symmetryTransform, stroke.transform));
        this.hasPartialStroke = copyIndex < symmetryTransforms.length - 1;
        if (!this.hasPartialStroke) this.finishedStrokeCount += 1;
        yield;
      }
    } finally {
      painter.dispose();
    }
  }

  private copyReusableImage(surface: SkSurface, layerIndex: number): void {
    const match = this.options
      .getReusableImages?.()
      .find(({ layers }) =>
        layers.every((layer, index) => hasSamePaint(layer, this.layers[layerIndex + index])),
      );
    if (!match) return;
    drawDiscImage(surface.getCanvas(), match.image, {
      region: this.options.region,
      isMinified: match.image.width() > 2 * this.sizePx,
    });
    this.finishedStrokeCount += countStrokes(match.layers);
  }
}
