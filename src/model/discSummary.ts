import type { Disc } from './records';

/** What My discs shows of a disc, without its strokes. */
export interface DiscSummary extends Pick<Disc, 'id' | 'title' | 'turntableColorIndex'> {
  /** When the picture last changed. */
  readonly updatedAtMs: number;
  /** Null unless the disc is in Recently deleted. */
  readonly deletedAtMs: number | null;
}

/** Identifies one picture of a disc. */
export type DiscVersion = Pick<DiscSummary, 'id' | 'updatedAtMs'>;

export const RETENTION_DAY_COUNT = 30;
const MS_PER_DAY = 86_400_000;

/** The days until a deleted disc is purged, rounded up; 0 or less means that it has expired. */
export function getRemainingDayCount(deletedAtMs: number, nowMs: number): number {
  return Math.ceil(RETENTION_DAY_COUNT - (nowMs - deletedAtMs) / MS_PER_DAY);
}
