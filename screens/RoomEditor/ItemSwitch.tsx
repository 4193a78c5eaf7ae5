import type { ReactNode } from 'react';

import { Switch } from '@/components/fields/Switch';
import { useAppDispatch } from '@/hooks/useStore';
import { toggleItem } from '@/redux/thunks/items';
import type { Item } from '@/types/item';
import type { RoomReference } from '@/types/job';

interface ItemSwitchProps {
  reference: RoomReference;
  item: Item;
}

export function ItemSwitch({ reference, item }: ItemSwitchProps): ReactNode {
  const dispatch = useAppDispatch();
  return (
    <Switch
      label={`Moving ${item.name}`}
      value={item.included}
      onChange={() => dispatch(toggleItem({ ...reference, itemId: item.id }))}
    />
  );
}
