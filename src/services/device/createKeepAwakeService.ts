import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from '../systemServices';

/** Android rejects both calls while the app has no activity, and so no screen to keep on. */
function logFailure(error: unknown): void {
  console.warn('Changing the keep-awake state failed', error);
}

export function createKeepAwakeService(): KeepAwakeService {
  return {
    activate(tag) {
      activateKeepAwakeAsync(tag).catch(logFailure);
    },
    deactivate(tag) {
      deactivateKeepAwake(tag).catch(logFailure);
    },
  };
}
