import { screen } from '@testing-library/react-native';

import { buildItem, buildJob, buildRoom, buildSettings } from '@/test/builders';
import { openJob, pressControl, renderApp, typeText } from '@/test/support/renderApp';
import { expectRoomTotal, renderRoom } from '@/test/support/renderRoom';

async function renderCatalogue(...args: Parameters<typeof renderRoom>) {
  const app = await renderRoom(...args);
  await pressControl('Add items');
  return app;
}

async function searchCatalogue(query: string) {
  await pressControl('Search');
  await typeText('Search the catalogue', query);
}

function getTileNames() {
  return screen.getAllByLabelText(/^Add [A-Z\d]/).map((tile) => tile.props.accessibilityLabel);
}

describe('Catalogue', () => {
  it('opens on the most likely pieces of the room type', async () => {
    await renderCatalogue({ type: 'bedroom' });

    expect(screen.getByRole('radio', { name: 'Bedroom' })).toBeChecked();
    expect(getTileNames()[0]).toBe('Add Double bed');
  });

  it('adds a unit with each tap, and updates the running volume', async () => {
    await renderCatalogue();

    await pressControl('Add Armchair');
    await pressControl('Add Armchair, 1 added');

    expect(screen.getByRole('button', { name: 'Add Armchair, 2 added' })).toBeOnTheScreen();
    expectRoomTotal('1.43 m³');
  });

  it('removes a unit with the minus button', async () => {
    const { readStoredItems } = await renderCatalogue();
    await pressControl(/^Add Armchair/);
    await pressControl(/^Add Armchair/);

    await pressControl('Remove one: Armchair');

    expect(await readStoredItems()).toMatchObject([{ name: 'Armchair', qty: 1 }]);
  });

  it('adds the box estimate with one tap, and then single boxes', async () => {
    await renderCatalogue();

    await pressControl('Add 12 boxes');
    await pressControl('Add a box');

    expect(screen.getByText('13 boxes')).toBeOnTheScreen();
  });

  it('keeps the order of Recent while its tiles are tapped', async () => {
    await renderCatalogue({}, { recentPieceIds: ['cot', 'desk'] });
    await pressControl('Recent', 'radio');

    await pressControl('Add Desk');

    expect(getTileNames()).toEqual(['Add Cot', 'Add Desk, 1 added']);
  });

  it('searches beyond the open tab', async () => {
    await renderCatalogue();

    await searchCatalogue('nightstand');

    expect(getTileNames()).toEqual(['Add Bedside table']);
  });

  it('offers a search without a match as the name of a custom item', async () => {
    await renderCatalogue();
    await searchCatalogue('Harp');

    await pressControl('Add as custom item');

    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Harp');
  });

  it('deletes a custom piece after a confirmation', async () => {
    await renderCatalogue({}, { customPieces: [buildItem({ name: 'Harp' })] });
    await pressControl('My items', 'radio');

    await pressControl('Delete Harp from my catalogue');
    await pressControl('Delete');

    expect(screen.getByText('No items of your own yet')).toBeOnTheScreen();
  });
});

describe('adding rooms', () => {
  async function startManualRoom() {
    await renderApp({ jobs: [buildJob()] });
    await openJob();
    await pressControl('Add room');
    await pressControl('Kitchen', 'radio');
    await pressControl('Manual');
  }

  it('navigates from Manual through the Catalogue to the Room Editor', async () => {
    await startManualRoom();

    await pressControl('Done');

    expect(screen.getByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();
  });

  it('continues to the next room with one tap on its type', async () => {
    await startManualRoom();

    await pressControl('Next room');
    await pressControl('Garage');

    expect(getTileNames()[0]).toBe('Add Bicycle');
  });

  it('returns to the job with one Back after several rooms', async () => {
    await startManualRoom();
    await pressControl('Next room');
    await pressControl('Hall');
    await pressControl('Done');
    await pressControl('Next room');
    await pressControl('Loft');
    await pressControl('Done');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Quote' })).toBeOnTheScreen();
  });

  it('allows switching to Scan in the Next room sheet', async () => {
    await startManualRoom();
    await pressControl('Next room');

    await pressControl('Scan', 'radio');
    await pressControl('Bedroom');

    expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  });

  it('ignores a lastRoomSource of scan on a device without the sensor', async () => {
    const settings = buildSettings({ lastRoomSource: 'scan' });
    await renderApp({
      jobs: [buildJob({ rooms: [buildRoom()] })],
      settings,
      scanner: { hasSensor: false },
    });
    await openJob();
    await pressControl(/^Living room/);
    await pressControl('Next room');

    await pressControl('Bedroom');

    expect(getTileNames()[0]).toBe('Add Double bed');
  });
});
