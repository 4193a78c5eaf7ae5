import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { BrandMark } from '@/components/illustrations/BrandMark';
import { createStyles, PAPER_COLORS, RADII } from '@/components/theme';
import { useLogoUri } from '@/hooks/useLogoUri';

export function HeaderLogo(): ReactNode {
  const styles = useStyles();
  const logoUri = useLogoUri();

  return (
    <View aria-hidden style={styles.tile}>
      {logoUri ? <Image source={{ uri: logoUri }} style={styles.logo} /> : <BrandMark size={28} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    width: 50,
    height: 50,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: PAPER_COLORS.background,
  },
  logo: { width: '100%', height: '100%' },
}));
