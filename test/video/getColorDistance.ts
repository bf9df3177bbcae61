import { parseHex } from '../../src/model/colors';

/** The largest difference of one channel, from 0 to 255. */
export function getColorDistance(firstHex: string, secondHex: string) {
  const second = parseHex(secondHex);
  const first = parseHex(firstHex);
  return Math.max(...first.map((channel, index) => Math.abs(channel - second[index]!)));
}
