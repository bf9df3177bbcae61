import type { SkImage, SkSurface } from '@shopify/react-native-skia';

export interface Checkpoint {
  /** The number of strokes in `image`. */
  readonly strokeCount: number;
  readonly image: SkImage;
}

const MAX_CHECKPOINT_COUNT = 4;
const MIN_SPACING = 8;
/** Matches the depth of the undo history. */
export const MAX_CHECKPOINT_AGE = 100;

/** Snapshots from shortly before the last stroke, so that undo redraws a few strokes, not all. */
export class Checkpoints {
  private checkpoints: Checkpoint[] = [];

  /** Call this before drawing the stroke at `strokeIndex`. The spacing narrows toward the end. */
  captureIfDue(surface: SkSurface, strokeIndex: number, totalStrokeCount: number): void {
    const age = totalStrokeCount - strokeIndex;
    const spacing = strokeIndex - (this.checkpoints.at(-1)?.strokeCount ?? 0);
    if (age > MAX_CHECKPOINT_AGE || spacing < Math.max(MIN_SPACING, age)) return;

    this.checkpoints.push({ strokeCount: strokeIndex, image: surface.makeImageSnapshot() });
    if (this.checkpoints.length > MAX_CHECKPOINT_COUNT) {
      // The oldest one stays for a long series of undos until it is out of their range.
      const isOldestUseful =
        strokeIndex - this.checkpoints[0]!.strokeCount < 2 * MAX_CHECKPOINT_AGE;
      this.checkpoints.splice(isOldestUseful ? 1 : 0, 1)[0]!.image.dispose();
    }
  }

  /** Disposes the checkpoints with more than `strokeCount` strokes and returns the last one left. */
  truncate(strokeCount: number): Checkpoint | undefined {
    while ((this.checkpoints.at(-1)?.strokeCount ?? 0) > strokeCount) {
      this.checkpoints.pop()!.image.dispose();
    }
    return this.checkpoints.at(-1);
  }
}
