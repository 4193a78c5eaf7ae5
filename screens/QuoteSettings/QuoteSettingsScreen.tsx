import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function QuoteSettingsScreen({ navigation }: ScreenProps<'QuoteSettings'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="QuoteSettings" onBack={navigation.goBack} />
    </Screen>
  );
}
