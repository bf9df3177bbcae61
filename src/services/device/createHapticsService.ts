import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticKind, HapticsService } from '../systemServices';

/** View feedback needs no VIBRATE permission, and these constants exist on every Android version. */
const ANDROID_HAPTICS: Record<HapticKind, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  impact: Haptics.AndroidHaptics.Long_Press,
  success: Haptics.AndroidHaptics.Context_Click,
};

function performHaptic(kind: HapticKind): Promise<void> {
  if (Platform.OS === 'android') return Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[kind]);
  switch (kind) {
    case 'selection':
      return Haptics.selectionAsync();
    case 'impact':
      return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    case 'success':
      return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }
}

export function createHapticsService(): HapticsService {
  return {
    playHaptic(kind) {
      performHaptic(kind).catch((error: unknown) => console.warn(`Haptic ${kind} failed`, error));
    },
  };
}
