import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildJob, buildRateCard, buildSettings } from '@/test/builders';
import {
  buildBackupFile,
  buildJobFile,
  buildPickedFile,
  buildSignedBundle,
  toFileText,
  toStoredData,
} from '@/test/builders/backups';
import { MemoryRepository } from '@/test/fakes/MemoryRepository';
import { pressControl, pressButtonTwice, renderApp } from '@/test/support/renderApp';
import type { StoredData } from '@/test/support/seedRepository';

const BUNDLE = buildSignedBundle({ versionVector: { office: 1 } });
const BACKUP_TEXT = toFileText(buildBackupFile([BUNDLE], { settings: { companyName: 'File' } }));
const CONFLICTING_DATA = toStoredData({
  ...BUNDLE,
  job: { ...BUNDLE.job, versionVector: { crew: 1 } },
});

async function openBackup(data: StoredData = {}, repository = new MemoryRepository()) {
  const app = await renderApp({ ...data, services: { repository } });
  await pressControl('Settings');
  await pressControl(/^Backup and restore/);
  return app;
}

async function openFile(text: string | null, data: StoredData = {}) {
  const app = await openBackup(data);
  app.files.pickedFile = text === null ? null : buildPickedFile(text);
  await pressControl(/^Restore a backup/);
  await pressControl('Choose file');
  return app;
}

describe('Backup', () => {
  it('shows the date of the last backup, also after a restart', async () => {
    const app = await openBackup(toStoredData(BUNDLE));
    expect(screen.getByText('Never')).toBeOnTheScreen();
    await pressControl('Save backup');
    await app.restartApp();
    await pressControl('Settings');
    await pressControl(/^Backup and restore/);

    expect(app.files.savedFiles).toMatchObject([{ name: 'Roomtally-backup-2027-01-11.json' }]);
    expect(screen.getByText('11 Jan 2027')).toBeOnTheScreen();
  });

  it('shows progress until the file is written', async () => {
    const app = await openBackup(toStoredData(BUNDLE));
    jest.spyOn(app.files, 'writeJsonFile').mockReturnValue(new Promise(() => {}));

    await pressControl('Share backup');

    expect(screen.getByRole('progressbar', { name: 'Making your backup' })).toBeOnTheScreen();
  });

  it('shares once for a double tap', async () => {
    const app = await openBackup(toStoredData(BUNDLE));

    await pressButtonTwice('Share backup');

    expect(app.files.sharedFiles).toHaveLength(1);
  });

  it('reports how many unreadable jobs it omitted', async () => {
    const repository = new MemoryRepository();
    repository.jobs.set('a', '{').set('b', '{');
    await openBackup({}, repository);
    await pressControl('Share backup');

    expect(screen.getByText('This backup leaves out 2 jobs')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('stays on its first step when the picker is cancelled', async () => {
    await openFile(null);

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
  });

  it('names the cause of a refused file and stores nothing', async () => {
    const app = await openFile(BACKUP_TEXT.slice(0, -10));

    expect(screen.getByRole('heading', { name: 'The file is incomplete' })).toBeOnTheScreen();
    expect(app.repository.jobs.size).toBe(0);
  });

  it('shows the jobs to add before it stores anything', async () => {
    const app = await openFile(BACKUP_TEXT);

    expect(screen.getByRole('heading', { name: 'To add · 1' })).toBeOnTheScreen();
    expect(screen.getByText('Lena Hartmann')).toBeOnTheScreen();
    expect(app.repository.jobs.size).toBe(0);
  });

  it('restores once for a double tap', async () => {
    const app = await openFile(BACKUP_TEXT);
    const writeJob = jest.spyOn(app.repository, 'writeJob');

    await pressButtonTwice('Restore backup');

    expect(screen.getByText('1 job added.')).toBeOnTheScreen();
    expect(writeJob).toHaveBeenCalledTimes(1);
  });

  it('lists the restored job on Jobs', async () => {
    await openFile(BACKUP_TEXT);

    await pressControl('Restore backup');
    await pressControl('Go to jobs');

    expect(screen.getByRole('button', { name: /^Lena Hartmann/ })).toBeOnTheScreen();
  });

  it('keeps both versions of a conflict by default', async () => {
    await openFile(BACKUP_TEXT, CONFLICTING_DATA);
    expect(screen.getByRole('radio', { name: 'Keep both' })).toBeChecked();
    await pressControl('Restore backup');
    await pressControl('Go to jobs');

    expect(screen.getAllByRole('button', { name: /^Lena Hartmann/ })).toHaveLength(2);
    expect(screen.getByText('Lena Hartmann (restored copy)')).toBeOnTheScreen();
  });

  it('needs a confirmation before the settings of the file replace those of the user', async () => {
    const app = await openFile(BACKUP_TEXT, { settings: buildSettings({ companyName: 'Phone' }) });
    const choice = within(screen.getByLabelText('Company and quote settings'));
    fireEvent.press(choice.getByRole('radio', { name: 'Use the file’s' }));
    await pressControl('Restore backup');
    expect(app.repository.tables.get('settings')).toContain('"companyName":"Phone"');
    await pressControl('Replace');

    expect(app.repository.tables.get('settings')).toContain('"companyName":"File"');
  });

  it('completes on a retry after a failed write', async () => {
    const app = await openFile(BACKUP_TEXT);
    app.repository.shouldFailWrites = true;
    await pressControl('Restore backup');
    expect(screen.getByRole('heading', { name: 'The restore did not finish' })).toBeOnTheScreen();
    app.repository.shouldFailWrites = false;
    await pressControl('Try again');
    await pressControl('Restore backup');

    expect(screen.getByText('1 job added.')).toBeOnTheScreen();
  });

  it('reports when a file holds nothing new', async () => {
    const data = { ...toStoredData(BUNDLE), rateCards: [buildRateCard()], lastQuoteNumber: 7 };
    await openFile(toFileText(buildJobFile(BUNDLE)), data);

    expect(screen.getByText('This device already has it all')).toBeOnTheScreen();
  });

  it('offers a backup whose only new value is a higher quote counter', async () => {
    const file = buildBackupFile([], { settings: { nextQuoteNumber: 40 } });
    await openFile(toFileText(file), { rateCards: [buildRateCard()] });

    expect(screen.getByRole('button', { name: 'Restore backup' })).toBeOnTheScreen();
  });

  it('reports when the currency of a shared job differs', async () => {
    await openFile(toFileText(buildJobFile(BUNDLE, 'GBP')), { rateCards: [buildRateCard()] });

    expect(screen.getByText('The file is priced in GBP')).toBeOnTheScreen();
    expect(screen.getByText(/This device uses EUR/)).toBeOnTheScreen();
  });

  it('navigates to Upgrade when a new shared job is past the free limit', async () => {
    const jobs = [buildJob(), buildJob()];
    const app = await openFile(toFileText(buildJobFile(BUNDLE)), { jobs });
    await pressControl('Get Pro to import');

    expect(screen.getByRole('heading', { name: 'Roomtally Pro' })).toBeOnTheScreen();
    expect(app.repository.jobs.size).toBe(2);
  });
});
