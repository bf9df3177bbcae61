import { getTurntableHex } from '../../model/colors';
import { DISC_RADIUS_PT } from '../../model/records';
import { concatenateBytes } from '../concatenateBytes';
import { createSliceScheduler } from '../createSliceScheduler';
import {
  createStageOptions,
  type Artwork,
  type ExportContext,
  type ExportJobResult,
} from '../ExportJob';
import { writeOutputFile } from '../storageSpace';
import type { VectorPass } from './buildVectorScene';
import { getPrintedDiameterMm } from './printLayout';
import { serializeLayers } from './serializeLayers';
import { encodeText, formatNumbers, roundLength, type VectorSyntax } from './VectorSyntax';

const SERIALIZATION_FRACTION = 0.9;

// References use xlink:href, because some drawing and cutting programs ignore plain href.
const SVG_SYNTAX: VectorSyntax = {
  formatMoveTo: (x, y) => `M${roundLength(x)} ${roundLength(y)}`,
  formatLineTo: (x, y) => `L${roundLength(x)} ${roundLength(y)}`,
  formatCircle(x, y, exactRadius) {
    const radius = roundLength(exactRadius);
    const arc = `a${radius} ${radius} 0 0 1`;
    const start = `M${roundLength(x - radius)} ${roundLength(y)}`;
    return `${start}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
  },
  closeCommand: 'z',
  formatInstance: (symbolIndex, matrix) =>
    `<use xlink:href="#s${symbolIndex}" transform="matrix(${formatNumbers(matrix)})"/>\n`,
};

export async function exportSvg(
  artwork: Artwork,
  context: ExportContext,
): Promise<ExportJobResult> {
  const { paths, symbols, instances } = await serializeLayers(
    artwork.layers,
    SVG_SYNTAX,
    createStageOptions(context, 0, SERIALIZATION_FRACTION),
  );
  const yieldIfDue = createSliceScheduler(context);
  const chunks = [encodeText(formatHeader())];
  for (const [index, { commands }] of paths.entries()) {
    chunks.push(encodeText(`<path id="p${index}" d="`), commands, encodeText('"/>\n'));
    await yieldIfDue(SERIALIZATION_FRACTION);
  }
  for (const [index, passes] of symbols.entries()) {
    chunks.push(encodeText(`<g id="s${index}">${passes.map(formatPass).join('')}</g>\n`));
    await yieldIfDue(SERIALIZATION_FRACTION);
  }
  chunks.push(encodeText(formatBodyStart(artwork)), instances, encodeText('</g>\n</svg>\n'));
  await writeOutputFile(context, concatenateBytes(chunks));
  return {};
}

function formatHeader(): string {
  const side = `${getPrintedDiameterMm(null)}mm`;
  const radius = DISC_RADIUS_PT;
  return `<?xml version="1.0" encoding="UTF-8"?>
<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"
  width="${side}" height="${side}" viewBox="${-radius} ${-radius} ${2 * radius} ${2 * radius}">
<defs>
<clipPath id="disc"><circle r="${radius}"/></clipPath>
`;
}

function formatBodyStart({ turntableColorIndex }: Artwork): string {
  return `</defs>
<circle r="${DISC_RADIUS_PT}" fill="${getTurntableHex(turntableColorIndex)}"/>
<g clip-path="url(#disc)" fill="none" stroke-linecap="round" stroke-linejoin="round">
`;
}

function formatPass({ pathIndex, hex, opacity, strokeWidthPt }: VectorPass): string {
  const property = strokeWidthPt === null ? 'fill' : 'stroke';
  const attributes = [`xlink:href="#p${pathIndex}"`, `${property}="${hex}"`];
  if (strokeWidthPt !== null) attributes.push(`stroke-width="${roundLength(strokeWidthPt)}"`);
  if (opacity < 1) attributes.push(`${property}-opacity="${formatNumbers([opacity])}"`);
  return `<use ${attributes.join(' ')}/>`;
}
