import { alert, toast } from 'burnt';
import { AccessibilityInfo, Platform } from 'react-native';

import type { ToastKind, ToastService } from '../systemServices';

/** The iOS toast is at most 260 pt wide and truncates its single line. */
const MAX_IOS_TOAST_LENGTH = 26;

const TOAST_PRESETS = { success: 'done', error: 'error', info: 'none' } as const;
const ALERT_ICONS = {
  success: { preset: 'done' },
  error: { preset: 'error' },
  // In an alert, the preset `none` falls back to a check mark.
  info: { preset: 'custom', icon: { ios: { name: 'info.circle', color: '#8E8E93' } } },
} as const;
const DURATIONS_S: Record<ToastKind, number> = { success: 2, error: 4, info: 3 };

/** Outside `device` because burnt also runs in the preview. */
export function createBurntToastService(): ToastService {
  return {
    showToast(kind, message) {
      const duration = DURATIONS_S[kind];
      if (Platform.OS === 'ios' && message.length > MAX_IOS_TOAST_LENGTH) {
        alert({ title: '', message, duration, ...ALERT_ICONS[kind] });
      } else {
        // Android shows only the title.
        toast({ title: message, duration, preset: TOAST_PRESETS[kind] });
      }
      // TalkBack reads system toasts, but VoiceOver ignores burnt's views.
      if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
    },
  };
}
