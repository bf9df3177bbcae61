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

/** Encodes `frames`, and returns the last one as Skia's GIF decoder shows it. */
function roundTripFrames(frames: Uint8Array[], exactColors: Rgb[]) {
  const sizePx = Math.sqrt(frames[0].length / 4);
  const encoder = createGifEncoder({ sizePx, sampleRgbaBytes: frames[0], exactColors });
  frames.forEach((frame) => encoder.addFrame(frame, 7));
  const data = Skia.Data.fromBytes(encoder.finish());
  const animation = Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data)!;
  frames.slice(1).forEach(() => animation.decodeNextFrame());
  const image = animation.getCurrentFrame()!;
  const pixels = image.readPixels(0, 0, {
    width: sizePx,
    height: sizePx,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  animation.dispose();
  return Uint8Array.from(pixels!);
}

test('noise that overflows the LZW dictionary decodes without loss', () => {
  const colors = Array.from({ length: 255 }, (_, i): Rgb => [(i >> 4) * 16, (i % 16) * 16, 0]);
  const property = fc.property(
    fc.record({
      sizePx: fc.integer({ min: 1, max: 110 }),
      colorCount: fc.constantFrom(1, 2, 16, 255),
      seed: fc.nat(),
    }),
    ({ sizePx, colorCount, seed }) => {
      const getRandom = createRandom(seed);
      const frame = createFrame(sizePx, () => colors[Math.floor(getRandom() * colorCount)]);

      expect(Buffer.compare(roundTripFrames([frame], colors), frame)).toBe(0);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 30 });
});

test('an exact color survives even as a single pixel among many colors', () => {
  const paint: Rgb = [255, 77, 94];
  const frame = createFrame(64, (index) =>
    index === 0 ? paint : [index >> 4, (index * 4) % 256, 90],
  );

  expect([...roundTripFrames([frame], [paint]).subarray(0, 3)]).toEqual(paint);
});

test('a halo gradient has no visible bands', () => {
  const frame = createFrame(64, (index) => [index >> 4, index >> 5, index >> 6]);

  const decoded = roundTripFrames([frame], [BLACK]);

  const errors = frame.map((value, index) => Math.abs(value - decoded[index]));
  expect(Math.max(...errors)).toBeLessThanOrEqual(8);
});

test('a dot that moves leaves no trail on the unchanged background', () => {
  const white: Rgb = [255, 255, 255];
  const frames = [0, 7, 12, 63].map((dotIndex) =>
    createFrame(8, (index) => (index === dotIndex ? white : BLACK)),
  );

  expect(roundTripFrames(frames, [BLACK, white])).toEqual(frames[3]);
});
