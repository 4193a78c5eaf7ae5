import type { Item } from '@/types/item';
import type { ItemReference } from '@/types/job';

import type { RootState } from '../types';
import { selectRoom } from './jobs';

export function selectItem(state: RootState, reference: ItemReference): Item | undefined {
  return selectRoom(state, reference)?.items.find((item) => item.id === reference.itemId);
}
