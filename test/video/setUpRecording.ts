import { createDisc } from '../../src/model/disc';
import { DISC_RADIUS_PT, type Point } from '../../src/model/records';
import { createStore } from '../../src/store/createStore';
import { discOpened } from '../../src/store/documentSlice';
import { connectStudio } from '../../src/store/editor/connectStudio';
import { studioVisibilityChanged } from '../../src/store/editor/editorSlice';
import { connectRecording } from '../../src/store/recording/connectRecording';
import { recordingStarted, recordingStopped } from '../../src/store/recording/recordingSlice';
import { createFakeServices } from '../fakes/createFakeServices';

export const RASTER_SIZE_PX = 180;
const MOVE_COUNT = 30;
const MOVE_INTERVAL_MS = 16;

/** The store, the Studio and the recorder without screens. The caller enables fake timers. */
export function setUpRecording(disc = createDisc('Sample')) {
  const services = createFakeServices();
  const { store, context } = createStore(services, RASTER_SIZE_PX);
  const { studio } = context;
  connectStudio(store, context);
  connectRecording(store, context);
  studio.setPaintRadius(DISC_RADIUS_PT);
  store.dispatch(discOpened(disc));
  store.dispatch(studioVisibilityChanged(true));

  /** Lands a finger at `start` and moves it to `end` in about half a second, without lifting it. */
  function dragPointer(start: Point, end: Point) {
    studio.handleInput({ type: 'down', pointerId: 0, position: start, isStylus: false });
    for (let step = 1; step <= MOVE_COUNT; step += 1) {
      jest.advanceTimersByTime(MOVE_INTERVAL_MS);
      const x = start.x + ((end.x - start.x) * step) / MOVE_COUNT;
      const y = start.y + ((end.y - start.y) * step) / MOVE_COUNT;
      studio.handleInput({ type: 'move', pointerId: 0, position: { x, y } });
    }
  }

  const liftPointer = () => studio.handleInput({ type: 'up', pointerId: 0 });

  return {
    services,
    store,
    studio,
    dragPointer,
    liftPointer,
    drawLine(start: Point, end: Point) {
      dragPointer(start, end);
      liftPointer();
      jest.advanceTimersByTime(100);
    },
    startRecording: () => store.dispatch(recordingStarted(performance.now())),
    stopRecording() {
      store.dispatch(recordingStopped());
      return store.getState().recording.recording!;
    },
  };
}
