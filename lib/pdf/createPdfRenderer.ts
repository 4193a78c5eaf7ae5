import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

import { PAGE_MARGIN_PT, PAGE_SIZES } from '@/data/paper';
import { getJobDirectory, prepareFile } from '@/lib/files/directories';
import type { AppFile, PdfRenderer, PdfRequest } from '@/types/files';

import { addPageMargin } from './pageLayout';

const RENDER_TIMEOUT_MS = 60_000;

const MARGINS = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};

function createPrintOptions({ html, paperSize }: PdfRequest): FilePrintOptions {
  const { widthPt: width, heightPt: height } = PAGE_SIZES[paperSize];
  // Android ignores `margins`, and without `textZoom` it applies the system font scale.
  return Platform.OS === 'ios'
    ? { html, width, height, margins: MARGINS }
    : { html: addPageMargin(html), width, height, textZoom: 100 };
}

async function printPdf(request: PdfRequest): Promise<AppFile> {
  const { uri } = await pTimeout(printToFileAsync(createPrintOptions(request)), {
    milliseconds: RENDER_TIMEOUT_MS,
    message: `Rendering ${request.fileName} timed out after ${RENDER_TIMEOUT_MS} ms`,
  });
  const destination = prepareFile(getJobDirectory(request.jobId), request.fileName);
  await new File(uri).move(destination, { overwrite: true });
  return { uri: destination.uri, name: request.fileName, kind: 'pdf' };
}

/** Renders one document at a time, because concurrent renders can hang on Android. */
export function createPdfRenderer(): PdfRenderer {
  let queueTail: Promise<unknown> = Promise.resolve();

  return {
    renderPdf(request) {
      const render = queueTail.then(() => printPdf(request));
      queueTail = Promise.allSettled([render]);
      return render;
    },
  };
}
