import {
  AlphaType,
  ColorType,
  type SkCanvas,
  type SkImage,
  Skia,
} from '@shopify/react-native-skia';

import { parseHex } from '../../src/model/colors';
import { DISC_RADIUS_PT, type Point } from '../../src/model/records';

export type DiscPixels = ReturnType<typeof readImagePixels>;

/** `paintFraction` is the paint area's diameter as a fraction of the image's side. */
export function readImagePixels(image: SkImage, paintFraction = 1) {
  const sizePx = image.width();
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const bytes = Buffer.from(image.readPixels(0, 0, { width: sizePx, height: sizePx, ...format })!);
  const convertToPx = (pt: number) =>
    Math.floor((((pt / DISC_RADIUS_PT) * paintFraction + 1) / 2) * sizePx);
  const getOffset = ({ x, y }: Point) => (convertToPx(y) * sizePx + convertToPx(x)) * 4;

  const readHex = (point: Point, channelCount: number) => {
    const offset = getOffset(point);
    return `#${bytes.toString('hex', offset, offset + channelCount).toUpperCase()}`;
  };

  return {
    widthPx: image.width(),
    heightPx: image.height(),
    bytes,
    /** Returns `#RRGGBB` at a point given in pt from the center. */
    getHexAt: (point: Point) => readHex(point, 3),
    /** Returns `#RRGGBBAA`. */
    getRgbaHexAt: (point: Point) => readHex(point, 4),
    getAlphaAt: (point: Point) => bytes[getOffset(point) + 3]!,
  };
}

/** Decodes a PNG, a JPEG or the first frame of a GIF, whose side is the paint area's diameter. */
export function decodePixels(fileBytes: Uint8Array) {
  return consumeImage(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(fileBytes))!);
}

export function capturePixels(sizePx: number, draw: (canvas: SkCanvas) => void, paintFraction = 1) {
  const surface = Skia.Surface.Make(sizePx, sizePx)!;
  draw(surface.getCanvas());
  const pixels = consumeImage(surface.makeImageSnapshot(), paintFraction);
  surface.dispose();
  return pixels;
}

export function getMaxChannelDifference(first: DiscPixels, second: DiscPixels): number {
  return first.bytes.reduce(
    (max, byte, index) => Math.max(max, Math.abs(byte - second.bytes[index]!)),
    0,
  );
}

/** Disposes `image`. */
export function consumeImage(image: SkImage, paintFraction = 1): DiscPixels {
  const pixels = readImagePixels(image, paintFraction);
  image.dispose();
  return pixels;
}

/**
 * The largest difference in any channel, with alpha premultiplied, because the color of an almost
 * transparent pixel is both imprecise and invisible.
 */
export function getMaxVisibleDifference({ bytes }: DiscPixels, { bytes: others }: DiscPixels) {
  const getValue = (source: Buffer, index: number) =>
    index % 4 === 3 ? source[index]! : (source[index]! * source[index | 3]!) / 255;
  let maxDifference = 0;
  for (let index = 0; index < bytes.length; index += 1) {
    if (bytes[index] === others[index]) continue;
    const difference = Math.abs(getValue(bytes, index) - getValue(others, index));
    if (difference > maxDifference) maxDifference = difference;
  }
  return maxDifference;
}

/** The largest difference of one channel, from 0 to 255. */
export function getColorDistance(firstHex: string, secondHex: string) {
  const second = parseHex(secondHex);
  const first = parseHex(firstHex);
  return Math.max(...first.map((channel, index) => Math.abs(channel - second[index]!)));
}
