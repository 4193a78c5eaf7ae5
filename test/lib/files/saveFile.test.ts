import { saveFile } from '@/lib/files/saveFile';
import { Directory, readAllFiles, resetFileSystem, seedFile } from '@/test/fakes/expoFileSystem';
import type { AppFile } from '@/types/files';

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/expoFileSystem'));

const QUOTE_FILE: AppFile = { uri: 'file:///cache/Quote.pdf', name: 'Quote.pdf', kind: 'pdf' };
const pickedDirectory = new Directory('file:///picked');

beforeEach(() => {
  resetFileSystem();
  seedFile(QUOTE_FILE.uri, 'new');
  pickedDirectory.create({ intermediates: true });
  Directory.pickDirectoryAsync.mockResolvedValue(pickedDirectory);
});

it('copies the file to the picked directory', async () => {
  expect(await saveFile(QUOTE_FILE)).toBe('saved');
  expect(readAllFiles()).toEqual({ [QUOTE_FILE.uri]: 'new', 'file:///picked/Quote.pdf': 'new' });
});

it('numbers the copy and keeps existing files of the same name', async () => {
  seedFile('file:///picked/Quote.pdf', 'first');
  seedFile('file:///picked/Quote (2).pdf', 'second');

  await saveFile(QUOTE_FILE);

  expect(readAllFiles()).toMatchObject({
    'file:///picked/Quote.pdf': 'first',
    'file:///picked/Quote (2).pdf': 'second',
    'file:///picked/Quote (3).pdf': 'new',
  });
});

it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'treats %s as a cancel',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error(), { code }));

    expect(await saveFile(QUOTE_FILE)).toBe('cancelled');
  },
);

it('rejects on any other picker error', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('Missing view controller'));

  await expect(saveFile(QUOTE_FILE)).rejects.toThrow('Missing view controller');
});

it('creates no file when the source is missing', async () => {
  await expect(saveFile({ ...QUOTE_FILE, uri: 'file:///cache/evicted.pdf' })).rejects.toThrow();
  expect(pickedDirectory.list()).toEqual([]);
});
