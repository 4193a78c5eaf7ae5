import { getResolution } from '@/domain/backup/mergeJob';
import type { JobOutcome, PlannedJob, RestoreChoices, RestorePlan } from '@/types/restore';
import { formatCount } from '@/utils/formatCount';

export type PlanRow =
  | { kind: 'heading'; key: string; title: string; note?: string }
  | { kind: 'job'; key: string; plannedJob: PlannedJob; isFirst: boolean; isLast: boolean };

/** In display order: what needs a decision comes first. */
const SECTIONS: { outcome: JobOutcome; title: string; note?: string }[] = [
  {
    outcome: 'conflict',
    title: 'Changed in both places',
    note: 'Keep both adds the file’s version as a restored copy. Every choice keeps all quotes. If both signed the same quote, only Keep both keeps the file’s signature too.',
  },
  { outcome: 'replace', title: 'To update', note: 'The file has a newer version.' },
  {
    outcome: 'copy',
    title: 'To add as a copy',
    note: 'The version on this device cannot be read. It stays as it is.',
  },
  { outcome: 'extend', title: 'To complete', note: 'Missing quotes and signatures are added.' },
  { outcome: 'add', title: 'To add' },
  { outcome: 'leave', title: 'To leave', note: 'This device has the same or a newer version.' },
];

export function countJobs({ jobs }: RestorePlan, ...outcomes: JobOutcome[]): number {
  return jobs.filter(({ outcome }) => outcomes.includes(outcome)).length;
}

export function buildPlanRows(plan: RestorePlan): PlanRow[] {
  return SECTIONS.flatMap(({ outcome, title, note }): PlanRow[] => {
    const rows = plan.jobs
      .filter((plannedJob) => plannedJob.outcome === outcome)
      .map((plannedJob, index, { length }): PlanRow => ({
        kind: 'job',
        key: `job:${plannedJob.bundle.job.id}`,
        plannedJob,
        isFirst: index === 0,
        isLast: index === length - 1,
      }));
    if (rows.length === 0) return [];
    return [{ kind: 'heading', key: outcome, title: `${title} · ${rows.length}`, note }, ...rows];
  });
}

export function describeResult(plan: RestorePlan, choices: RestoreChoices): string {
  const resolutions = plan.jobs
    .filter(({ outcome }) => outcome === 'conflict')
    .map(({ bundle }) => getResolution(choices, bundle.job.id));
  const addedCount =
    countJobs(plan, 'add', 'copy') + resolutions.filter((value) => value === 'both').length;
  const updatedCount =
    countJobs(plan, 'replace', 'extend') + resolutions.filter((value) => value === 'file').length;

  const sentences = [
    addedCount > 0 && `${formatCount(addedCount, 'job')} added.`,
    updatedCount > 0 && `${formatCount(updatedCount, 'job')} updated.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'No job was added or replaced.';
}
