import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ModalBackground } from '@/components/common/ModalPortal';
import { LIGHT_COLORS } from '@/data/palette';

import { DARK_COLORS } from './colors';
import { createPaperTheme } from './libraryThemes';
import { ColorsContext } from './useColors';

/** Follows the system's colour scheme. It also hosts the portal of sheets and dialogs. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  const paperTheme = useMemo(() => createPaperTheme(colors), [colors]);

  return (
    <ColorsContext value={colors}>
      <PaperProvider theme={paperTheme}>
        <ModalBackground>{children}</ModalBackground>
      </PaperProvider>
    </ColorsContext>
  );
}
