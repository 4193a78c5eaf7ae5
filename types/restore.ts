import type { BackupFile, JobBundle } from './backup';

/** Why a file was refused or a restore stopped, in the user's words. */
export interface RestoreProblem {
  title: string;
  message: string;
}

/**
 * - `add`: the phone has no job with this id.
 * - `replace`: the file's version descends from the phone's.
 * - `extend`: the phone's version stays, and gains revisions or signatures that it lacks.
 * - `conflict`: both versions have edits that the other lacks.
 * - `copy`: a document on the phone is unreadable, so the job is restored under another id.
 * - `leave`: the file holds nothing new.
 */
export type JobOutcome = 'add' | 'replace' | 'extend' | 'conflict' | 'copy' | 'leave';

export interface PlannedJob {
  bundle: JobBundle;
  outcome: JobOutcome;
  /** Null when the phone has no readable version. */
  phoneUpdatedAt: string | null;
}

export interface RestorePlan {
  file: BackupFile;
  /** One per job of `file`. */
  jobs: PlannedJob[];
}

export type RestoreSource = 'phone' | 'file';
export type ConflictResolution = RestoreSource | 'both';

export const RESTORED_TABLE_NAMES = ['settings', 'rateCards', 'boxSizes'] as const;
export type RestoredTableName = (typeof RESTORED_TABLE_NAMES)[number];

/** `choice`: the result depends on the `RestoreSource` that the user chooses. */
export type TableOutcome = 'leave' | 'restore' | 'choice';

export interface RestoreChoices extends Record<RestoredTableName, RestoreSource> {
  /** Keyed by job id. A conflict without an entry keeps both versions. */
  conflicts: Record<string, ConflictResolution>;
}
