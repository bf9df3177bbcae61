import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

import type { AudioSource } from '../AudioService';

const LOAD_TIMEOUT_MS = 10_000;

function waitUntilLoaded(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const settlePromise = (errorMessage: string | null): void => {
      clearTimeout(timeoutId);
      subscription.remove();
      if (errorMessage === null) resolve();
      else reject(new Error(`The audio source failed to load: ${errorMessage}`));
    };
    const timeoutId = setTimeout(
      settlePromise,
      LOAD_TIMEOUT_MS,
      `timeout after ${LOAD_TIMEOUT_MS} ms`,
    );
    // A decoding error arrives as a status; the constructor does not throw it.
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) settlePromise(status.error);
      else if (status.isLoaded) settlePromise(null);
    });
  });
}

/** Resolves to a loaded player, which the caller must release. */
export async function loadAudioPlayer(source: AudioSource): Promise<AudioPlayer> {
  // With external playback on, AVPlayer could take over the screen that shows the disc.
  const player = createAudioPlayer(source, { allowsExternalPlayback: false });
  try {
    await waitUntilLoaded(player);
    return player;
  } catch (error) {
    player.release();
    throw error;
  }
}
