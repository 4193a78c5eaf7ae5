import { getCopyId } from '@/domain/backup/copyBundle';
import { RESTORE_PROBLEMS } from '@/domain/backup/problems';
import { selectJobCount } from '@/redux/selectors/jobs';
import { selectNextQuoteNumber } from '@/redux/selectors/tables';
import { pickBackupFile } from '@/redux/thunks/planRestore';
import { issueQuote, signQuote } from '@/redux/thunks/quotes';
import { buildJob, LIFETIME_ENTITLEMENT } from '@/test/builders';
import {
  buildBackupFile,
  buildJobFile,
  buildSignedBundle,
  toFileText,
  toStoredData,
} from '@/test/builders/backups';
import { SIGNATURE_DRAWING } from '@/test/builders/quotes';
import { FakeStorage, FAULTS } from '@/test/fakes/FakeStorage';
import { ignoreProgress, launchPhone, type Phone } from '@/test/support/launchPhone';
import { MAX_FILE_BYTES } from '@/types/backup';
import type { ConflictResolution } from '@/types/restore';

const BUNDLE = buildSignedBundle({ versionVector: { office: 1 } });
const JOB_ID = BUNDLE.job.id;
const QUOTE_ID = BUNDLE.job.quotes[0]!.id;
const BACKUP_TEXT = toFileText(buildBackupFile([BUNDLE]));
const TICKS = { [BUNDLE.job.rooms[0]!.items[0]!.id]: [[0, 1_800_000_000] as [number, number]] };

async function launchOfficeAndCrew() {
  const office = await launchPhone(toStoredData(BUNDLE));
  const crew = await launchPhone();
  await crew.restoreFile(await office.shareJob(JOB_ID));
  return { office, crew };
}

async function issueRevision(phone: Phone, customerNotes: string) {
  await phone.changeJob(JOB_ID, { customerNotes });
  await phone.dispatch(issueQuote(JOB_ID));
  return (await phone.readJob(JOB_ID)).quotes.at(-1)!.id;
}

/** Both phones issue revision 2, and the crew's is signed. */
async function createConflict() {
  const { office, crew } = await launchOfficeAndCrew();
  const officeQuoteId = await issueRevision(office, 'Office');
  const crewQuoteId = await issueRevision(crew, 'Crew');
  await crew.dispatch(signQuote({ jobId: JOB_ID, quoteId: crewQuoteId }, SIGNATURE_DRAWING));
  return { office, crew, officeQuoteId, crewQuoteId, text: await crew.shareJob(JOB_ID) };
}

it('replaces an unchanged job with the version that the crew ticked', async () => {
  const { office, crew } = await launchOfficeAndCrew();
  await office.readJob(JOB_ID);
  await crew.changeJob(JOB_ID, { ticks: TICKS });
  await office.restoreFile(await crew.shareJob(JOB_ID));

  expect(await office.readJobs()).toMatchObject([{ id: JOB_ID, ticks: TICKS }]);
});

it('leaves a job that is newer than the file, and a job that the file lacks', async () => {
  const phone = await launchPhone({ ...toStoredData(BUNDLE), jobs: [BUNDLE.job, buildJob()] });
  await phone.changeJob(JOB_ID, { crewNotes: 'Newer' });
  const expectedJobs = await phone.readJobs();
  await phone.restoreFile(BACKUP_TEXT);

  expect(await phone.readJobs()).toEqual(expectedJobs);
});

it('adds the snapshot and signature that the phone has lost', async () => {
  const phone = await launchPhone({ jobs: [BUNDLE.job] });
  await phone.restoreFile(BACKUP_TEXT);

  expect(await phone.renderQuoteHtml(JOB_ID, QUOTE_ID)).toContain(SIGNATURE_DRAWING.path);
});

describe.each<[ConflictResolution, string[][]]>([
  [
    'both',
    [
      ['Lena Hartmann (restored copy)', 'Crew'],
      ['Lena Hartmann', 'Office'],
    ],
  ],
  ['phone', [['Lena Hartmann', 'Office']]],
  ['file', [['Lena Hartmann', 'Crew']]],
])('a conflict resolved as %s', (resolution, expectedJobs) => {
  const choices = { conflicts: { [JOB_ID]: resolution } };

  it('keeps the chosen versions', async () => {
    const { office, text } = await createConflict();
    await office.restoreFile(text, choices);

    const jobs = await office.readJobs();
    expect(jobs.map((job) => [job.customerName, job.customerNotes])).toEqual(expectedJobs);
  });

  it('keeps the revisions and signatures of both versions', async () => {
    const { office, crew, officeQuoteId, crewQuoteId, text } = await createConflict();
    await office.restoreFile(text, choices);

    const { quotes } = await office.readJob(JOB_ID);
    expect(quotes.map(({ id }) => id)).toEqual([QUOTE_ID, officeQuoteId, crewQuoteId]);
    expect(await office.renderQuoteHtml(JOB_ID, crewQuoteId)).toBe(
      await crew.renderQuoteHtml(JOB_ID, crewQuoteId),
    );
  });

  it('is not changed by a repeat of the restore', async () => {
    const { office, text } = await createConflict();
    await office.restoreFile(text, choices);
    const expectedDocuments = await office.readDocuments();
    await office.restoreFile(text);

    expect(await office.readDocuments()).toEqual(expectedDocuments);
  });
});

it.each([`job:${JOB_ID}`, `quote:${JOB_ID}:${QUOTE_ID}`, `signature:${JOB_ID}:${QUOTE_ID}`])(
  'restores one copy and does not overwrite the unreadable %s',
  async (key) => {
    const phone = await launchPhone(toStoredData(BUNDLE));
    phone.storage.disk.set(key, '{"cut');
    await phone.restoreFile(BACKUP_TEXT);
    await phone.restoreFile(BACKUP_TEXT);

    expect(phone.storage.disk.get(key)).toBe('{"cut');
    expect(selectJobCount(phone.getState())).toBe(2);
    expect(await phone.renderQuoteHtml(getCopyId(BUNDLE.job), QUOTE_ID)).toContain(
      SIGNATURE_DRAWING.path,
    );
  },
);

describe('the free limit', () => {
  const jobs = [buildJob(), buildJob()];
  const jobText = toFileText(buildJobFile(BUNDLE));

  it.each([
    ['lets a backup exceed it', { jobs }, BACKUP_TEXT, null, 3],
    ['refuses a new shared job', { jobs }, jobText, RESTORE_PROBLEMS.jobLimit, 2],
    ['accepts a shared job that the phone has', { jobs: [jobs[0]!, BUNDLE.job] }, jobText, null, 2],
    ['does not apply to Pro', { jobs, entitlement: LIFETIME_ENTITLEMENT }, jobText, null, 3],
  ])('%s', async (_title, data, text, expectedProblem, expectedJobCount) => {
    const phone = await launchPhone(data);

    expect(await phone.restoreFile(text)).toEqual(expectedProblem);
    expect(selectJobCount(phone.getState())).toBe(expectedJobCount);
  });
});

it('refuses an oversized file without reading it', async () => {
  const phone = await launchPhone();
  const readText = jest.fn();
  phone.files.pickedFile = { name: 'video.mov', sizeBytes: MAX_FILE_BYTES + 1, readText };

  expect(await phone.dispatch(pickBackupFile(ignoreProgress))).toEqual({
    problem: RESTORE_PROBLEMS.tooLarge,
  });
  expect(readText).not.toHaveBeenCalled();
});

it('restores nothing while an edit is unsaved', async () => {
  const job = buildJob();
  const phone = await launchPhone({ jobs: [job] });
  phone.storage.capacityBytes = 0;
  await phone.changeJob(job.id, { crewNotes: 'Unsaved' });

  expect(await phone.restoreFile(BACKUP_TEXT)).toEqual(RESTORE_PROBLEMS.unsavedChanges);
});

it('stores a job whose write was rejected when the restore is repeated in the same launch', async () => {
  const phone = await launchPhone();
  phone.storage.chooseFault = ({ name, keys }) =>
    name === 'setItem' && keys.includes(`job:${JOB_ID}`) ? 'reject' : undefined;
  expect(await phone.restoreFile(BACKUP_TEXT)).toEqual(RESTORE_PROBLEMS.interrupted);
  phone.storage.chooseFault = () => undefined;

  expect(await phone.restoreFile(BACKUP_TEXT)).toBeNull();
  expect(phone.storage.disk.has(`job:${JOB_ID}`)).toBe(true);
});

describe.each(FAULTS)('a restore with the fault %s at any write', (fault) => {
  const addedBundle = buildSignedBundle();
  const concurrentBundle = { ...BUNDLE, job: { ...BUNDLE.job, versionVector: { crew: 1 } } };
  const settings = { companyName: 'Harbour Removals', currency: 'GBP', nextQuoteNumber: 12 };
  const text = toFileText(buildBackupFile([addedBundle, concurrentBundle], { settings }));

  /** The merged vector names a launch, which differs between runs. */
  async function readComparableDocuments(phone: Phone) {
    const documents = await phone.readDocuments();
    delete documents[`job:${JOB_ID}`].versionVector;
    return documents;
  }

  /** Resolves to the storage of the next launch, or to null when no write has this index. */
  async function interruptRestore(faultIndex: number) {
    const phone = await launchPhone(toStoredData(BUNDLE));
    let writeIndex = -1;
    const injection = new Promise<void>((resolve) => {
      phone.storage.chooseFault = ({ name }) => {
        if (name !== 'setItem' || (writeIndex += 1) !== faultIndex) return undefined;
        if (fault.startsWith('kill')) resolve();
        return fault;
      };
    });
    await Promise.race([phone.restoreFile(text), injection]);
    return writeIndex >= faultIndex ? phone.storage.restart() : null;
  }

  it('stores no job before its children and counter, and completes on a second run', async () => {
    const uninterruptedPhone = await launchPhone(toStoredData(BUNDLE));
    await uninterruptedPhone.restoreFile(text);
    const expectedDocuments = await readComparableDocuments(uninterruptedPhone);

    let faultIndex = 0;
    for (let storage: FakeStorage | null; (storage = await interruptRestore(faultIndex));) {
      const phone = await launchPhone({}, storage);
      const jobs = await phone.readJobs();
      for (const { id, quotes } of jobs) {
        expect(await phone.renderQuoteHtml(id, quotes[0]!.id)).toContain(SIGNATURE_DRAWING.path);
      }
      if (jobs.length > 1) expect(selectNextQuoteNumber(phone.getState())).toBe(12);

      expect(await phone.restoreFile(text)).toBeNull();
      expect(await readComparableDocuments(phone)).toEqual(expectedDocuments);
      faultIndex += 1;
    }
    expect(faultIndex).toBeGreaterThanOrEqual(10);
  });
});
