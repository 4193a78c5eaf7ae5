import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function JobEditorScreen({ navigation }: ScreenProps<'JobEditor'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="JobEditor" onBack={navigation.goBack} />
    </Screen>
  );
}
