import { PAINT_COLORS } from '../../src/model/colors';
import { buildPaintWheelDisc, getPaintWheelPoint } from '../builders/sampleDiscs';
import { launchWithDisc } from '../driver/launchScenarios';
import { decodePixels } from '../driver/pixels';
import { exportAndShare } from '../export/exportSheetDriver';
import { readGifDelays } from '../export/readGifDelays';

test.each(['PNG', 'GIF'])('all twelve paints keep their exact color in a %s', async (format) => {
  const app = await launchWithDisc(buildPaintWheelDisc());

  const { getRgbaHexAt } = decodePixels((await exportAndShare(app, format)).bytes);

  expect(PAINT_COLORS.map((_, index) => getRgbaHexAt(getPaintWheelPoint(index)))).toEqual(
    PAINT_COLORS.map(({ hex }) => `${hex}FF`),
  );
});

test('the delays of a GIF in gear 2 total 200 cs, in a pattern that continues at the loop', async () => {
  const app = await launchWithDisc();

  const delaysCs = readGifDelays((await exportAndShare(app, 'GIF')).bytes);

  expect(delaysCs).toEqual(Array(10).fill([7, 7, 6]).flat());
});
