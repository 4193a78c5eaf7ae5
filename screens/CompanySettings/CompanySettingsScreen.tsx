import { useState, type ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { FormScreen } from '@/components/common/FormScreen';
import { Section } from '@/components/common/Section';
import { TextField } from '@/components/fields/TextField';
import { INVALID_EMAIL_MESSAGE, isEmailAddress } from '@/domain/job/contactLinks';
import { useSettings } from '@/hooks/useSettings';
import { MAX_LENGTHS } from '@/types/limits';
import type { ScreenProps } from '@/types/navigation';

import { LogoSection } from './LogoSection';

export function CompanySettingsScreen({ navigation }: ScreenProps<'CompanySettings'>): ReactNode {
  const [settings, changeSettings] = useSettings();
  const [isTypingEmail, setIsTypingEmail] = useState(false);
  const isEmailInvalid = settings.companyEmail !== '' && !isEmailAddress(settings.companyEmail);

  return (
    <FormScreen title="Company" subtitle="Printed on your quotes" onBack={navigation.goBack}>
      <Section title="Details" footnote="Empty fields print nothing. Issued quotes do not change.">
        <Card>
          <TextField
            label="Company name"
            value={settings.companyName}
            maxLength={MAX_LENGTHS.name}
            autoCapitalize="words"
            autoComplete="organization"
            autoCorrect={false}
            onChange={(companyName) => changeSettings({ companyName })}
          />
          <TextField
            label="Address"
            value={settings.companyAddress}
            maxLength={MAX_LENGTHS.address}
            multiline
            autoCapitalize="words"
            autoComplete="street-address"
            autoCorrect={false}
            onChange={(companyAddress) => changeSettings({ companyAddress })}
          />
          <TextField
            label="Phone"
            value={settings.companyPhone}
            maxLength={MAX_LENGTHS.name}
            keyboardType="phone-pad"
            autoComplete="tel"
            onChange={(companyPhone) => changeSettings({ companyPhone })}
          />
          <TextField
            label="E-mail"
            value={settings.companyEmail}
            maxLength={MAX_LENGTHS.name}
            error={isEmailInvalid && !isTypingEmail ? INVALID_EMAIL_MESSAGE : null}
            keyboardType="email-address"
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            onChange={(companyEmail) => {
              setIsTypingEmail(true);
              changeSettings({ companyEmail });
            }}
            onBlur={() => setIsTypingEmail(false)}
          />
          <TextField
            label="Tax or registration number"
            hint="Printed after “Tax or registration no.”"
            value={settings.companyTaxNumber}
            maxLength={MAX_LENGTHS.name}
            autoCapitalize="characters"
            autoCorrect={false}
            isLast
            onChange={(companyTaxNumber) => changeSettings({ companyTaxNumber })}
          />
        </Card>
      </Section>
      <LogoSection onUpgrade={() => navigation.navigate('Upgrade', { reason: 'logo' })} />
    </FormScreen>
  );
}
