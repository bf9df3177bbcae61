import type { SkCanvas } from '@shopify/react-native-skia';

import { getContrastingHex, getTurntableHex } from '../model/colors';
import { getActiveLayer } from '../model/disc';
import { DISC_RADIUS_PT } from '../model/records';
import { getStrobeStepCount } from '../model/symmetryOrder';
import { FULL_VIEWPORT } from '../model/viewport';
import { drawMirrorAxes, drawResizeHandle, drawSectorGuides } from '../rendering/drawGuides';
import { clipToDisc, fillCircle } from '../rendering/drawPaintSurface';
import { drawRim, RIM_RADIUS_PT, type RimColors } from '../rendering/drawRim';
import { drawScene, ONION_SKIN_OPACITY } from '../rendering/drawScene';
import { drawDiscImage } from '../rendering/surfaces';
import { getVisibleRegion, type StudioRasters } from './StudioRasters';
import type { StudioState } from './studioTypes';

/**
 * - `editor`: ghosts, strokes in progress, guides, selection and zoom.
 * - `presentation`: ghosts and strokes in progress.
 * - `playback`: the finished picture, with every visible layer opaque.
 */
export type DiscVariant = 'editor' | 'presentation' | 'playback';

export interface DiscView {
  readonly variant: DiscVariant;
  /** The side of the square canvas, in the canvas's units. */
  readonly size: number;
  readonly pixelRatio: number;
  readonly angleDeg: number;
  /** Null leaves the rim out, and the paint surface fills the square. */
  readonly rimColors: RimColors | null;
}

const SELECTION_VEIL_OPACITY = 0.62;

function drawEditorOverlay(canvas: SkCanvas, state: StudioState, rasters: StudioRasters): void {
  const { disc, drawing, settings, viewport } = state;
  const turntableHex = getTurntableHex(disc.turntableColorIndex);
  const style = { hex: getContrastingHex(turntableHex), zoom: viewport.zoom };
  drawMirrorAxes(canvas, getActiveLayer(drawing), style);
  if (settings.isSectorGuideOn) drawSectorGuides(canvas, getStrobeStepCount(disc), style);

  const image = rasters.selection?.getImage();
  if (!image) return;
  fillCircle(canvas, DISC_RADIUS_PT + 1, turntableHex, SELECTION_VEIL_OPACITY);
  drawDiscImage(canvas, image, { region: rasters.selection?.region });
}

/** Draws one frame of the open disc. */
export function drawDisc(
  canvas: SkCanvas,
  view: DiscView,
  state: StudioState,
  rasters: StudioRasters,
): void {
  const { variant, size, angleDeg, rimColors } = view;
  const { zoom, center } = variant === 'editor' ? state.viewport : FULL_VIEWPORT;
  const turntableHex = getTurntableHex(state.disc.turntableColorIndex);
  const scale = size / 2 / (rimColors ? RIM_RADIUS_PT : DISC_RADIUS_PT);

  canvas.save();
  canvas.translate(size / 2, size / 2);
  canvas.scale(scale, scale);
  if (rimColors) drawRim(canvas, angleDeg, rimColors);
  if (zoom > 1) {
    clipToDisc(canvas);
    canvas.scale(zoom, zoom);
    canvas.translate(-center.x, -center.y);
  }
  fillCircle(canvas, DISC_RADIUS_PT, turntableHex);
  clipToDisc(canvas);
  canvas.rotate(angleDeg, 0, 0);

  const hasGhosts = variant !== 'playback' && state.settings.isOnionSkinOn;
  drawScene(canvas, rasters.getImages(getVisibleRegion({ zoom, center }, angleDeg)), {
    belowOpacity: hasGhosts ? ONION_SKIN_OPACITY : 1,
    liveRaster: variant === 'playback' ? null : rasters.live,
    isMagnified: zoom > 1,
    isMinified: size * view.pixelRatio * 2.5 < rasters.sizePx,
  });
  if (variant === 'editor') {
    drawEditorOverlay(canvas, state, rasters);
    canvas.rotate(-angleDeg, 0, 0);
    if (state.resizeBounds) {
      drawResizeHandle(canvas, state.resizeBounds, { hex: getContrastingHex(turntableHex), zoom });
    }
  }
  canvas.restore();
}
