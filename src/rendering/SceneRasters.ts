import type { SkImage } from '@shopify/react-native-skia';

import type { Circle } from '../model/geometry';
import { LayerRaster } from './LayerRaster';
import type { LayerImage } from './LayerRaster';
import type { Scene } from './scene';
import { WHOLE_DISC } from './surfaces';

type Group = keyof Scene;
const GROUPS: readonly Group[] = ['below', 'active', 'above'];

export interface SceneImages extends Readonly<Record<Group, SkImage | null>> {
  readonly region: Circle;
}

/** While a new disc is first drawn, its partial picture is published at this interval. */
const PROGRESS_INTERVAL_MS = 250;

/**
 * The three rasters of a scene. Their images are published together when all are finished, so the
 * last whole picture stays on screen during a long redraw.
 */
export class SceneRasters {
  private readonly rasters: Record<Group, LayerRaster>;
  private readonly changedGroups = new Set<Group>();
  private finishedImages: readonly LayerImage[] = [];
  private images: SceneImages;
  private hasFinishedOnce = false;
  private lastPublishMs = -Infinity;

  constructor(sizePx: number, region: Circle = WHOLE_DISC) {
    const options = { region, getReusableImages: () => this.getFinishedImages() };
    this.rasters = {
      below: new LayerRaster(sizePx, options),
      active: new LayerRaster(sizePx, { ...options, keepsCheckpoints: true }),
      above: new LayerRaster(sizePx, options),
    };
    this.images = { region, below: null, active: null, above: null };
  }

  /** Valid until the next call to `advance` or `dispose`. */
  getImages(): SceneImages {
    return this.images;
  }

  /** Valid until the next call to `advance` or `dispose`. */
  getFinishedImages(): readonly LayerImage[] {
    return this.finishedImages;
  }

  /** True if the images show the last scene that was set. */
  isCurrent(): boolean {
    return this.changedGroups.size === 0;
  }

  /** True if the images show a whole scene, though possibly an earlier one. */
  hasWholePicture(): boolean {
    return this.hasFinishedOnce;
  }

  setScene(scene: Scene): void {
    for (const group of GROUPS) {
      if (this.rasters[group].setLayers(scene[group])) this.changedGroups.add(group);
    }
    if (this.isCurrent()) this.hasFinishedOnce = true;
  }

  /** Draws until `deadlineMs`. Returns true if the images have changed. */
  advance(deadlineMs: number): boolean {
    if (this.isCurrent()) return false;
    if (GROUPS.every((group) => this.rasters[group].advance(deadlineMs))) {
      this.publishImages();
      this.changedGroups.clear();
      this.hasFinishedOnce = true;
      this.finishedImages = GROUPS.flatMap((group) => {
        const image = this.images[group];
        return image ? [{ layers: this.rasters[group].getLayers(), image }] : [];
      });
      return true;
    }
    if (this.hasFinishedOnce || deadlineMs - this.lastPublishMs < PROGRESS_INTERVAL_MS)
      return false;
    this.lastPublishMs = deadlineMs;
    this.publishImages();
    return true;
  }

  dispose(): void {
    this.setScene({ below: [], active: [], above: [] });
    this.advance(Infinity);
  }

  private publishImages(): void {
    for (const group of this.changedGroups) {
      this.images[group]?.dispose();
      this.images = { ...this.images, [group]: this.rasters[group].createSnapshot() };
    }
  }
}
