import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function DocumentPreviewScreen({ navigation }: ScreenProps<'DocumentPreview'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="DocumentPreview" onBack={navigation.goBack} />
    </Screen>
  );
}
