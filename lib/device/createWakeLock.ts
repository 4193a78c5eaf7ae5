import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/types/services';

import { ignoreRejection } from './ignoreRejection';

export function createWakeLock(): WakeLock {
  let lockCount = 0;

  return {
    acquire() {
      // The screen stays on until every tag is released, so each holder needs its own.
      lockCount += 1;
      const tag = `wake-lock-${lockCount}`;
      ignoreRejection(activateKeepAwakeAsync(tag));
      return () => ignoreRejection(deactivateKeepAwake(tag));
    },
  };
}
