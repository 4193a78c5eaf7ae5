import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyles, RADII, SPACING } from '@/components/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SwipeToDeleteProps {
  /** A change closes the row, as when a list recycles it. That costs less than a new `key`. */
  rowId: string;
  /** The accessible name of the revealed button. */
  label: string;
  onDelete(): void;
  /** Detaches the button from a free-standing card. */
  isRounded?: boolean;
  /** Must be opaque. */
  children: ReactNode;
}

/** Reveals a Delete button on a swipe to the left. The screen must offer another way to delete. */
export function SwipeToDelete({
  rowId,
  label,
  onDelete,
  isRounded,
  children,
}: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => swipeableRef.current?.reset(), [rowId]);

  function deleteRow(): void {
    swipeableRef.current?.reset();
    onDelete();
  }

  function renderAction(): ReactNode {
    // Screen readers use the row's own delete action, not a button that is out of view.
    return (
      <View aria-hidden style={isRounded && styles.detached}>
        <Touchable
          aria-label={label}
          onPress={deleteRow}
          style={[styles.action, isRounded && styles.rounded]}
        >
          <Icon name="trash-can-outline" color="onDanger" />
          <AppText variant="captionStrong" color="onDanger">
            Delete
          </AppText>
        </Touchable>
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      friction={1.5}
      overshootRight={false}
      // A larger offset leaves a swipe to the right to the navigator's back gesture.
      dragOffsetFromLeftEdge={40}
      renderRightActions={renderAction}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles((colors) => ({
  detached: { paddingLeft: SPACING.sm },
  action: {
    flex: 1,
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.danger,
  },
  rounded: { borderRadius: RADII.md },
}));
