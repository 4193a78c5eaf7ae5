import { PIECES_BY_ID } from '@/data/catalogue';
import { ITEM_CATEGORIES } from '@/data/itemLabels';
import type { IconName } from '@/types/icon';
import type { Item } from '@/types/item';

/** Fixtures are detected but not in the catalogue, so their names select their icons. */
const FIXTURE_ICONS: [namePattern: RegExp, icon: IconName][] = [
  [/toilet/i, 'toilet'],
  [/sink|basin|vanity/i, 'faucet-variant'],
  [/\bbath(tub)?\b/i, 'bathtub-outline'],
  [/stairs/i, 'stairs'],
  [/fireplace/i, 'fireplace'],
  [/hob|oven/i, 'stove'],
  [/wall|shelf/i, 'cupboard-outline'],
];

/** Returns the icon of the item's catalogue piece, or else of its fixture name or its category. */
export function getItemIcon(item: Pick<Item, 'name' | 'category' | 'catalogueId'>): IconName {
  const piece = item.catalogueId === undefined ? undefined : PIECES_BY_ID.get(item.catalogueId);
  const fixtureIcon =
    item.category === 'fixture'
      ? FIXTURE_ICONS.find(([namePattern]) => namePattern.test(item.name))?.[1]
      : undefined;
  return piece?.icon ?? fixtureIcon ?? ITEM_CATEGORIES[item.category].icon;
}
