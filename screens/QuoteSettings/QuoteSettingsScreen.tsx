import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { FormScreen } from '@/components/common/FormScreen';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { Section } from '@/components/common/Section';
import { NumberField } from '@/components/fields/NumberField';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { TextField } from '@/components/fields/TextField';
import { PAPER_LABELS } from '@/data/paper';
import { formatQuoteNumber } from '@/domain/quote/quoteNumber';
import { useSettings } from '@/hooks/useSettings';
import { useAppSelector } from '@/hooks/useStore';
import { selectNextQuoteNumber } from '@/redux/selectors/tables';
import { MAX_LENGTHS, RANGES } from '@/types/limits';
import type { ScreenProps } from '@/types/navigation';
import { paperSizeSchema } from '@/types/primitives';

import { TaxSection } from './TaxSection';

const PRICE_BASIS_OPTIONS = [
  { value: 'unstated', label: 'Not stated' },
  { value: 'fixed', label: 'Fixed price' },
  { value: 'estimate', label: 'Estimate' },
] as const;

const PAPER_OPTIONS = paperSizeSchema.options.map((value) => ({
  value,
  label: PAPER_LABELS[value],
}));

export function QuoteSettingsScreen({
  navigation,
  route,
}: ScreenProps<'QuoteSettings'>): ReactNode {
  const [settings, changeSettings] = useSettings();
  const nextQuoteNumber = useAppSelector(selectNextQuoteNumber);

  return (
    <FormScreen title="Quotes" subtitle="Issued quotes do not change" onBack={navigation.goBack}>
      <TaxSection autoFocus={route.params?.intent === 'enterTax'} />
      <Section title="Contract" footnote="Empty fields print nothing.">
        <Card>
          <SegmentedControl
            label="Fixed price or estimate"
            options={PRICE_BASIS_OPTIONS}
            value={settings.priceBasis}
            onChange={(priceBasis) => changeSettings({ priceBasis })}
          />
          <NumberField
            label="Deposit"
            hint="A percentage of the total"
            suffix="%"
            value={settings.depositPct || null}
            range={RANGES.percent}
            decimalCount={2}
            onChange={(depositPct) => changeSettings({ depositPct })}
            onClear={() => changeSettings({ depositPct: 0 })}
          />
          <TextField
            label="Terms"
            hint="Payment, cancellation and insurance"
            value={settings.terms}
            maxLength={MAX_LENGTHS.notes}
            multiline
            onChange={(terms) => changeSettings({ terms })}
          />
          <TextField
            label="Footer note"
            hint="Bank details or a word of thanks"
            value={settings.footerNote}
            maxLength={MAX_LENGTHS.notes}
            multiline
            onChange={(footerNote) => changeSettings({ footerNote })}
          />
        </Card>
      </Section>
      <Section title="Paper size">
        <Card>
          <SegmentedControl
            label="Paper size"
            options={PAPER_OPTIONS}
            value={settings.paperSize}
            onChange={(paperSize) => changeSettings({ paperSize })}
          />
        </Card>
      </Section>
      <Section title="Numbering">
        <RowGroup>
          <ListRow
            icon="pound"
            title="Next quote number"
            subtitle={formatQuoteNumber(nextQuoteNumber)}
            onPress={() => navigation.navigate('QuoteNumber')}
          />
        </RowGroup>
      </Section>
    </FormScreen>
  );
}
