import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { NumberField } from '@/components/fields/NumberField';
import { TextField } from '@/components/fields/TextField';
import { useSettings } from '@/hooks/useSettings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectDefaultRateCard } from '@/redux/selectors/tables';
import { updateRateCard } from '@/redux/thunks/rateCards';
import { MAX_LENGTHS, RANGES, RATE_DECIMAL_COUNT } from '@/types/limits';

export function TaxSection({ autoFocus }: { autoFocus: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const [settings, changeSettings] = useSettings();
  const defaultCard = useAppSelector(selectDefaultRateCard);

  return (
    <Section title="Tax">
      <Card>
        <NumberField
          label="Tax rate"
          hint={`Kept on your default rate card, ${defaultCard.name}`}
          suffix="%"
          value={defaultCard.taxPct}
          range={RANGES.percent}
          decimalCount={RATE_DECIMAL_COUNT}
          autoFocus={autoFocus}
          // The other rates are not in view here, so an example card keeps its label.
          onChange={(taxPct) => dispatch(updateRateCard(defaultCard.id, { taxPct }))}
        />
        <TextField
          label="Tax name"
          hint="Such as VAT, GST or Sales tax"
          value={settings.taxName}
          maxLength={MAX_LENGTHS.name}
          autoCapitalize="sentences"
          autoCorrect={false}
          onChange={(taxName) => changeSettings({ taxName })}
        />
      </Card>
    </Section>
  );
}
