import { PDFName, type PDFContext, type PDFDict, type PDFRef } from 'pdf-lib/cjs';

import { DISC_RADIUS_PT, type Layer } from '../../model/records';
import { concatenateBytes } from '../concatenateBytes';
import { createSliceScheduler } from '../createSliceScheduler';
import { createStageOptions, type TaskOptions } from '../ExportJob';
import type { VectorPass, VectorSymbol } from './buildVectorScene';
import { getPdfChannels, PDF_SYNTAX } from './pdfSyntax';
import { serializeLayers } from './serializeLayers';
import { encodeText, formatNumbers } from './VectorSyntax';

const SERIALIZATION_FRACTION = 0.85;
// A form is clipped to its box. This one contains every coordinate that a geometry can store.
const FORM_BOUNDS_PT = [-1100, -1100, 1100, 1100];
const ROUND_CAPS_AND_JOINS = '1 J 1 j\n';
const CLIP_TO_DISC = `${PDF_SYNTAX.formatCircle(0, 0, DISC_RADIUS_PT)}W n\n`;

/** Adds the paint to a document as a form XObject in disc space, clipped to the disc. */
export async function registerPaintForm(
  pdfContext: PDFContext,
  layers: readonly Layer[],
  options: TaskOptions,
): Promise<PDFRef> {
  const serializeOptions = createStageOptions(options, 0, SERIALIZATION_FRACTION);
  const { paths, symbols, instances } = await serializeLayers(layers, PDF_SYNTAX, serializeOptions);
  const yieldIfDue = createSliceScheduler(options);

  const pathRefs: PDFRef[] = [];
  for (const { commands, isFilled } of paths) {
    const content = concatenateBytes([commands, encodeText(isFilled ? 'f' : 'S')]);
    pathRefs.push(registerForm(pdfContext, content, pdfContext.obj({})));
    await yieldIfDue(SERIALIZATION_FRACTION);
  }
  const symbolRefs = pdfContext.obj({});
  for (const [index, symbol] of symbols.entries()) {
    symbolRefs.set(PDFName.of(`S${index}`), registerSymbol(pdfContext, symbol, pathRefs));
    await yieldIfDue(SERIALIZATION_FRACTION);
  }
  const content = concatenateBytes([encodeText(CLIP_TO_DISC + ROUND_CAPS_AND_JOINS), instances]);
  return registerForm(pdfContext, content, pdfContext.obj({ XObject: symbolRefs }));
}

/** A path form inherits color, width and opacity, so one path serves every pass and color. */
function registerSymbol(
  pdfContext: PDFContext,
  passes: VectorSymbol,
  pathRefs: readonly PDFRef[],
): PDFRef {
  const resources = pdfContext.obj({
    XObject: Object.fromEntries(
      passes.map(({ pathIndex }, index) => [`P${index}`, pathRefs[pathIndex]]),
    ),
    ExtGState: Object.fromEntries(
      passes.map(({ opacity }, index) => [`G${index}`, { CA: opacity, ca: opacity }]),
    ),
  });
  return registerForm(pdfContext, encodeText(passes.map(formatPass).join('')), resources);
}

function formatPass({ hex, strokeWidthPt }: VectorPass, index: number): string {
  const color = formatNumbers(getPdfChannels(hex));
  const style =
    strokeWidthPt === null ? `${color} rg` : `${color} RG ${formatNumbers([strokeWidthPt])} w`;
  return `/G${index} gs ${style} /P${index} Do\n`;
}

function registerForm(pdfContext: PDFContext, content: Uint8Array, resources: PDFDict): PDFRef {
  const dictionary = {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: FORM_BOUNDS_PT,
    Resources: resources,
  };
  return pdfContext.register(pdfContext.stream(content, dictionary));
}
