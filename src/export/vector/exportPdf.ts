// The CommonJS build: under Metro, the ES build gets an undefined default export from tslib 1.x.
import {
  concatTransformationMatrix,
  drawObject,
  grayscale,
  PDFDocument,
  popGraphicsState,
  PrintScaling,
  pushGraphicsState,
  rgb,
  rotateDegrees,
  StandardFonts,
  type PDFPage,
} from 'pdf-lib/cjs';

import { getTurntableHex } from '../../model/colors';
import { DISC_RADIUS_PT } from '../../model/records';
import {
  createStageOptions,
  type Artwork,
  type ExportContext,
  type ExportJobResult,
} from '../ExportJob';
import { getCornerHex } from '../getCornerHex';
import { writeOutputFile } from '../storageSpace';
import { getPdfChannels } from './pdfSyntax';
import {
  CENTER_HOLE_RADIUS_PT,
  getCutRadiusPt,
  getPrintedDiameterMm,
  getSlitAnglesDeg,
  PAPER_SIZES_PT,
  SLIT_RECT_PT,
  type PaperSize,
} from './printLayout';
import { registerPaintForm } from './registerPaintForm';

const APP_NAME = 'Spin Art Drawing';
const PAINT_FRACTION = 0.9;
const CUT_LINE = { borderColor: grayscale(0.35), borderWidth: 0.5 };
const CUTOUT = { ...CUT_LINE, color: grayscale(1) };
// Keeps the cut line visible beside a dark turntable.
const CUT_LINE_GAP_PT = 1.5;
const CAPTION_SIZE_PT = 9;
const CAPTION_LINE_HEIGHT_PT = 14;
const CAPTION_TOP_PT = 96;

export interface PdfInput {
  readonly artwork: Artwork;
  readonly title: string;
  readonly paperSize: PaperSize;
  /** Null for a disc without viewing slits. */
  readonly slitCount: number | null;
}

export async function exportPdf(input: PdfInput, context: ExportContext): Promise<ExportJobResult> {
  const { artwork, title, paperSize, slitCount } = input;
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.setCreator(APP_NAME);
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const paintOptions = createStageOptions(context, 0, PAINT_FRACTION);
  const paintRef = await registerPaintForm(pdf.context, artwork.layers, paintOptions);

  const page = pdf.addPage([...PAPER_SIZES_PT[paperSize]]);
  // Disc space: the origin is at the center and y points down.
  const discMatrix = [1, 0, 0, -1, page.getWidth() / 2, page.getHeight() / 2] as const;
  page.pushOperators(pushGraphicsState(), concatTransformationMatrix(...discMatrix));
  if (slitCount !== null) {
    fillCircle(page, getCutRadiusPt(slitCount), getCornerHex(artwork.turntableColorIndex));
  }
  fillCircle(page, DISC_RADIUS_PT, getTurntableHex(artwork.turntableColorIndex));
  page.pushOperators(drawObject(page.node.newXObject('Paint', paintRef)));
  drawCutMarks(page, slitCount);
  page.pushOperators(popGraphicsState());
  drawCaption(page, slitCount);

  // Without object streams, `save` compresses nothing large and yields between objects.
  await writeOutputFile(context, await pdf.save({ useObjectStreams: false }));
  return {};
}

function fillCircle(page: PDFPage, radiusPt: number, hex: string): void {
  page.drawCircle({ x: 0, y: 0, size: radiusPt, color: rgb(...getPdfChannels(hex)) });
}

function drawCutMarks(page: PDFPage, slitCount: number | null): void {
  const size = getCutRadiusPt(slitCount) + CUT_LINE_GAP_PT;
  page.drawCircle({ x: 0, y: 0, size, ...CUT_LINE, borderDashArray: [4, 3] });
  page.drawCircle({ x: 0, y: 0, size: CENTER_HOLE_RADIUS_PT, ...CUTOUT });
  for (const angleDeg of getSlitAnglesDeg(slitCount)) {
    page.pushOperators(pushGraphicsState(), rotateDegrees(angleDeg));
    page.drawRectangle({ ...SLIT_RECT_PT, ...CUTOUT });
    page.pushOperators(popGraphicsState());
  }
}

function drawCaption(page: PDFPage, slitCount: number | null): void {
  const lines = [
    `Print at actual size (100%). The disc is ${getPrintedDiameterMm(slitCount)} mm across.`,
    'Glue it to card, cut along the dashed line and push a pin through the center hole.',
  ];
  if (slitCount !== null) {
    lines.push(
      `Cut out the ${slitCount} slits. Face the disc to a mirror, spin it and look through them.`,
    );
  }
  const font = page.doc.embedStandardFont(StandardFonts.Helvetica);
  lines.forEach((line, index) =>
    page.drawText(line, {
      x: (page.getWidth() - font.widthOfTextAtSize(line, CAPTION_SIZE_PT)) / 2,
      y: CAPTION_TOP_PT - index * CAPTION_LINE_HEIGHT_PT,
      font,
      size: CAPTION_SIZE_PT,
      color: CUT_LINE.borderColor,
    }),
  );
}
