import { screen } from '@testing-library/react-native';

import { buildItem } from '@/test/builders';
import { pressControl, typeText } from '@/test/support/renderApp';
import { expectRoomTotal, renderRoom } from '@/test/support/renderRoom';

describe('a new item', () => {
  async function renderNewItem(...args: Parameters<typeof renderRoom>) {
    const app = await renderRoom(...args);
    await pressControl('Add items');
    await pressControl('Custom item');
    return app;
  }

  async function enterHarp() {
    await typeText('Item name', 'Harp');
    await typeText('Length', '48');
    await typeText('Width', '12');
    await typeText('Height', '12');
  }

  it('shows an error at each missing value', async () => {
    await renderNewItem();
    await typeText('Length', '100');

    await pressControl('Add item');

    for (const message of ['Enter a name', 'Enter the width', 'Enter the height']) {
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
  });

  it('reads sizes in the current units', async () => {
    await renderNewItem({}, { unitSystem: 'imperial' });
    await enterHarp();

    await pressControl('Add item');

    expectRoomTotal('4 cu ft');
  });

  it('can be kept as a custom piece', async () => {
    await renderNewItem();
    await enterHarp();
    await pressControl('Keep in my catalogue', 'switch');
    await pressControl('Add item');

    await pressControl('My items', 'radio');

    expect(screen.getByRole('button', { name: 'Add Harp, 1 added' })).toBeOnTheScreen();
  });

  it('closes without a confirmation while nothing is entered', async () => {
    await renderNewItem();

    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Add items' })).toBeOnTheScreen();
  });

  it('keeps typed text when the user declines to discard it', async () => {
    await renderNewItem();
    await typeText('Item name', 'Harp');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Item name')).toHaveDisplayValue('Harp');
  });

  it('adds nothing when the user discards it', async () => {
    await renderNewItem();
    await enterHarp();

    await pressControl('Back');
    await pressControl('Discard');

    expectRoomTotal('0.00 m³');
  });
});

describe('a stored item', () => {
  async function renderSofa() {
    const app = await renderRoom({ items: [buildItem({ name: 'Desk' }), buildItem()] });
    await pressControl(/^Sofa/);
    return app;
  }

  it('shows its handling flags and note in the Room Editor', async () => {
    await renderSofa();

    await pressControl('Heavy', 'checkbox');
    await typeText('Note', 'Legs unscrew');
    await pressControl('Done');

    expect(screen.getByText('Heavy')).toBeOnTheScreen();
    expect(screen.getByText('Legs unscrew')).toBeOnTheScreen();
  });

  it('keeps its length when 1200 is typed', async () => {
    const { readStoredItems } = await renderSofa();

    await typeText('Length', '120');
    await typeText('Length', '1200');

    expect(await readStoredItems()).toMatchObject([{}, { lengthCm: 200 }]);
  });

  it('moves up without a drag', async () => {
    const { readStoredItems } = await renderSofa();

    await pressControl('Move up');

    expect(await readStoredItems()).toMatchObject([{ name: 'Sofa' }, { name: 'Desk' }]);
  });

  it('is deleted without a swipe', async () => {
    await renderSofa();

    await pressControl('Delete item');

    expectRoomTotal('1.00 m³');
  });

  it('can be kept as a custom piece', async () => {
    const { repository } = await renderSofa();

    await pressControl(/^Keep in my catalogue/);

    expect(await repository.readTable('settings')).toMatchObject({
      value: { customPieces: [{ name: 'Sofa', lengthCm: 200 }] },
    });
  });
});
