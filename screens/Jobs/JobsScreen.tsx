import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function JobsScreen({ navigation }: ScreenProps<'Jobs'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Jobs" onBack={navigation.goBack} />
    </Screen>
  );
}
