import { parseHex } from '../../src/model/colors';

/** The largest difference of one channel, from 0 to 255. An alpha suffix is ignored. */
export function getColorDistance(firstHex: string, secondHex: string) {
  const second = parseHex(secondHex.slice(0, 7));
  const first = parseHex(firstHex.slice(0, 7));
  return Math.max(...first.map((channel, index) => Math.abs(channel - second[index]!)));
}
