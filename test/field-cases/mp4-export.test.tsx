import { PAINT_COLORS } from '../../src/model/colors';
import { BUILT_IN_TRACK_DURATION_MS } from '../../src/model/music';
import { countVideoFrames } from '../../src/services/VideoEncoderService';
import { getPaintWheelPoint } from '../builders/sampleDiscs';
import { launchApp } from '../driver/launchApp';
import { launchWithStroke } from '../driver/launchScenarios';
import { decodePixels, getColorDistance } from '../driver/pixels';
import { exportVideo } from '../export/exportSheetDriver';

/** One bar of 4/4 at 120 BPM. */
const BAR_DURATION_MS = 2000;

// The BT.709 tag is the encoder's work; e2e/video.test.ts reads it from a real file.
test('all twelve paints keep their colors in the frames of an MP4', async () => {
  const app = await launchApp();
  await app.setSlider('Brush size', 12);
  for (const [colorIndex, { name }] of PAINT_COLORS.entries()) {
    await app.pressButton(name);
    await app.tapDisc(getPaintWheelPoint(colorIndex));
  }
  await app.pressButton('Export');

  const { frames } = await exportVideo(app, '720');

  const { getHexAt } = decodePixels(frames[0]!.bytes);
  const distances = PAINT_COLORS.map(({ hex }, colorIndex) =>
    getColorDistance(getHexAt(getPaintWheelPoint(colorIndex)), hex),
  );
  expect(Math.max(...distances)).toBeLessThanOrEqual(8);
});

test.each([
  { gear: 1, segmentDurationsMs: [BUILT_IN_TRACK_DURATION_MS / 2] },
  { gear: 2, segmentDurationsMs: [BUILT_IN_TRACK_DURATION_MS] },
  { gear: 3, segmentDurationsMs: [BUILT_IN_TRACK_DURATION_MS, BUILT_IN_TRACK_DURATION_MS] },
])(
  'in a 16 s MP4 in gear $gear the last bar of a built-in loop lines up like the first',
  async ({ gear, segmentDurationsMs }) => {
    const app = await launchWithStroke();
    await app.selectTab('Player');
    await app.pressButtons(`Gear ${gear}`, 'Lantern', 'Export');

    const { frames, framesPerSecond, audioPlan } = await exportVideo(app, '720', '16 s');

    const barFrameCount = (BAR_DURATION_MS / 1000 / audioPlan!.rate) * framesPerSecond;
    expect(audioPlan!.segmentDurationsMs).toEqual(segmentDurationsMs);
    expect(countVideoFrames(frames)).toBe(16 * framesPerSecond);
    expect(frames.at(-barFrameCount)!.uri).toBe(frames[0]!.uri);
  },
);
