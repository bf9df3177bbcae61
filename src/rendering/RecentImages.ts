import type { LayerImage } from './LayerRaster';
import { countRenderedPoints, hasSamePaints } from './scene';

const MAX_IMAGE_COUNT = 3;
/** A picture of fewer points is drawn again in about a tenth of a second. */
const MIN_POINT_COUNT = 10_000;

/**
 * Pictures that were on screen until lately and are slow to draw. Going back to one of them, by
 * undo, a layer switch or a second press of a mirror, then costs one image copy.
 */
export class RecentImages {
  private entries: LayerImage[] = [];

  getImages(): readonly LayerImage[] {
    return this.entries;
  }

  /** Takes ownership of the image. */
  add(entry: LayerImage): void {
    if (countRenderedPoints(entry.layers) < MIN_POINT_COUNT) return entry.image.dispose();
    const others = this.entries.filter(({ layers }) => !hasSamePaints(layers, entry.layers));
    this.replaceEntries([entry, ...others].slice(0, MAX_IMAGE_COUNT));
  }

  clear(): void {
    this.replaceEntries([]);
  }

  private replaceEntries(entries: LayerImage[]): void {
    for (const entry of this.entries) if (!entries.includes(entry)) entry.image.dispose();
    this.entries = entries;
  }
}
