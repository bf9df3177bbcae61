import * as fc from 'fast-check';

import { createAudioPlan } from './createAudioPlan';

test('trims a track that is longer than the video', () => {
  expect(createAudioPlan(180_000, 1, 2000).segmentDurationsMs).toEqual([2000]);
});

test('repeats a short track and trims the last repetition', () => {
  expect(createAudioPlan(3000, 1, 8000).segmentDurationsMs).toEqual([3000, 3000, 2000]);
});

test('adds no empty segment when the track divides the video', () => {
  expect(createAudioPlan(8000, 1, 16_000).segmentDurationsMs).toEqual([8000, 8000]);
});

test('a remainder of a few milliseconds extends the last segment', () => {
  expect(createAudioPlan(3998, 1, 8000).segmentDurationsMs).toEqual([3998, 4002]);
});

test('the segments sum to the video duration multiplied by the rate', () => {
  const trackDuration = fc.double({ min: 100, max: 600_000, noNaN: true });
  const rates = fc.constantFrom(0.5, 1, 2);
  const videoDurations = fc.constantFrom(1000, 2000, 4000, 8000, 16_000, 32_000);

  fc.assert(
    fc.property(trackDuration, rates, videoDurations, (trackDurationMs, rate, videoDurationMs) => {
      const { segmentDurationsMs } = createAudioPlan(trackDurationMs, rate, videoDurationMs);

      const totalMs = segmentDurationsMs.reduce((sum, segmentMs) => sum + segmentMs);
      expect(totalMs).toBeCloseTo(videoDurationMs * rate, 3);
    }),
    { seed: 10 },
  );
});
