import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function RateCardsScreen({ navigation }: ScreenProps<'RateCards'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="RateCards" onBack={navigation.goBack} />
    </Screen>
  );
}
