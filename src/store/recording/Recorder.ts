import {
  isSamePicture,
  MAX_RECORDING_DURATION_S,
  type RecordedFrame,
  type Recording,
  RECORDING_FRAME_RATE,
} from '../../export/recording/Recording';
import type { Studio } from '../../studio/Studio';

export const FRAME_INTERVAL_MS = 1000 / RECORDING_FRAME_RATE;
const MAX_FRAME_COUNT = MAX_RECORDING_DURATION_S * RECORDING_FRAME_RATE;

/** Logs what the Studio shows at each video frame. It draws nothing, so painting stays as fast. */
export class Recorder {
  private readonly frames: RecordedFrame[] = [];
  private frameCount = 0;

  constructor(
    private readonly studio: Studio,
    private readonly startMs: number,
  ) {
    this.captureFrame(startMs);
  }

  /** True when only the frame that `finish` adds is left. */
  isFull(): boolean {
    return this.frameCount >= MAX_FRAME_COUNT - 1;
  }

  /** Each frame gets the angle of its own timestamp, so a late call causes no judder. */
  captureDueFrames(nowMs: number): void {
    while (!this.isFull() && this.getNextFrameMs() <= nowMs) {
      this.captureFrame(this.getNextFrameMs());
    }
  }

  /** The last frame is the disc as it is at `nowMs`. */
  finish(nowMs: number): Recording {
    this.captureDueFrames(nowMs);
    this.captureFrame(Math.min(nowMs, this.getNextFrameMs()));
    return { title: this.studio.getState().disc.title, frames: this.frames };
  }

  private getNextFrameMs(): number {
    return this.startMs + this.frameCount * FRAME_INTERVAL_MS;
  }

  private captureFrame(timestampMs: number): void {
    const paints = this.studio.getLivePaints();
    const frame: RecordedFrame = {
      // Not the panel's preview, which allocates a copy of the layer for each step of a drag.
      disc: this.studio.getState().disc,
      livePaints: paints.map((paint) => ({ paint, valueCount: paint.values.length })),
      angleDeg: this.studio.turntable.getAngleDeg(timestampMs),
      repeatCount: 1,
    };
    const previous = this.frames.at(-1);
    if (previous?.angleDeg === frame.angleDeg && isSamePicture(previous, frame)) {
      this.frames[this.frames.length - 1] = { ...previous, repeatCount: previous.repeatCount + 1 };
    } else {
      this.frames.push(frame);
    }
    this.frameCount += 1;
  }
}
