import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Restore" onBack={navigation.goBack} />
    </Screen>
  );
}
