import { useState, type ReactNode } from 'react';

import { useFormatter } from '@/components/format/useFormatter';

import { InputBox, type FieldProps, type KeyboardProps } from './InputBox';

interface TextFieldProps extends FieldProps, KeyboardProps {
  value: string;
  maxLength: number;
  /** Called with each change, trimmed. Returning false refuses the change. */
  onChange(value: string): boolean | void;
  onBlur?(): void;
}

/** Keeps its draft while focused, because text fed back from the store makes the cursor jump. */
export function TextField({
  value,
  maxLength,
  onChange,
  onBlur,
  error,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { formatNumber } = useFormatter();
  const [draft, setDraft] = useState<string | null>(null);
  const [isTooLong, setIsTooLong] = useState(false);

  // The input's own `maxLength` would cut pasted text short without a message.
  function changeText(text: string): void {
    const exceedsLimit = text.trim().length > maxLength;
    setIsTooLong(exceedsLimit);
    if (!exceedsLimit && onChange(text.trim()) !== false) setDraft(text);
  }

  function endEditing(): void {
    setDraft(null);
    setIsTooLong(false);
    onBlur?.();
  }

  return (
    <InputBox
      {...inputProps}
      text={draft ?? value}
      error={isTooLong ? `Use at most ${formatNumber(maxLength)} characters` : error}
      onChangeText={changeText}
      onBlur={endEditing}
    />
  );
}
