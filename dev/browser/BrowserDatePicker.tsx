import type { ReactElement } from 'react';

import { DARK_COLORS, useColors } from '@/components/theme';
import { dateSchema } from '@/types/primitives';
import type { DatePickerProps } from '@/types/services';

export function BrowserDatePicker({ date, onSelect }: DatePickerProps): ReactElement {
  const colors = useColors();

  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={date}
      max="9999-12-31"
      onChange={({ target }) => {
        // The value is empty while the date is incomplete.
        if (dateSchema.safeParse(target.value).success) onSelect(target.value);
      }}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: 56,
        padding: '0 16px',
        borderRadius: 12,
        border: `1px solid ${colors.borderStrong}`,
        background: colors.surface,
        color: colors.text,
        colorScheme: colors === DARK_COLORS ? 'dark' : 'light',
        font: '16px Montserrat_600SemiBold, sans-serif',
      }}
    />
  );
}
