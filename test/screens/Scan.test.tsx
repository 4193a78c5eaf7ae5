import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import {
  advanceTime,
  changeAppState,
  flushUpdates,
  pressControl,
  pressButtonTwice,
} from '@/test/support/renderApp';
import {
  createCameraPermission,
  renderJob,
  renderScan,
  REPLAY_DURATION_MS,
  startScan,
} from '@/test/support/scanFlow';
import type { PermissionStatus } from '@/types/scanner';

async function renderWithPermission(status: PermissionStatus, requestResult?: PermissionStatus) {
  const cameraPermission = createCameraPermission(status, requestResult);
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
    await pressControl('Finish');

    expect(await app.readRooms()).toMatchObject([
      {
        name: 'Living room',
        source: 'scan',
        floorAreaM2: 25.88,
        ceilingHeightM: 2.5,
        isPartialScan: false,
      },
    ]);
  });

  it('signals a saved scan with a haptic', async () => {
    const app = await renderScan();

    await pressControl('Finish');

    expect(app.haptics.signalSuccess).toHaveBeenCalledTimes(1);
  });

  it('gives the items new ids, which the plan refers to', async () => {
    const app = await renderScan();
    await pressControl('Finish');

    const [room] = await app.readRooms();
    const itemIds = new Set(room?.items.map((item) => item.id));
    expect(itemIds).not.toContain('detection-0');
    expect(new Set(room?.floorPlan?.pieces.map((piece) => piece.itemId))).toEqual(itemIds);
  });

  it('adds one room on a double tap of Finish', async () => {
    const app = await renderScan();

    await pressButtonTwice('Finish');

    expect(await app.readRooms()).toHaveLength(1);
  });

  it('stops the scanner and saves nothing on Cancel', async () => {
    const app = await renderScan();
    const cancel = jest.spyOn(app.roomScanner, 'cancel');
    await pressControl('Cancel');

    expect(cancel).toHaveBeenCalledTimes(1);
    expect(await app.readRooms()).toEqual([]);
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

    await pressControl('Finish');
    await pressControl('Cancel');
    await advanceTime(3000);

    expect(await app.readRooms()).toEqual([]);
  });

  it('holds the wake lock until the scan ends', async () => {
    const { wakeLock } = await renderScan();
    const releaseLock = wakeLock.acquire.mock.results[0]?.value;
    expect(releaseLock).not.toHaveBeenCalled();

    await pressControl('Finish');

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
    await pressControl('Manual');

    expect(await app.readRooms()).toMatchObject([{ type: 'livingRoom', source: 'manual' }]);
  });
});
