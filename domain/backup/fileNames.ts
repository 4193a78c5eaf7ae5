import { toCalendarDate } from '@/utils/dates';

const MAX_SLUG_LENGTH = 40;

export function getBackupFileName(now: Date): string {
  return `Roomtally-backup-${toCalendarDate(now)}.json`;
}

/**
 * Only the ASCII letters and digits of `label` reach the name. An accented letter loses its accent.
 */
export function getJobFileName(label: string): string {
  const unaccented = label.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  const words = unaccented.slice(0, MAX_SLUG_LENGTH).match(/[A-Za-z0-9]+/g) ?? [];
  return `${['Roomtally-job', ...words].join('-')}.json`;
}
