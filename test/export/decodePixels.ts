import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { DISC_RADIUS_PT, type Point } from '../../src/model/records';

/** Decodes a PNG, or the first frame of a GIF, with Skia. */
export function decodePixels(fileBytes: Uint8Array) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(fileBytes))!;
  const [width, height] = [image.width(), image.height()];
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const pixels = image.readPixels(0, 0, { width, height, ...format })!;
  image.dispose();

  /** Returns `#RRGGBBAA` at a point of disc space. */
  function getHexAt({ x, y }: Point) {
    const convertToPx = (pt: number) => Math.floor(((pt / DISC_RADIUS_PT + 1) / 2) * width);
    const offset = (convertToPx(y) * width + convertToPx(x)) * 4;
    return `#${Buffer.from(pixels.slice(offset, offset + 4))
      .toString('hex')
      .toUpperCase()}`;
  }
  return { width, height, getHexAt };
}
