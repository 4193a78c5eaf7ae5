import type { ReactNode } from 'react';

import { useFormatter } from '@/components/format/useFormatter';
import { getUnitSymbol } from '@/utils/units';

import { InputBox, type FieldProps } from './InputBox';
import { useNumberDraft, type NumberDraftOptions } from './useNumberDraft';

interface NumberFieldProps extends FieldProps, NumberDraftOptions {
  /** Defaults to the unit of `measure`. */
  suffix?: string;
  onBlur?(): void;
}

export function NumberField({
  value,
  range,
  decimalCount,
  measure,
  onChange,
  onClear,
  onBlur,
  suffix,
  error,
  ...fieldProps
}: NumberFieldProps): ReactNode {
  const { unitSystem } = useFormatter();
  const draft = useNumberDraft({ value, range, decimalCount, measure, onChange, onClear });

  return (
    <InputBox
      {...fieldProps}
      text={draft.text}
      error={draft.error ?? error}
      suffix={suffix ?? (measure && getUnitSymbol(measure, unitSystem))}
      keyboardType={decimalCount === 0 ? 'number-pad' : 'decimal-pad'}
      selectTextOnFocus
      onChangeText={draft.changeText}
      onBlur={() => {
        draft.endEditing();
        onBlur?.();
      }}
    />
  );
}
