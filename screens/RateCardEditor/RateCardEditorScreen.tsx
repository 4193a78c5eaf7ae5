import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function RateCardEditorScreen({ navigation }: ScreenProps<'RateCardEditor'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="RateCardEditor" onBack={navigation.goBack} />
    </Screen>
  );
}
