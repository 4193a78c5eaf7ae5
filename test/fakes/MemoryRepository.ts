import { sortJobIds } from '@/domain/job/jobIds';
import { summarizeJob } from '@/domain/job/summarizeJob';
import { decodeDocument, encodeDocument } from '@/lib/storage/documents';
import { jobSchema, type Job, type JobSummary, type QuoteReference } from '@/types/job';
import {
  quoteSnapshotSchema,
  signatureSchema,
  type QuoteSnapshot,
  type Signature,
} from '@/types/quote';
import {
  TABLE_SCHEMAS,
  type ReadResult,
  type Repository,
  type TableName,
  type Tables,
} from '@/types/repository';

type Documents = Map<string, string>;

/** A write takes effect before its promise resolves, so a test can seed without awaiting. */
export class MemoryRepository implements Repository {
  shouldFailWrites = false;
  shouldFailReads = false;

  /** Stored text by table name. A test may set invalid text. */
  readonly tables: Documents = new Map();
  /** Stored text by job id. A test may set invalid text. */
  readonly jobs: Documents = new Map();
  /** Stored text by `<jobId>:<quoteId>`. */
  readonly snapshots: Documents = new Map();
  readonly signatures: Documents = new Map();
  /** Stored text by archive id. */
  readonly archives: Documents = new Map();

  async readTable<Name extends TableName>(name: Name) {
    return this.readDocument<Tables[Name]>(this.tables, name, TABLE_SCHEMAS[name]);
  }

  async writeTable<Name extends TableName>(name: Name, value: Tables[Name]) {
    this.writeDocument(this.tables, name, TABLE_SCHEMAS[name].parse(value));
  }

  async archiveTable(name: TableName, archiveId: string) {
    this.assertWritable();
    const text = this.tables.get(name);
    if (text !== undefined) this.archives.set(archiveId, text);
  }

  async listJobIds() {
    if (this.shouldFailReads) throw new Error('Read failed: shouldFailReads is true');
    return sortJobIds([...this.jobs.keys()]);
  }

  async readJobSummaries(jobIds: string[]) {
    return jobIds.map((jobId): ReadResult<JobSummary> => {
      const result = this.readDocument(this.jobs, jobId, jobSchema);
      return result.status === 'found' ? { ...result, value: summarizeJob(result.value) } : result;
    });
  }

  async readJob(jobId: string) {
    return this.readDocument(this.jobs, jobId, jobSchema);
  }

  async readRawJob(jobId: string) {
    return this.shouldFailReads ? null : (this.jobs.get(jobId) ?? null);
  }

  async writeJob(job: Job) {
    this.writeDocument(this.jobs, job.id, job);
  }

  async deleteJob(jobId: string) {
    this.assertWritable();
    this.jobs.delete(jobId);
    this.deleteChildren((parentId) => parentId === jobId);
  }

  async readSnapshot({ jobId, quoteId }: QuoteReference) {
    return this.readDocument(this.snapshots, `${jobId}:${quoteId}`, quoteSnapshotSchema);
  }

  async writeSnapshot(snapshot: QuoteSnapshot) {
    const key = `${snapshot.jobId}:${snapshot.id}`;
    this.writeDocument(this.snapshots, key, quoteSnapshotSchema.parse(snapshot));
  }

  async readSignature({ jobId, quoteId }: QuoteReference) {
    return this.readDocument(this.signatures, `${jobId}:${quoteId}`, signatureSchema);
  }

  async writeSignature(signature: Signature) {
    const key = `${signature.jobId}:${signature.quoteId}`;
    this.writeDocument(this.signatures, key, signatureSchema.parse(signature));
  }

  async deleteOrphans() {
    this.assertWritable();
    this.deleteChildren((parentId) => !this.jobs.has(parentId));
  }

  private assertWritable() {
    if (this.shouldFailWrites) throw new Error('Write failed: shouldFailWrites is true');
  }

  private readDocument<Value>(
    documents: Documents,
    key: string,
    schema: Parameters<typeof decodeDocument<Value>>[1],
  ): ReadResult<Value> {
    if (this.shouldFailReads) return { status: 'unreadable', reason: 'readFailed' };
    return decodeDocument(documents.get(key) ?? null, schema);
  }

  private writeDocument(documents: Documents, key: string, data: unknown) {
    this.assertWritable();
    documents.set(key, encodeDocument(data));
  }

  private deleteChildren(shouldDelete: (jobId: string) => boolean) {
    for (const documents of [this.snapshots, this.signatures]) {
      for (const key of documents.keys()) {
        if (shouldDelete(key.slice(0, key.indexOf(':')))) documents.delete(key);
      }
    }
  }
}
