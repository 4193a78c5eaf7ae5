import type { Page } from '@playwright/test';

import { buildJob, buildRoom } from '@/test/builders';
import { getText, openApp, tapControl } from '@/test/e2e/support/preview';
import { buildScenario } from '@/test/e2e/support/scenario';
import type { Scene } from '@/test/screenshots/scene';
import { JOB_LIMITS } from '@/types/limits';
import { scanFailureSchema } from '@/types/scanner';

async function startScan(page: Page, scenario: Record<string, string>, job = buildJob()) {
  await openApp(page, { jobs: [job] }, scenario);
  await tapControl(page, /^Lena Hartmann/);
  await tapControl(page, 'Add room');
  await tapControl(page, /^Scan/);
}

export const SCAN_SCENES: Scene[] = [
  {
    name: 'scan',
    isMain: true,
    async run(page, capture) {
      await startScan(page, {});
      await page.getByLabel('Items: 12').waitFor();
      await capture('live');
    },
  },
  ...(['tooDark', ...scanFailureSchema.options] as const).map((incident): Scene => ({
    name: `scan-${incident}`,
    isMain: incident === 'trackingLost',
    async run(page, capture) {
      await startScan(page, buildScenario({ scanner: { incident } }));
      await getText(page, 'Keep partial').waitFor();
      await capture('message');
    },
  })),
  ...(['empty', 'malformed'] as const).map((result): Scene => ({
    name: `scan-${result}`,
    async run(page, capture) {
      await startScan(page, buildScenario({ scanner: { result } }));
      await tapControl(page, 'Finish');
      await capture('message');
    },
  })),
  {
    name: 'scan-permission',
    isMain: true,
    async run(page, capture) {
      await startScan(page, buildScenario({ cameraPermission: 'denied' }));
      await capture('denied');
    },
  },
  {
    name: 'scan-limit',
    async run(page, capture) {
      const rooms = Array.from({ length: JOB_LIMITS.roomCount }, () => buildRoom());
      await startScan(page, {}, buildJob({ rooms }));
      await tapControl(page, 'Finish');
      await capture('job-full');
      await tapControl(page, 'Cancel');
      await capture('discard-dialog');
    },
  },
];
