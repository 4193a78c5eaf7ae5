import { screen } from '@testing-library/react-native';

import type { ScannerScenario } from '@/dev/scanner/scannerScenario';
import { buildJob, buildRoom } from '@/test/builders';
import { advanceTime, pressControl } from '@/test/support/renderApp';
import { renderJob, renderScan, REPLAY_DURATION_MS, startScan } from '@/test/support/scanFlow';
import { JOB_LIMITS } from '@/types/limits';

const INCIDENT_DELAY_MS = 2000;

describe('incidents', () => {
  it.each([
    ['trackingLost', 'Tracking lost'],
    ['interrupted', 'Scan interrupted'],
    ['deviceTooHot', 'Device too hot'],
    ['roomTooLarge', 'Room too large'],
    ['internalError', 'Scan stopped'],
    ['tooDark', 'Too dark'],
  ] as const)('keeps a partial room after %s', async (incident, title) => {
    const app = await renderScan({ incident });
    await advanceTime(INCIDENT_DELAY_MS);
    expect(screen.getByText(title)).toBeOnTheScreen();

    await pressControl('Keep partial');

    expect(await app.readRooms()).toMatchObject([{ source: 'scan', isPartialScan: true }]);
  });

  it('signals a failure with a haptic warning', async () => {
    const { haptics } = await renderScan({ incident: 'interrupted' });
    await advanceTime(INCIDENT_DELAY_MS);

    expect(haptics.signalWarning).toHaveBeenCalledTimes(1);
  });

  it('keeps scanning while it is too dark', async () => {
    await renderScan({ incident: 'tooDark' });
    await advanceTime(REPLAY_DURATION_MS);

    expect(screen.getByLabelText('Walls: 6')).toBeOnTheScreen();
  });

  it('starts a new capture on Retry', async () => {
    const app = await renderScan({ incident: 'trackingLost' });
    await advanceTime(INCIDENT_DELAY_MS);
    const start = jest.spyOn(app.roomScanner, 'start');

    await pressControl('Retry');

    expect(start).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Walls: 0')).toBeOnTheScreen();
  });

  it('offers Manual instead of Keep partial when a failure leaves nothing to keep', async () => {
    await renderScan({ incident: 'interrupted', result: 'empty' });
    await advanceTime(INCIDENT_DELAY_MS);

    expect(screen.queryByRole('button', { name: 'Keep partial' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Manual' })).toBeOnTheScreen();
  });

  it('reports a scanner that fails to start', async () => {
    const app = await renderJob();
    jest.spyOn(app.roomScanner, 'start').mockRejectedValue(new Error('DeviceNotSupported'));
    await startScan();

    expect(screen.getByRole('heading', { name: 'Scan stopped' })).toBeOnTheScreen();
  });

  it.each<[Partial<ScannerScenario>, string]>([
    [{ result: 'empty' }, 'Nothing captured'],
    [{ capturedRoom: { walls: [] } }, 'Nothing captured'],
    [{ result: 'malformed' }, 'Could not read the scan'],
    [{ capturedRoom: 'text' }, 'Could not read the scan'],
  ])('for %j shows "%s" and navigates to Manual', async (scanner, title) => {
    const app = await renderScan(scanner);
    await advanceTime(INCIDENT_DELAY_MS);
    await pressControl('Finish');
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();

    await pressControl('Manual');

    expect(await app.readRooms()).toMatchObject([{ source: 'manual' }]);
  });
});

describe('a job at its room limit', () => {
  async function finishScanInFullJob() {
    const rooms = Array.from({ length: JOB_LIMITS.roomCount }, (_, index) =>
      buildRoom({ name: `Unit ${index}` }),
    );
    const app = await renderJob({}, buildJob({ rooms }));
    await startScan();
    await pressControl('Finish');
    return app;
  }

  it('names the limit', async () => {
    await finishScanInFullJob();

    expect(screen.getByText('A job can have up to 100 rooms.')).toBeOnTheScreen();
  });

  it('leaves only after the user confirms discarding the scan', async () => {
    await finishScanInFullJob();

    await pressControl('Cancel');
    expect(screen.getByText('Discard this scan?')).toBeOnTheScreen();
    await pressControl('Discard');

    expect(screen.queryByText('This job is full')).toBeNull();
  });

  it('saves the scan once a room has been deleted', async () => {
    const app = await finishScanInFullJob();

    await pressControl('Open job');
    await pressControl(/^Unit 0/);
    await pressControl('Edit room');
    await pressControl('Delete room');
    await pressControl('Back');
    await pressControl('Save scan');

    expect((await app.readRooms()).at(-1)).toMatchObject({ source: 'scan' });
    expect(screen.queryByText('This job is full')).toBeNull();
  });
});
