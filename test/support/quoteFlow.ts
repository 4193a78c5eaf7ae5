import { selectQuoteStatus } from '@/redux/selectors/quotes';
import { setRateCards } from '@/redux/slices/tables';
import { editJob } from '@/redux/thunks/editJob';
import { issueQuote } from '@/redux/thunks/quotes';
import type { AppStore } from '@/redux/types';
import { buildItem, buildJob, buildRateCard, buildRoom, TEST_NOW } from '@/test/builders';
import type { Item } from '@/types/item';
import type { Job } from '@/types/job';

import { launchStore } from './launchStore';

export const JOB_ID = 'job-1';
export const OTHER_JOB_ID = 'job-2';

export async function launchWithJob(overrides: Partial<Job> = {}) {
  const rooms = [buildRoom({ items: [buildItem({ qty: 20 })], boxesMedium: 10 })];
  const jobs = [buildJob({ id: JOB_ID, rooms, ...overrides }), buildJob({ id: OTHER_JOB_ID })];
  return launchStore({ jobs, rateCards: [buildRateCard()] });
}

export async function issueRevision(store: AppStore, jobId = JOB_ID) {
  const result = await store.dispatch(issueQuote(jobId));
  if (result.status !== 'issued') throw new Error(`issueQuote resolved to ${result.status}`);
  return { jobId, quoteId: result.quoteId };
}

export function getStatus(store: AppStore) {
  return selectQuoteStatus(store.getState(), JOB_ID, new Date(TEST_NOW));
}

export function changeItem(store: AppStore, changes: Partial<Item>) {
  store.dispatch(editJob(JOB_ID, (job) => Object.assign(job.rooms[0]!.items[0]!, changes)));
}

export function changeRates(store: AppStore, rates: Parameters<typeof buildRateCard>[0]) {
  store.dispatch(setRateCards([buildRateCard(rates)]));
}
