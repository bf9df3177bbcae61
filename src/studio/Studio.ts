import type { SkCanvas } from '@shopify/react-native-skia';

import type { GestureInput } from '../gestures/gestureTypes';
import { addStrokes, showActiveLayer, type Drawing } from '../model/layerEdits';
import type { Disc } from '../model/records';
import { normalizeAngleDeg } from '../model/transform';
import type { LivePaint } from '../rendering/LiveRaster';
import { buildScene } from '../rendering/scene';
import { drawDisc, type DiscView } from './drawDisc';
import { Emitter } from './Emitter';
import type { LiveStroke } from './LiveStroke';
import { PointerController } from './PointerController';
import { getVisibleRegion, StudioRasters } from './StudioRasters';
import type { StudioEvent, StudioState } from './studioTypes';
import { Turntable } from './Turntable';

/**
 * Everything that changes every frame: the angle, strokes in progress and rasters. It lives outside
 * React and Redux, receives the store's state through `setState`, and reports through `events`.
 */
export class Studio {
  readonly events = new Emitter<[event: StudioEvent]>();
  /** Emits once per animation frame while anything moves or a frame has been requested. */
  readonly frames = new Emitter<[timestampMs: number]>();
  /** Emits, as often as every frame, when `getDiscSnapshot` changes without a Redux action. */
  readonly snapshotChanges = new Emitter();
  readonly turntable = new Turntable(() => this.requestFrame());
  readonly rasters: StudioRasters;

  private readonly pointers: PointerController;
  /** Finished strokes stay on screen as live paint until the rasters include them. */
  private finishedStrokes: LiveStroke[] = [];
  private frameRequestId: number | null = null;
  private revision = 0;
  private lastFrame = { angleDeg: 0, livePointCount: 0 };

  constructor(
    private state: StudioState,
    rasterSizePx: number,
  ) {
    this.rasters = new StudioRasters(rasterSizePx, () => this.invalidate());
    this.pointers = new PointerController({
      turntable: this.turntable,
      getState: () => this.state,
      emitEvent: (event) => this.events.emit(event),
      onStrokeFinished: (stroke) => this.commitStroke(stroke),
    });
  }

  getState(): StudioState {
    return this.state;
  }

  setState(state: StudioState): void {
    const previousState = this.state;
    this.state = state;
    const { disc, settings, isPaused } = state;
    if (disc.id !== previousState.disc.id) {
      this.finishedStrokes = [];
      this.rasters.reset();
      this.turntable.reset(disc.rotationDeg);
    }
    this.turntable.setMotor({
      isAutoOn: disc.isAutoOn,
      speedDegPerS: settings.spinSpeedDegPerS,
      autoDirection: settings.spinDirection,
      isPaused,
    });
    for (const live of this.pointers.getLiveStrokes()) live.updateLayer(disc.layers);
    this.updateScene();
    this.rasters.setSelection(state, this.turntable.getAngleDeg());
    this.invalidate();
  }

  /** The disc with its current angle and the paint of strokes in progress. */
  getDiscSnapshot(): Disc {
    const drawing = this.pointers
      .getLiveStrokes()
      .filter((live) => !live.paint.isEraser && live.getPointCount() > 0)
      .reduce<Drawing>(
        (result, live) => addStrokes(result, live.layer.id, live.createStrokes()),
        this.state.disc,
      );
    const rotationDeg = normalizeAngleDeg(this.turntable.getAngleDeg());
    return { ...this.state.disc, layers: drawing.layers, rotationDeg };
  }

  /** The strokes under a pointer now. */
  getLivePaints(): LivePaint[] {
    return this.pointers.getLiveStrokes().map((stroke) => stroke.paint);
  }

  /** Changes whenever `drawDisc` would draw a different picture at the same angle. */
  getRevision(): number {
    return this.revision;
  }

  drawDisc(canvas: SkCanvas, view: DiscView): void {
    drawDisc(canvas, view, this.state, this.rasters);
  }

  setPaintRadius(paintRadius: number): void {
    this.pointers.setPaintRadius(paintRadius);
  }

  handleInput(input: GestureInput): void {
    this.forwardInput(input, performance.now());
    this.invalidate();
  }

  /** The system has cancelled the pointer. What it painted stays, unless it was a palm. */
  cancelPointer(pointerId: number): void {
    this.pointers.discardStrokeIfPalm(pointerId, performance.now());
    this.handleInput({ type: 'up', pointerId });
    this.updateScene();
  }

  /** Finishes the strokes in progress, as if every pointer had lifted. */
  releasePointers(): void {
    if (!this.pointers.hasPointers()) return;
    this.pointers.releasePointers();
    this.invalidate();
  }

  requestFrame(): void {
    this.frameRequestId ??= requestAnimationFrame(() => this.runFrame());
  }

  dispose(): void {
    if (this.frameRequestId !== null) cancelAnimationFrame(this.frameRequestId);
    this.frameRequestId = null;
    this.rasters.dispose();
  }

  private invalidate(): void {
    this.revision += 1;
    this.requestFrame();
  }

  /** Any input can start or discard a stroke: a twist is recognized on a move or a frame. */
  private forwardInput(input: GestureInput, timestampMs: number): void {
    const strokeCount = this.pointers.getLiveStrokes().length;
    this.pointers.handleInput(input, timestampMs);
    if (this.pointers.getLiveStrokes().length !== strokeCount) this.updateScene();
  }

  private commitStroke(live: LiveStroke): void {
    this.finishedStrokes.push(live);
    const { isEraser } = live.paint;
    this.events.emit({
      type: 'strokeFinished',
      layerId: live.layer.id,
      strokes: live.createStrokes(),
      isEraser,
    });
  }

  private updateScene(): void {
    const { drawing } = this.state;
    const shownDrawing =
      this.pointers.getLiveStrokes().length > 0 ? showActiveLayer(drawing) : drawing;
    this.rasters.setScene(buildScene(shownDrawing));
  }

  private updateLiveRaster(): void {
    if (this.rasters.isCurrent()) this.finishedStrokes = [];
    const paints = [...this.finishedStrokes.map((live) => live.paint), ...this.getLivePaints()];
    if (paints.length === 0 && !this.rasters.live.hasPaint()) return;
    // The live raster either paints or erases, and the newest stroke decides which.
    this.rasters.live.update(paints.filter((paint) => paint.isEraser === paints.at(-1)?.isEraser));
    this.revision += 1;
  }

  private runFrame(): void {
    this.frameRequestId = null;
    const timestampMs = performance.now();
    if (this.pointers.hasPointers()) this.forwardInput({ type: 'frame' }, timestampMs);
    this.updateLiveRaster();

    const angleDeg = this.turntable.getAngleDeg(timestampMs);
    const { viewport } = this.state;
    this.rasters.setZoomedRegion(
      viewport.zoom > 1 ? getVisibleRegion(viewport, angleDeg) : undefined,
    );
    if (this.pointers.hasPointers() || this.turntable.isTurning(timestampMs)) this.requestFrame();
    this.frames.emit(timestampMs);

    const livePointCount = this.getLivePaints().reduce(
      (sum, paint) => sum + paint.values.length,
      0,
    );
    if (angleDeg !== this.lastFrame.angleDeg || livePointCount !== this.lastFrame.livePointCount) {
      this.lastFrame = { angleDeg, livePointCount };
      this.snapshotChanges.emit();
    }
  }
}
