import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/illustrations/BrandMark';
import { createStyles } from '@/components/theme';

/** Continues the native splash screen. It has no text, because the fonts may still be loading. */
export function LaunchScreen(): ReactNode {
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label="Opening Roomtally" style={styles.screen}>
      <BrandMark size={104} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.header,
  },
}));
