import { useState } from 'react';

import { useFormatter } from '@/components/format/useFormatter';
import { formatNumberInput, readNumberInput, type NumberInputRules } from '@/utils/numberInput';

export interface NumberDraftOptions extends NumberInputRules {
  /** In stored (metric) units. */
  value: number | null;
  /** Called with each valid value, in stored units. */
  onChange(value: number): void;
  /** Makes empty text valid. Required when `value` can be null. */
  onClear?(): void;
}

interface NumberDraft {
  text: string;
  error: string | null;
  changeText(text: string): void;
  endEditing(): void;
}

interface Edit {
  text: string;
  error: string | null;
  initialValue: number | null;
}

/**
 * Saves each valid draft. An invalid draft restores the value from before the edit at once, so
 * typing 1200 into a field limited to 1000 never leaves 120 behind.
 */
export function useNumberDraft({
  value,
  onChange,
  onClear,
  ...rules
}: NumberDraftOptions): NumberDraft {
  const formatter = useFormatter();
  const [edit, setEdit] = useState<Edit | null>(null);

  function saveValue(newValue: number | null): void {
    if (newValue === value) return;
    if (newValue === null) onClear?.();
    else onChange(newValue);
  }

  function changeText(text: string): void {
    const initialValue = edit ? edit.initialValue : value;
    const result =
      onClear && text.trim() === '' ? { value: null } : readNumberInput(text, rules, formatter);
    const isValid = 'value' in result;

    setEdit({ text, initialValue, error: isValid ? null : result.error });
    saveValue(isValid ? result.value : initialValue);
  }

  return {
    text: edit?.text ?? formatNumberInput(value, rules, formatter),
    error: edit?.error ?? null,
    changeText,
    endEditing: () => setEdit(null),
  };
}
