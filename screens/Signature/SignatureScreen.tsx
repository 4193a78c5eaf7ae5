import type { ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import type { ScreenProps } from '@/types/navigation';

export function SignatureScreen({ navigation }: ScreenProps<'Signature'>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Signature" onBack={navigation.goBack} />
    </Screen>
  );
}
