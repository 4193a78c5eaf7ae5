import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function SavedChargesScreen({ navigation }: ScreenProps<'SavedCharges'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="SavedCharges" onBack={navigation.goBack} />
    </Screen>
  );
}
