// The implementation is outside this directory because expo-audio also runs in the preview.
export { createExpoAudioService as createAudioService } from '../expoAudio/createExpoAudioService';
