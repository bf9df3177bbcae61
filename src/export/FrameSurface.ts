import {
  AlphaType,
  ColorType,
  Skia,
  type ImageFormat,
  type SkImage,
  type SkSurface,
} from '@shopify/react-native-skia';

import { drawPaintSurface, type PaintSurface } from '../rendering/drawPaintSurface';
import { createDiscSurface } from '../rendering/surfaces';
import { getCornerHex } from './getCornerHex';

/** One reusable output frame: the paint surface, with its diameter equal to the frame's side. */
export class FrameSurface {
  private readonly surface: SkSurface;

  constructor(
    private readonly sizePx: number,
    private readonly corners: 'opaque' | 'transparent',
  ) {
    this.surface = createDiscSurface(sizePx);
  }

  draw(paintSurface: PaintSurface): void {
    const canvas = this.surface.getCanvas();
    const cornerHex = getCornerHex(paintSurface.turntableColorIndex);
    canvas.clear(Skia.Color(this.corners === 'opaque' ? cornerHex : 'transparent'));
    drawPaintSurface(canvas, paintSurface);
  }

  /** `quality` is from 0 to 100. */
  encodeImage(format: ImageFormat, quality = 100): Uint8Array {
    return this.withSnapshot((snapshot) => snapshot.encodeToBytes(format, quality));
  }

  readRgbaBytes(): Uint8Array {
    const { sizePx } = this;
    const pixels = this.withSnapshot((snapshot) =>
      snapshot.readPixels(0, 0, {
        width: sizePx,
        height: sizePx,
        colorType: ColorType.RGBA_8888,
        alphaType: AlphaType.Unpremul,
      }),
    );
    if (!pixels) throw new Error(`Cannot read the pixels of a frame with sizePx ${sizePx}`);
    return pixels as Uint8Array;
  }

  dispose(): void {
    this.surface.dispose();
  }

  private withSnapshot<Result>(read: (snapshot: SkImage) => Result): Result {
    const snapshot = this.surface.makeImageSnapshot();
    try {
      return read(snapshot);
    } finally {
      snapshot.dispose();
    }
  }
}
