import { toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import type { ToastService } from '../systemServices';

const PRESETS = { success: 'done', error: 'error', info: 'none' } as const;
const DURATIONS_SECONDS = { success: 2, error: 4, info: 3 } as const;

/** Outside `device` because burnt also runs in the preview. */
export function createBurntToastService(): ToastService {
  return {
    showToast(kind, message) {
      // Android shows only the title.
      toast({ title: message, preset: PRESETS[kind], duration: DURATIONS_SECONDS[kind] });
      // TalkBack reads system toasts, but VoiceOver ignores burnt's view.
      if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
    },
  };
}
