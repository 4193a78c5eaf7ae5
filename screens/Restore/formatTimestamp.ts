import { format } from 'date-fns/format';

/** Returns the local date and time, such as "11 Jan 2027, 14:05". */
export function formatTimestamp(timestamp: string): string {
  return format(new Date(timestamp), 'd MMM yyyy, HH:mm');
}
