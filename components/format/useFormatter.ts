import { createContext, use } from 'react';

import type { DeviceLocale } from '@/types/services';
import type { Formatter } from '@/utils/createFormatter';

export interface ScreenFormatter extends Formatter {
  currency: string;
  decimalSeparator: DeviceLocale['decimalSeparator'];
}

export const FormatterContext = createContext<ScreenFormatter | null>(null);

/** Returns the formatter for the device's locale and the current currency and units. */
export function useFormatter(): ScreenFormatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires a FormatterContext provider');
  return formatter;
}
