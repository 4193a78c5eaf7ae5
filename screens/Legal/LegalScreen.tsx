import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function LegalScreen({ navigation }: ScreenProps<'Legal'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Legal" onBack={navigation.goBack} />
    </Screen>
  );
}
