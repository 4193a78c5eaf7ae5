import { execFileSync } from 'node:child_process';

import { addCalendarDays } from '@/utils/dates';

describe.each(['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'])('in %s', (timeZone) => {
  let results: Record<string, unknown>;

  beforeAll(() => {
    const scriptPath = require.resolve('../support/printDateResults');
    const output = execFileSync(process.execPath, ['--import', 'tsx', scriptPath], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });
    results = JSON.parse(output);
  });

  it('runs in that time zone', () => {
    expect(results.timeZone).toBe(timeZone);
  });

  it('shows a move date of 2027-03-31 as 31 March', () => {
    expect(results.moveDate).toBe('31 March 2027');
  });

  it('ends 30 days of validity from 00:30 on 1 October on 31 October', () => {
    expect(results.validUntilFromOctober).toBe('2027-10-31');
  });

  it('counts calendar days across a daylight saving change', () => {
    expect(results.validUntilFromMarch).toBe('2027-04-09');
  });

  it('keeps a quote valid until local midnight after its last day', () => {
    expect(results).toMatchObject({ isExpiredBeforeMidnight: false, isExpiredAtMidnight: true });
  });
});

it('counts the leap day', () => {
  expect(addCalendarDays('2028-02-01', 30)).toBe('2028-03-02');
});
