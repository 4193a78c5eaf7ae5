import { useState } from 'react';

import { useFormatter } from '@/components/format/useFormatter';
import { formatNumberInput, readNumberInput, type NumberInputRules } from '@/utils/numberInput';

export interface NumberDraftOptions extends NumberInputRules {
  /** In stored (metric) units. */
  value: number | null;
  /** Called with each valid value, in stored units. Returning false refuses it. */
  onChange(value: number): unknown;
  /** Makes empty text valid. Required when `value` can be null. */
  onClear?(): unknown;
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
  savedValue: number | null;
}

/**
 * Saves each valid draft. An invalid or refused draft restores the value from before the edit at once, so
 * typing 1200 into a field limited to 1000 never stores 120.
 */
export function useNumberDraft({
  value,
  onChange,
  onClear,
  ...rules
}: NumberDraftOptions): NumberDraft {
  const formatter = useFormatter();
  const [lastEdit, setEdit] = useState<Edit | null>(null);
  // A tap on a button does not blur the field, so a value that the button sets ends the edit.
  // A cleared field may be stored as 0.
  const edit = lastEdit && (lastEdit.savedValue ?? 0) === (value ?? 0) ? lastEdit : null;

  /** Returns false when `newValue` is refused. */
  function saveValue(newValue: number | null): boolean {
    if (newValue === value) return true;
    return (newValue === null ? onClear?.() : onChange(newValue)) !== false;
  }

  function changeText(text: string): void {
    const initialValue = edit ? edit.initialValue : value;
    const result =
      onClear && text.trim() === '' ? { value: null } : readNumberInput(text, rules, formatter);

    if ('value' in result && saveValue(result.value)) {
      setEdit({ text, initialValue, savedValue: result.value, error: null });
      return;
    }
    saveValue(initialValue);
    // The owner of a refused value gives the reason, and the field returns to the stored value.
    setEdit('error' in result ? { text, initialValue, savedValue: initialValue, ...result } : null);
  }

  return {
    text: edit?.text ?? formatNumberInput(value, rules, formatter),
    error: edit?.error ?? null,
    changeText,
    endEditing: () => setEdit(null),
  };
}
