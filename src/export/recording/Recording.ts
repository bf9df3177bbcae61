import type { Disc } from '../../model/records';
import type { LivePaint } from '../../rendering/LiveRaster';
import { countVideoFrames } from '../../services/VideoEncoderService';

export const RECORDING_FRAME_RATE = 30;
export const MAX_RECORDING_DURATION_S = 120;

/** A stroke in progress. Its values are append-only, so a count identifies an earlier state. */
export interface RecordedPaint {
  readonly paint: LivePaint;
  readonly valueCount: number;
}

/** What the disc showed at one moment. It holds references to immutable data and copies nothing. */
export interface RecordedPicture {
  readonly disc: Pick<Disc, 'layers' | 'activeLayerId' | 'turntableColorIndex'>;
  readonly livePaints: readonly RecordedPaint[];
}

export interface RecordedFrame extends RecordedPicture {
  readonly angleDeg: number;
  /** The number of consecutive video frames in which nothing changed. */
  readonly repeatCount: number;
}

export interface Recording {
  /** The title of the disc, which names the file. */
  readonly title: string;
  /** Never empty. */
  readonly frames: readonly RecordedFrame[];
}

export function getRecordingDurationS({ frames }: Recording): number {
  return countVideoFrames(frames) / RECORDING_FRAME_RATE;
}

export function isSamePicture(first: RecordedPicture, second: RecordedPicture): boolean {
  return (
    first.disc.layers === second.disc.layers &&
    first.disc.turntableColorIndex === second.disc.turntableColorIndex &&
    first.livePaints.length === second.livePaints.length &&
    first.livePaints.every(({ paint, valueCount }, index) => {
      const other = second.livePaints[index]!;
      return paint === other.paint && valueCount === other.valueCount;
    })
  );
}
