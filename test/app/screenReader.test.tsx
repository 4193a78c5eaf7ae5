import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildJob } from '@/test/builders';
import { advanceTime, openJob, pressControl, renderApp, typeText } from '@/test/support/renderApp';

function queryQuoteButton() {
  return screen.queryByRole('button', { name: 'Quote' });
}

async function openJobDetail(options: Parameters<typeof renderApp>[0] = {}) {
  await renderApp({ jobs: [buildJob()], ...options });
  await openJob();
}

describe('the screen behind a modal', () => {
  it('is hidden while a sheet is open', async () => {
    await openJobDetail();

    await pressControl('More');

    expect(queryQuoteButton()).toBeNull();
  });

  it('stays hidden when a dialog replaces the sheet', async () => {
    await openJobDetail();
    await pressControl('More');

    await pressControl('Delete job');

    expect(queryQuoteButton()).toBeNull();
  });

  it('is reachable after the modal closes', async () => {
    await openJobDetail();
    await pressControl('More');
    await pressControl('Delete job');

    await pressControl('Cancel');

    expect(queryQuoteButton()).toBeOnTheScreen();
  });
});

describe('announcements', () => {
  it('speaks the error of a field', async () => {
    await openJobDetail();
    await pressControl('Edit job');

    await typeText('Distance', '1.234');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Use at most 2 decimals',
    );
  });

  it('speaks the failure of a scan', async () => {
    await openJobDetail({ scanner: { incident: 'trackingLost' } });
    await pressControl('Add room');
    await pressControl('Scan');

    await advanceTime(10_000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Tracking lost');
  });
});
