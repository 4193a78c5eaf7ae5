import { useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { FormatterContext } from '@/components/format/useFormatter';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectSettings } from '@/redux/selectors/tables';
import { createFormatter } from '@/utils/createFormatter';

export function FormatterProvider({ children }: PropsWithChildren): ReactNode {
  const { languageTag, decimalSeparator } = useServices().locale;
  const currency = useAppSelector((state) => selectSettings(state).currency);
  const unitSystem = useAppSelector((state) => selectSettings(state).unitSystem);
  const formatter = useMemo(
    () => ({
      ...createFormatter({ languageTag, unitSystem, currency }),
      currency,
      decimalSeparator,
    }),
    [languageTag, unitSystem, currency, decimalSeparator],
  );

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
