import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { Stepper } from '@/components/fields/Stepper';
import { SwitchRow } from '@/components/fields/Switch';
import { TextField } from '@/components/fields/TextField';
import { MAX_LENGTHS, RANGES } from '@/types/limits';

import type { JobFieldsProps } from './types';

const TITLES = { origin: 'Moving from', dest: 'Moving to' };

interface AddressFieldsProps extends JobFieldsProps {
  end: keyof typeof TITLES;
}

export function AddressFields({ job, onChange, end }: AddressFieldsProps): ReactNode {
  const title = TITLES[end];

  return (
    <Section title={title}>
      <Card>
        <TextField
          label="Address"
          accessibleName={`${title} address`}
          value={job[`${end}Address`]}
          maxLength={MAX_LENGTHS.address}
          multiline
          autoCapitalize="words"
          autoCorrect={false}
          onChange={(address) => onChange({ [`${end}Address`]: address })}
        />
        <Stepper
          label="Floor"
          accessibleName={`${title} floor`}
          hint="0 is ground level"
          value={job[`${end}Floor`]}
          range={RANGES.floor}
          onChange={(floor) => onChange({ [`${end}Floor`]: floor })}
        />
        <SwitchRow
          label="Lift"
          accessibleName={`${title} lift`}
          value={job[`${end}Lift`]}
          onChange={(hasLift) => onChange({ [`${end}Lift`]: hasLift })}
        />
      </Card>
    </Section>
  );
}
