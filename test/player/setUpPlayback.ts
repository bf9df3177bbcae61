import type { Settings } from '../../src/model/settings';
import { createStore } from '../../src/store/createStore';
import { discOpened } from '../../src/store/documentSlice';
import { importMusic } from '../../src/store/music/importMusic';
import { connectPlayback } from '../../src/store/playback/connectPlayback';
import { getPlaybackAngleDeg } from '../../src/store/playback/playbackSelectors';
import { startPlayback } from '../../src/store/playback/playbackThunks';
import { settingsChanged } from '../../src/store/settingsSlice';
import { buildDisc } from '../builders/discs';
import { buildStrokes } from '../builders/strokes';
import { createFakeServices } from '../fakes/createFakeServices';

export const M4A_BYTES = new TextEncoder().encode('\0\0\0\x1CftypM4A \0\0\0\0');

/** A store with a painted disc and playback connected, on fake timers. */
export function setUpPlayback(settings: Partial<Settings> = {}) {
  jest.useFakeTimers();
  const services = createFakeServices();
  const { store, context } = createStore(services, 64);
  store.dispatch(discOpened(buildDisc(buildStrokes(1))));
  store.dispatch(settingsChanged(settings));
  const disconnect = connectPlayback(store, context);

  return {
    ...services,
    ...store,
    disconnect,
    studio: context.studio,
    getAngleDeg: () => getPlaybackAngleDeg(store.getState(), performance.now()),
    getRates: () => services.audio.getPlayingTracks().map(({ rate }) => rate),
    async playFor(durationMs: number) {
      store.dispatch(startPlayback());
      await jest.advanceTimersByTimeAsync(0);
      await jest.advanceTimersByTimeAsync(durationMs);
    },
    async importTrack(name = 'Waltz.m4a') {
      services.documentPicker.queueFile(M4A_BYTES, { name });
      await store.dispatch(importMusic());
      return store.getState().music.importedTracks.at(-1)!;
    },
  };
}
