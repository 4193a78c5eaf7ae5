import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function RoomEditorScreen({ navigation }: ScreenProps<'RoomEditor'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="RoomEditor" onBack={navigation.goBack} />
    </Screen>
  );
}
