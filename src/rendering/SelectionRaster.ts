import type { SkImage } from '@shopify/react-native-skia';

import { getBrushPasses } from '../model/brushPasses';
import { getContrastingHex, getTurntableHex } from '../model/colors';
import { getPaintedLayers } from '../model/disc';
import type { Circle } from '../model/geometry';
import type { Layer } from '../model/records';
import { LayerRaster } from './LayerRaster';

const OUTLINE_SPREAD_PT = 5;
const GAP_SPREAD_PT = 2.4;

/** The selected strokes with an outline. It is independent of the scene, so previews never lag. */
export class SelectionRaster {
  private readonly raster: LayerRaster;
  private image: SkImage | null = null;
  private isChanged = false;

  constructor(
    sizePx: number,
    readonly region: Circle,
    turntableColorIndex: number,
    zoom: number,
  ) {
    const turntableHex = getTurntableHex(turntableColorIndex);
    this.raster = new LayerRaster(sizePx, {
      region,
      getPasses: (stroke) => {
        const basePass = { widthScale: 1, opacity: 1 };
        const unit = 1 / (stroke.transform.scale * zoom);
        return [
          { ...basePass, spreadPt: OUTLINE_SPREAD_PT * unit, hex: getContrastingHex(turntableHex) },
          { ...basePass, spreadPt: GAP_SPREAD_PT * unit, hex: turntableHex },
          ...getBrushPasses(stroke).filter((pass) => pass.opacity === 1),
        ];
      },
    });
  }

  getImage(): SkImage | null {
    return this.image;
  }

  isCurrent(): boolean {
    return !this.isChanged;
  }

  setLayer(layer: Layer): void {
    if (this.raster.setLayers(getPaintedLayers([layer]))) this.isChanged = true;
  }

  /** Draws until `deadlineMs`. Returns true if the image has changed. */
  advance(deadlineMs: number): boolean {
    if (!this.isChanged || !this.raster.advance(deadlineMs)) return false;
    this.image?.dispose();
    this.image = this.raster.createSnapshot();
    this.isChanged = false;
    return true;
  }

  dispose(): void {
    this.image?.dispose();
    this.raster.dispose();
  }
}
