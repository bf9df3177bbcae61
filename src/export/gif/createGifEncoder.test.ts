import { Skia, AlphaType, ColorType } from '@shopify/react-native-skia';
import * as fc from 'fast-check';
import type { Rgb } from '../../model/colors';
import { createRandom } from '../../model/createRandom';
import { createGifEncoder } from './createGifEncoder';

const BLACK: Rgb = [0, 0, 0];

function createFrame(sizePx: number, getColor: (index: number) => Rgb) {
  return Uint8Array.from(
    Array.from({ length: sizePx * sizePx }, (_, index) => [...getColor(index), 255]).flat(),
  );
}

/** Encodes one frame and decodes it with Skia's GIF decoder. */
function roundTripFrame(frame: Uint8Array, exactColors: Rgb[]) {
  const sizePx = Math.sqrt(frame.length / 4);
  const encoder = createGifEncoder({ sizePx, sampleRgbaBytes: frame, exactColors });
  encoder.addFrame(frame, 7);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(encoder.finish()))!;
  const pixels = image.readPixels(0, 0, {
    width: sizePx,
    height: sizePx,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  return Uint8Array.from(pixels!);
}

test('noise that overflows the LZW dictionary decodes without loss', () => {
  const colors = Array.from({ length: 256 }, (_, i): Rgb => [(i >> 4) * 16, (i % 16) * 16, 0]);
  const property = fc.property(
    fc.record({
      sizePx: fc.integer({ min: 1, max: 110 }),
      colorCount: fc.constantFrom(1, 2, 16, 256),
      seed: fc.nat(),
    }),
    ({ sizePx, colorCount, seed }) => {
      const getRandom = createRandom(seed);
      const frame = createFrame(sizePx, () => colors[Math.floor(getRandom() * colorCount)]);

      expect(Buffer.compare(roundTripFrame(frame, colors), frame)).toBe(0);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 30 });
});

test('an exact color survives even as a single pixel among many colors', () => {
  const paint: Rgb = [255, 77, 94];
  const frame = createFrame(64, (index) =>
    index === 0 ? paint : [index >> 4, (index * 4) % 256, 90],
  );

  expect([...roundTripFrame(frame, [paint]).subarray(0, 3)]).toEqual(paint);
});

test('a halo gradient has no visible bands', () => {
  const frame = createFrame(64, (index) => [index >> 4, index >> 5, index >> 6]);

  const decoded = roundTripFrame(frame, [BLACK]);

  const errors = frame.map((value, index) => Math.abs(value - decoded[index]));
  expect(Math.max(...errors)).toBeLessThanOrEqual(8);
});
