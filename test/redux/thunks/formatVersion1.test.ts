import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { selectEntitlement } from '@/redux/selectors/tables';
import { setEntitlement } from '@/redux/slices/tables';
import { LIFETIME_ENTITLEMENT } from '@/test/builders';
import { LOGO_BASE64, SIGNATURE_DRAWING } from '@/test/builders/quotes';
import { FakeStorage } from '@/test/fakes/FakeStorage';
import { launchPhone, type Phone } from '@/test/support/launchPhone';
import { readHtmlText } from '@/test/support/readHtmlText';

// Users hold files in this format. When a test here fails, migrate; never edit the fixtures.
function readFixture(fileName: string) {
  return readFileSync(join(__dirname, '../../fixtures/format-v1', fileName), 'utf8');
}

const BACKUP_TEXT = readFixture('backup.json');
const BACKUP = JSON.parse(BACKUP_TEXT);
const JOB_ID: string = BACKUP.jobs[0].job.id;
const STORED_ENTITLEMENT = { ...LIFETIME_ENTITLEMENT, lastCheckedAt: '2027-01-11T10:00:00.000Z' };

async function launchOnStoredFixture() {
  const disk = new Map<string, string>(Object.entries(JSON.parse(readFixture('storage.json'))));
  const phone = await launchPhone({}, new FakeStorage(disk));
  await phone.files.writeLogo(BACKUP.settings.logoFileName, LOGO_BASE64);
  return phone;
}

async function restoreOnWipedPhone(text: string) {
  const phone = await launchPhone();
  expect(await phone.restoreFile(text)).toBeNull();
  return phone;
}

async function renderRevisions(phone: Phone) {
  const htmls: string[] = [];
  for (const { id } of (await phone.readJob(JOB_ID)).quotes) {
    htmls.push(await phone.renderQuoteHtml(JOB_ID, id));
  }
  return htmls;
}

describe('format version 1', () => {
  it('opens the stored documents with every field that the backup holds', async () => {
    const phone = await launchOnStoredFixture();

    expect(JSON.parse(await phone.exportBackup())).toMatchObject({
      ...BACKUP,
      exportedAt: expect.any(String),
    });
  });

  it('restores the backup file to the data of the stored documents', async () => {
    const storedPhone = await launchOnStoredFixture();
    const restoredPhone = await restoreOnWipedPhone(BACKUP_TEXT);

    expect(await restoredPhone.readJobs()).toEqual(await storedPhone.readJobs());
    expect({ ...restoredPhone.getState().tables, entitlement: STORED_ENTITLEMENT }).toEqual(
      storedPhone.getState().tables,
    );
  });

  it('imports the shared job with its total and its signed second revision', async () => {
    const phone = await restoreOnWipedPhone(readFixture('shared-job.json'));
    const [, html] = await renderRevisions(phone);

    expect(await phone.readTotal(JOB_ID)).toBe(BACKUP.jobs[0].job.quotes[1].total);
    expect(readHtmlText(html)).toMatch(/Quote 0007-r2.*Zoë Hartmann/);
    expect(html).toContain(SIGNATURE_DRAWING.path);
  });
});

describe('export, wipe and restore', () => {
  it('reproduce every stored document but the entitlement', async () => {
    const phone = await launchOnStoredFixture();
    const wipedPhone = await restoreOnWipedPhone(await phone.exportBackup());

    const { entitlement: _entitlement, ...expectedDocuments } = await phone.readDocuments();
    expect(await wipedPhone.readDocuments()).toEqual(expectedDocuments);
    expect(selectEntitlement(wipedPhone.getState()).isPro).toBe(false);
  });

  it('reproduce the HTML of every revision, with the logo', async () => {
    const phone = await launchOnStoredFixture();
    const wipedPhone = await restoreOnWipedPhone(await phone.exportBackup());
    wipedPhone.dispatch(setEntitlement(LIFETIME_ENTITLEMENT));

    const htmls = await renderRevisions(wipedPhone);
    expect(htmls).toEqual(await renderRevisions(phone));
    expect(htmls).toEqual(Array(2).fill(expect.stringContaining('alt="Logo"')));
  });
});
