import isEqual from 'fast-deep-equal';

import { BLANK_JOB_DETAILS } from '@/data/defaults';
import type { Job } from '@/types/job';

const DETAIL_FIELDS = Object.keys(BLANK_JOB_DETAILS) as (keyof typeof BLANK_JOB_DETAILS)[];

/** Returns true when `job` holds nothing that the user entered, apart from whitespace. */
export function isBlankJob(job: Job): boolean {
  return (
    job.rooms.length === 0 &&
    job.quotes.length === 0 &&
    DETAIL_FIELDS.every((field) => {
      const value = job[field];
      return isEqual(typeof value === 'string' ? value.trim() : value, BLANK_JOB_DETAILS[field]);
    })
  );
}
