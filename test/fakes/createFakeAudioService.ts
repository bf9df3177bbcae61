import type { AudioService, AudioSource, MusicStopReason } from '../../src/services/AudioService';
import type { FileService } from '../../src/services/FileService';

interface FakePlayer {
  readonly source: AudioSource;
  rate?: number;
  onStop?: (reason: MusicStopReason) => void;
}

export interface FakeAudioService extends AudioService {
  /** The duration of every source. */
  durationMs: number;
  /** While false, every source is rejected as corrupt. */
  isDecodable: boolean;
  /** The tracks that are audible now. */
  getPlayingTracks(): { source: AudioSource; rate: number }[];
  /** The number of players that were loaded and not released. */
  getPlayerCount(): number;
  /** Stops the sound as the operating system would. */
  emitStop(reason: MusicStopReason): void;
}

/** With `files`, a file URI loads only if that file exists. */
export function createFakeAudioService(files?: FileService): FakeAudioService {
  const players = new Set<FakePlayer>();

  async function assertLoadable(source: AudioSource): Promise<void> {
    if (!service.isDecodable) throw new Error(`Cannot decode source ${source}`);
    if (typeof source === 'string' && (await files?.getFileSize(source)) === null) {
      throw new Error(`No file at source ${source}`);
    }
  }

  const service: FakeAudioService = {
    durationMs: 16_000,
    isDecodable: true,

    resolveFileUri: async (source) =>
      typeof source === 'string' ? source : `file:///bundle/asset-${source}.wav`,

    async getDurationMs(source) {
      await assertLoadable(source);
      return service.durationMs;
    },

    async loadPlayer(source) {
      await assertLoadable(source);
      const player: FakePlayer = { source };
      players.add(player);
      const updatePlayer = (changes: Partial<FakePlayer>): void => {
        if (!players.has(player)) throw new Error(`The player of source ${source} was released`);
        Object.assign(player, changes);
      };
      return {
        play: (rate, onStop) => updatePlayer({ rate, onStop }),
        setRate: (rate) => updatePlayer({ rate }),
        release() {
          updatePlayer({ onStop: undefined });
          players.delete(player);
        },
      };
    },

    getPlayingTracks: () =>
      [...players].flatMap(({ source, rate, onStop }) =>
        onStop && rate ? [{ source, rate }] : [],
      ),

    getPlayerCount: () => players.size,

    emitStop(reason) {
      for (const player of [...players]) player.onStop?.(reason);
    },
  };
  return service;
}
