import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function CatalogueScreen({ navigation }: ScreenProps<'Catalogue'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Catalogue" onBack={navigation.goBack} />
    </Screen>
  );
}
