import { Skia } from '@shopify/react-native-skia';

import { buildDisc, updateLayerAt } from '../../../test/builders/discs';
import { buildDotDisc } from '../../../test/builders/sampleDiscs';
import { buildStrokes } from '../../../test/builders/strokes';
import { capturePixels, decodePixels, getColorDistance } from '../../../test/driver/pixels';
import { runVideoJob } from '../../../test/video/runVideoJob';
import { RASTER_SIZE_PX, setUpRecording } from '../../../test/video/setUpRecording';
import { addLayer } from '../../model/layerEdits';
import type { Point } from '../../model/records';
import { StrokePainter } from '../../rendering/StrokePainter';
import { discPropertiesChanged, editUndone } from '../../store/documentSlice';
import { editDrawing, toggleLayerFlag } from '../../store/editor/editThunks';
import { settingsChanged } from '../../store/settingsSlice';
import type { Studio } from '../../studio/Studio';
import { getCornerHex } from '../getCornerHex';
import { exportRecording } from './exportRecording';
import type { Recording } from './Recording';
import { ReplayRenderer } from './ReplayRenderer';

const YELLOW = '#FFC93C';
const MIDNIGHT = '#14131B';
const JPEG_TOLERANCE = 40;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function exportFrames(recording: Recording) {
  jest.useRealTimers();
  const input = { recording, sizePx: RASTER_SIZE_PX };
  const { encodeCall } = await runVideoJob((context) => exportRecording(input, context));
  return encodeCall.frames;
}

function hasColor(frame: { bytes: Uint8Array }, point: Point, hex: string) {
  return getColorDistance(decodePixels(frame.bytes).getHexAt(point), hex) < JPEG_TOLERANCE;
}

async function replayLastFrame({ frames }: Recording) {
  const renderer = new ReplayRenderer(RASTER_SIZE_PX);
  let pixels;
  for (const frame of frames) {
    pixels = (await renderer.renderFrame(frame, async () => {})).readRgbaBytes();
  }
  renderer.dispose();
  return pixels!;
}

function readStudioPixels(studio: Studio) {
  const size = RASTER_SIZE_PX;
  const angleDeg = studio.turntable.getAngleDeg();
  return capturePixels(size, (canvas) => {
    canvas.clear(Skia.Color(getCornerHex(studio.getState().disc.turntableColorIndex)));
    studio.drawDisc(canvas, {
      variant: 'playback',
      size,
      pixelRatio: 1,
      angleDeg,
      rimColors: null,
    });
  }).bytes;
}

test('a recording replays to the same final picture as the Studio', async () => {
  const app = setUpRecording();
  const { dispatch } = app.store;
  app.startRecording();
  dispatch(discPropertiesChanged({ isAutoOn: true, turntableColorIndex: 4 }));
  app.drawLine({ x: 20, y: 0 }, { x: 160, y: 0 });
  dispatch(toggleLayerFlag(app.studio.getState().disc.activeLayerId, 'hMirror'));
  dispatch(settingsChanged({ tool: 'glow', paintColorIndex: 5 }));
  app.drawLine({ x: 0, y: -150 }, { x: 60, y: 40 });
  dispatch(settingsChanged({ tool: 'eraser' }));
  app.drawLine({ x: 90, y: -90 }, { x: 90, y: 90 });
  dispatch(settingsChanged({ tool: 'fling', paintColorIndex: 0 }));
  app.drawLine({ x: -140, y: 0 }, { x: 0, y: 140 });
  app.drawLine({ x: -100, y: 100 }, { x: 100, y: 100 });
  dispatch(editUndone());
  // A quarter turn involves no resampling, so the two pictures must be identical.
  app.studio.turntable.step(90);
  jest.advanceTimersByTime(500);

  const replayedPixels = await replayLastFrame(app.stopRecording());

  expect(Buffer.from(replayedPixels).equals(readStudioPixels(app.studio))).toBe(true);
});

test('a stroke grows in the video as it was drawn', async () => {
  const app = setUpRecording();
  app.store.dispatch(settingsChanged({ brushSizePt: 12 }));
  app.startRecording();
  app.drawLine({ x: -150, y: 0 }, { x: 150, y: 0 });

  const frames = await exportFrames(app.stopRecording());

  const middleFrame = frames[Math.floor(frames.length / 2)]!;
  expect(hasColor(middleFrame, { x: -100, y: 0 }, YELLOW)).toBe(true);
  expect(hasColor(middleFrame, { x: 100, y: 0 }, MIDNIGHT)).toBe(true);
  expect(hasColor(frames.at(-1)!, { x: 100, y: 0 }, YELLOW)).toBe(true);
});

test('the eraser removes paint in the video before the finger lifts', async () => {
  const app = setUpRecording(buildDotDisc());
  app.store.dispatch(settingsChanged({ tool: 'eraser', brushSizePt: 12 }));
  app.startRecording();
  app.dragPointer({ x: 100, y: -60 }, { x: 100, y: 60 });

  const frames = await exportFrames(app.stopRecording());

  expect(hasColor(frames[0]!, { x: 100, y: 0 }, YELLOW)).toBe(true);
  expect(hasColor(frames.at(-1)!, { x: 100, y: 0 }, MIDNIGHT)).toBe(true);
});

test('layers below the active one are opaque', async () => {
  const app = setUpRecording(buildDotDisc());
  app.store.dispatch(editDrawing(addLayer));
  app.startRecording();

  const [frame] = await exportFrames(app.stopRecording());

  expect(hasColor(frame!, { x: 100, y: 0 }, YELLOW)).toBe(true);
});

test('a hidden layer appears when a stroke starts on it', async () => {
  const app = setUpRecording(updateLayerAt(buildDotDisc(), 0, { isVisible: false }));
  app.startRecording();
  app.dragPointer({ x: -150, y: 0 }, { x: -50, y: 0 });

  const frames = await exportFrames(app.stopRecording());

  expect(hasColor(frames[0]!, { x: 100, y: 0 }, MIDNIGHT)).toBe(true);
  expect(hasColor(frames.at(-1)!, { x: 100, y: 0 }, YELLOW)).toBe(true);
});

test('a pause is one file with a repeat count', async () => {
  const app = setUpRecording(buildDotDisc());
  app.startRecording();
  jest.advanceTimersByTime(120_000);

  const frames = await exportFrames(app.stopRecording());

  expect(frames.map(({ repeatCount }) => repeatCount)).toEqual([3600]);
});

test('the strokes of a turning disc are drawn once for all frames', async () => {
  const app = setUpRecording({ ...buildDisc(buildStrokes(50)), isAutoOn: true });
  app.startRecording();
  jest.advanceTimersByTime(1000);
  const drawStroke = jest.spyOn(StrokePainter.prototype, 'draw');

  await exportFrames(app.stopRecording());

  expect(drawStroke).toHaveBeenCalledTimes(50);
  drawStroke.mockRestore();
});

test('a recording whose images cannot fit is refused before any file is written', async () => {
  const app = setUpRecording({ ...buildDotDisc(), isAutoOn: true });
  app.startRecording();
  jest.advanceTimersByTime(120_000);
  const input = { recording: app.stopRecording(), sizePx: RASTER_SIZE_PX };
  const { services } = app;
  // Enough for the video, but only for a part of the 3,600 images.
  services.files.availableByteCount = 13_500_000;
  const writeBytes = jest.spyOn(services.files, 'writeBytes');
  jest.useRealTimers();

  const result = runVideoJob((context) => exportRecording(input, context), { services });

  await expect(result).rejects.toMatchObject({ code: 'ENOSPC' });
  expect(writeBytes).not.toHaveBeenCalled();
});
