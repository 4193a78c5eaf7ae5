import { getItemIcon } from '@/domain/catalogue/getItemIcon';
import { buildItem } from '@/test/builders';

describe('getItemIcon', () => {
  it('uses the icon of the catalogue piece', () => {
    expect(getItemIcon(buildItem({ category: 'other', catalogueId: 'bicycle' }))).toBe('bicycle');
  });

  it('recognises a fixture by its name', () => {
    expect(getItemIcon(buildItem({ category: 'fixture', name: 'Toilet' }))).toBe('toilet');
  });

  it('falls back to the category for a custom piece', () => {
    const item = buildItem({ category: 'wardrobe', catalogueId: 'custom-1' });

    expect(getItemIcon(item)).toBe('wardrobe-outline');
  });
});
