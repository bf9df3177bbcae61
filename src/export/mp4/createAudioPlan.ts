import type { AudioPlan } from '../../services/VideoEncoderService';

// A shorter clip may contain no compressed audio frame, which an encoder reports as an error.
const MIN_SEGMENT_DURATION_MS = 50;

/** Loops or trims a track so that, played at `rate`, it lasts exactly `videoDurationMs`. */
export function createAudioPlan(
  trackDurationMs: number,
  rate: number,
  videoDurationMs: number,
): AudioPlan {
  const sourceDurationMs = videoDurationMs * rate;
  const fullSegmentCount = Math.max(
    0,
    Math.floor((sourceDurationMs - MIN_SEGMENT_DURATION_MS) / trackDurationMs),
  );
  const fullSegmentsMs = Array.from({ length: fullSegmentCount }, () => trackDurationMs);
  const lastSegmentMs = sourceDurationMs - fullSegmentCount * trackDurationMs;
  return { rate, segmentDurationsMs: [...fullSegmentsMs, lastSegmentMs] };
}
