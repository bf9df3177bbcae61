import type { AppContext, AppStore } from '../createStore';
import { FRAME_INTERVAL_MS, Recorder } from './Recorder';
import { recordingFinished } from './recordingSlice';

const KEEP_AWAKE_TAG = 'recording';

/** Runs a `Recorder` while REC is on. Returns a function that disconnects it from the store. */
export function connectRecording(store: AppStore, { services, studio }: AppContext): () => void {
  let recorder: Recorder | null = null;
  let timer: ReturnType<typeof setInterval> | undefined;

  function startRecorder(startMs: number): void {
    const newRecorder = new Recorder(studio, startMs);
    recorder = newRecorder;
    // An automatic screen lock would end a recording of a disc that is left to turn.
    services.keepAwake.activate(KEEP_AWAKE_TAG);
    timer = setInterval(() => {
      newRecorder.captureDueFrames(performance.now());
      if (newRecorder.isFull()) finishRecorder(newRecorder);
    }, FRAME_INTERVAL_MS);
  }

  function releaseRecorder(): void {
    clearInterval(timer);
    services.keepAwake.deactivate(KEEP_AWAKE_TAG);
    recorder = null;
  }

  function finishRecorder(activeRecorder: Recorder): void {
    releaseRecorder();
    store.dispatch(recordingFinished(activeRecorder.finish(performance.now())));
  }

  const unsubscribe = store.subscribe(() => {
    const { recording, display, lifecycle } = store.getState();
    if (recording.startMs !== null && !recorder) startRecorder(recording.startMs);
    const mustStop = recording.startMs === null || display.isConnected || !lifecycle.isForeground;
    if (recorder && mustStop) finishRecorder(recorder);
  });

  return () => {
    unsubscribe();
    if (recorder) releaseRecorder();
  };
}
