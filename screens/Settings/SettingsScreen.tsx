import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import type { ScreenProps } from '@/types/navigation';

import { PlanCard } from './PlanCard';
import { UnitsRow } from './UnitsRow';
import { useSettingsSummaries } from './useSettingsSummaries';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const summaries = useSettingsSummaries();

  return (
    <Screen>
      <ScreenHeader title="Settings" onBack={navigation.goBack} />
      <ScreenBody>
        <PlanCard onPress={() => navigation.navigate('Upgrade')} />
        <Section title="Your business">
          <RowGroup>
            <ListRow
              icon="domain"
              title="Company"
              subtitle={summaries.company}
              onPress={() => navigation.navigate('CompanySettings')}
            />
            <ListRow
              icon="file-document-outline"
              title="Quotes"
              subtitle={summaries.quotes}
              onPress={() => navigation.navigate('QuoteSettings')}
            />
          </RowGroup>
        </Section>
        <Section title="Pricing">
          <RowGroup>
            <ListRow
              icon="tag-outline"
              title="Rate cards"
              subtitle={summaries.rateCards}
              onPress={() => navigation.navigate('RateCards')}
            />
            <ListRow
              icon="percent-outline"
              title="Tax"
              subtitle={summaries.tax}
              onPress={() => navigation.navigate('QuoteSettings', { intent: 'enterTax' })}
            />
            <ListRow
              icon="cash-multiple"
              title="Currency"
              subtitle={summaries.currency}
              onPress={() => navigation.navigate('Currency')}
            />
            <ListRow
              icon="receipt-text-plus-outline"
              title="Saved charges"
              subtitle={summaries.savedCharges}
              onPress={() => navigation.navigate('SavedCharges')}
            />
          </RowGroup>
        </Section>
        <Section title="Measuring">
          <RowGroup>
            <UnitsRow />
            <ListRow
              icon="package-variant-closed"
              title="Box volumes"
              subtitle={summaries.boxSizes}
              onPress={() => navigation.navigate('BoxSizes')}
            />
            <ListRow
              icon="truck-outline"
              title="Vehicles"
              subtitle={summaries.vehicles}
              onPress={() => navigation.navigate('Vehicles')}
            />
          </RowGroup>
        </Section>
        <Section title="Your data">
          <Notice
            tone="success"
            icon="shield-lock-outline"
            title="Everything stays on this device"
            message="Jobs, customer names and addresses, scans, signatures, rates and your logo are kept here. There is no account, and Roomtally sends nothing unless you share it."
          />
          <RowGroup>
            <ListRow
              icon="backup-restore"
              title="Backup and restore"
              subtitle={summaries.backup}
              onPress={() => navigation.navigate('Backup')}
            />
          </RowGroup>
        </Section>
        <Section title="About">
          <RowGroup>
            <ListRow
              icon="scale-balance"
              title="Terms"
              onPress={() => navigation.navigate('Legal', { page: 'terms' })}
            />
            <ListRow
              icon="lock-outline"
              title="Privacy"
              onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
            />
          </RowGroup>
        </Section>
      </ScreenBody>
    </Screen>
  );
}
