import type { ComponentProps, ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { NumberField } from '@/components/fields/NumberField';
import { useFormatter } from '@/components/format/useFormatter';
import { RANGES, RATE_DECIMAL_COUNT } from '@/types/limits';
import type { Rates } from '@/types/price';
import { getUnitSymbol } from '@/utils/units';

interface RateFieldsProps {
  rates: Rates;
  isReadOnly: boolean;
  onChange(rates: Partial<Rates>): void;
}

export function RateFields({ rates, isReadOnly, onChange }: RateFieldsProps): ReactNode {
  const { currency, unitSystem } = useFormatter();
  const volumeUnit = getUnitSymbol('volume', unitSystem);

  function getFieldProps(field: keyof Rates): Omit<ComponentProps<typeof NumberField>, 'label'> {
    return {
      value: rates[field],
      range: RANGES.money,
      decimalCount: RATE_DECIMAL_COUNT,
      suffix: currency,
      isReadOnly,
      onChange: (value) => onChange({ [field]: value }),
    };
  }

  return (
    <Section title="Rates" footnote="Rates are before tax. Issued quotes do not change.">
      <Card>
        <NumberField
          {...getFieldProps('pricePerM3')}
          label={`Price per ${volumeUnit}`}
          measure="volumeRate"
        />
        <NumberField
          {...getFieldProps('perKm')}
          label={`Price per ${getUnitSymbol('distance', unitSystem)}`}
          measure="distanceRate"
        />
        <NumberField
          {...getFieldProps('stairCarryPerFloorPerM3')}
          label={`Stair carry per ${volumeUnit}`}
          hint="For each floor without a lift, at both addresses"
          measure="volumeRate"
        />
        <NumberField
          {...getFieldProps('packingPerM3')}
          label={`Packing per ${volumeUnit}`}
          hint="Only on jobs with the packing service"
          measure="volumeRate"
        />
        <NumberField {...getFieldProps('minimumCharge')} label="Minimum charge" />
        <NumberField
          {...getFieldProps('taxPct')}
          label="Tax rate"
          suffix="%"
          range={RANGES.percent}
          isLast
        />
      </Card>
    </Section>
  );
}
