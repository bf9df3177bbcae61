import {
  AlphaType,
  ColorType,
  type SkCanvas,
  type SkImage,
  Skia,
} from '@shopify/react-native-skia';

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
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(fileBytes))!;
  const pixels = readImagePixels(image);
  image.dispose();
  return pixels;
}

export function capturePixels(sizePx: number, draw: (canvas: SkCanvas) => void, paintFraction = 1) {
  const surface = Skia.Surface.Make(sizePx, sizePx)!;
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const pixels = readImagePixels(image, paintFraction);
  image.dispose();
  surface.dispose();
  return pixels;
}

export function getMaxChannelDifference(first: DiscPixels, second: DiscPixels): number {
  return first.bytes.reduce(
    (max, byte, index) => Math.max(max, Math.abs(byte - second.bytes[index]!)),
    0,
  );
}
