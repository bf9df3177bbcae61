import type { AudioService, AudioSource } from '../../src/services/AudioService';
import { createExpoAudioService } from '../../src/services/expoAudio/createExpoAudioService';
import type { FileService } from '../../src/services/FileService';

/** expo-audio's web build, with each stored file passed to it as an object URL. */
export function createAudioService(files: FileService): AudioService {
  const audio = createExpoAudioService();
  const documentsUri = files.resolveUri('documents', '');
  let cachedFile: { uri: string; objectUrl: string } | undefined;

  async function resolveSource(source: AudioSource): Promise<AudioSource> {
    if (typeof source !== 'string' || !source.startsWith(documentsUri)) return source;
    if (cachedFile?.uri !== source) {
      const blob = new Blob([new Uint8Array(await files.readBytes(source))]);
      cachedFile = { uri: source, objectUrl: URL.createObjectURL(blob) };
    }
    return cachedFile.objectUrl;
  }

  return {
    resolveFileUri: async (source) => audio.resolveFileUri(await resolveSource(source)),
    getDurationMs: async (source) => audio.getDurationMs(await resolveSource(source)),
    loadPlayer: async (source) => audio.loadPlayer(await resolveSource(source)),
  };
}
