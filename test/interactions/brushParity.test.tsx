import { ClipOp, Skia } from '@shopify/react-native-skia';
import { act } from '@testing-library/react-native';

import { renderLayers } from '../../src/rendering/renderLayers';
import { settingsChanged } from '../../src/store/settingsSlice';
import { type App, launchApp, TURNTABLE_HEX } from '../driver/launchApp';
import { capturePixels, getMaxChannelDifference } from '../driver/pixels';

const SIZE_PX = 360;
/** A square inside the disc, which leaves out the antialiased edge. */
const COMPARED_RECT = { x: 60, y: 60, width: 240, height: 240 };
/** The screen composites three 8-bit rasters, and an export draws into one. */
const MAX_ROUNDING_DIFFERENCE = 3;

/** Overlapping Glow and Fling strokes below, on and above the active layer. */
async function launchWithOverlappingBrushes() {
  const app = await launchApp();
  await act(() => app.store.dispatch(settingsChanged({ isOnionSkinOn: false })));
  for (const [index, brushName] of ['Glow', 'Glow', 'Fling'].entries()) {
    if (index > 0) await app.pressButton('Add layer');
    await app.pressButton(brushName);
    const y = 40 * (index - 1);
    await app.drawStroke([
      { x: -100, y },
      { x: 100, y: -y },
    ]);
  }
  await app.pressButton('Layer 2');
  return app;
}

async function captureExportPixels(app: App) {
  const [image] = await Promise.all([
    renderLayers(app.getDisc().layers, SIZE_PX, {}),
    app.flushLayout(),
  ]);
  return capturePixels(SIZE_PX, (canvas) => {
    canvas.clipRect(COMPARED_RECT, ClipOp.Intersect, false);
    canvas.drawColor(Skia.Color(TURNTABLE_HEX));
    canvas.drawImage(image, 0, 0);
  });
}

test.each(['editor', 'presentation', 'playback'] as const)(
  'Glow and Fling look the same in the %s view and in an export',
  async (variant) => {
    const app = await launchWithOverlappingBrushes();
    const view = { variant, size: SIZE_PX, pixelRatio: 1, angleDeg: 0, rimColors: null };

    const viewPixels = capturePixels(SIZE_PX, (canvas) => {
      canvas.clipRect(COMPARED_RECT, ClipOp.Intersect, false);
      app.studio.drawDisc(canvas, view);
    });

    expect(getMaxChannelDifference(viewPixels, await captureExportPixels(app))).toBeLessThanOrEqual(
      MAX_ROUNDING_DIFFERENCE,
    );
  },
);
