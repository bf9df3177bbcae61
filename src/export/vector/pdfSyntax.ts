import { parseHex } from '../../model/colors';
import { formatNumbers, roundLength, type VectorSyntax } from './VectorSyntax';

/** The distance of a cubic's control points, per unit radius, that best fits a quarter circle. */
const CIRCLE_CONTROL_FACTOR = 0.5523;

function formatCommand(operator: string, ...lengthsPt: number[]): string {
  return `${lengthsPt.map(roundLength).join(' ')} ${operator}\n`;
}

// Content streams are written as text: pdf-lib's operator objects cost several allocations for
// each coordinate, and a drawing can have millions.
export const PDF_SYNTAX: VectorSyntax = {
  formatMoveTo: (x, y) => formatCommand('m', x, y),
  formatLineTo: (x, y) => formatCommand('l', x, y),
  formatCircle(x, y, radius) {
    const [left, right, top, bottom] = [x - radius, x + radius, y - radius, y + radius];
    const control = radius * CIRCLE_CONTROL_FACTOR;
    return [
      formatCommand('m', right, y),
      formatCommand('c', right, y + control, x + control, bottom, x, bottom),
      formatCommand('c', x - control, bottom, left, y + control, left, y),
      formatCommand('c', left, y - control, x - control, top, x, top),
      formatCommand('c', x + control, top, right, y - control, right, y),
      'h\n',
    ].join('');
  },
  closeCommand: 'h\n',
  formatInstance: (symbolIndex, matrix) => `q ${formatNumbers(matrix)} cm /S${symbolIndex} Do Q\n`,
};

/** Returns red, green and blue from 0 to 1. */
export function getPdfChannels(hex: string): [number, number, number] {
  const [red, green, blue] = parseHex(hex);
  return [red / 255, green / 255, blue / 255];
}
