import { confirmItem, moveItem, toggleItem } from '@/redux/thunks/items';
import { buildItem } from '@/test/builders';
import { launchRoom } from '@/test/support/launchRoom';

describe('a detection with needsCheck', () => {
  it.each([
    ['confirmItem', confirmItem, true],
    ['toggleItem', toggleItem, false],
  ])('is checked by %s', async (_name, createThunk, included) => {
    const item = buildItem();
    const { store, reference, getRoom } = await launchRoom({
      items: [{ ...item, needsCheck: true }],
    });

    store.dispatch(createThunk({ ...reference, itemId: item.id }));

    expect(getRoom().items).toEqual([{ ...item, included }]);
  });
});

describe('moveItem', () => {
  it.each([
    [0, 2, 'BCA'],
    [2, 1, 'ACB'],
    [0, -1, 'ABC'],
    [2, 3, 'ABC'],
  ])('moves index %i to %i, giving %s', async (fromIndex, toIndex, expectedOrder) => {
    const items = ['A', 'B', 'C'].map((name) => buildItem({ name }));
    const { store, reference, getRoom } = await launchRoom({ items });

    store.dispatch(moveItem(reference, fromIndex, toIndex));

    expect(getRoom().items.map(({ name }) => name)).toEqual([...expectedOrder]);
  });
});
