import type { BuiltInTrackId } from '../../model/music';
import type { AudioSource } from '../../services/AudioService';

export const BUILT_IN_SOURCES: Record<BuiltInTrackId, AudioSource> = {
  lantern: require('../../../assets/music/lantern.wav'),
  carousel: require('../../../assets/music/carousel.wav'),
  orbit: require('../../../assets/music/orbit.wav'),
  firefly: require('../../../assets/music/firefly.wav'),
};
