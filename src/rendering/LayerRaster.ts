import { Skia, type SkImage, type SkSurface } from '@shopify/react-native-skia';

import { getBrushPasses, type BrushPass } from '../model/brushPasses';
import { getEnclosingCircle, type Circle } from '../model/geometry';
import type { Layer, Stroke, Transform } from '../model/records';
import { getSymmetryTransforms, hasSameSymmetry } from '../model/symmetry';
import { Checkpoints, MAX_CHECKPOINT_AGE } from './Checkpoints';
import { DirtyRegion } from './DirtyRegion';
import { drawStrokeCopies } from './drawStrokeCopies';
import { findChangedBounds } from './findChangedBounds';
import { isCopyInRegion } from './paintBounds';
import { countCommonStrokes, countStrokes, hasSamePaints } from './scene';
import { createDiscSurface, drawDiscImage, WHOLE_DISC } from './surfaces';

/** A finished picture of consecutive layers. */
export interface LayerImage {
  readonly layers: readonly Layer[];
  readonly image: SkImage;
}

export interface LayerRasterOptions {
  readonly region?: Circle;
  /** Set this for a layer that is edited: a change then redraws from a checkpoint, or in place. */
  readonly isEditable?: boolean;
  readonly getPasses?: (stroke: Stroke) => readonly BrushPass[];
  /** Pictures of the same region, which are copied instead of drawing their layers again. */
  readonly getReusableImages?: () => readonly LayerImage[];
}

/** Above this share of the strokes, a redraw from a checkpoint wins: it also leaves new checkpoints. */
const MAX_DIRTY_STROKE_FRACTION = 0.7;

/** Draws layers on one surface in time slices, and after a change redraws only what it must. */
export class LayerRaster {
  private layers: readonly Layer[] = [];
  private surface: SkSurface | null = null;
  private readonly checkpoints = new Checkpoints();
  private job: Generator<void, void> | null = null;
  private finishedStrokeCount = 0;
  /** True while the surface holds anything besides the first `finishedStrokeCount` strokes. */
  private hasUnfinishedPaint = false;
  /** Set while the surface shows `layers` everywhere except in this region. */
  private dirtyRegion: DirtyRegion | null = null;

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
    if (hasSamePaints(layers, this.layers)) return false;

    const previousLayers = this.layers;
    const commonStrokeCount = countCommonStrokes(previousLayers, layers);
    const hadWholePicture = this.job === null || this.dirtyRegion !== null;
    this.job?.return();
    this.layers = layers;
    const checkpoint = this.checkpoints.truncate(commonStrokeCount);
    if (layers.length === 0) {
      this.releaseSurface();
      return true;
    }

    this.surface ??= createDiscSurface(this.sizePx, this.options.region);
    if (this.hasUnfinishedPaint || this.finishedStrokeCount > commonStrokeCount) {
      this.finishedStrokeCount = checkpoint?.strokeCount ?? 0;
      this.dirtyRegion = hadWholePicture ? this.findDirtyRegion(previousLayers) : null;
      this.hasUnfinishedPaint = this.dirtyRegion !== null;
      if (this.dirtyRegion) {
        this.job = this.drawDirtyRegion(this.surface, this.dirtyRegion);
        return true;
      }
      this.surface.getCanvas().clear(Skia.Color('transparent'));
      if (checkpoint) this.copyImage(this.surface, checkpoint.image);
    }
    this.job = this.drawRemainingLayers(this.surface);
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

  private releaseSurface(): void {
    this.surface?.dispose();
    this.surface = null;
    this.job = null;
    this.dirtyRegion = null;
    this.finishedStrokeCount = 0;
    this.hasUnfinishedPaint = false;
  }

  /** Returns null unless redrawing a region is less work than the strokes after the checkpoint. */
  private findDirtyRegion([previousLayer]: readonly Layer[]): DirtyRegion | null {
    const layer = this.layers[0]!;
    const remainingStrokeCount = layer.strokes.length - this.finishedStrokeCount;
    const isCandidate =
      this.options.isEditable &&
      remainingStrokeCount > MAX_CHECKPOINT_AGE &&
      previousLayer?.id === layer.id &&
      hasSameSymmetry(previousLayer, layer) &&
      !this.findReusableImage(0);
    const changedBounds = isCandidate && findChangedBounds(previousLayer.strokes, layer.strokes);
    if (!changedBounds) return null;

    const bounds = getEnclosingCircle([changedBounds, this.dirtyRegion?.bounds ?? changedBounds]);
    const pixelSizePt = (2 * (this.options.region ?? WHOLE_DISC).radius) / this.sizePx;
    const region = new DirtyRegion(bounds, layer, pixelSizePt);
    return region.strokes.length < MAX_DIRTY_STROKE_FRACTION * remainingStrokeCount ? region : null;
  }

  private *drawDirtyRegion(surface: SkSurface, region: DirtyRegion): Generator<void, void> {
    const canvas = surface.getCanvas();
    const symmetryTransforms = getSymmetryTransforms(this.layers[0]!);
    canvas.save();
    try {
      region.clipCanvas(canvas);
      canvas.clear(Skia.Color('transparent'));
      for (const stroke of region.strokes)
        yield* this.drawStroke(surface, stroke, symmetryTransforms);
    } finally {
      canvas.restore();
    }
    this.dirtyRegion = null;
    this.finishedStrokeCount = countStrokes(this.layers);
    this.hasUnfinishedPaint = false;
  }

  private *drawRemainingLayers(surface: SkSurface): Generator<void, void> {
    const totalStrokeCount = countStrokes(this.layers);
    let layerStart = 0;
    for (const [layerIndex, layer] of this.layers.entries()) {
      if (this.finishedStrokeCount === layerStart) this.copyReusableImage(surface, layerIndex);
      const symmetryTransforms = getSymmetryTransforms(layer);
      while (this.finishedStrokeCount < layerStart + layer.strokes.length) {
        if (this.options.isEditable) {
          this.checkpoints.captureIfDue(surface, this.finishedStrokeCount, totalStrokeCount);
        }
        const stroke = layer.strokes[this.finishedStrokeCount - layerStart]!;
        this.hasUnfinishedPaint = true;
        yield* this.drawStroke(surface, stroke, symmetryTransforms);
        this.hasUnfinishedPaint = false;
        this.finishedStrokeCount += 1;
        yield;
      }
      layerStart += layer.strokes.length;
    }
  }

  private drawStroke(
    surface: SkSurface,
    stroke: Stroke,
    symmetryTransforms: readonly Transform[],
  ): Generator<void, void> {
    const { region, getPasses = getBrushPasses } = this.options;
    const visibleTransforms = region
      ? symmetryTransforms.filter((transform) => isCopyInRegion(stroke, transform, region))
      : symmetryTransforms;
    return drawStrokeCopies(surface.getCanvas(), stroke, visibleTransforms, getPasses(stroke));
  }

  /** The picture of the most layers from `layerIndex` on. */
  private findReusableImage(layerIndex: number): LayerImage | undefined {
    return (this.options.getReusableImages?.() ?? [])
      .filter(({ layers }) =>
        hasSamePaints(layers, this.layers.slice(layerIndex, layerIndex + layers.length)),
      )
      .sort((first, second) => second.layers.length - first.layers.length)[0];
  }

  private copyReusableImage(surface: SkSurface, layerIndex: number): void {
    const match = this.findReusableImage(layerIndex);
    if (!match) return;
    this.copyImage(surface, match.image);
    this.finishedStrokeCount += countStrokes(match.layers);
  }

  private copyImage(surface: SkSurface, image: SkImage): void {
    drawDiscImage(surface.getCanvas(), image, {
      region: this.options.region,
      isMinified: image.width() > 2 * this.sizePx,
      isUnscaled: image.width() === this.sizePx,
    });
  }
}
