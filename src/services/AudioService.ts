/** A file URI, or the module id of a bundled asset. */
export type AudioSource = string | number;

export interface AudioService {
  /** Resolves to a URI that the video encoder can read. */
  resolveFileUri(source: AudioSource): Promise<string>;
  /** Rejects if the source cannot be decoded. */
  getDurationMs(source: AudioSource): Promise<number>;
}
