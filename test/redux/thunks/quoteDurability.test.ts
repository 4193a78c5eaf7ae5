import { getCopyId } from '@/domain/backup/copyBundle';
import { formatQuoteTitle } from '@/domain/quote/quoteNumber';
import { deleteJob } from '@/redux/thunks/jobs';
import { issueQuote, signQuote } from '@/redux/thunks/quotes';
import {
  buildBackupFile,
  buildJobFile,
  buildSignedBundle,
  toFileText,
  toStoredData,
} from '@/test/builders/backups';
import { SIGNATURE_DRAWING } from '@/test/builders/quotes';
import { launchPhone, type Phone } from '@/test/support/launchPhone';

const BUNDLE = buildSignedBundle({ versionVector: { office: 1 } });
const JOB_ID = BUNDLE.job.id;

let editCount = 0;

async function readLatestQuote(phone: Phone, jobId = JOB_ID) {
  return (await phone.readJob(jobId)).quotes.at(-1)!;
}

/** Resolves to the title of the new revision. */
async function updateQuote(phone: Phone, jobId = JOB_ID) {
  await phone.changeJob(jobId, { customerNotes: `Edit ${(editCount += 1)}` });
  await phone.dispatch(issueQuote(jobId));
  return formatQuoteTitle(await readLatestQuote(phone, jobId));
}

describe('a revision whose job write fails', () => {
  async function failIssue() {
    const phone = await launchPhone(toStoredData(BUNDLE));
    await phone.changeJob(JOB_ID, { customerNotes: 'Changed' });
    await phone.readDocuments();
    const writeJob = jest.spyOn(phone.repository, 'writeJob').mockRejectedValue(new Error('Full'));
    const result = await phone.dispatch(issueQuote(JOB_ID));
    return { phone, writeJob, result, quoteId: (await readLatestQuote(phone)).id };
  }

  it('is not reported as issued', async () => {
    expect((await failIssue()).result).toEqual({ status: 'failed' });
  });

  it('has no PDF', async () => {
    const { phone, quoteId } = await failIssue();

    await expect(phone.renderQuoteHtml(JOB_ID, quoteId)).rejects.toThrow('is not stored');
  });

  it('leaves the stored revisions printable', async () => {
    const { phone } = await failIssue();

    expect(await phone.renderQuoteHtml(JOB_ID, BUNDLE.job.quotes[0]!.id)).toContain('0007');
  });

  it('is issued by the next call once the write succeeds', async () => {
    const { phone, writeJob, quoteId } = await failIssue();
    writeJob.mockRestore();

    expect(await phone.dispatch(issueQuote(JOB_ID))).toEqual({ status: 'issued', quoteId });
  });
});

describe('a signature whose job write fails', () => {
  async function failSigning() {
    const phone = await launchPhone(toStoredData(BUNDLE));
    await updateQuote(phone);
    const quoteId = (await readLatestQuote(phone)).id;
    const signRevision = () =>
      phone.dispatch(signQuote({ jobId: JOB_ID, quoteId }, SIGNATURE_DRAWING));
    const writeJob = jest.spyOn(phone.repository, 'writeJob').mockRejectedValue(new Error('Full'));
    return { phone, writeJob, quoteId, signRevision, isSigned: await signRevision() };
  }

  it('is not reported as signed', async () => {
    expect((await failSigning()).isSigned).toBe(false);
  });

  it('has no PDF', async () => {
    const { phone, quoteId } = await failSigning();

    await expect(phone.renderQuoteHtml(JOB_ID, quoteId)).rejects.toThrow('is not stored');
  });

  it('is signed by the next call once the write succeeds', async () => {
    const { writeJob, signRevision } = await failSigning();
    writeJob.mockRestore();

    expect(await signRevision()).toBe(true);
  });
});

describe('a phone repeats no revision of a number', () => {
  const concurrentJob = { ...BUNDLE.job, versionVector: { crew: 1 } };
  const copyId = getCopyId(concurrentJob);

  async function launchWithBothVersions() {
    const phone = await launchPhone(toStoredData(BUNDLE));
    await phone.restoreFile(toFileText(buildJobFile({ ...BUNDLE, job: concurrentJob })));
    return phone;
  }

  it('when a job and its restored copy are both updated', async () => {
    const phone = await launchWithBothVersions();

    expect([await updateQuote(phone), await updateQuote(phone, copyId)]).toEqual([
      'Quote 0007-r2',
      'Quote 0007-r3',
    ]);
  });

  it('when a deleted job returns from an older backup', async () => {
    const phone = await launchPhone(toStoredData(BUNDLE));
    await updateQuote(phone);
    phone.dispatch(deleteJob(JOB_ID));
    await phone.restoreFile(toFileText(buildBackupFile([BUNDLE])));

    expect(await updateQuote(await launchPhone({}, phone.storage.restart()))).toBe('Quote 0007-r3');
  });

  it('when another job of a restored backup has a later revision', async () => {
    const oldPhone = await launchWithBothVersions();
    await updateQuote(oldPhone, copyId);
    const newPhone = await launchPhone();
    await newPhone.restoreFile(await oldPhone.exportBackup());

    expect(await updateQuote(newPhone)).toBe('Quote 0007-r3');
  });
});
