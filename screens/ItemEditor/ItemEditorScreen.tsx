import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function ItemEditorScreen({ navigation }: ScreenProps<'ItemEditor'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="ItemEditor" onBack={navigation.goBack} />
    </Screen>
  );
}
