import { createId } from './createId';
import { createGeometry, slicePoints } from './geometry';
import { VALUES_PER_POINT, type Stroke } from './records';
import { IDENTITY } from './transform';

/** About a minute of continuous drawing. */
export const MAX_PART_POINT_COUNT = 4000;
const MAX_PART_VALUE_COUNT = MAX_PART_POINT_COUNT * VALUES_PER_POINT;

/**
 * Turns the growing point list of one gesture into stroke records. A very long gesture becomes a
 * group of parts, so that autosave rewrites only the last part and no draw call is unbounded.
 */
export class StrokeSplitter {
  private readonly groupId = createId();
  private readonly fullParts: Stroke[] = [];
  private lastPartId = createId();
  private lastPartOffset = 0;

  constructor(private readonly appearance: Pick<Stroke, 'brush' | 'colorIndex'>) {}

  /** `values` must not be empty, and must extend those of the previous call. Ids are stable. */
  createStrokes(values: readonly number[]): Stroke[] {
    while (values.length - this.lastPartOffset > MAX_PART_VALUE_COUNT) {
      this.fullParts.push(this.createPart(values, this.groupId));
      this.lastPartId = createId();
      // Consecutive parts share one point, so that the line has no gap.
      this.lastPartOffset += MAX_PART_VALUE_COUNT - VALUES_PER_POINT;
    }
    const groupId = this.fullParts.length > 0 ? this.groupId : null;
    return [...this.fullParts, this.createPart(values, groupId)];
  }

  private createPart(values: readonly number[], groupId: string | null): Stroke {
    const endOffset = this.lastPartOffset + MAX_PART_VALUE_COUNT;
    const geometry = createGeometry(
      slicePoints(values, this.lastPartOffset + VALUES_PER_POINT, endOffset),
    );
    return { id: this.lastPartId, geometry, transform: IDENTITY, groupId, ...this.appearance };
  }
}
