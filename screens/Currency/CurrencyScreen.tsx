import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function CurrencyScreen({ navigation }: ScreenProps<'Currency'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Currency" onBack={navigation.goBack} />
    </Screen>
  );
}
