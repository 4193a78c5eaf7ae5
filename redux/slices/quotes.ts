import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { QuoteReference } from '@/types/job';
import type { QuoteSnapshot, Signature } from '@/types/quote';
import type { ReadResult } from '@/types/repository';

import { closeJob, removeJob, replaceSummaries } from './jobs';

/** An absent field has not been read yet. */
export interface QuoteDocuments {
  snapshot?: ReadResult<QuoteSnapshot>;
  signature?: ReadResult<Signature>;
  /** True until the job's record of this revision, or of its signing, is known to be stored. */
  isUnconfirmed?: boolean;
}

/** Keyed by job id, then by quote id. */
type QuotesState = Record<string, Record<string, QuoteDocuments>>;

const initialState: QuotesState = {};

export const quotesSlice = createSlice({
  name: 'quotes',
  initialState,
  reducers: {
    receiveQuoteDocuments(state, { payload }: PayloadAction<QuoteReference & QuoteDocuments>) {
      const { jobId, quoteId, ...documents } = payload;
      const quotes = state[jobId];
      state[jobId] = { ...quotes, [quoteId]: { ...quotes?.[quoteId], ...documents } };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(replaceSummaries, (state, { payload }) => {
        for (const { jobId } of payload) delete state[jobId];
      })
      .addMatcher(isAnyOf(closeJob, removeJob), (state, { payload: jobId }) => {
        delete state[jobId];
      }),
});

export const { receiveQuoteDocuments } = quotesSlice.actions;
