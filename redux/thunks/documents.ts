import { renderCrewSheetHtml } from '@/domain/documents/renderCrewSheetHtml';
import type { Branding } from '@/domain/documents/renderDocument';
import { renderQuoteHtml } from '@/domain/documents/renderQuoteHtml';
import { renderStorageInventoryHtml } from '@/domain/documents/renderStorageInventoryHtml';
import { getQuoteFileName } from '@/domain/quote/quoteNumber';
import { selectJob } from '@/redux/selectors/jobs';
import {
  selectSignature,
  selectSignatureLoadStatus,
  selectSnapshot,
} from '@/redux/selectors/quoteDocuments';
import { selectAccess, selectBoxSizes, selectSettings } from '@/redux/selectors/tables';
import { showErrorToast } from '@/redux/slices/toast';
import type { AppThunk } from '@/redux/types';
import type { PdfRequest, PdfViewerProps } from '@/types/files';
import type { QuoteReference } from '@/types/job';
import type { RouteParameters } from '@/types/navigation';
import { createFormatter } from '@/utils/createFormatter';
import { toCalendarDate } from '@/utils/dates';

import { openJob } from './jobs';
import { confirmQuoteStored, loadQuote } from './quoteDocuments';

const JOB_DOCUMENTS = {
  crewSheet: { fileNamePrefix: 'Crew-sheet', renderHtml: renderCrewSheetHtml },
  storageInventory: { fileNamePrefix: 'Storage-inventory', renderHtml: renderStorageInventoryHtml },
};

function loadBranding(): AppThunk<Promise<Branding>> {
  return async (_dispatch, getState, { clock, files }) => {
    const access = selectAccess(getState(), clock.getNow());
    const { logoFileName } = selectSettings(getState());
    return {
      logoBase64: access.printsLogo && logoFileName ? await files.readLogo(logoFileName) : null,
      hasFooterLine: access.printsFooterLine,
    };
  };
}

function printDocument(request: PdfRequest): AppThunk<Promise<PdfViewerProps>> {
  return async (_dispatch, _getState, { pdfRenderer }) => ({
    file: await pdfRenderer.renderPdf(request),
    html: request.html,
    paperSize: request.paperSize,
  });
}

/**
 * Renders a revision from its snapshot. Rejects when the snapshot is unreadable, when a crash could
 * still lose the revision or its signing, or when printing fails.
 */
export function renderQuotePdf(reference: QuoteReference): AppThunk<Promise<PdfViewerProps>> {
  return async (dispatch, getState) => {
    const { jobId, quoteId } = reference;
    await dispatch(openJob(jobId));
    await dispatch(loadQuote(reference));
    const snapshot = selectSnapshot(getState(), reference);
    if (!snapshot) throw new Error(`Snapshot ${quoteId} of job ${jobId} is unreadable`);
    if (!(await dispatch(confirmQuoteStored(reference)))) {
      throw new Error(`Revision ${quoteId} of job ${jobId} is not stored`);
    }

    if (selectSignatureLoadStatus(getState(), reference) === 'unreadable') {
      const message = 'The signature could not be read, so this copy is unsigned.';
      dispatch(showErrorToast(message));
    }
    const signature = selectSignature(getState(), reference) ?? null;
    const html = renderQuoteHtml(snapshot, signature, await dispatch(loadBranding()));
    const { paperSize } = snapshot.content.settings;
    return dispatch(
      printDocument({ html, paperSize, jobId, fileName: getQuoteFileName(snapshot) }),
    );
  };
}

/** Renders a document without prices. Rejects when the job is unreadable or printing fails. */
export function renderJobPdf({
  jobId,
  document,
}: RouteParameters['DocumentPreview']): AppThunk<Promise<PdfViewerProps>> {
  return async (dispatch, getState, { clock, locale }) => {
    await dispatch(openJob(jobId));
    const job = selectJob(getState(), jobId);
    if (!job) throw new Error(`Job ${jobId} is missing or unreadable`);

    const settings = selectSettings(getState());
    const today = toCalendarDate(clock.getNow());
    const { fileNamePrefix, renderHtml } = JOB_DOCUMENTS[document];
    const html = renderHtml({
      job,
      settings,
      boxSizes: selectBoxSizes(getState()),
      formatter: createFormatter({ ...settings, languageTag: locale.languageTag }),
      branding: await dispatch(loadBranding()),
      today,
    });
    const fileName = `${fileNamePrefix}-${job.moveDate ?? today}.pdf`;
    return dispatch(printDocument({ html, paperSize: settings.paperSize, jobId, fileName }));
  };
}
