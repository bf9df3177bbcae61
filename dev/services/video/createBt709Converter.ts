export interface Bt709Image {
  readonly pixels: Uint8Array;
  readonly format: 'I420';
  readonly codedWidth: number;
  readonly codedHeight: number;
  readonly colorSpace: VideoColorSpaceInit;
}

const BT_709: VideoColorSpaceInit = {
  primaries: 'bt709',
  transfer: 'bt709',
  matrix: 'bt709',
  fullRange: false,
};

/** Limited-range planar YCbCr, with each chroma sample averaged over 2 × 2 pixels. */
function convertToI420(rgba: Uint8ClampedArray, sizePx: number): Uint8Array {
  const lumaCount = sizePx * sizePx;
  const chromaCount = lumaCount / 4;
  const planes = new Float32Array(lumaCount + 2 * chromaCount).fill(128, lumaCount);
  for (let y = 0; y < sizePx; y += 1) {
    for (let x = 0; x < sizePx; x += 1) {
      const pixelIndex = y * sizePx + x;
      const red = rgba[pixelIndex * 4]! / 255;
      const green = rgba[pixelIndex * 4 + 1]! / 255;
      const blue = rgba[pixelIndex * 4 + 2]! / 255;
      const luma = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
      const chromaIndex = lumaCount + (y >> 1) * (sizePx >> 1) + (x >> 1);
      planes[pixelIndex] = 16 + 219 * luma;
      planes[chromaIndex]! += (224 * (blue - luma)) / 1.8556 / 4;
      planes[chromaIndex + chromaCount]! += (224 * (red - luma)) / 1.5748 / 4;
    }
  }
  return new Uint8Array(new Uint8ClampedArray(planes).buffer);
}

/** Browsers convert RGB frames with the BT.601 matrix, so the encoder receives YCbCr instead. */
export function createBt709Converter(sizePx: number): (file: Uint8Array) => Promise<Bt709Image> {
  const canvas = new OffscreenCanvas(sizePx, sizePx);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  return async (file) => {
    const bitmap = await createImageBitmap(new Blob([file.slice()]));
    context.drawImage(bitmap, 0, 0, sizePx, sizePx);
    bitmap.close();
    return {
      pixels: convertToI420(context.getImageData(0, 0, sizePx, sizePx).data, sizePx),
      format: 'I420',
      codedWidth: sizePx,
      codedHeight: sizePx,
      colorSpace: BT_709,
    };
  };
}
