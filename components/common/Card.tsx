import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, RADII, SPACING } from '@/components/theme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A bordered, padded card whose children are spaced apart. */
export function Card({ children, style }: CardProps): ReactNode {
  const styles = useStyles();

  return <View style={[styles.card, style]}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  card: {
    padding: 14,
    gap: SPACING.md,
    backgroundColor: colors.surface,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
