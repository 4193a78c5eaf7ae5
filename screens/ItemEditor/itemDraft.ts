import type { Dimensions, Item } from '@/types/item';

type ItemFields = Omit<Item, 'id' | 'detected'>;

/** The values of the item form. A dimension is null until it is entered. */
export type ItemDraft = Omit<ItemFields, keyof Dimensions> &
  Record<keyof Dimensions, number | null>;

export type ItemChanges = Partial<ItemFields>;

export function createItemDraft(name: string): ItemDraft {
  return {
    name,
    category: 'other',
    lengthCm: null,
    widthCm: null,
    heightCm: null,
    qty: 1,
    included: true,
  };
}

export function hasDimensions(draft: ItemDraft): draft is ItemFields {
  return draft.lengthCm !== null && draft.widthCm !== null && draft.heightCm !== null;
}
