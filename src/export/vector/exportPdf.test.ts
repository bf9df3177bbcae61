import { PDFDocument } from 'pdf-lib';

import { buildDisc, updateLayerAt } from '../../../test/builders/discs';
import { buildGeometry, buildStroke } from '../../../test/builders/strokes';
import { exportBytes } from '../../../test/export/exportBytes';
import { exportPdf, type PdfInput } from './exportPdf';

const DISC = buildDisc([buildStroke({ geometry: buildGeometry(5000) })]);

function createPdfBytes(overrides: Partial<PdfInput>) {
  const input: PdfInput = { artwork: DISC, title: 'Disc', paperSize: 'a4', slitCount: null };
  return exportBytes('pdf', (context) => exportPdf({ ...input, ...overrides }, context));
}

test.each([
  ['a4', { width: 595.28, height: 841.89 }],
  ['letter', { width: 612, height: 792 }],
] as const)('%s gives one page of that size', async (paperSize, expectedSize) => {
  const pdf = await PDFDocument.load(await createPdfBytes({ paperSize }));

  expect(pdf.getPages().map((page) => page.getSize())).toEqual([expectedSize]);
});

test('a title with PDF delimiters, emoji and right-to-left text stays text', async () => {
  const title = ') >> /JS (قرص 🌀';

  const pdf = await PDFDocument.load(await createPdfBytes({ title }));

  expect(pdf.getTitle()).toBe(title);
});

test('Radial copies do not repeat the geometry', async () => {
  const single = await createPdfBytes({});

  const radial = await createPdfBytes({ artwork: updateLayerAt(DISC, 0, { radialCount: 24 }) });

  expect(radial.length).toBeLessThan(single.length * 1.1);
});
