import type { ReactElement } from 'react';

import { LIGHT_COLORS } from '@/data/palette';
import { dateSchema } from '@/types/primitives';
import type { DatePickerProps } from '@/types/services';

export function BrowserDatePicker({ date, onSelect }: DatePickerProps): ReactElement {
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
        border: `1px solid ${LIGHT_COLORS.borderStrong}`,
        background: LIGHT_COLORS.surface,
        color: LIGHT_COLORS.text,
        font: '16px Montserrat_600SemiBold, sans-serif',
      }}
    />
  );
}
