import { createDisc } from '../../src/model/disc';
import { DISC_LIMITS, LIMIT_MESSAGES } from '../../src/model/limits';
import { type Layer, VALUES_PER_POINT } from '../../src/model/records';
import { ORIGIN } from '../../src/model/transform';
import { discPropertiesChanged } from '../../src/store/documentSlice';
import { toggleLayerFlag } from '../../src/store/editor/editThunks';
import { settingsChanged } from '../../src/store/settingsSlice';
import { buildLayer } from '../builders/discs';
import { buildDot, buildLargeStroke, repeatStroke } from '../builders/strokes';
import { setUpRecording } from '../video/setUpRecording';

const FILLER_RADIAL_COUNT = 10;
const REMAINING_POINT_COUNT = 1000;
const FINGER_POSITION = { x: 150, y: 0 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function buildPointFiller(): Layer {
  const pointCount = (DISC_LIMITS.renderedPointCount - REMAINING_POINT_COUNT) / FILLER_RADIAL_COUNT;
  return buildLayer([buildLargeStroke(pointCount)], { radialCount: FILLER_RADIAL_COUNT });
}

function buildStrokeFiller(): Layer {
  return buildLayer(repeatStroke(buildDot(ORIGIN), DISC_LIMITS.strokeCount - 1));
}

/** `filler` is hidden, so that it counts toward the limits but is not drawn. */
function setUpFullDisc(filler: Layer, activeLayer = buildLayer([])) {
  const layers = [{ ...filler, isVisible: false }, activeLayer];
  const session = setUpRecording({ ...createDisc('Full'), layers, activeLayerId: activeLayer.id });
  const { store, studio, services } = session;
  return {
    ...session,
    restFinger(durationMs: number) {
      store.dispatch(discPropertiesChanged({ isAutoOn: true }));
      studio.handleInput({
        type: 'down',
        pointerId: 0,
        position: FINGER_POSITION,
        isStylus: false,
      });
      jest.advanceTimersByTime(durationMs);
    },
    toggleMirror: () => store.dispatch(toggleLayerFlag(activeLayer.id, 'hMirror')),
    getStrokes: () => store.getState().document.disc.layers[1]!.strokes,
    getToastMessages: () => services.toasts.shownToasts.map(({ message }) => message),
  };
}

describe('a stroke ends with a message and is kept', () => {
  test('when it reaches the point limit', () => {
    const session = setUpFullDisc(buildPointFiller());

    session.restFinger(20_000);

    expect(session.getStrokes()).toHaveLength(1);
    expect(session.getToastMessages()).toEqual([LIMIT_MESSAGES.renderedPointCount]);
  });

  test('when a mirror that is switched on halves the room for it', () => {
    const session = setUpFullDisc(buildPointFiller());
    session.restFinger(1000);

    session.toggleMirror();
    jest.advanceTimersByTime(20_000);

    expect(session.getStrokes()).toHaveLength(1);
    expect(session.getToastMessages()).toEqual([LIMIT_MESSAGES.renderedPointCount]);
  });

  test('when its next part would exceed the object limit', () => {
    const session = setUpFullDisc(buildStrokeFiller());

    session.restFinger(70_000);

    expect(session.getStrokes()).toHaveLength(1);
    expect(session.getToastMessages()).toEqual([LIMIT_MESSAGES.strokeCount]);
  });
});

test('a mirror is refused if the stroke in progress would not fit with it', () => {
  const session = setUpFullDisc(buildPointFiller());
  session.restFinger(0);
  const { values } = session.studio.getLivePaints()[0]!;
  while (values.length / VALUES_PER_POINT < 0.6 * REMAINING_POINT_COUNT)
    jest.advanceTimersByTime(100);

  const isApplied = session.toggleMirror();
  session.liftPointer();

  expect(isApplied).toBe(false);
  expect(session.getStrokes()).toHaveLength(1);
});

test('the eraser makes room on a disc at the object limit', () => {
  const session = setUpFullDisc(buildStrokeFiller(), buildLayer([buildDot({ x: 50, y: 0 })]));
  session.store.dispatch(settingsChanged({ tool: 'eraser' }));
  session.drawLine({ x: 20, y: 0 }, { x: 80, y: 0 });
  session.store.dispatch(settingsChanged({ tool: 'ink' }));

  session.drawLine({ x: 20, y: 50 }, { x: 80, y: 50 });

  expect(session.getToastMessages()).toEqual([]);
  expect(session.getStrokes()).toHaveLength(1);
});
