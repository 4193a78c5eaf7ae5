import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Backup" onBack={navigation.goBack} />
    </Screen>
  );
}
