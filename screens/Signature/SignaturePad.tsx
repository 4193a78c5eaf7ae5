import { memo, useMemo, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { createStyles, PAPER_COLORS, RADII, SPACING } from '@/components/theme';
import { createStrokePath, type Stroke } from '@/domain/quote/signatureDrawing';

interface SignaturePadProps {
  strokes: Stroke[];
  onChange: Dispatch<SetStateAction<Stroke[]>>;
}

const StrokeLine = memo(function StrokeLine({ stroke }: { stroke: Stroke }): ReactNode {
  return (
    <Path
      d={createStrokePath(stroke)}
      fill="none"
      stroke={PAPER_COLORS.ink}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

export function SignaturePad({ strokes, onChange }: SignaturePadProps): ReactNode {
  const styles = useStyles();
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('signature')
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .shouldCancelWhenOutside(true)
        .onBegin(({ x, y }) => onChange((previous) => [...previous, [[x, y]]]))
        .onUpdate(({ x, y }) =>
          onChange((previous) => [...previous.slice(0, -1), [...(previous.at(-1) ?? []), [x, y]]]),
        ),
    [onChange],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label="Signature pad" style={styles.pad}>
        <View style={styles.guide}>
          <AppText variant="caption" align="center" style={styles.hint}>
            Sign above the line with a finger
          </AppText>
        </View>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {strokes.map((stroke, index) => (
            <StrokeLine key={index} stroke={stroke} />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  pad: {
    flex: 1,
    maxHeight: 320,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    userSelect: 'none',
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: PAPER_COLORS.background,
  },
  guide: {
    margin: SPACING.xl,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: PAPER_COLORS.guide,
  },
  hint: { color: PAPER_COLORS.guide },
}));
