import type { PermissionStatus } from '@/types/scanner';

import { openJob, press } from './renderApp';

/** Opens Scan from Jobs. */
export async function startScan() {
  await openJob();
  await press('Add room');
  await press(/^Scan/);
}

export function createCameraPermission(status: PermissionStatus, answer = status) {
  return { getStatus: jest.fn(async () => status), request: jest.fn(async () => answer) };
}
