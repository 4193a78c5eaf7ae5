import { useState, type ReactNode } from 'react';

import { MAX_LENGTHS } from '@/types/limits';

import type { FieldProps } from './InputBox';
import { TextField } from './TextField';

export const NAME_REQUIRED_MESSAGE = 'Enter a name';

interface NameFieldProps extends FieldProps {
  value: string;
  /** For a suggested name, which typing replaces. */
  selectTextOnFocus?: boolean;
  onChange(value: string): boolean | void;
}

/** A required name. Emptying it restores the name from before the edit, not its first letter. */
export function NameField({ value, onChange, error, ...fieldProps }: NameFieldProps): ReactNode {
  const [edit, setEdit] = useState<{ initialName: string; isEmpty: boolean } | null>(null);

  function changeName(name: string): boolean | void {
    const initialName = edit?.initialName ?? value;
    setEdit({ initialName, isEmpty: name === '' });
    return onChange(name === '' ? initialName : name);
  }

  return (
    <TextField
      {...fieldProps}
      value={value}
      maxLength={MAX_LENGTHS.name}
      autoCapitalize="sentences"
      error={edit?.isEmpty ? NAME_REQUIRED_MESSAGE : error}
      onChange={changeName}
      onBlur={() => setEdit(null)}
    />
  );
}
