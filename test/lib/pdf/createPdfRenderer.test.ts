import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { PAGE_MARGIN_PT } from '@/data/paper';
import { createPdfRenderer } from '@/lib/pdf/createPdfRenderer';
import { readAllFiles, resetFileSystem, seedFile } from '@/test/fakes/expoFileSystem';
import type { PdfRequest } from '@/types/files';

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/expoFileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const REQUEST: PdfRequest = {
  html: '<html><head></head><body>Quote</body></html>',
  paperSize: 'a4',
  jobId: 'job-1',
  fileName: 'Quote-0007.pdf',
};
const mockPrint = jest.mocked(printToFileAsync);

beforeEach(() => {
  jest.useFakeTimers();
  resetFileSystem();
  Platform.OS = 'ios';
  mockPrint.mockReset().mockImplementation(async (options) => ({
    uri: seedFile('file:///cache/Print/random.pdf', options?.html ?? ''),
    numberOfPages: 1,
  }));
});

it("moves the output to its file name in the job's cache directory", async () => {
  const file = await createPdfRenderer().renderPdf(REQUEST);

  expect(file).toEqual({
    uri: 'file:///cache/jobs/job-1/Quote-0007.pdf',
    name: 'Quote-0007.pdf',
    kind: 'pdf',
  });
  expect(readAllFiles()).toEqual({ [file.uri]: REQUEST.html });
});

it('replaces an earlier render of the same name', async () => {
  const renderer = createPdfRenderer();

  await renderer.renderPdf(REQUEST);
  const file = await renderer.renderPdf({ ...REQUEST, html: 'signed' });

  expect(readAllFiles()).toEqual({ [file.uri]: 'signed' });
});

it('passes the margin only as an option on iOS', async () => {
  await createPdfRenderer().renderPdf(REQUEST);

  expect(mockPrint).toHaveBeenCalledWith({
    html: REQUEST.html,
    width: 595,
    height: 842,
    margins: {
      top: PAGE_MARGIN_PT,
      right: PAGE_MARGIN_PT,
      bottom: PAGE_MARGIN_PT,
      left: PAGE_MARGIN_PT,
    },
  });
});

it('passes the margin only as CSS on Android', async () => {
  Platform.OS = 'android';

  await createPdfRenderer().renderPdf({ ...REQUEST, paperSize: 'letter' });

  expect(mockPrint).toHaveBeenCalledWith({
    html: expect.stringContaining(`@page { margin: ${PAGE_MARGIN_PT}pt; }</style></head>`),
    width: 612,
    height: 792,
    textZoom: 100,
  });
});

describe('while a render hangs', () => {
  beforeEach(() => {
    mockPrint.mockReturnValueOnce(new Promise(() => undefined));
  });

  it('does not start the next render', async () => {
    const renderer = createPdfRenderer();

    void Promise.allSettled([renderer.renderPdf(REQUEST), renderer.renderPdf(REQUEST)]);
    await jest.advanceTimersByTimeAsync(59_999);

    expect(mockPrint).toHaveBeenCalledTimes(1);
  });

  it('rejects it after 60 s and continues with the next render', async () => {
    const renderer = createPdfRenderer();

    const results = Promise.allSettled([renderer.renderPdf(REQUEST), renderer.renderPdf(REQUEST)]);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await results).toMatchObject([
      { status: 'rejected', reason: { name: 'TimeoutError' } },
      { status: 'fulfilled' },
    ]);
  });
});
