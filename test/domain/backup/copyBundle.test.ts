import { copyBundle, getCopyId } from '@/domain/backup/copyBundle';
import { buildJob } from '@/test/builders';
import { buildSignedBundle } from '@/test/builders/backups';
import { jobBundleSchema } from '@/types/backup';

it('derives the same copy id whatever the key order of the vector', () => {
  const job = buildJob({ versionVector: { a: 1, b: 2 } });

  expect(getCopyId({ ...job, versionVector: { b: 2, a: 1 } })).toBe(getCopyId(job));
});

it('derives another copy id for another version', () => {
  const job = buildJob({ versionVector: { a: 1 } });

  expect(getCopyId({ ...job, versionVector: { a: 2 } })).not.toBe(getCopyId(job));
});

it('keeps the copy of a job with the longest id and name valid', () => {
  const bundle = buildSignedBundle({ customerName: `a${'🚚'.repeat(49)}` });
  const copy = copyBundle({ ...bundle, job: { ...bundle.job, id: 'a'.repeat(80) } });

  expect(jobBundleSchema.parse(copy).job.customerName).toBe(`a${'🚚'.repeat(41)} (restored copy)`);
});
