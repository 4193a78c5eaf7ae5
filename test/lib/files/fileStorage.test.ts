import { getDocumentAsync } from 'expo-document-picker';

import { fileStorage } from '@/lib/files/fileStorage';
import { readAllFiles, resetFileSystem, seedFile } from '@/test/fakes/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

beforeEach(resetFileSystem);

describe('writeJsonFile', () => {
  it('writes the chunks in order to the cache', async () => {
    const file = await fileStorage.writeJsonFile('backup.json', ['["Zoë",', '"搬家"]']);

    expect(file).toEqual({
      uri: 'file:///cache/exports/backup.json',
      name: 'backup.json',
      kind: 'json',
    });
    expect(readAllFiles()).toEqual({ [file.uri]: '["Zoë","搬家"]' });
  });

  it('replaces a file of the same name', async () => {
    await fileStorage.writeJsonFile('backup.json', ['[1, 2, 3]']);
    const file = await fileStorage.writeJsonFile('backup.json', ['[]']);

    expect(readAllFiles()).toEqual({ [file.uri]: '[]' });
  });
});

describe('pickFile', () => {
  it('measures the file when the picker reports no size', async () => {
    const uri = seedFile('file:///cache/picked/1234', '"é"');
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri, name: 'backup.json', lastModified: 0 }],
    });

    const file = await fileStorage.pickFile();

    expect(file).toMatchObject({ name: 'backup.json', sizeBytes: 4 });
    expect(await file?.readText()).toBe('"é"');
  });

  it('resolves to null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileStorage.pickFile()).toBeNull();
  });
});

describe('deleteJobFiles', () => {
  it('deletes the files of that job only', async () => {
    seedFile('file:///cache/jobs/job-1/Quote-0001.pdf', 'first');
    const otherUri = seedFile('file:///cache/jobs/job-10/Quote-0002.pdf', 'second');

    await fileStorage.deleteJobFiles('job-1');

    expect(readAllFiles()).toEqual({ [otherUri]: 'second' });
  });

  it('resolves for a job without files', async () => {
    await expect(fileStorage.deleteJobFiles('job-1')).resolves.toBeUndefined();
  });
});

describe('logo files', () => {
  it('stores the decoded bytes outside the cache', async () => {
    await fileStorage.writeLogo('logo.png', btoa('PNG'));

    expect(readAllFiles()).toEqual({ 'file:///documents/logos/logo.png': 'PNG' });
  });

  it('reads back the base64 data that was written', async () => {
    await fileStorage.writeLogo('logo.png', 'iVBORw0KGgo=');

    expect(await fileStorage.readLogo('logo.png')).toBe('iVBORw0KGgo=');
  });

  it('reads a deleted logo as null', async () => {
    await fileStorage.writeLogo('logo.png', btoa('PNG'));
    await fileStorage.deleteLogo('logo.png');

    expect(await fileStorage.readLogo('logo.png')).toBeNull();
  });

  it('resolves when the logo to delete is missing', async () => {
    await expect(fileStorage.deleteLogo('logo.png')).resolves.toBeUndefined();
  });
});
