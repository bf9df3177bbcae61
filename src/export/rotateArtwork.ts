import type { Artwork } from './ExportJob';

/** Turns the vectors themselves, so that a still at any angle is drawn without resampling. */
export function rotateArtwork({ layers, turntableColorIndex }: Artwork, angleDeg: number): Artwork {
  return {
    turntableColorIndex,
    layers: layers.map((layer) => ({ ...layer, offsetDeg: layer.offsetDeg + angleDeg })),
  };
}
