import type { AudioPlayer } from 'expo-audio';

import type { MusicPlayer } from '../AudioService';

/** Android ignores `play()` without a status while a call holds the audio focus. */
const START_TIMEOUT_MS = 3000;

export function createMusicPlayer(player: AudioPlayer): MusicPlayer {
  let subscription: { remove(): void } | undefined;
  let startTimeoutId: ReturnType<typeof setTimeout> | undefined;

  // 'high' selects the pitch-keeping algorithm that suits music.
  const setRate = (rate: number): void => player.setPlaybackRate(rate, 'high');

  return {
    setRate,

    play(rate, onStop) {
      let hasStarted = false;
      startTimeoutId = setTimeout(onStop, START_TIMEOUT_MS, 'interrupted');
      subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) {
          onStop('failed');
        } else if (status.playing) {
          hasStarted = true;
          clearTimeout(startTimeoutId);
        } else if (hasStarted && player.paused) {
          // expo-audio has no interruption event: it pauses the player. `status.playing` alone is
          // not enough, because it is also false for a moment where the loop restarts.
          onStop('interrupted');
        }
      });
      // Order matters on iOS: enabling `loop` queues an item with the current pitch algorithm.
      setRate(rate);
      player.loop = true;
      player.play();
    },

    release() {
      clearTimeout(startTimeoutId);
      subscription?.remove();
      // Pausing hands the iOS audio session back to other apps; releasing alone does not.
      player.pause();
      player.release();
    },
  };
}
