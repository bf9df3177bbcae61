/** A file URI, or the module id of a bundled asset. */
export type AudioSource = string | number;

/** `interrupted` covers a call, another app's audio and unplugged headphones. */
export type MusicStopReason = 'interrupted' | 'failed';

/** One loaded track. It loops without a gap and keeps its pitch at every rate. */
export interface MusicPlayer {
  /** Starts from the beginning. `onStop` reports a stop that the app did not request. */
  play(rate: number, onStop: (reason: MusicStopReason) => void): void;
  /** `rate` is between 0.5 and 2. */
  setRate(rate: number): void;
  /** Stops the sound and frees the decoder. No method may be called afterwards. */
  release(): void;
}

export interface AudioService {
  /** Resolves to a URI that the video encoder can read. */
  resolveFileUri(source: AudioSource): Promise<string>;
  /** Rejects if the source cannot be decoded. */
  getDurationMs(source: AudioSource): Promise<number>;
  /** Resolves once the track can start without delay. Rejects if it cannot be decoded. */
  loadPlayer(source: AudioSource): Promise<MusicPlayer>;
}
