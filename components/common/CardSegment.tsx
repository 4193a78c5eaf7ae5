import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, RADII } from '@/components/theme';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a card, so that the rows of a virtualized list look like a single card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createStyles((colors) => ({
  segment: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.md, borderTopRightRadius: RADII.md },
  last: { borderBottomLeftRadius: RADII.md, borderBottomRightRadius: RADII.md },
}));
