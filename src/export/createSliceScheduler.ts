import { SLICE_DURATION_MS, yieldToEventLoop } from '../model/timeSlices';
import type { TaskOptions } from './ExportJob';

/** Once the current time slice is used up: reports `fraction`, yields, and rejects if aborted. */
export type YieldIfDue = (fraction: number) => Promise<void>;

export function createSliceScheduler({ signal, onProgress }: TaskOptions): YieldIfDue {
  let deadlineMs = performance.now() + SLICE_DURATION_MS;
  return async (fraction) => {
    if (performance.now() < deadlineMs) return;
    onProgress(fraction);
    await yieldToEventLoop();
    signal.throwIfAborted();
    deadlineMs = performance.now() + SLICE_DURATION_MS;
  };
}
