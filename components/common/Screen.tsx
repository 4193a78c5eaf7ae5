import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/components/theme';

/** The root of a screen: a `ScreenHeader`, a scrolling body and, optionally, a `BottomBar`. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();

  return <View style={styles.screen}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
