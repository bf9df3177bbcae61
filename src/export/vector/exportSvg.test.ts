import { buildDisc, updateLayerAt } from '../../../test/builders/discs';
import { buildGeometry, buildStroke } from '../../../test/builders/strokes';
import { exportBytes } from '../../../test/export/exportBytes';
import type { Disc } from '../../model/records';
import { exportSvg } from './exportSvg';
import { VectorLimitError } from './vectorLimit';

async function createSvgText(disc: Disc) {
  return Buffer.from(await exportBytes('svg', (context) => exportSvg(disc, context))).toString();
}

test('the SVG has the true size of the disc', async () => {
  expect(await createSvgText(buildDisc([buildStroke()]))).toContain('width="127mm" height="127mm"');
});

test('copies in any color share one path', async () => {
  const geometry = buildGeometry();
  const copies = [0, 1, 2].map((colorIndex) => buildStroke({ geometry, colorIndex }));

  const svg = await createSvgText(updateLayerAt(buildDisc(copies), 0, { radialCount: 12 }));

  expect(svg.match(/<path /g)).toHaveLength(1);
  expect(svg.match(/href="#s\d+"/g)).toHaveLength(36);
});

test('a stroke that is written in several chunks keeps every segment', async () => {
  const svg = await createSvgText(buildDisc([buildStroke({ geometry: buildGeometry(1000) })]));

  expect(svg.match(/L\d/g)).toHaveLength(999);
});

test('a drawing whose file would exceed the limit is refused', async () => {
  const geometry = buildGeometry(40_000);
  geometry.points[5] = 100;

  const result = createSvgText(buildDisc([buildStroke({ geometry, brush: 'glow' })]));

  await expect(result).rejects.toBeInstanceOf(VectorLimitError);
});
