import type { AudioService, MusicPlayer } from '../../services/AudioService';
import type { AppStore } from '../createStore';
import { type CurrentTrack, selectCurrentTrack } from '../music/musicSelectors';
import { musicFailed } from '../music/musicSlice';
import { resolveCurrentTrack } from '../music/musicThunks';
import { settingsChanged } from '../settingsSlice';
import { selectIsPlaying } from './playbackSelectors';
import { stopPlayback, updateMotion } from './playbackThunks';

/** One track from the start of its loading to its release. */
interface MusicSession {
  track: CurrentTrack;
  player?: MusicPlayer;
}

/** Plays the chosen track while the store is playing, and starts the disc once that is ready. */
export function connectMusic(store: AppStore, audio: AudioService): () => void {
  let currentSession: MusicSession | null = null;

  function endSession(): void {
    currentSession?.player?.release();
    currentSession = null;
  }

  function fallBackToOff({ track }: MusicSession): void {
    store.dispatch(settingsChanged({ trackId: null }));
    store.dispatch(musicFailed({ kind: 'unreadable', name: track.title }));
  }

  async function startSession(session: MusicSession): Promise<void> {
    currentSession = session;
    try {
      const track = await store.dispatch(resolveCurrentTrack());
      if (!track) return;
      const player = await audio.loadPlayer(track.source);
      // The user may have pressed Stop or chosen another track during the load.
      if (session !== currentSession) return player.release();
      session.player = player;
      player.play(session.track.rate, (reason) => {
        if (reason === 'interrupted') store.dispatch(stopPlayback());
        else fallBackToOff(session);
      });
      syncMusic();
    } catch {
      if (session === currentSession) fallBackToOff(session);
    }
  }

  function syncMusic(): void {
    const state = store.getState();
    const track = selectIsPlaying(state) ? selectCurrentTrack(state) : null;
    if (track?.id !== currentSession?.track.id) {
      endSession();
      if (track) void startSession({ track });
    } else if (track && currentSession && track.rate !== currentSession.track.rate) {
      currentSession.track = track;
      currentSession.player?.setRate(track.rate);
    }
    const isLoading = currentSession !== null && !currentSession.player;
    if (state.playback.status === 'starting' && !isLoading) store.dispatch(updateMotion());
  }

  const unsubscribe = store.subscribe(syncMusic);
  return () => {
    unsubscribe();
    endSession();
  };
}
