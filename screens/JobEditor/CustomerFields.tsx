import { useState, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { TextField } from '@/components/fields/TextField';
import { INVALID_EMAIL_MESSAGE, isEmailAddress, parsePhoneNumber } from '@/domain/job/contactLinks';
import { MAX_LENGTHS } from '@/types/limits';

import type { JobFieldsProps } from './types';

interface CustomerFieldsProps extends JobFieldsProps {
  shouldFocusName: boolean;
  /** True when the user came here because the missing name blocked a quote. */
  isNameRequested: boolean;
}

export function CustomerFields({
  job,
  onChange,
  shouldFocusName,
  isNameRequested,
}: CustomerFieldsProps): ReactNode {
  // A half-typed value is not an error yet.
  const [fieldInProgress, setFieldInProgress] = useState<'phone' | 'email' | null>(null);
  const isPhoneInvalid =
    fieldInProgress !== 'phone' && job.phone !== '' && !parsePhoneNumber(job.phone);
  const isEmailInvalid =
    fieldInProgress !== 'email' && job.email !== '' && !isEmailAddress(job.email);

  function changeContact(field: 'phone' | 'email', value: string): boolean {
    setFieldInProgress(field);
    return onChange({ [field]: value });
  }

  return (
    <Section title="Customer">
      <Card>
        <TextField
          label="Customer name"
          value={job.customerName}
          maxLength={MAX_LENGTHS.name}
          error={
            isNameRequested && job.customerName === ''
              ? 'Enter the customer’s name to make a quote'
              : null
          }
          autoFocus={shouldFocusName}
          autoCapitalize="words"
          autoCorrect={false}
          onChange={(customerName) => onChange({ customerName })}
        />
        <TextField
          label="Phone"
          value={job.phone}
          maxLength={MAX_LENGTHS.name}
          error={isPhoneInvalid ? 'This does not look like a phone number' : null}
          keyboardType="phone-pad"
          onChange={(phone) => changeContact('phone', phone)}
          onBlur={() => setFieldInProgress(null)}
        />
        <TextField
          label="E-mail"
          value={job.email}
          maxLength={MAX_LENGTHS.name}
          error={isEmailInvalid ? INVALID_EMAIL_MESSAGE : null}
          keyboardType="email-address"
          autoCapitalize="none"
          autoCorrect={false}
          onChange={(email) => changeContact('email', email)}
          onBlur={() => setFieldInProgress(null)}
        />
      </Card>
    </Section>
  );
}
