import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Touchable } from '@/components/common/Touchable';
import { createStyles, RADII, SPACING } from '@/components/theme';

import { TICK_BOX_SIZE } from './TickBox';

const STEPS = [-10, -1, 1, 10];

interface UnitCounterProps {
  name: string;
  unitCount: number;
  loadedCount: number;
  onStep(step: number): void;
}

export function UnitCounter({ name, unitCount, loadedCount, onStep }: UnitCounterProps): ReactNode {
  const styles = useStyles();

  return (
    <>
      <ProgressBar fraction={loadedCount / unitCount} label={`${name} loaded`} />
      <View style={styles.buttons}>
        {STEPS.map((step) => (
          <Touchable
            key={step}
            aria-label={`${name}, ${step > 0 ? 'load' : 'unload'} ${Math.abs(step)}`}
            disabled={loadedCount === (step > 0 ? unitCount : 0)}
            onPress={() => onStep(step)}
            style={[styles.button, step === 1 && styles.mainButton]}
          >
            <AppText variant="heading" color={step === 1 ? 'onSuccess' : 'text'}>
              {step > 0 ? `+${step}` : `−${-step}`}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  buttons: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
  button: {
    minWidth: TICK_BOX_SIZE,
    minHeight: TICK_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sm,
    backgroundColor: colors.surfaceMuted,
  },
  mainButton: { flex: 1, backgroundColor: colors.success },
}));
