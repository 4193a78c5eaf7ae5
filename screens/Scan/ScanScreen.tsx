import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function ScanScreen({ navigation }: ScreenProps<'Scan'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Scan" onBack={navigation.goBack} />
    </Screen>
  );
}
