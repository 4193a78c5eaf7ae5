// Prints the cost of a backup and of its restore, through the real store and repository.
import { randomUUID } from 'node:crypto';

import { createJobId } from '@/domain/job/jobIds';
import { buildJob, LIFETIME_ENTITLEMENT, TEST_NOW } from '@/test/builders';
import { buildIssuedQuote, buildNumberedRooms } from '@/test/builders/quotes';
import { launchPhone } from '@/test/support/launchPhone';

const JOB_COUNTS = [100, 1000];

/** Processor time is less affected by other processes than elapsed time. */
function getProcessorTimeMs(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

/** Returns a quoted job of 150 items, with ids as long as those of a phone. */
function buildLargeJob(): ReturnType<typeof buildIssuedQuote> {
  const rooms = buildNumberedRooms(10, 15).map((room) => ({
    ...room,
    items: room.items.map((item) => ({ ...item, id: randomUUID() })),
  }));
  return buildIssuedQuote(buildJob({ id: createJobId(new Date(TEST_NOW), randomUUID()), rooms }));
}

async function measureStep<Result>(name: string, run: () => Promise<Result>): Promise<Result> {
  const startMs = getProcessorTimeMs();
  const taskDurationsMs: number[] = [];
  let taskStartMs = startMs;
  function endTask(): void {
    const nowMs = getProcessorTimeMs();
    taskDurationsMs.push(nowMs - taskStartMs);
    taskStartMs = nowMs;
  }

  const timer = setInterval(endTask, 0);
  const result = await run();
  clearInterval(timer);
  endTask();
  const [totalMs, longestMs] = [taskStartMs - startMs, Math.max(...taskDurationsMs)];
  console.log(`  ${name}: ${totalMs.toFixed(0)} ms, longest task ${longestMs.toFixed(0)} ms`);
  return result;
}

async function measureBackup(jobCount: number): Promise<void> {
  const quotes = Array.from({ length: jobCount }, buildLargeJob);
  const phone = await launchPhone({
    entitlement: LIFETIME_ENTITLEMENT,
    jobs: quotes.map(({ job }) => job),
    snapshots: quotes.map(({ snapshot }) => snapshot),
  });
  const wipedPhone = await launchPhone();

  console.log(`${jobCount} jobs`);
  const text = await measureStep('export', () => phone.exportBackup());
  const problem = await measureStep('restore', () => wipedPhone.restoreFile(text));
  if (problem) throw new Error(`Restore of ${jobCount} jobs failed: ${problem.title}`);

  const indentedText = JSON.stringify(JSON.parse(text), null, 4).replaceAll('\n', '\r\n');
  const [sizeMb, indentedSizeMb] = [text, indentedText].map(({ length }) => length / 1_000_000);
  console.log(`  size: ${sizeMb?.toFixed(1)} MB, re-indented ${indentedSizeMb?.toFixed(1)} MB`);
}

async function measureAll(): Promise<void> {
  for (const jobCount of JOB_COUNTS) await measureBackup(jobCount);
}

void measureAll();
