import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem, buildJob } from '@/test/builders';
import { buildScannedRoom } from '@/test/builders/rooms';
import {
  flushUpdates,
  leaveField,
  openJob,
  pressControl,
  renderApp,
  typeText,
} from '@/test/support/renderApp';
import { expectRoomTotal, renderRoom } from '@/test/support/renderRoom';

const ITEMS = [buildItem({ name: 'Sofa' }), buildItem({ name: 'Desk' })];

async function runRowAction(rowName: RegExp, actionName: string) {
  const row = screen.getByRole('button', { name: rowName });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}

describe('Room Editor', () => {
  it('shows the empty state for a room without items', async () => {
    await renderRoom();

    expect(screen.getByText('No items yet')).toBeOnTheScreen();
  });

  it('excludes a switched-off item from the total', async () => {
    await renderRoom({ items: ITEMS });

    await pressControl('Moving Desk', 'switch');

    expectRoomTotal('1.00 m³');
  });

  it('renders only the toggled row of a 300-row room', async () => {
    const items = Array.from({ length: 300 }, (_, index) => buildItem({ name: `Item ${index}` }));
    await renderRoom({ items });
    // Each render of a row passes it a new `onAccessibilityAction` function.
    const getRowHandlers = () =>
      screen
        .getAllByRole('button', { name: /^Item \d/ })
        .map((row) => row.props.onAccessibilityAction);
    const previousHandlers = getRowHandlers();

    await pressControl('Moving Item 3', 'switch');

    expect(getRowHandlers().filter((handler) => !previousHandlers.includes(handler))).toHaveLength(
      1,
    );
  });

  it('restores a deleted item with Undo', async () => {
    await renderRoom({ items: ITEMS });
    await runRowAction(/^Desk/, 'delete');
    expectRoomTotal('1.00 m³');

    await pressControl('Undo');

    expectRoomTotal('2.00 m³');
  });

  it('reorders through an accessibility action', async () => {
    const { readStoredItems } = await renderRoom({ items: ITEMS });

    await runRowAction(/^Sofa/, 'moveDown');

    expect(await readStoredItems()).toMatchObject([{ name: 'Desk' }, { name: 'Sofa' }]);
  });

  it('counts boxes of each size', async () => {
    await renderRoom();

    await typeText('Small box', '10');
    await pressControl('Increase Large box');

    expectRoomTotal('0.51 m³');
  });

  it('shows an item in imperial units', async () => {
    const item = buildItem({ lengthCm: 121.92, widthCm: 30.48, heightCm: 30.48 });
    await renderRoom({ items: [item] }, { unitSystem: 'imperial' });

    expect(screen.getByRole('button', { name: /^Sofa/ })).toHaveTextContent(
      /48 × 12 × 12 in4 cu ft/,
    );
  });

  it.each([
    ['fittedUnit', 'Fitted unit'],
    ['maybeBuiltIn', 'May be built in'],
  ] as const)('explains the scan note %s', async (scanNote, expectedText) => {
    await renderRoom({ items: [buildItem({ scanNote })] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a box count that is being typed', () => {
  it('is replaced by the estimate while the field still has the focus', async () => {
    await renderRoom({ boxesMedium: 2 });
    await typeText('Medium box', '0');

    await pressControl('Add 12 boxes');

    expect(screen.getByLabelText('Medium box')).toHaveDisplayValue('6');
  });

  it('reverts to the previous count, not a prefix, when the piece limit refuses it', async () => {
    const items = Array.from({ length: 10 }, () => buildItem({ qty: 980 }));
    await renderRoom({ items, boxesMedium: 2 });

    await typeText('Medium box', '99');
    await typeText('Medium box', '999');

    expect(screen.getByLabelText('Medium box')).toHaveDisplayValue('2');
  });
});

describe('a scanned room', () => {
  it('switches a piece beside the plan', async () => {
    const { readStoredItems } = await renderRoom(buildScannedRoom());

    await pressControl(/^On the plan: Toilet/);
    fireEvent.press(screen.getAllByRole('switch')[0]!);

    expect(await readStoredItems()).toContainEqual(
      expect.objectContaining({ name: 'Toilet', included: true }),
    );
  });

  it('selects the row of a tapped piece', async () => {
    await renderRoom(buildScannedRoom());

    await pressControl('On the plan: Armchair');

    expect(screen.getByRole('button', { name: /^Armchair/, selected: true })).toBeOnTheScreen();
  });

  it('clears the check mark of a confirmed detection', async () => {
    await renderRoom(buildScannedRoom());
    expect(screen.getByText('1 to check')).toBeOnTheScreen();
    expect(screen.getByText('Check this')).toBeOnTheScreen();

    await pressControl('Confirm Armchair');

    expect(screen.queryByText('Check this')).toBeNull();
  });

  it('marks a partial scan', async () => {
    await renderRoom(buildScannedRoom({ isPartialScan: true }));

    expect(screen.getByText('Partial scan')).toBeOnTheScreen();
  });
});

describe('the step after a scan', () => {
  async function finishScan() {
    await renderApp({ jobs: [buildJob()] });
    await openJob();
    await pressControl('Add room');
    await pressControl('Scan');
    await pressControl('Finish');
  }

  it('adds the box estimate with one tap', async () => {
    await finishScan();

    await pressControl('Add Boxes');

    expect(screen.getByRole('button', { name: 'Add Boxes, 13 added' })).toBeOnTheScreen();
  });

  it('can be hidden', async () => {
    await finishScan();
    expect(screen.getByRole('button', { name: 'Add Floor lamp' })).toBeOnTheScreen();

    await pressControl('Hide');

    expect(screen.queryByRole('button', { name: 'Add Floor lamp' })).toBeNull();
  });
});

describe('Room details', () => {
  async function renderDetails(...args: Parameters<typeof renderRoom>) {
    const app = await renderRoom(...args);
    await pressControl('Edit room');
    return app;
  }

  it('shows the entered measurements in the Room Editor', async () => {
    await renderDetails();

    await typeText('Floor area', '18,5');
    await typeText('Ceiling height', '2.4');
    await pressControl('Done');

    expect(screen.getByText(/18\.5 m² · ceiling 2\.4 m/)).toBeOnTheScreen();
  });

  it('restores the name when the field is left empty', async () => {
    await renderDetails();

    await typeText('Room name', 'L');
    await typeText('Room name', '');
    await leaveField('Room name');

    expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Living room');
  });

  it('opens the copy of a duplicated room', async () => {
    await renderDetails();

    await pressControl('Duplicate room');

    expect(screen.getByRole('heading', { name: 'Living room 2' })).toBeOnTheScreen();
  });

  it('returns to the job after a deletion, and offers Undo', async () => {
    await renderDetails();

    await pressControl('Delete room');
    await pressControl('Undo');

    expect(screen.getByRole('button', { name: /^Living room/ })).toBeOnTheScreen();
  });
});
