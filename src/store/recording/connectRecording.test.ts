import { setUpRecording } from '../../../test/video/setUpRecording';
import { getRecordingDurationS } from '../../export/recording/Recording';
import { createDisc } from '../../model/disc';
import { appStateChanged } from '../lifecycleSlice';

const START = { x: 20, y: 0 };
const END = { x: 160, y: 0 };
const TURNING_DISC = { ...createDisc('Sample'), isAutoOn: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a recording lasts as long as REC was on', () => {
  const app = setUpRecording();
  app.startRecording();

  jest.advanceTimersByTime(5000);

  expect(getRecordingDurationS(app.stopRecording())).toBeCloseTo(5, 0);
});

test('a disc that does not change is one repeated frame', () => {
  const app = setUpRecording();
  app.startRecording();

  jest.advanceTimersByTime(10_000);

  expect(app.stopRecording().frames).toHaveLength(1);
});

test('at 90°/s every frame is 3° after the previous one, although the timer drifts', () => {
  const app = setUpRecording(TURNING_DISC);
  app.startRecording();

  jest.advanceTimersByTime(2000);

  const frames = app.stopRecording().frames.slice(0, 60);
  frames.forEach((frame, index) => expect(frame.angleDeg).toBeCloseTo(index * 3));
});

test('recording dispatches no action while it runs', () => {
  const app = setUpRecording(TURNING_DISC);
  app.startRecording();
  const listener = jest.fn();
  app.store.subscribe(listener);

  jest.advanceTimersByTime(2000);

  expect(listener).not.toHaveBeenCalled();
});

test('recording stops by itself at exactly 2 minutes', () => {
  const app = setUpRecording();
  app.startRecording();

  jest.advanceTimersByTime(130_000);

  const { startMs, recording } = app.store.getState().recording;
  expect(startMs).toBeNull();
  expect(getRecordingDurationS(recording!)).toBe(120);
});

test('backgrounding stops the recording and keeps it', () => {
  const app = setUpRecording();
  app.startRecording();
  jest.advanceTimersByTime(3000);

  app.store.dispatch(appStateChanged('background'));
  jest.advanceTimersByTime(3000);

  expect(getRecordingDurationS(app.store.getState().recording.recording!)).toBeCloseTo(3, 0);
});

test('Control Center does not stop the recording', () => {
  const app = setUpRecording();
  app.startRecording();

  app.store.dispatch(appStateChanged('inactive'));

  expect(app.store.getState().recording.startMs).not.toBeNull();
});

test('a stroke that is in progress when the recording stops can be continued', () => {
  const app = setUpRecording();
  app.startRecording();
  app.dragPointer(START, END);

  app.stopRecording();
  app.studio.handleInput({ type: 'move', pointerId: 0, position: { x: 100, y: 100 } });
  app.liftPointer();

  expect(app.store.getState().document.disc.layers[0]!.strokes).toHaveLength(1);
});

test('the screen stays on only while recording', () => {
  const app = setUpRecording();
  const { activeTags } = app.services.keepAwake;

  app.startRecording();
  expect(activeTags.size).toBe(1);
  app.stopRecording();

  expect(activeTags.size).toBe(0);
});
