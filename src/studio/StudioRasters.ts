import type { SkImage } from '@shopify/react-native-skia';

import { getActiveLayer } from '../model/disc';
import type { Circle } from '../model/geometry';
import { DISC_RADIUS_PT, type Layer } from '../model/records';
import { SLICE_DURATION_MS } from '../model/timeSlices';
import { getDistance, rotatePoint } from '../model/transform';
import type { Viewport } from '../model/viewport';
import type { LayerImage } from '../rendering/LayerRaster';
import { LiveRaster } from '../rendering/LiveRaster';
import { renderLayers } from '../rendering/renderLayers';
import type { Scene } from '../rendering/scene';
import { SceneRasters, type SceneImages } from '../rendering/SceneRasters';
import { SelectionRaster } from '../rendering/SelectionRaster';
import type { StudioState } from './studioTypes';

/** The zoomed region must be unchanged for this long before it is drawn at full resolution. */
const DETAIL_DELAY_MS = 120;

/** The circle of disc space that `viewport` shows at `angleDeg`. */
export function getVisibleRegion(viewport: Viewport, angleDeg: number): Circle {
  return { ...rotatePoint(viewport.center, -angleDeg), radius: DISC_RADIUS_PT / viewport.zoom };
}

function isSameRegion(first: Circle, second: Circle | undefined): boolean {
  return first.radius === second?.radius && getDistance(first, second) < 1e-6;
}

/** Every raster of the open disc, shared by all views, and the loop that redraws them in slices. */
export class StudioRasters {
  readonly live: LiveRaster;
  selection: SelectionRaster | null = null;

  private wholeDisc: SceneRasters;
  private detail: SceneRasters | null = null;
  private detailRegion: Circle | undefined;
  private scene: Scene = { below: [], active: [], above: [] };
  private sliceTimer: ReturnType<typeof setTimeout> | null = null;
  private detailTimer: ReturnType<typeof setTimeout> | undefined;
  private idleCallbacks: (() => void)[] = [];

  constructor(
    readonly sizePx: number,
    private readonly onImagesChanged: () => void,
  ) {
    this.live = new LiveRaster(sizePx);
    this.wholeDisc = new SceneRasters(sizePx);
  }

  /** The sharpest images that cover `region`, or the whole disc if that is omitted. */
  getImages(region?: Circle): SceneImages {
    const hasDetail = region && isSameRegion(region, this.detailRegion);
    return (hasDetail && this.detail?.hasWholePicture() ? this.detail : this.wholeDisc).getImages();
  }

  isCurrent(): boolean {
    return this.wholeDisc.isCurrent() && (this.detail?.isCurrent() ?? true);
  }

  /** True until the disc that was opened has been drawn once. */
  isLoading(): boolean {
    return !this.wholeDisc.hasWholePicture();
  }

  /** Drops the previous disc's picture, which must not stay on screen while the next is drawn. */
  reset(): void {
    this.wholeDisc.dispose();
    this.wholeDisc = new SceneRasters(this.sizePx);
    this.setZoomedRegion(undefined);
  }

  setScene(scene: Scene): void {
    this.scene = scene;
    this.wholeDisc.setScene(scene);
    this.detail?.setScene(scene);
    this.scheduleSlice();
  }

  setSelection({ selectedStrokes, drawing, disc, viewport }: StudioState, angleDeg: number): void {
    const region = getVisibleRegion(viewport, angleDeg);
    if (!selectedStrokes || !isSameRegion(region, this.selection?.region)) {
      this.selection?.dispose();
      this.selection = null;
    }
    if (!selectedStrokes) return;
    this.selection ??= new SelectionRaster(
      this.sizePx,
      region,
      disc.turntableColorIndex,
      viewport.zoom,
    );
    this.selection.setLayer({ ...getActiveLayer(drawing), strokes: selectedStrokes });
    this.scheduleSlice();
  }

  setZoomedRegion(region: Circle | undefined): void {
    if (region ? isSameRegion(region, this.detailRegion) : !this.detailRegion) return;
    clearTimeout(this.detailTimer);
    this.detail?.dispose();
    this.detail = null;
    this.detailRegion = region;
    if (!region) return;
    this.detailTimer = setTimeout(() => {
      this.detail = new SceneRasters(this.sizePx, region);
      this.setScene(this.scene);
    }, DETAIL_DELAY_MS);
  }

  /** Resolves when no raster has work left. */
  waitUntilIdle(): Promise<void> {
    if (this.sliceTimer === null) return Promise.resolve();
    return new Promise((resolve) => this.idleCallbacks.push(resolve));
  }

  /** Pictures of the whole disc's layers. Draw them at once: the next slice may dispose them. */
  getFinishedImages(): readonly LayerImage[] {
    return this.wholeDisc.getFinishedImages();
  }

  /** Like `renderLayers`, but scales down the rasters where they show the same layers. */
  async renderThumbnail(
    layers: readonly Layer[],
    sizePx: number,
    signal?: AbortSignal,
  ): Promise<SkImage> {
    await this.waitUntilIdle();
    return renderLayers(layers, sizePx, {
      signal,
      getReusableImages: () => this.getFinishedImages(),
    });
  }

  dispose(): void {
    if (this.sliceTimer !== null) clearTimeout(this.sliceTimer);
    this.sliceTimer = null;
    this.reset();
    this.live.dispose();
    this.selection?.dispose();
    this.selection = null;
  }

  private hasWork(): boolean {
    return !this.isCurrent() || !(this.selection?.isCurrent() ?? true);
  }

  private scheduleSlice(): void {
    if (this.sliceTimer === null && this.hasWork()) {
      this.sliceTimer = setTimeout(() => this.runSlice(), 0);
    }
  }

  private runSlice(): void {
    this.sliceTimer = null;
    const deadlineMs = performance.now() + SLICE_DURATION_MS;
    // In order of how directly the user is waiting for them.
    const changes = [this.selection, this.detail, this.wholeDisc].map((raster) =>
      raster?.advance(deadlineMs),
    );
    if (changes.includes(true)) this.onImagesChanged();
    this.scheduleSlice();
    if (this.sliceTimer === null) for (const resolve of this.idleCallbacks.splice(0)) resolve();
  }
}
