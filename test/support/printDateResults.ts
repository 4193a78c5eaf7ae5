// Runs as a child process, because a Jest test cannot change its own time zone.
import { isQuoteExpired } from '@/domain/quote/isQuoteExpired';
import { createFormatter } from '@/utils/createFormatter';
import { addCalendarDays, toCalendarDate } from '@/utils/dates';

const formatter = createFormatter({ languageTag: 'en-GB', unitSystem: 'metric', currency: 'EUR' });

function calculateValidUntil(localTime: string) {
  return addCalendarDays(toCalendarDate(new Date(localTime)), 30);
}

function isExpiredAt(localTime: string) {
  return isQuoteExpired({ validUntil: '2027-10-31' }, new Date(localTime));
}

console.log(
  JSON.stringify({
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    moveDate: formatter.formatDate('2027-03-31', 'long'),
    validUntilFromOctober: calculateValidUntil('2027-10-01T00:30'),
    validUntilFromMarch: calculateValidUntil('2027-03-10T23:30'),
    isExpiredBeforeMidnight: isExpiredAt('2027-10-31T23:59'),
    isExpiredAtMidnight: isExpiredAt('2027-11-01T00:00'),
  }),
);
