import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function UpgradeScreen({ navigation }: ScreenProps<'Upgrade'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Upgrade" onBack={navigation.goBack} />
    </Screen>
  );
}
