import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function RoomDetailsScreen({ navigation }: ScreenProps<'RoomDetails'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="RoomDetails" onBack={navigation.goBack} />
    </Screen>
  );
}
