import type { SkImage } from '@shopify/react-native-skia';

import type { Circle } from '../model/geometry';
import type { Layer } from '../model/records';
import { LayerRaster, type LayerImage } from './LayerRaster';
import { RecentImages } from './RecentImages';
import { countCommonStrokes, countStrokes, type Scene } from './scene';
import { WHOLE_DISC } from './surfaces';

type Group = keyof Scene;
const GROUPS: readonly Group[] = ['below', 'active', 'above'];

export interface SceneImages extends Readonly<Record<Group, SkImage | null>> {
  readonly region: Circle;
}

/** While a new disc is first drawn, its partial picture is published at this interval. */
const PROGRESS_INTERVAL_MS = 250;

function differsOnlyAtEnd(first: readonly Layer[], second: readonly Layer[]): boolean {
  const maxStrokeCount = Math.max(countStrokes(first), countStrokes(second));
  return maxStrokeCount - countCommonStrokes(first, second) <= 1;
}

/**
 * The three rasters of a scene. Their images are published together when all are finished, so the
 * last whole picture stays on screen during a long redraw.
 */
export class SceneRasters {
  private readonly rasters: Record<Group, LayerRaster>;
  private readonly changedGroups = new Set<Group>();
  private readonly finishedImages = new Map<Group, LayerImage>();
  private readonly recentImages = new RecentImages();
  private images: SceneImages;
  private hasFinishedOnce = false;
  private lastPublishMs = -Infinity;

  constructor(sizePx: number, region?: Circle) {
    const options = { region, getReusableImages: () => this.getFinishedImages() };
    this.rasters = {
      below: new LayerRaster(sizePx, options),
      active: new LayerRaster(sizePx, { ...options, isEditable: true }),
      above: new LayerRaster(sizePx, options),
    };
    this.images = { region: region ?? WHOLE_DISC, below: null, active: null, above: null };
  }

  /** Valid until the next call to `advance` or `dispose`. */
  getImages(): SceneImages {
    return this.images;
  }

  /** Valid until the next call to `advance` or `dispose`. */
  getFinishedImages(): readonly LayerImage[] {
    return [...this.finishedImages.values(), ...this.recentImages.getImages()];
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
      for (const group of this.changedGroups) this.publishFinishedImage(group);
      this.changedGroups.clear();
      this.hasFinishedOnce = true;
      return true;
    }
    if (this.hasFinishedOnce || deadlineMs - this.lastPublishMs < PROGRESS_INTERVAL_MS)
      return false;
    this.lastPublishMs = deadlineMs;
    for (const group of this.changedGroups) this.publishImage(group)?.dispose();
    return true;
  }

  dispose(): void {
    this.setScene({ below: [], active: [], above: [] });
    this.advance(Infinity);
    this.recentImages.clear();
  }

  /** Returns the image that the new one replaces. */
  private publishImage(group: Group): SkImage | null {
    const previousImage = this.images[group];
    this.images = { ...this.images, [group]: this.rasters[group].createSnapshot() };
    return previousImage;
  }

  private publishFinishedImage(group: Group): void {
    const layers = this.rasters[group].getLayers();
    const previous = this.finishedImages.get(group);
    const previousImage = this.publishImage(group);
    // A checkpoint undoes a change of the last strokes, which must not displace the recent images.
    if (previous && !(group === 'active' && differsOnlyAtEnd(previous.layers, layers))) {
      this.recentImages.add(previous);
    } else {
      previousImage?.dispose();
    }
    const image = this.images[group];
    if (image) this.finishedImages.set(group, { layers, image });
    else this.finishedImages.delete(group);
  }
}
