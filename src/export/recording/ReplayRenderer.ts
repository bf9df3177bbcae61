import { Skia, type SkImage, type SkSurface } from '@shopify/react-native-skia';

import { showActiveLayer } from '../../model/layerEdits';
import { SLICE_DURATION_MS } from '../../model/timeSlices';
import { drawScene } from '../../rendering/drawScene';
import { LiveRaster, type LivePaint } from '../../rendering/LiveRaster';
import { buildScene } from '../../rendering/scene';
import { SceneRasters } from '../../rendering/SceneRasters';
import { createDiscSurface } from '../../rendering/surfaces';
import { FrameSurface } from '../FrameSurface';
import {
  isSamePicture,
  type RecordedFrame,
  type RecordedPaint,
  type RecordedPicture,
} from './Recording';

/**
 * Draws the frames of a recording, in order, with the Studio's incremental rasters. A frame costs
 * what changed since the previous frame, not what is on the disc.
 */
export class ReplayRenderer {
  private readonly sceneRasters: SceneRasters;
  private readonly liveRaster: LiveRaster;
  private readonly paintSurface: SkSurface;
  private readonly frameSurface: FrameSurface;
  private readonly replayedPaints = new WeakMap<LivePaint, LivePaint & { values: number[] }>();
  private current: { picture: RecordedPicture; image: SkImage } | null = null;

  constructor(sizePx: number) {
    this.sceneRasters = new SceneRasters(sizePx);
    this.liveRaster = new LiveRaster(sizePx);
    this.paintSurface = createDiscSurface(sizePx);
    this.frameSurface = new FrameSurface(sizePx, 'opaque');
  }

  /** Returns the same surface each time. `endSlice` is awaited between slices of a long redraw. */
  async renderFrame(frame: RecordedFrame, endSlice: () => Promise<void>): Promise<FrameSurface> {
    if (!this.current || !isSamePicture(this.current.picture, frame)) {
      // Drawing on a surface copies its pixels while a snapshot of it exists.
      this.releaseImage();
      await this.drawPicture(frame, endSlice);
      this.current = { picture: frame, image: this.paintSurface.makeImageSnapshot() };
    }
    this.frameSurface.draw({
      image: this.current.image,
      turntableColorIndex: frame.disc.turntableColorIndex,
      angleDeg: frame.angleDeg,
    });
    return this.frameSurface;
  }

  dispose(): void {
    this.releaseImage();
    this.sceneRasters.dispose();
    this.liveRaster.dispose();
    this.paintSurface.dispose();
    this.frameSurface.dispose();
  }

  private releaseImage(): void {
    this.current?.image.dispose();
    this.current = null;
  }

  private async drawPicture(
    { disc, livePaints }: RecordedPicture,
    endSlice: () => Promise<void>,
  ): Promise<void> {
    const shownDrawing = livePaints.length > 0 ? showActiveLayer(disc) : disc;
    this.sceneRasters.setScene(buildScene(shownDrawing));
    while (!this.sceneRasters.isCurrent()) {
      this.sceneRasters.advance(performance.now() + SLICE_DURATION_MS);
      await endSlice();
    }
    this.liveRaster.update(livePaints.map((recorded) => this.advancePaint(recorded)));

    const canvas = this.paintSurface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    drawScene(canvas, this.sceneRasters.getImages(), {
      belowOpacity: 1,
      isUnscaled: true,
      liveRaster: this.liveRaster,
    });
  }

  /** Returns one copy of `paint` per stroke, grown to `valueCount` values. */
  private advancePaint({ paint, valueCount }: RecordedPaint): LivePaint {
    const replayed = this.replayedPaints.get(paint) ?? { ...paint, values: [] as number[] };
    this.replayedPaints.set(paint, replayed);
    for (const value of paint.values.slice(replayed.values.length, valueCount)) {
      replayed.values.push(value);
    }
    return replayed;
  }
}
