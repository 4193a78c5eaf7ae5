import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function CompanySettingsScreen({ navigation }: ScreenProps<'CompanySettings'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="CompanySettings" onBack={navigation.goBack} />
    </Screen>
  );
}
