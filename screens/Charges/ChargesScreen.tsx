import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function ChargesScreen({ navigation }: ScreenProps<'Charges'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Charges" onBack={navigation.goBack} />
    </Screen>
  );
}
