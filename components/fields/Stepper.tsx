import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import {
  createStyles,
  FONTS,
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  RADII,
  SPACING,
  TEXT_STYLES,
} from '@/components/theme';
import type { NumberRange } from '@/types/limits';

import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { useNumberDraft } from './useNumberDraft';

interface StepperProps {
  label: string;
  /** The accessible name, where `label` alone is ambiguous. */
  accessibleName?: string;
  hint?: string;
  value: number;
  range: NumberRange;
  /** Returning false refuses the value. */
  onChange(value: number): unknown;
}

/** A whole number with minus and plus buttons, since the iOS number pad has no minus key. */
export function Stepper({
  label,
  accessibleName = label,
  hint,
  value,
  range,
  onChange,
}: StepperProps): ReactNode {
  const styles = useStyles();
  const draft = useNumberDraft({ value, range, decimalCount: 0, onChange });

  function addStep(step: number): void {
    draft.endEditing();
    onChange(value + step);
  }

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <FieldLabel label={label} hint={hint} />
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            label={`Decrease ${accessibleName}`}
            isDisabled={value <= range.min}
            onPress={() => addStep(-1)}
          />
          <TextInput
            aria-label={accessibleName}
            value={draft.text}
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onChangeText={draft.changeText}
            onBlur={draft.endEditing}
            style={styles.input}
          />
          <IconButton
            icon="plus"
            label={`Increase ${accessibleName}`}
            isDisabled={value >= range.max}
            onPress={() => addStep(1)}
          />
        </View>
      </View>
      {draft.error && <FieldError message={draft.error} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stepper: { flexDirection: 'row', borderRadius: RADII.sm, backgroundColor: colors.surfaceMuted },
  input: {
    width: MIN_TARGET_SIZE + SPACING.xs,
    padding: 0,
    fontFamily: FONTS.bold,
    fontSize: TEXT_STYLES.input.fontSize,
    color: colors.text,
    textAlign: 'center',
  },
}));
