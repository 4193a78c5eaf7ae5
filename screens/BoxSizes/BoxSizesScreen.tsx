import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function BoxSizesScreen({ navigation }: ScreenProps<'BoxSizes'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="BoxSizes" onBack={navigation.goBack} />
    </Screen>
  );
}
