import { createId } from './createId';
import type { Disc, Layer } from './records';

export function createLayer(): Layer {
  return {
    id: createId(),
    isVisible: true,
    hMirror: false,
    vMirror: false,
    central: false,
    radialCount: 1,
    offsetDeg: 0,
    strokes: [],
  };
}

export function createDisc(title: string): Disc {
  const layer = createLayer();
  return {
    id: createId(),
    title,
    turntableColorIndex: 0,
    layers: [layer],
    activeLayerId: layer.id,
    rotationDeg: 0,
    isAutoOn: false,
    strobeStepCount: null,
  };
}

export function getActiveLayer(disc: Pick<Disc, 'layers' | 'activeLayerId'>): Layer {
  return disc.layers.find((layer) => layer.id === disc.activeLayerId) ?? disc.layers[0]!;
}

/** True if no layer holds a stroke, hidden layers included. */
export function isDiscEmpty(disc: Pick<Disc, 'layers'>): boolean {
  return disc.layers.every((layer) => layer.strokes.length === 0);
}

export function hasVisiblePaint(disc: Pick<Disc, 'layers'>): boolean {
  return getPaintedLayers(disc.layers).length > 0;
}

export function getPaintedLayers(layers: readonly Layer[]): Layer[] {
  return layers.filter((layer) => layer.isVisible && layer.strokes.length > 0);
}
