import { buildJob, buildRateCard, buildSettings, TEST_NOW } from '@/test/builders';
import {
  buildBackupFile,
  buildBundle,
  buildJobFile,
  buildSignedBundle,
  toFileText,
} from '@/test/builders/backups';
import { chooseFile, openBackup, openRestore } from '@/test/e2e/support/backupFiles';
import { getText, openApp, tapControl } from '@/test/e2e/support/preview';
import { buildScenario } from '@/test/e2e/support/scenario';
import type { Scene } from '@/test/screenshots/scene';

const LONG_NAME = 'Maximiliane Featherstonehaugh-Cholmondeley and Bartholomew Okonkwo-Ravensworth';
const FILE_JOBS = ['Lena Hartmann', 'Okafor family', 'Priya Nair', LONG_NAME].map((customerName) =>
  buildSignedBundle({ customerName, versionVector: { office: 2 } }),
);
const BACKUP_TEXT = toFileText(
  buildBackupFile(FILE_JOBS, {
    settings: { companyName: 'Harbour Removals' },
    boxSizes: { small: 0.05, medium: 0.08, large: 0.12 },
  }),
);
const [CONFLICTING_JOB, OLDER_JOB, EQUAL_JOB] = FILE_JOBS.map(({ job }) => job);

/** A phone on which `BACKUP_TEXT` has one job to decide, one to replace, one to add and one to leave. */
const USED_PHONE = {
  settings: buildSettings({ companyName: 'Harbour Moves', lastBackupAt: TEST_NOW }),
  rateCards: [buildRateCard({ pricePerM3: 45 })],
  jobs: [
    { ...CONFLICTING_JOB!, versionVector: { crew: 1 }, updatedAt: '2027-01-10T16:20:00.000Z' },
    { ...OLDER_JOB!, versionVector: { office: 1 }, updatedAt: '2027-01-08T09:05:00.000Z' },
    EQUAL_JOB!,
  ],
  snapshots: FILE_JOBS.slice(0, 3).flatMap(({ snapshots }) => snapshots),
  signatures: FILE_JOBS.slice(0, 3).flatMap(({ signatures }) => signatures),
};

export const BACKUP_SCENES: Scene[] = [
  {
    name: 'backup',
    isMain: true,
    async run(page, capture) {
      await openApp(page, USED_PHONE, { 'job:unreadable': '{' });
      await openBackup(page);
      await capture('ready');
      await tapControl(page, 'Share backup');
      await getText(page, 'This backup leaves out 1 job').waitFor();
      await capture('omissions');
    },
  },
  {
    name: 'restore',
    isMain: true,
    async run(page, capture) {
      await openApp(page, USED_PHONE);
      await openRestore(page);
      await capture('start');
      await chooseFile(page, BACKUP_TEXT);
      await page.getByRole('radio', { name: 'Use the file’s' }).first().click();
      await capture('choices');
      await page.mouse.wheel(0, 2000);
      await capture('jobs');
      await tapControl(page, 'Restore backup');
      await capture('confirmation');
      await tapControl(page, 'Replace');
      await getText(page, 'Backup restored').waitFor();
      await capture('done');
    },
  },
  {
    name: 'restore-new-phone',
    async run(page, capture) {
      await openApp(page);
      await openRestore(page);
      await chooseFile(page, BACKUP_TEXT.slice(0, 2000));
      await capture('refused');
      await chooseFile(page, BACKUP_TEXT, 'Choose another file');
      await capture('preview');
    },
  },
  {
    name: 'restore-storage-fault',
    async run(page, capture) {
      await openApp(page, {}, buildScenario({ storageFault: 'write' }));
      await openRestore(page);
      await chooseFile(page, BACKUP_TEXT);
      await tapControl(page, 'Restore backup');
      await capture('stopped');
    },
  },
  {
    name: 'restore-progress',
    async run(page, capture) {
      const bundles = Array.from({ length: 500 }, () => buildBundle(buildJob()));
      await page.clock.install();
      await openApp(page);
      await openRestore(page);
      await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
      await chooseFile(page, toFileText(buildBackupFile(bundles)));
      await getText(page, 'Checking the file').waitFor();
      await page.clock.runFor(40);
      await capture('checking');
    },
  },
  {
    name: 'import-job',
    async run(page, capture) {
      await openApp(page, { ...USED_PHONE, settings: buildSettings({ nextQuoteNumber: 8 }) });
      await openRestore(page);
      await chooseFile(page, toFileText(buildJobFile(FILE_JOBS[2]!)));
      await capture('up-to-date');
      const text = toFileText(buildJobFile(FILE_JOBS[3]!, 'GBP'));
      await chooseFile(page, text, 'Choose another file');
      await capture('job-limit');
    },
  },
];
