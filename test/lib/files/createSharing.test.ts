import { shareAsync } from 'expo-sharing';

import { createSharing } from '@/lib/files/createSharing';
import type { AppFile } from '@/types/files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native', () => ({ Dimensions: { get: () => ({ width: 820, height: 1180 }) } }));

const QUOTE_FILE: AppFile = { uri: 'file:///cache/Quote.pdf', name: 'Quote.pdf', kind: 'pdf' };

beforeEach(() => {
  jest.mocked(shareAsync).mockReset().mockResolvedValue();
});

it.each([
  ['pdf', 'application/pdf', 'com.adobe.pdf'],
  ['json', 'application/json', 'public.json'],
] as const)('passes the MIME type and UTI of a %s file', async (kind, mimeType, UTI) => {
  await createSharing().shareFile({ ...QUOTE_FILE, kind });

  expect(shareAsync).toHaveBeenCalledWith(
    QUOTE_FILE.uri,
    expect.objectContaining({ mimeType, UTI }),
  );
});

it('anchors the iPad popover above the action bar', async () => {
  await createSharing().shareFile(QUOTE_FILE);

  expect(jest.mocked(shareAsync).mock.lastCall?.[1]?.anchor).toMatchObject({ x: 410, y: 1084 });
});

it('opens one sheet for overlapping calls', async () => {
  const sharing = createSharing();

  await Promise.all([sharing.shareFile(QUOTE_FILE), sharing.shareFile(QUOTE_FILE)]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

it('opens the sheet again after it closes', async () => {
  const sharing = createSharing();

  await sharing.shareFile(QUOTE_FILE);
  await sharing.shareFile(QUOTE_FILE);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});

it('opens the sheet again after a failure', async () => {
  const sharing = createSharing();
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));

  await expect(sharing.shareFile(QUOTE_FILE)).rejects.toThrow('No activity');
  await expect(sharing.shareFile(QUOTE_FILE)).resolves.toBeUndefined();
});
