import { Asset } from 'expo-asset';
import { setAudioModeAsync } from 'expo-audio';

import type { AudioService } from '../AudioService';
import { createMusicPlayer } from './createMusicPlayer';
import { loadAudioPlayer } from './loadAudioPlayer';

/** Outside `device` because expo-audio also runs in the preview. */
export function createExpoAudioService(): AudioService {
  return {
    async resolveFileUri(source) {
      if (typeof source === 'string') return source;
      // An Android release keeps assets as resources; this copies one to the cache directory.
      const asset = await Asset.fromModule(source).downloadAsync();
      return asset.localUri ?? asset.uri;
    },

    async getDurationMs(source) {
      const player = await loadAudioPlayer(source);
      const durationMs = Math.round(player.duration * 1000);
      player.release();
      if (durationMs > 0) return durationMs;
      throw new Error(`The audio source has no samples: durationMs is ${durationMs}`);
    },

    async loadPlayer(source) {
      // The user pressed Play with a track chosen, so the silent switch does not mute it.
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: false,
        interruptionMode: 'doNotMix',
      });
      return createMusicPlayer(await loadAudioPlayer(source));
    },
  };
}
