import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FormScreen } from '@/components/common/FormScreen';
import { Section } from '@/components/common/Section';
import { TextButton } from '@/components/common/TextButton';
import { NumberField } from '@/components/fields/NumberField';
import { useFormatter } from '@/components/format/useFormatter';
import { getJobTitle } from '@/domain/job/describeJob';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectJob } from '@/redux/selectors/jobs';
import { selectJobPrice } from '@/redux/selectors/price';
import { selectSettings } from '@/redux/selectors/tables';
import { addCharge, removeCharge, updateCharge } from '@/redux/thunks/charges';
import { updateJobDetails } from '@/redux/thunks/jobDetails';
import { RANGES } from '@/types/limits';
import type { ScreenProps } from '@/types/navigation';

import { ChargeCard } from './ChargeCard';

export function ChargesScreen({ navigation, route }: ScreenProps<'Charges'>): ReactNode {
  const { jobId } = route.params;
  const dispatch = useAppDispatch();
  const { formatMoney } = useFormatter();
  const job = useAppSelector((state) => selectJob(state, jobId));
  const price = useAppSelector((state) => selectJobPrice(state, jobId));
  const { savedCharges } = useAppSelector(selectSettings);
  if (!job || !price) return null;

  function setDiscount(discountPct: number): void {
    dispatch(updateJobDetails(jobId, { discountPct }));
  }

  return (
    <FormScreen
      title="Charges and discount"
      subtitle={getJobTitle(job)}
      onBack={navigation.goBack}
      doneLabel={`Done · ${formatMoney(price.total)}`}
    >
      <Section
        title="Add a charge"
        action={
          <TextButton label="Edit list" onPress={() => navigation.navigate('SavedCharges')} />
        }
      >
        <ChipGroup>
          {savedCharges.map((charge) => (
            <Chip
              key={charge.id}
              role="button"
              icon="plus"
              label={charge.label}
              onPress={() => dispatch(addCharge(jobId, charge))}
            />
          ))}
          <Chip
            role="button"
            icon="pencil-outline"
            label="Other charge"
            onPress={() => dispatch(addCharge(jobId, { label: '', unitPrice: 0 }))}
          />
        </ChipGroup>
      </Section>
      {job.extraCharges.length > 0 && (
        <Section title="On this job" footnote="Extra charges come on top of the minimum charge.">
          {job.extraCharges.map((charge) => (
            <ChargeCard
              key={charge.id}
              charge={charge}
              onChange={(changes) => dispatch(updateCharge(jobId, charge.id, changes))}
              onRemove={() => dispatch(removeCharge(jobId, charge.id))}
            />
          ))}
        </Section>
      )}
      <Section title="Discount" footnote="Taken off the whole price, before tax.">
        <Card>
          <NumberField
            label="Discount"
            suffix="%"
            value={job.discountPct}
            range={RANGES.percent}
            decimalCount={2}
            isLast
            onChange={setDiscount}
            onClear={() => setDiscount(0)}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
