import { searchPieces } from '@/domain/catalogue/searchPieces';
import type { Piece } from '@/types/item';

const CUSTOM_PIECE: Piece = {
  id: 'custom-1',
  name: 'Étagère',
  category: 'storage',
  lengthCm: 80,
  widthCm: 30,
  heightCm: 160,
};

function searchNames(query: string) {
  return searchPieces(query, [CUSTOM_PIECE]).map((piece) => piece.name);
}

describe('searchPieces', () => {
  it.each([
    ['couch', '3-seat sofa'],
    ['closet', '2-door wardrobe'],
    ['refrigerator', 'Fridge freezer'],
    ['nightstand', 'Bedside table'],
  ])('finds the synonym %s', (query, expectedName) => {
    expect(searchNames(query)).toContain(expectedName);
  });

  it('ignores case and accents in the query', () => {
    expect(searchNames('MÍCROWAVE')).toEqual(['Microwave']);
  });

  it('ignores accents in a custom piece', () => {
    expect(searchNames('etagere')).toEqual(['Étagère']);
  });

  it('matches words in any order', () => {
    expect(searchNames(' wardrobe,  3 ')).toEqual(['3-door wardrobe']);
  });

  it('ranks a name above a synonym', () => {
    expect(searchNames('armchair')).toEqual(['Armchair', 'Recliner']);
  });

  it('does not match non-adjacent letters', () => {
    expect(searchNames('sfa')).toEqual([]);
  });
});
