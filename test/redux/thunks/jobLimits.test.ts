import { createLaunchId } from '@/domain/backup/versionVectors';
import { getChecklistRows } from '@/domain/inventory/checklistRows';
import { measureJobBytes } from '@/domain/job/checkJobLimits';
import { selectJob, selectJobCount, selectJobSummary } from '@/redux/selectors/jobs';
import { selectSnapshotLoadStatus } from '@/redux/selectors/quoteDocuments';
import { selectToast } from '@/redux/slices/toast';
import { editJob } from '@/redux/thunks/editJob';
import { addJob } from '@/redux/thunks/jobs';
import { issueQuote } from '@/redux/thunks/quotes';
import { retrySaves } from '@/redux/thunks/saves';
import {
  buildItem,
  buildJob,
  buildRoom,
  buildSettings,
  createUuid,
  TEST_NOW,
} from '@/test/builders';
import { buildJobAtEveryLimit } from '@/test/builders/largeJobs';
import { buildIssuedQuote } from '@/test/builders/quotes';
import { launchStore } from '@/test/support/launchStore';
import type { Job } from '@/types/job';
import { JOB_LIMITS, MAX_LENGTHS, RANGES, SETTINGS_LIMITS } from '@/types/limits';

const job = buildJobAtEveryLimit();

function getFirstRoom(draft: Job) {
  return draft.rooms[0]!;
}

function tickEveryUnit(draft: Job) {
  const loadedAtSeconds = Date.parse(TEST_NOW) / 1000;
  for (const { id, unitCount } of job.rooms.flatMap(getChecklistRows)) {
    draft.ticks[id] = Array.from({ length: unitCount }, (_, index) => [index, loadedAtSeconds]);
  }
}

it.each<[string, (draft: Job) => void]>([
  ['A job can have up to 100 rooms.', (draft) => draft.rooms.push(buildRoom())],
  ['A job can have up to 1,500 item rows.', (draft) => getFirstRoom(draft).items.push(buildItem())],
  ['A job can have up to 10,000 pieces.', (draft) => (getFirstRoom(draft).boxesSmall += 1)],
  [
    'A job can have up to 50 extra charges.',
    (draft) => draft.extraCharges.push({ id: 'extra', label: 'Piano', qty: 1, unitPrice: 1 }),
  ],
  [
    'A job can hold up to 750 KB. Shorten its notes or split it into two jobs.',
    (draft) => (draft.phone = '0'),
  ],
  ['That text can have up to 100 characters.', (draft) => (draft.customerName += 'n')],
  ['That text can have up to 300 characters.', (draft) => (draft.originAddress += 'a')],
  ['That text can have up to 5,000 characters.', (draft) => (draft.customerNotes += 'c')],
])('refuses the edit past a limit with "%s"', async (message, edit) => {
  const { store } = await launchStore({ jobs: [job] });
  const openedJob = selectJob(store.getState(), job.id);

  expect(store.dispatch(editJob(job.id, edit))).toBe(false);
  expect(selectToast(store.getState())).toMatchObject({ message, tone: 'error' });
  expect(selectJob(store.getState(), job.id)).toBe(openedJob);
});

it('counts switched-off items toward the piece limit', async () => {
  const items = Array.from({ length: 11 }, () => buildItem({ qty: 999, included: false }));
  const { store } = await launchStore();

  store.dispatch(addJob(buildJob({ rooms: [buildRoom({ items })] })));

  expect(selectToast(store.getState())?.message).toBe('A job can have up to 10,000 pieces.');
  expect(selectJobCount(store.getState())).toBe(0);
});

it('saves and reopens a job at every limit', async () => {
  const { store, restartStore } = await launchStore();
  expect(measureJobBytes(job)).toBe(JOB_LIMITS.sizeBytes);

  store.dispatch(addJob(job));

  expect(selectJob((await restartStore(job.id)).getState(), job.id)?.rooms).toEqual(job.rooms);
});

it('quotes a job at every limit, and saves a tick for each of its units', async () => {
  const { store, restartStore } = await launchStore({ jobs: [job] });

  await store.dispatch(issueQuote(job.id));
  store.dispatch(editJob(job.id, tickEveryUnit));

  const state = (await restartStore(job.id)).getState();
  const summary = selectJobSummary(state, job.id)!;
  const reference = { jobId: job.id, quoteId: summary.latestQuote!.id };
  expect(summary.loadedCount).toBe(JOB_LIMITS.pieceCount);
  expect(selectSnapshotLoadStatus(state, reference)).toBe('ready');
});

describe('a job at every limit with the most revisions', () => {
  const [firstQuote] = buildIssuedQuote(buildJob()).job.quotes;
  const quotes = Array.from({ length: JOB_LIMITS.revisionCount }, (_, index) => ({
    ...firstQuote!,
    id: createUuid(),
    number: RANGES.quoteNumber.max,
    revision: index + 1,
    total: 123_456_789.12,
    signedAt: TEST_NOW,
  }));

  it('refuses another revision', async () => {
    const { store } = await launchStore({ jobs: [{ ...job, quotes }] });

    expect(await store.dispatch(issueQuote(job.id))).toEqual({ status: 'failed' });
    expect(selectToast(store.getState())?.message).toMatch(/^A job can have up to 100 quote rev/);
  });

  it('saves a tick for each unit after it was edited in 1,000 launches', async () => {
    const launchIds = Array.from({ length: 1000 }, () => createLaunchId(createUuid()));
    const versionVector = Object.fromEntries(launchIds.map((launchId) => [launchId, 9999]));
    const { store } = await launchStore({ jobs: [{ ...job, quotes, versionVector }] });

    expect(store.dispatch(editJob(job.id, tickEveryUnit))).toBe(true);
    expect(await store.dispatch(retrySaves())).toBe(true);
  });
});

it('quotes a job at every limit with the largest settings', async () => {
  // JSON escapes a control character to 6 bytes.
  const name = '\u0001'.repeat(MAX_LENGTHS.name);
  const notes = '\u0001'.repeat(MAX_LENGTHS.notes);
  const customPieces = Array.from({ length: SETTINGS_LIMITS.customPieceCount }, () =>
    buildItem({ id: createUuid(), name }),
  );
  const settings = buildSettings({ terms: notes, footerNote: notes, customPieces });
  const { store } = await launchStore({ jobs: [job], settings });

  expect(await store.dispatch(issueQuote(job.id))).toMatchObject({ status: 'issued' });
});

describe('a stored job that exceeds the limits', () => {
  const oversizedJob = { ...job, rooms: [...job.rooms, buildRoom(), buildRoom()] };

  it.each<[string, (draft: Job) => void, boolean]>([
    ['accepts an edit that shrinks it', (draft) => draft.rooms.pop(), true],
    ['accepts a tick', (draft) => (draft.ticks[job.rooms[0]!.items[0]!.id] = [[0, 1]]), true],
    ['refuses an edit that grows it', (draft) => (draft.phone = '0'), false],
  ])('%s', async (_description, edit, isAccepted) => {
    const { store } = await launchStore({ jobs: [oversizedJob] });

    expect(store.dispatch(editJob(job.id, edit))).toBe(isAccepted);
  });
});
