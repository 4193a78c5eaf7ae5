import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Vehicles" onBack={navigation.goBack} />
    </Screen>
  );
}
