import type { StrokeHit } from '../model/findStrokeAt';
import type { Circle } from '../model/geometry';
import type { Drawing } from '../model/layerEdits';
import type { LimitName } from '../model/limits';
import type { Disc, Point, Stroke } from '../model/records';
import type { Settings } from '../model/settings';
import type { Viewport } from '../model/viewport';

/** What the runtime needs from the store. */
export interface StudioState {
  readonly disc: Disc;
  /** The disc's layers, with the open panel's changes previewed. */
  readonly drawing: Drawing;
  readonly settings: Settings;
  readonly viewport: Viewport;
  readonly gestureMode: 'paint' | 'drag';
  readonly isPaused: boolean;
  /** Strokes of the active layer to highlight. */
  readonly selectedStrokes: readonly Stroke[] | null;
  /** The circle, in view space, that the resize handle sits on. */
  readonly resizeBounds: Circle | null;
}

/** What the runtime reports to the store. None of these occurs per frame or per painted sample. */
export type StudioEvent =
  | { type: 'strokeStarting' }
  | { type: 'strokeFinished'; layerId: string; strokes: readonly Stroke[]; isEraser: boolean }
  | { type: 'limitReached'; limitName: LimitName }
  | { type: 'strokePressed'; hit: StrokeHit }
  | { type: 'discTurnedByHand' }
  /** In view space. */
  | { type: 'dragged'; start: Point; end: Point };
