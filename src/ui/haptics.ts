import { createContext, use } from 'react';

import type { HapticsService } from '../services/systemServices';

export const HapticsContext = createContext<HapticsService | null>(null);

export function useHaptics(): HapticsService {
  const haptics = use(HapticsContext);
  if (!haptics) throw new Error('useHaptics requires a HapticsContext ancestor');
  return haptics;
}
