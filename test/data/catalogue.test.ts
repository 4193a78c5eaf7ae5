import { CATALOGUE, PIECES_BY_ID } from '@/data/catalogue';
import { LIKELY_PIECE_IDS } from '@/data/catalogue/likelyPieces';
import cubeSheet from '@/test/fixtures/cube-sheet.json';
import { pieceSchema } from '@/types/item';

describe('CATALOGUE', () => {
  it('has at least 130 pieces', () => {
    expect(CATALOGUE.length).toBeGreaterThanOrEqual(130);
  });

  it.each(['id', 'name'] as const)('gives each piece a unique %s', (key) => {
    expect(new Set(CATALOGUE.map((piece) => piece[key])).size).toBe(CATALOGUE.length);
  });

  it('holds only pieces that can be stored', () => {
    expect(CATALOGUE.filter((piece) => !pieceSchema.safeParse(piece).success)).toEqual([]);
  });

  it('sizes each piece within 20% of its cube-sheet volume', () => {
    const outliers = Object.values(cubeSheet).filter(({ pieceId, volumeM3 }) => {
      const { lengthCm = 0, widthCm = 0, heightCm = 0 } = PIECES_BY_ID.get(pieceId) ?? {};
      return Math.abs((lengthCm * widthCm * heightCm) / 1e6 / volumeM3 - 1) > 0.2;
    });

    expect(outliers).toEqual([]);
  });
});

describe('LIKELY_PIECE_IDS', () => {
  it('lists every piece in at least one tab', () => {
    const listedIds = new Set<string>(Object.values(LIKELY_PIECE_IDS).flat());

    expect(CATALOGUE.filter(({ id }) => !listedIds.has(id))).toEqual([]);
  });

  it('lists no piece twice in one tab', () => {
    const tabs = Object.values(LIKELY_PIECE_IDS);

    expect(tabs.filter((pieceIds) => new Set(pieceIds).size < pieceIds.length)).toEqual([]);
  });
});
