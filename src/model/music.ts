export interface ImportedTrack {
  readonly id: string;
  readonly title: string;
  /** Relative to the documents directory, whose location changes when the app is updated. */
  readonly relativePath: string;
  readonly durationMs: number;
  readonly followsGear: boolean;
}
