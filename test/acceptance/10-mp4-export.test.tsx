import { getCornerHex } from '../../src/export/getCornerHex';
import { DISC_RADIUS_PT, type Point } from '../../src/model/records';
import { getDistance, ORIGIN } from '../../src/model/transform';
import { SHORT_STROKE_CENTER, TURNTABLE_HEX } from '../driver/launchApp';
import { launchWithStroke } from '../driver/launchScenarios';
import { decodePixels, getColorDistance } from '../driver/pixels';
import { exportVideo } from '../export/exportSheetDriver';

/** Gear 3 has the fewest frames. */
async function openExportSheet() {
  const app = await launchWithStroke();
  await app.selectTab('Player');
  await app.pressButton('Gear 3');
  await app.pressButton('Export');
  return app;
}

function listGridPoints(): Point[] {
  const coordinates = Array.from({ length: 180 }, (_, index) => 2 * index + 1 - DISC_RADIUS_PT);
  return coordinates.flatMap((x) => coordinates.map((y) => ({ x, y })));
}

describe('acceptance check 10: MP4 export', () => {
  test('the encoder receives 1024 × 1024 frames', async () => {
    const app = await openExportSheet();

    const { sizePx, frames } = await exportVideo(app, 'MP4', '1024');

    expect(sizePx).toBe(1024);
    expect(decodePixels(frames[0]!.bytes)).toMatchObject({ widthPx: 1024, heightPx: 1024 });
  });

  test('a frame has no watermark: away from the stroke it shows only turntable and corners', async () => {
    const app = await openExportSheet();

    const { frames } = await exportVideo(app, 'MP4', '1024');

    const { getHexAt } = decodePixels(frames[0]!.bytes);
    const markedPoints = listGridPoints().filter((point) => {
      const edgeDistancePt = getDistance(ORIGIN, point) - DISC_RADIUS_PT;
      if (Math.abs(edgeDistancePt) < 3 || getDistance(point, SHORT_STROKE_CENTER) < 40)
        return false;
      const expectedHex = edgeDistancePt < 0 ? TURNTABLE_HEX : getCornerHex(0);
      return getColorDistance(getHexAt(point), expectedHex) > 3;
    });
    expect(markedPoints).toEqual([]);
  });

  test('Share opens the share sheet with the encoded file', async () => {
    const app = await openExportSheet();
    const { outputUri } = await exportVideo(app, 'MP4', '1024');

    await app.pressButton('Share');

    expect(outputUri).toMatch(/\.mp4$/);
    expect(app.services.sharing.sharedFiles).toMatchObject([
      { uri: outputUri, mimeType: 'video/mp4' },
    ]);
  });
});
