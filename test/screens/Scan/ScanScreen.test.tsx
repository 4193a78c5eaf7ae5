import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import type { ScannerScenario } from '@/dev/scanner/scannerScenario';
import { buildJob, buildRoom } from '@/test/builders';
import {
  advanceTime,
  changeAppState,
  flushUpdates,
  press,
  renderApp,
} from '@/test/support/renderApp';
import { createCameraPermission, startScan } from '@/test/support/scanFlow';
import { JOB_LIMITS } from '@/types/limits';
import type { PermissionStatus } from '@/types/scanner';

const INCIDENT_DELAY_MS = 2000;
const REPLAY_DURATION_MS = 4000;

/** Launches the app with one job. `getRooms` reads that job's rooms from the repository. */
async function renderJob(options: Parameters<typeof renderApp>[0] = {}, job = buildJob()) {
  const app = await renderApp({ jobs: [job], ...options });
  async function getRooms() {
    const result = await app.repository.readJob(job.id);
    return result.status === 'found' ? result.value.rooms : undefined;
  }
  return { ...app, getRooms };
}

async function renderScan(scanner: Partial<ScannerScenario> = {}) {
  const app = await renderJob({ scanner });
  await startScan();
  return app;
}

async function renderWithPermission(status: PermissionStatus, answer?: PermissionStatus) {
  const cameraPermission = createCameraPermission(status, answer);
  const app = await renderJob({ services: { cameraPermission } });
  await startScan();
  return { ...app, cameraPermission };
}

describe('scanning', () => {
  it('shows the running counts', async () => {
    await renderScan();
    await advanceTime(REPLAY_DURATION_MS);

    expect(screen.getByLabelText('Walls: 6')).toBeOnTheScreen();
    expect(screen.getByLabelText('Items: 12')).toBeOnTheScreen();
  });

  it('shows the elapsed time', async () => {
    await renderScan();
    await advanceTime(65_000);

    expect(screen.getByLabelText('Elapsed time 1:05')).toBeOnTheScreen();
  });

  it('saves the room with its measurements on Finish', async () => {
    const app = await renderScan();
    await press('Finish');

    expect(await app.getRooms()).toMatchObject([
      {
        name: 'Living room',
        source: 'scan',
        floorAreaM2: 25.88,
        ceilingHeightM: 2.5,
        isPartialScan: false,
      },
    ]);
    expect(app.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  it('gives the items new ids, which the plan refers to', async () => {
    const app = await renderScan();
    await press('Finish');

    const [room] = (await app.getRooms()) ?? [];
    const itemIds = new Set(room?.items.map((item) => item.id));
    expect(itemIds).not.toContain('detection-0');
    expect(new Set(room?.floorPlan?.pieces.map((piece) => piece.itemId))).toEqual(itemIds);
  });

  it('adds one room on a double tap of Finish', async () => {
    const app = await renderScan();
    const finishButton = screen.getByRole('button', { name: 'Finish' });

    act(() => {
      fireEvent.press(finishButton);
      fireEvent.press(finishButton);
    });
    await flushUpdates();

    expect(await app.getRooms()).toHaveLength(1);
  });

  it('stops the scanner and saves nothing on Cancel', async () => {
    const app = await renderScan();
    const cancel = jest.spyOn(app.roomScanner, 'cancel');
    await press('Cancel');

    expect(cancel).toHaveBeenCalledTimes(1);
    expect(await app.getRooms()).toEqual([]);
  });

  it('stops the scanner on the Android back button', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await renderScan();
    const cancel = jest.spyOn(app.roomScanner, 'cancel');

    act(() =>
      addBackListener.mock.calls.forEach(([, listener]) =>
        listener({ type: 'hardwareBackPress', timeStamp: 0 }),
      ),
    );
    await flushUpdates();

    expect(cancel).toHaveBeenCalledTimes(1);
  });

  it('saves nothing when the result arrives after Cancel', async () => {
    const app = await renderScan();
    const capturedRoom = await app.roomScanner.finish();
    jest
      .spyOn(app.roomScanner, 'finish')
      .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 3000, capturedRoom)));

    await press('Finish');
    await press('Cancel');
    await advanceTime(3000);

    expect(await app.getRooms()).toEqual([]);
  });

  it('holds the wake lock until the scan ends', async () => {
    const { wakeLock } = await renderScan();
    const releaseLock = wakeLock.acquire.mock.results[0]?.value;
    expect(releaseLock).not.toHaveBeenCalled();

    await press('Finish');

    expect(releaseLock).toHaveBeenCalledTimes(1);
  });
});

describe('camera permission', () => {
  it('scans once the request is granted', async () => {
    await renderWithPermission('undetermined', 'granted');

    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });

  it('scans on return from the system settings with access allowed', async () => {
    const { cameraPermission } = await renderWithPermission('denied');
    cameraPermission.getStatus.mockResolvedValue('granted');

    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });

  it('adds a manual room from the denied state', async () => {
    const app = await renderWithPermission('denied');
    await press('Manual');

    expect(await app.getRooms()).toMatchObject([{ type: 'livingRoom', source: 'manual' }]);
  });
});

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

    await press('Keep partial');

    expect(await app.getRooms()).toMatchObject([{ source: 'scan', isPartialScan: true }]);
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

    await press('Retry');

    expect(start).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Walls: 0')).toBeOnTheScreen();
  });

  it('offers Manual in place of Keep partial when a failure leaves nothing to keep', async () => {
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
  ])('for %j shows "%s" and leads to Manual', async (scanner, title) => {
    const app = await renderScan(scanner);
    await advanceTime(INCIDENT_DELAY_MS);
    await press('Finish');
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();

    await press('Manual');

    expect(await app.getRooms()).toMatchObject([{ source: 'manual' }]);
  });
});

describe('a job at its room limit', () => {
  async function finishScanInFullJob() {
    const rooms = Array.from({ length: JOB_LIMITS.roomCount }, (_, index) =>
      buildRoom({ name: `Unit ${index}` }),
    );
    const app = await renderJob({}, buildJob({ rooms }));
    await startScan();
    await press('Finish');
    return app;
  }

  it('names the limit', async () => {
    await finishScanInFullJob();

    expect(screen.getByText('A job can have up to 100 rooms.')).toBeOnTheScreen();
  });

  it('leaves only after the user confirms discarding the scan', async () => {
    await finishScanInFullJob();

    await press('Cancel');
    expect(screen.getByText('Discard this scan?')).toBeOnTheScreen();
    await press('Discard');

    expect(screen.queryByText('This job is full')).toBeNull();
  });

  it('saves the scan once a room has been deleted', async () => {
    const app = await finishScanInFullJob();

    await press('Open job');
    await press(/^Unit 0/);
    await press('Edit room');
    await press('Delete room');
    await press('Back');
    await press('Save scan');

    expect((await app.getRooms())?.at(-1)).toMatchObject({ source: 'scan' });
    expect(screen.queryByText('This job is full')).toBeNull();
  });
});
