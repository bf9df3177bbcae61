import type { Matrix } from '../../model/transform';

/** How one file format spells path commands and symbol references. */
export interface VectorSyntax {
  formatMoveTo(x: number, y: number): string;
  formatLineTo(x: number, y: number): string;
  /** A closed circle, clockwise with y downward. */
  formatCircle(x: number, y: number, radius: number): string;
  readonly closeCommand: string;
  formatInstance(symbolIndex: number, matrix: Matrix): string;
}

/** 0.01 pt is finer than the stored coordinates. */
export function roundLength(lengthPt: number): number {
  return Math.round(lengthPt * 100) / 100;
}

/** Five decimals keep a rotation exact at the disc's edge and never print as an exponent. */
export function formatNumbers(values: readonly number[]): string {
  return values.map((value) => Math.round(value * 1e5) / 1e5).join(' ');
}

export function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}
