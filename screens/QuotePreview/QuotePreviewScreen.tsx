import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function QuotePreviewScreen({ navigation }: ScreenProps<'QuotePreview'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="QuotePreview" onBack={navigation.goBack} />
    </Screen>
  );
}
