import { copyBundle, getCopyId } from '@/domain/backup/copyBundle';
import { getJobFileName } from '@/domain/backup/fileNames';
import { jobBundleSchema } from '@/types/backup';

import { buildJob } from '../../builders';
import { buildSignedBundle } from '../../builders/backups';

it.each([
  ['Zoë Müller', 'Roomtally-job-Zoe-Muller.json'],
  ['Smith & Sons / TV <55"', 'Roomtally-job-Smith-Sons-TV-55.json'],
  ['李 🚚', 'Roomtally-job.json'],
  ['a'.repeat(100), `Roomtally-job-${'a'.repeat(40)}.json`],
])('names the file of %j', (customerName, expectedName) => {
  expect(getJobFileName(customerName)).toBe(expectedName);
});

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
