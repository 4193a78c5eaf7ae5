import type { ReactNode } from 'react';

import type { ScreenProps } from '@/types/navigation';

import { NewItemEditor } from './NewItemEditor';
import { SavedItemEditor } from './SavedItemEditor';

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>): ReactNode {
  const { jobId, roomId, itemId, initialName = '' } = route.params;
  return itemId === undefined ? (
    <NewItemEditor reference={{ jobId, roomId }} initialName={initialName} />
  ) : (
    <SavedItemEditor reference={{ jobId, roomId, itemId }} />
  );
}
