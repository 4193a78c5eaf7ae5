import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

/** Returns the calendar date of `instant` in the device's time zone, as `YYYY-MM-DD`. */
export function toCalendarDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

/** Returns noon on `date` in the device's time zone. No daylight saving change skips noon. */
export function toLocalNoon(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(toLocalNoon(date), dayCount));
}
