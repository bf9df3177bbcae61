import { getTurntableHex, isDarkColor, mixColors } from '../model/colors';

const DARK_SHADE_FRACTION = 0.55;
const LIGHT_SHADE_FRACTION = 0.1;

/** The color around the disc in formats without transparency: a shade of the turntable. */
export function getCornerHex(turntableColorIndex: number): string {
  const hex = getTurntableHex(turntableColorIndex);
  return mixColors(hex, '#000000', isDarkColor(hex) ? DARK_SHADE_FRACTION : LIGHT_SHADE_FRACTION);
}
