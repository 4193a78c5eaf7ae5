import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function ChecklistScreen({ navigation }: ScreenProps<'Checklist'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Checklist" onBack={navigation.goBack} />
    </Screen>
  );
}
