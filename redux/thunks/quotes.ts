import { createRevision } from '@/domain/quote/createRevision';
import { selectJob } from '@/redux/selectors/jobs';
import { selectQuoteSummary } from '@/redux/selectors/quoteDocuments';
import { selectLatestQuote, selectQuoteContent, selectQuoteStatus } from '@/redux/selectors/quotes';
import type { AppThunk, ThunkContext } from '@/redux/types';
import type { Job, QuoteReference } from '@/types/job';
import type { SignatureDrawing } from '@/types/quote';
import { toCalendarDate } from '@/utils/dates';

import { editJob } from './editJob';
import { reserveRevision } from './quoteCounters';
import {
  confirmQuoteStored,
  loadQuote,
  recordQuote,
  storeSignature,
  storeSnapshot,
} from './quoteDocuments';

type IssueResult =
  | { status: 'issued'; quoteId: string }
  | { status: 'nameMissing' }
  /** An error toast has named the cause, unless the job is no longer open. */
  | { status: 'failed' };

const FAILED: IssueResult = { status: 'failed' };

/** The running `issueQuote` calls of each store, by job id. */
const runningIssues = new WeakMap<ThunkContext, Map<string, Promise<IssueResult>>>();

function markQuoted(job: Job): void {
  if (job.status === 'draft') job.status = 'quoted';
}

/**
 * Writes the counter, the snapshot, then the job, so a crash can only skip a number or revision.
 */
function addRevision(job: Job): AppThunk<Promise<IssueResult>> {
  return async (dispatch, getState, { clock, createId, locale }) => {
    const content = selectQuoteContent(getState(), job.id);
    const identity = await dispatch(reserveRevision(job));
    if (!content || !identity) return FAILED;

    const { snapshot, summary } = createRevision({
      id: createId(),
      jobId: job.id,
      ...identity,
      languageTag: locale.languageTag,
      content,
      now: clock.getNow(),
    });
    if (!(await dispatch(storeSnapshot(snapshot)))) return FAILED;

    const isStored = await dispatch(
      recordQuote({ jobId: job.id, quoteId: summary.id }, (draft) => {
        draft.quotes.push(summary);
        markQuoted(draft);
      }),
    );
    return isStored ? { status: 'issued', quoteId: summary.id } : FAILED;
  };
}

function reuseOrAddRevision(jobId: string): AppThunk<Promise<IssueResult>> {
  return async (dispatch, getState, { clock }) => {
    const quoteId = selectLatestQuote(getState(), jobId)?.id;
    if (quoteId) await dispatch(loadQuote({ jobId, quoteId }));

    const job = selectJob(getState(), jobId);
    if (!job) return FAILED;
    if (job.customerName.trim() === '') return { status: 'nameMissing' };
    if (!quoteId || selectQuoteStatus(getState(), jobId, clock.getNow()) !== 'current') {
      return dispatch(addRevision(job));
    }
    dispatch(editJob(jobId, markQuoted));
    const isStored = await dispatch(confirmQuoteStored({ jobId, quoteId }));
    return isStored ? { status: 'issued', quoteId } : FAILED;
  };
}

/**
 * Resolves to the latest revision of an open job while it is current, and otherwise issues a new
 * one. Concurrent calls for one job share one result.
 */
export function issueQuote(jobId: string): AppThunk<Promise<IssueResult>> {
  return (dispatch, _getState, context) => {
    const issues = runningIssues.get(context) ?? new Map<string, Promise<IssueResult>>();
    const issue =
      issues.get(jobId) ?? dispatch(reuseOrAddRevision(jobId)).finally(() => issues.delete(jobId));
    runningIssues.set(context, issues.set(jobId, issue));
    return issue;
  };
}

/**
 * Resolves to true once the revision is stored as signed. An existing signature is never replaced.
 */
export function signQuote(
  { jobId, quoteId }: QuoteReference,
  drawing: SignatureDrawing,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { clock }) => {
    const quote = selectQuoteSummary(getState(), { jobId, quoteId });
    if (!quote) return false;
    if (quote.signedAt) return dispatch(confirmQuoteStored({ jobId, quoteId }));

    const now = clock.getNow();
    const signedAt = now.toISOString();
    const signature = { ...drawing, jobId, quoteId, signedAt, signedOn: toCalendarDate(now) };
    if (!(await dispatch(storeSignature(signature)))) return false;

    return dispatch(
      recordQuote({ jobId, quoteId }, (draft) => {
        const signedQuote = draft.quotes.find(({ id }) => id === quoteId);
        if (signedQuote) signedQuote.signedAt = signedAt;
      }),
    );
  };
}
