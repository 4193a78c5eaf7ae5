import { CATALOGUE, PIECES_BY_ID } from '@/data/catalogue';
import { getPieceFields } from '@/domain/catalogue/pieceRows';
import { selectSettings } from '@/redux/selectors/tables';
import { selectToast } from '@/redux/slices/toast';
import { addPiece, removePiece, saveCustomPiece } from '@/redux/thunks/pieces';
import { buildItem, buildSettings } from '@/test/builders';
import { launchRoom } from '@/test/support/launchRoom';
import { launchStore } from '@/test/support/launchStore';
import type { Item } from '@/types/item';

const ARMCHAIR = PIECES_BY_ID.get('armchair')!;

function launchWithArmchair(overrides: Partial<Item> = {}) {
  const item = buildItem({ ...getPieceFields(ARMCHAIR), catalogueId: ARMCHAIR.id, ...overrides });
  return launchRoom({ items: [item] });
}

describe('addPiece', () => {
  it('raises the quantity of the row of the piece', async () => {
    const { store, reference, getRoom } = await launchWithArmchair();

    store.dispatch(addPiece(reference, ARMCHAIR));

    expect(getRoom().items).toMatchObject([{ qty: 2 }]);
  });

  it.each([{ lengthCm: 120 }, { included: false }, { detected: true }])(
    'adds a new row beside one with %j',
    async (overrides) => {
      const { store, reference, getRoom } = await launchWithArmchair(overrides);

      store.dispatch(addPiece(reference, ARMCHAIR));

      expect(getRoom().items).toMatchObject([{ qty: 1 }, { qty: 1, name: 'Armchair' }]);
    },
  );

  it('refuses a quantity above 999 with a message that names the limit', async () => {
    const { store, reference } = await launchWithArmchair({ qty: 999 });

    expect(store.dispatch(addPiece(reference, ARMCHAIR))).toBe(false);
    expect(selectToast(store.getState())?.message).toContain('999');
  });

  it('keeps the 24 most recent pieces, newest first', async () => {
    const { store, reference } = await launchRoom();
    const pieces = CATALOGUE.slice(0, 30);

    for (const piece of pieces) store.dispatch(addPiece(reference, piece));

    const expectedIds = pieces.slice(6).map(({ id }) => id);
    expect(selectSettings(store.getState()).recentPieceIds).toEqual(expectedIds.reverse());
  });
});

describe('removePiece', () => {
  it('removes the row with its last unit, without a toast', async () => {
    const { store, reference, getRoom } = await launchWithArmchair();

    store.dispatch(removePiece(reference, ARMCHAIR));

    expect(getRoom().items).toEqual([]);
    expect(selectToast(store.getState())).toBeNull();
  });

  it('offers Undo for a row with a note', async () => {
    const { store, reference } = await launchWithArmchair({ note: 'Loose leg' });

    store.dispatch(removePiece(reference, ARMCHAIR));

    expect(selectToast(store.getState())?.deletion).toMatchObject({ item: { note: 'Loose leg' } });
  });
});

describe('saveCustomPiece', () => {
  it('keeps one entry for the same name and size', async () => {
    const { store } = await launchStore();

    store.dispatch(saveCustomPiece(buildItem()));
    store.dispatch(saveCustomPiece(buildItem()));

    expect(selectSettings(store.getState()).customPieces).toHaveLength(1);
  });

  it('refuses the 501st entry with a message that names the limit', async () => {
    const customPieces = Array.from({ length: 500 }, () => buildItem());
    const { store } = await launchStore({ settings: buildSettings({ customPieces }) });

    expect(store.dispatch(saveCustomPiece(buildItem({ name: 'Harp' })))).toBeNull();
    expect(selectToast(store.getState())?.message).toContain('500');
  });
});
