import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function JobDetailScreen({ navigation }: ScreenProps<'JobDetail'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="JobDetail" onBack={navigation.goBack} />
    </Screen>
  );
}
