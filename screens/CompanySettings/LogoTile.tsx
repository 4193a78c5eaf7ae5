import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { IconTile } from '@/components/common/IconTile';
import { createStyles, PAPER_COLORS, RADII } from '@/components/theme';

const TILE_SIZE = 64;

export function LogoTile({ logoUri }: { logoUri: string | null }): ReactNode {
  const styles = useStyles();
  if (!logoUri) return <IconTile icon="image-outline" size={TILE_SIZE} />;

  return <Image alt="Your logo" source={{ uri: logoUri }} style={styles.logo} />;
}

const useStyles = createStyles((colors) => ({
  logo: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: PAPER_COLORS.background,
  },
}));
