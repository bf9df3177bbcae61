export interface ImportedTrack {
  readonly id: string;
  readonly title: string;
  /** Relative to the documents directory, whose location changes when the app is updated. */
  readonly relativePath: string;
  readonly durationMs: number;
  readonly followsGear: boolean;
}

/** The ids are stored in the settings, so they are part of the data format. */
export const BUILT_IN_TRACKS = [
  { id: 'lantern', title: 'Lantern' },
  { id: 'carousel', title: 'Carousel' },
  { id: 'orbit', title: 'Orbit' },
  { id: 'firefly', title: 'Firefly' },
] as const;
export type BuiltInTrackId = (typeof BUILT_IN_TRACKS)[number]['id'];

/** Eight bars of 4/4 at 120 BPM. */
export const BUILT_IN_TRACK_DURATION_MS = 16_000;

/** An imported file must be smaller than this. */
export const MUSIC_FILE_LIMIT_MB = 50;
export const MUSIC_FILE_LIMIT_BYTE_COUNT = MUSIC_FILE_LIMIT_MB * 1_000_000;

const FALLBACK_TITLE = 'My music';
const AUDIO_EXTENSION_PATTERN = /\.(aac|aiff?|caf|flac|m4[ab]|mp[34]|og[ag]|opus|wave?)$/i;

/** Returns `fileName` without its extension, numbered if it occurs in `existingTitles`. */
export function createTrackTitle(
  fileName: string | null,
  existingTitles: readonly string[],
): string {
  const baseTitle = fileName?.trim().replace(AUDIO_EXTENSION_PATTERN, '').trim() || FALLBACK_TITLE;
  let title = baseTitle;
  for (let suffix = 2; existingTitles.includes(title); suffix += 1)
    title = `${baseTitle} ${suffix}`;
  return title;
}
