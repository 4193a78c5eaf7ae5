import { useEffect, useState } from 'react';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useServices } from '@/hooks/useServices';
import type { PermissionStatus } from '@/types/scanner';

/** Requests the permission once, and queries it again on each return from the system settings. */
export function useCameraPermission(): PermissionStatus | 'pending' {
  const { cameraPermission } = useServices();
  const [status, setStatus] = useState<PermissionStatus | 'pending'>('pending');

  useEffect(() => {
    cameraPermission
      .getStatus()
      .then((current) => (current === 'undetermined' ? cameraPermission.request() : current))
      .then(setStatus, () => setStatus('denied'));
  }, [cameraPermission]);

  useAppStateChange('active', () => {
    if (status === 'pending' || status === 'granted') return;
    cameraPermission.getStatus().then(setStatus, () => setStatus('denied'));
  });

  return status;
}
