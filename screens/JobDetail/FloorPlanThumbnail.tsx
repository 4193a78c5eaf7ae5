import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { FloorPlanDrawing } from '@/components/cards/FloorPlanDrawing';
import { createStyles, RADII, SPACING } from '@/components/theme';
import { createPlanGeometry } from '@/domain/scan/planGeometry';
import type { FloorPlan } from '@/types/floorPlan';
import type { Item } from '@/types/item';
import { indexById } from '@/utils/indexById';

const THUMBNAIL_SIZE = 42;
const STROKE_SCALE = 2;

interface FloorPlanThumbnailProps {
  plan: FloorPlan;
  items: Item[];
}

/** A decorative square plan, in place of an `IconTile`. */
export const FloorPlanThumbnail = memo(function FloorPlanThumbnail({
  plan,
  items,
}: FloorPlanThumbnailProps): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.thumbnail}>
      <FloorPlanDrawing
        geometry={createPlanGeometry(plan, 1)}
        itemsById={indexById(items)}
        strokeScale={STROKE_SCALE}
      />
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    padding: SPACING.xs,
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
