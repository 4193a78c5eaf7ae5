import assert from 'node:assert';

import isEqual from 'fast-deep-equal';

import { isBlankJob } from '@/domain/job/isBlankJob';
import { summarizeJob } from '@/domain/job/summarizeJob';
import { selectJobIds } from '@/redux/selectors/jobs';
import { selectSaveStatus, selectStartupStatus } from '@/redux/selectors/storage';
import { tablesSlice } from '@/redux/slices/tables';
import type { RootState } from '@/redux/types';
import { jobSchema, type QuoteReference } from '@/types/job';
import type { QuoteSnapshot } from '@/types/quote';
import { TABLE_NAMES, type TableName } from '@/types/repository';

const ABSENT = 'absent';
const DAMAGED_PREFIX = '{"damaged';
const COUNTER_KEYS = ['settings', 'lastQuoteNumber'];
const REVISIONS_KEY = 'lastRevisions';

function copyAsJson(value: unknown): unknown {
  return JSON.parse(JSON.stringify(value));
}

/** What the disk may hold, derived from what the user saw. It parses the stored format itself. */
export class StorageModel {
  /** By key: the last acknowledged value, then each later value, any of which a kill may leave. */
  private readonly allowedValues = new Map<string, unknown[]>();
  private readonly lastSeenValues = new Map<string, unknown>();
  private readonly snapshotTexts = new Map<string, string>();
  private readonly revisionKeys = new Map<string, string>();
  private readonly damagedTableTexts: string[] = [];
  private readonly deletedJobIds = new Set<string>();
  private hasLostRevisions = false;

  constructor(private readonly disk: Map<string, string>) {
    this.recordRestart();
  }

  recordState(state: RootState) {
    if (selectStartupStatus(state) !== 'ready') return;
    for (const job of Object.values(state.jobs.documents)) {
      this.recordValue(`job:${job.id}`, isBlankJob(job) ? ABSENT : job);
    }
    for (const name of TABLE_NAMES) {
      if (!state.storage.unreadableTables[name]) this.recordValue(name, state.tables[name]);
    }
  }

  recordDeletion(jobId: string) {
    this.recordValue(`job:${jobId}`, ABSENT);
    this.deletedJobIds.add(jobId);
  }

  /** Discards the unacknowledged values, and takes the stored values as the acknowledged ones. */
  recordRestart() {
    for (const key of [...TABLE_NAMES, ...this.allowedValues.keys()]) {
      this.allowedValues.set(key, [this.readValue(key)]);
    }
    this.lastSeenValues.clear();
    this.deletedJobIds.clear();
  }

  /** Replaces a stored document with invalid text, unless it is the last copy of the counter. */
  damageDocument(key: string) {
    const isCounterDamaged = COUNTER_KEYS.some((counterKey) => this.isDamaged(counterKey));
    if (this.isDamaged(key) || (COUNTER_KEYS.includes(key) && isCounterDamaged)) return;

    const text = `${DAMAGED_PREFIX} ${key} ${this.damagedTableTexts.length}`;
    this.disk.set(key, text);
    if (this.snapshotTexts.has(key)) this.snapshotTexts.set(key, text);
    if (key === REVISIONS_KEY) this.hasLostRevisions = true;
    if (!key.includes(':')) this.damagedTableTexts.push(text);
  }

  /** Call it whenever no promise callback is queued. */
  assertInvariants(state: RootState) {
    if (selectSaveStatus(state) === 'saved') {
      for (const values of this.allowedValues.values()) values.splice(0, values.length - 1);
      this.assertNoChildren((jobId) => this.deletedJobIds.has(jobId));
    }
    if (selectStartupStatus(state) === 'ready') this.assertJobsListed(state);
    this.assertNoChangeLost();
    this.assertSnapshotsUnique();
    for (const jobId of this.listStoredIds('job')) this.assertJobConsistent(jobId);
  }

  /** Call it after a start-up without faults. */
  assertCleanStartup(state: RootState) {
    assert.equal(selectStartupStatus(state), 'ready');
    this.assertNoChildren((jobId) => !this.disk.has(`job:${jobId}`));
    for (const jobId of selectJobIds(state)) {
      const key = `job:${jobId}`;
      if (this.isDamaged(key)) continue;
      const summary = summarizeJob(jobSchema.parse(this.readValue(key)));
      const expectedEntry = { id: jobId, status: 'ready', summary };
      assert(isEqual(state.jobs.entries[jobId], expectedEntry), `${key} is listed wrongly`);
    }
  }

  /** Call it when a revision is reported as issued. */
  assertQuoteStored({ jobId, quoteId }: QuoteReference) {
    const { quotes } = jobSchema.parse(this.readValue(`job:${jobId}`));
    assert(
      quotes.some(({ id }) => id === quoteId),
      `Issued revision ${quoteId} is not stored`,
    );
  }

  private assertNoChangeLost() {
    for (const [key, values] of this.allowedValues) {
      const storedValue = this.readValue(key);
      const isAllowed = values.some((value) => isEqual(value, storedValue));
      assert(isAllowed, `${key} holds neither its acknowledged value nor a later one`);
    }
    const storedTexts = new Set(this.disk.values());
    for (const text of this.damagedTableTexts) {
      assert(storedTexts.has(text), `The unreadable table ${text} was overwritten`);
    }
  }

  private assertJobsListed(state: RootState) {
    const expectedIds = [...this.allowedValues]
      .filter(([key, values]) => key.startsWith('job:') && values.at(-1) !== ABSENT)
      .map(([key]) => key.slice('job:'.length));
    assert.deepEqual(selectJobIds(state), expectedIds.sort().reverse());
  }

  private assertNoChildren(isParentDeleted: (jobId: string) => boolean) {
    for (const kind of ['summary', 'quote', 'signature']) {
      const orphanParentIds = this.listStoredIds(kind).filter(isParentDeleted);
      assert.deepEqual(orphanParentIds, [], `A ${kind} outlived its job`);
    }
  }

  private assertSnapshotsUnique() {
    for (const [key, text] of this.disk) {
      if (!key.startsWith('quote:')) continue;
      assert.equal(text, this.snapshotTexts.get(key) ?? text, `${key} changed`);
      this.snapshotTexts.set(key, text);
      if (this.isDamaged(key)) continue;

      const { number, revision } = this.readValue(key) as QuoteSnapshot;
      // Without its counter, a revision that no job recorded can be reserved again.
      if (revision > 1 && this.hasLostRevisions) continue;
      const label = `${number}-r${revision}`;
      assert.equal(key, this.revisionKeys.get(label) ?? key, `Quote ${label} repeated`);
      this.revisionKeys.set(label, key);
    }
  }

  private assertJobConsistent(jobId: string) {
    if (this.isDamaged(`job:${jobId}`)) return;
    const job = jobSchema.parse(this.readValue(`job:${jobId}`));
    for (const { id, signedAt } of job.quotes) {
      assert(this.disk.has(`quote:${jobId}:${id}`), `Snapshot ${id} is not stored`);
      assert(
        !signedAt || this.disk.has(`signature:${jobId}:${id}`),
        `Signature ${id} is not stored`,
      );
    }

    const summaryKey = `summary:${jobId}`;
    if (!this.disk.has(summaryKey) || this.isDamaged(summaryKey)) return;
    assert(isEqual(this.readValue(summaryKey), summarizeJob(job)), `${summaryKey} is stale`);
  }

  private recordValue(key: string, value: unknown) {
    if (this.lastSeenValues.get(key) === value) return;
    this.lastSeenValues.set(key, value);
    this.allowedValues.set(key, [...(this.allowedValues.get(key) ?? [ABSENT]), copyAsJson(value)]);
  }

  private listStoredIds(kind: string) {
    return [...this.disk.keys()].flatMap((key) => {
      const [keyKind, jobId] = key.split(':');
      return keyKind === kind && jobId ? [jobId] : [];
    });
  }

  private isDamaged(key: string) {
    return this.disk.get(key)?.startsWith(DAMAGED_PREFIX) ?? false;
  }

  /** Returns the data of a document, the text of a damaged one, or the default of an absent table. */
  private readValue(key: string): unknown {
    const text = this.disk.get(key);
    if (text === undefined) return tablesSlice.getInitialState()[key as TableName] ?? ABSENT;
    return this.isDamaged(key) ? text : JSON.parse(text).data;
  }
}
