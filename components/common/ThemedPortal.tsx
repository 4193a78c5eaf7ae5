import type { PropsWithChildren, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { ColorsContext, useColors } from '@/components/theme';

/** Renders above the navigator, in the colours of the screen that opened it. Scan is always dark. */
export function ThemedPortal({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();

  return (
    <Portal>
      <ColorsContext value={colors}>{children}</ColorsContext>
    </Portal>
  );
}
