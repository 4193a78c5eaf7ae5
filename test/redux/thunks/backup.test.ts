import { describeOmissions } from '@/domain/backup/omissions';
import { selectSettings } from '@/redux/selectors/tables';
import { selectToast } from '@/redux/slices/toast';
import { createBackup, deliverBackup } from '@/redux/thunks/backup';
import { deleteJob } from '@/redux/thunks/jobs';
import { shareJobFile, shareUnreadableJob } from '@/redux/thunks/shareJob';
import {
  buildJob,
  buildRateCard,
  buildSettings,
  LIFETIME_ENTITLEMENT,
  TEST_NOW,
} from '@/test/builders';
import { buildSignedBundle, toStoredData } from '@/test/builders/backups';
import { FakeStorage } from '@/test/fakes/FakeStorage';
import { ignoreProgress, launchPhone, type Phone } from '@/test/support/launchPhone';
import type { Progress } from '@/types/backup';

const BUNDLE = buildSignedBundle();
const JOB_ID = BUNDLE.job.id;
const QUOTE_KEY = `${JOB_ID}:${BUNDLE.job.quotes[0]!.id}`;

async function readOmissions(phone: Phone) {
  return describeOmissions((await phone.dispatch(createBackup(ignoreProgress)))!.omissions);
}

describe('a backup', () => {
  it('holds neither the entitlement nor the sensor flag', async () => {
    const phone = await launchPhone({ entitlement: LIFETIME_ENTITLEMENT });

    expect(await phone.exportBackup()).not.toMatch(/isPro|lifetime|hasDepthSensor/);
  });

  it('holds the edits and deletions that a full storage did not save', async () => {
    const deletedJob = buildJob();
    const phone = await launchPhone({ ...toStoredData(BUNDLE), jobs: [BUNDLE.job, deletedJob] });
    phone.storage.chooseFault = ({ name }) => (name === 'getItem' ? undefined : 'reject');
    await phone.changeJob(JOB_ID, { crewNotes: 'Unsaved' });
    phone.dispatch(deleteJob(deletedJob.id));

    expect(JSON.parse(await phone.exportBackup()).jobs).toMatchObject([
      { job: { crewNotes: 'Unsaved' }, snapshots: BUNDLE.snapshots },
    ]);
  });

  it('holds an open job and its quote when every read fails', async () => {
    const phone = await launchPhone(toStoredData(BUNDLE));
    await phone.readJob(JOB_ID);
    phone.storage.chooseFault = () => 'reject';

    expect(JSON.parse(await phone.exportBackup()).jobs).toEqual([BUNDLE]);
  });

  it('counts everything unreadable that it omits', async () => {
    const storage = new FakeStorage(
      new Map([
        ['job:a', '{'],
        ['job:b', '{'],
        ['boxSizes', '{'],
      ]),
    );
    const settings = buildSettings({ logoFileName: 'lost.png' });
    const phone = await launchPhone({ ...toStoredData(BUNDLE), settings }, storage);
    storage.disk.set(`quote:${QUOTE_KEY}`, '{').delete(`signature:${QUOTE_KEY}`);

    expect(await readOmissions(phone)).toBe(
      '2 jobs, 1 issued quote, 1 signature, your logo and some settings',
    );
  });

  it('can be restored although it omits a snapshot', async () => {
    const phone = await launchPhone({ jobs: [BUNDLE.job] });
    const newPhone = await launchPhone();
    await newPhone.restoreFile(await phone.exportBackup());

    expect(await newPhone.readJobs()).toEqual([BUNDLE.job]);
  });

  it('reports its progress in batches', async () => {
    const phone = await launchPhone({ jobs: Array.from({ length: 12 }, () => buildJob()) });
    const reports: Progress[] = [];
    await phone.dispatch(createBackup((progress) => reports.push(progress)));

    expect(reports).toEqual([0, 5, 10].map((doneCount) => ({ doneCount, totalCount: 12 })));
  });

  it.each([
    ['saved', TEST_NOW],
    ['cancelled', null],
  ] as const)('that is %s leaves the last backup date at %s', async (outcome, expectedDate) => {
    const phone = await launchPhone();
    phone.files.saveFile = async () => outcome;
    const backup = await phone.dispatch(createBackup(ignoreProgress));
    await phone.dispatch(deliverBackup(backup!, 'save'));

    expect(selectSettings(phone.getState()).lastBackupAt).toBe(expectedDate);
  });

  it('reports why its file could not be written', async () => {
    const phone = await launchPhone();
    phone.files.writeJsonFile = () => Promise.reject(new Error('ENOSPC'));

    expect(await phone.dispatch(createBackup(ignoreProgress))).toBeNull();
    expect(selectToast(phone.getState())?.message).toMatch(/Free up some space/);
  });
});

describe('a shared job', () => {
  it('carries only its own rate card', async () => {
    const weekend = buildRateCard({ id: 'weekend', isDefault: false, pricePerM3: 50 });
    const job = buildJob({ rateCardId: weekend.id });
    const phone = await launchPhone({ jobs: [job], rateCards: [buildRateCard(), weekend] });

    expect(JSON.parse(await phone.shareJob(job.id)).rateCards).toEqual([
      { ...weekend, isDefault: true },
    ]);
  });

  it('is saved when sharing is unavailable', async () => {
    const phone = await launchPhone(toStoredData(BUNDLE));
    phone.files.isSharingAvailable = false;
    await phone.dispatch(shareJobFile(JOB_ID));

    expect(phone.files.savedFiles).toMatchObject([{ name: 'Roomtally-job-Lena-Hartmann.json' }]);
  });

  it('names the unreadable documents that it omits', async () => {
    const phone = await launchPhone({ jobs: [BUNDLE.job], snapshots: BUNDLE.snapshots });
    await phone.shareJob(JOB_ID);

    expect(selectToast(phone.getState())?.message).toMatch(/leaves out 1 signature/);
  });

  it('is the stored text when the job is unreadable', async () => {
    const phone = await launchPhone({}, new FakeStorage(new Map([['job:a', '{"cut']])));
    await phone.dispatch(shareUnreadableJob('a'));

    expect(phone.getSharedText()).toBe('{"cut');
  });
});
