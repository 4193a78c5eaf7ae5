import type { ScannerScenario } from '@/dev/scanner/scannerScenario';
import { buildJob } from '@/test/builders';
import type { PermissionStatus } from '@/types/scanner';

import { readStoredJob } from './readStoredJobs';
import { openJob, pressControl, renderApp } from './renderApp';

/** The time that the fake scanner takes to report its whole room. */
export const REPLAY_DURATION_MS = 4000;

/** Opens Scan from Jobs. */
export async function startScan() {
  await openJob();
  await pressControl('Add room');
  await pressControl(/^Scan/);
}

export function createCameraPermission(status: PermissionStatus, requestResult = status) {
  return { getStatus: jest.fn(async () => status), request: jest.fn(async () => requestResult) };
}

/** Launches the app with one job. `readRooms` reads that job's rooms from the repository. */
export async function renderJob(options: Parameters<typeof renderApp>[0] = {}, job = buildJob()) {
  const app = await renderApp({ jobs: [job], ...options });
  return { ...app, readRooms: async () => (await readStoredJob(app.repository, job.id)).rooms };
}

export async function renderScan(scanner: Partial<ScannerScenario> = {}) {
  const app = await renderJob({ scanner });
  await startScan();
  return app;
}
