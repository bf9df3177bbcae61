export interface NamedColor {
  readonly hex: string;
  /** Spoken by screen readers. */
  readonly name: string;
}

// Drawings store indexes into these two lists, so their order is part of the data format.
export const PAINT_COLORS: readonly NamedColor[] = [
  { hex: '#FF4D5E', name: 'Red' },
  { hex: '#FF8A3D', name: 'Orange' },
  { hex: '#FFC93C', name: 'Yellow' },
  { hex: '#B5E048', name: 'Lime' },
  { hex: '#2FCB8B', name: 'Green' },
  { hex: '#22C7D6', name: 'Turquoise' },
  { hex: '#3D8BFF', name: 'Blue' },
  { hex: '#7461FF', name: 'Indigo' },
  { hex: '#B95CF4', name: 'Violet' },
  { hex: '#FF6FB5', name: 'Pink' },
  { hex: '#FFFFFF', name: 'White' },
  { hex: '#17151C', name: 'Black' },
];

export const TURNTABLE_COLORS: readonly NamedColor[] = [
  { hex: '#14131B', name: 'Midnight' },
  { hex: '#16234A', name: 'Navy' },
  { hex: '#0F3A3D', name: 'Teal' },
  { hex: '#1D3B24', name: 'Forest' },
  { hex: '#3A1B47', name: 'Plum' },
  { hex: '#531A2A', name: 'Wine' },
  { hex: '#5B5F6B', name: 'Slate' },
  { hex: '#FFFFFF', name: 'Paper' },
  { hex: '#F7EFDD', name: 'Cream' },
  { hex: '#FBDDE2', name: 'Blush' },
  { hex: '#D9F0E3', name: 'Mint' },
  { hex: '#D8E8FB', name: 'Sky' },
];

/** The first `HUE_COUNT` paints form a color wheel. */
export const HUE_COUNT = 10;

const MIN_VISIBLE_CONTRAST = 1.4;
const PAINT_INDEX_ON_DARK = 2;
const PAINT_INDEX_ON_LIGHT = 7;

export type Rgb = readonly [red: number, green: number, blue: number];

export function getPaintHex(colorIndex: number): string {
  return PAINT_COLORS[colorIndex]!.hex;
}

export function getTurntableHex(colorIndex: number): string {
  return TURNTABLE_COLORS[colorIndex]!.hex;
}

export function parseHex(hex: string): Rgb {
  const value = parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

/** `fraction` 0 returns `startHex` and 1 returns `endHex`. */
export function mixColors(startHex: string, endHex: string, fraction: number): string {
  const end = parseHex(endHex);
  const channels = parseHex(startHex).map((start, index) =>
    Math.round(start + (end[index]! - start) * fraction)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${channels.join('').toUpperCase()}`;
}

function getRelativeLuminance(hex: string): number {
  const [red, green, blue] = parseHex(hex).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

/** The WCAG contrast ratio, from 1 to 21. */
export function getContrastRatio(firstHex: string, secondHex: string): number {
  const first = getRelativeLuminance(firstHex) + 0.05;
  const second = getRelativeLuminance(secondHex) + 0.05;
  return Math.max(first / second, second / first);
}

export function isDarkColor(hex: string): boolean {
  return getContrastRatio(hex, '#FFFFFF') > getContrastRatio(hex, '#000000');
}

/** Returns `paintIndex` unless that paint is invisible on the turntable. */
export function chooseVisiblePaintIndex(paintIndex: number, turntableIndex: number): number {
  const turntableHex = getTurntableHex(turntableIndex);
  if (getContrastRatio(getPaintHex(paintIndex), turntableHex) >= MIN_VISIBLE_CONTRAST) {
    return paintIndex;
  }
  return isDarkColor(turntableHex) ? PAINT_INDEX_ON_DARK : PAINT_INDEX_ON_LIGHT;
}

/** White or black, whichever is easier to see on `backgroundHex`. */
export function getContrastingHex(backgroundHex: string): string {
  return isDarkColor(backgroundHex) ? '#FFFFFF' : '#17151C';
}
