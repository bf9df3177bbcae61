import * as fc from 'fast-check';

import { isDiscEmpty } from '../../src/model/disc';
import { addLayer, deleteLayer, duplicateLayer, mergeLayers } from '../../src/model/layerEdits';
import { DISC_RADIUS_PT, type Disc } from '../../src/model/records';
import { DRAWING_TOOLS } from '../../src/model/settings';
import { rotatePoint } from '../../src/model/transform';
import { discPropertiesChanged, editRedone } from '../../src/store/documentSlice';
import { studioVisibilityChanged } from '../../src/store/editor/editorSlice';
import { toggleLayerFlag } from '../../src/store/editor/editThunks';
import * as panels from '../../src/store/editor/panelThunks';
import { deleteDisc, duplicateDisc } from '../../src/store/persistence/libraryThunks';
import { readDisc } from '../../src/store/persistence/operations';
import { openDisc, startNewDisc } from '../../src/store/persistence/switchThunks';
import { settingsChanged } from '../../src/store/settingsSlice';
import { capturePixels, getMaxChannelDifference } from '../driver/pixels';
import { launchStore } from '../storage/launchStore';

type Session = Awaited<ReturnType<typeof launchStore>>;
/** `value` chooses the pointer, position, layer or disc. Disc operations are not awaited. */
type Command = (session: Session, value: number) => unknown;

const PROPERTY_OPTIONS = { seed: 1, numRuns: 10 };
const IDLE_DURATION_MS = 1000;

const pickItem = <Item>(items: readonly Item[], value: number) => items[value % items.length]!;
const getPosition = (value: number) => rotatePoint({ x: value % 200, y: 0 }, value);
const pickLayerId = ({ getDisc }: Session, value: number) => pickItem(getDisc().layers, value).id;
const pickDiscId = ({ getDisc, getSession }: Session, value: number) =>
  pickItem(
    [getDisc(), ...getSession().discSummaries.filter(({ deletedAtMs }) => deletedAtMs === null)],
    value,
  ).id;

const COMMANDS: Record<string, Command> = {
  pointerDown: ({ studio }, value) =>
    studio.handleInput({
      type: 'down',
      pointerId: value % 2,
      position: getPosition(value),
      isStylus: false,
    }),
  pointerMove: ({ studio }, value) =>
    studio.handleInput({ type: 'move', pointerId: value % 2, position: getPosition(value) }),
  pointerUp: ({ studio }, value) => studio.handleInput({ type: 'up', pointerId: value % 2 }),
  wait: (_session, value) => jest.advanceTimersByTimeAsync(value % 500),
  chooseTool: ({ dispatch }, value) =>
    dispatch(settingsChanged({ tool: pickItem(DRAWING_TOOLS, value) })),
  setAuto: ({ dispatch }, value) => dispatch(discPropertiesChanged({ isAutoOn: value % 2 === 0 })),
  undo: ({ dispatch }) => dispatch(panels.undoEdit()),
  redo: ({ dispatch }) => dispatch(editRedone()),
  toggleFlag: (session, value) =>
    session.dispatch(
      toggleLayerFlag(
        pickLayerId(session, value),
        pickItem(['isVisible', 'hMirror', 'central'] as const, value),
      ),
    ),
  selectLayer: (session, value) =>
    session.dispatch(panels.selectLayer(pickLayerId(session, value))),
  editLayers: ({ dispatch }, value) =>
    dispatch(
      panels.editAfterPreview((drawing) => {
        const layerIds = drawing.layers.map(({ id }) => id);
        const edits = [
          () => addLayer(drawing),
          () => duplicateLayer(drawing, drawing.activeLayerId),
          () => deleteLayer(drawing, drawing.activeLayerId),
          () => mergeLayers(drawing, layerIds.slice(0, 2)),
        ];
        return pickItem(edits, value)();
      }),
    ),
  openPanel: ({ dispatch }, value) =>
    dispatch(
      pickItem([panels.openLayerPanel, panels.openRadialPanel, panels.selectNextObject], value)(),
    ),
  confirmPanel: ({ dispatch }) => dispatch(panels.confirmPanel()),
  runDiscOperation: (session, value) =>
    void session.dispatch(
      pickItem(
        [startNewDisc, openDisc, duplicateDisc, deleteDisc],
        value,
      )(pickDiscId(session, value >> 2)),
    ),
};
const FREQUENT_NAMES = ['pointerDown', 'pointerDown', 'pointerMove', 'pointerMove', 'wait'];
const stepsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(COMMANDS), ...FREQUENT_NAMES), fc.noBias(fc.nat(10_000))),
  { minLength: 60, maxLength: 60 },
);

/** Runs `steps` and lifts the pointers. `lastDiscById` holds each disc as the Studio last showed it. */
async function runSession(steps: readonly (readonly [commandName: string, value: number])[]) {
  const session = await launchStore();
  const { studio } = session;
  const lastDiscById = new Map<string, Disc>();
  const setState = studio.setState.bind(studio);
  jest.spyOn(studio, 'setState').mockImplementation((state) => {
    lastDiscById.set(state.disc.id, state.disc);
    setState(state);
  });
  studio.setPaintRadius(DISC_RADIUS_PT);
  session.dispatch(studioVisibilityChanged(true));

  for (const [commandName, value] of steps) await COMMANDS[commandName]!(session, value);
  studio.releasePointers();
  session.dispatch(discPropertiesChanged({ isAutoOn: false }));
  await jest.advanceTimersByTimeAsync(IDLE_DURATION_MS);
  return { session, lastDiscById };
}

function captureDisc({ studio }: Session) {
  const size = studio.rasters.sizePx;
  const view = {
    variant: 'presentation',
    size,
    pixelRatio: 1,
    angleDeg: 0,
    rimColors: null,
  } as const;
  return capturePixels(size, (canvas) => studio.drawDisc(canvas, view));
}

describe('after any mix of gestures, edits and disc operations', () => {
  test('every disc with paint reopens as it was last shown', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { session, lastDiscById } = await runSession(steps);

      const relaunched = await session.relaunch();

      for (const disc of lastDiscById.values()) {
        if (isDiscEmpty(disc)) continue;
        expect((await relaunched.dispatch(readDisc(disc.id))).layers).toEqual(disc.layers);
      }
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the incrementally drawn picture equals that of a new launch', async () => {
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { session } = await runSession(steps);
      session.dispatch(panels.confirmPanel());
      await jest.advanceTimersByTimeAsync(IDLE_DURATION_MS);
      const pixels = captureDisc(session);

      const relaunched = await session.relaunch();
      await jest.advanceTimersByTimeAsync(IDLE_DURATION_MS);

      expect(getMaxChannelDifference(pixels, captureDisc(relaunched))).toBe(0);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
