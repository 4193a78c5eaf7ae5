import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { useBackButton } from '@/components/common/useBackButton';
import { SwitchRow } from '@/components/fields/Switch';
import { CONTENT_COLUMN, SPACING } from '@/components/theme';
import type { FileStorage } from '@/types/files';

import type { ScenarioActions } from './createScenarioActions';
import { DataActions } from './DataActions';
import { OptionGroup } from './OptionGroup';
import { ScannerOptions } from './ScannerOptions';
import type { Scenario } from './scenario';

interface ScenarioMenuProps {
  scenario: Scenario;
  actions: ScenarioActions;
  files: FileStorage;
  onChange(changes: Partial<Scenario>): Promise<void>;
  onRestart(): void;
  onClose(): void;
}

export function ScenarioMenu({
  scenario,
  actions,
  files,
  onChange,
  onRestart,
  onClose,
}: ScenarioMenuProps): ReactNode {
  useBackButton(onClose);

  return (
    <Screen>
      <ScreenHeader title="Scenarios" subtitle="Not part of a release" onClose={onClose} />
      <ScrollView contentContainerStyle={styles.content}>
        <DataActions actions={actions} onRestart={onRestart} />
        <Section title="Store">
          <Card>
            <OptionGroup
              title={`Billing · account owns ${
                scenario.storeEntitlement.isPro ? scenario.storeEntitlement.product : 'nothing'
              }`}
              labels={{
                succeed: 'Succeed',
                cancel: 'Cancel',
                timeOut: 'Time out, then succeed',
                fail: 'Fail',
                offline: 'Offline',
                hang: 'No response',
                unavailable: 'Unavailable',
              }}
              value={scenario.billingOutcome}
              onChange={(billingOutcome) => onChange({ billingOutcome })}
            />
          </Card>
        </Section>
        <Section title="Scanner">
          <Card>
            <OptionGroup
              title="Camera permission"
              labels={{ default: 'Default', granted: 'Granted', denied: 'Denied' }}
              value={scenario.cameraPermission}
              onChange={(cameraPermission) => onChange({ cameraPermission })}
            />
            <ScannerOptions
              scanner={scenario.scanner}
              files={files}
              onChange={(scanner) => onChange({ scanner })}
            />
          </Card>
        </Section>
        <Section title="Device">
          <Card>
            <OptionGroup
              title="Storage"
              labels={{
                none: 'Works',
                write: 'Writes fail',
                read: 'Reads fail',
                hang: 'Reads hang',
              }}
              value={scenario.storageFault}
              onChange={(storageFault) => onChange({ storageFault })}
            />
            <OptionGroup
              title="PDF rendering"
              labels={{ succeed: 'Renders', slow: 'Slow', fail: 'Fails' }}
              value={scenario.pdfOutcome}
              onChange={(pdfOutcome) => onChange({ pdfOutcome })}
            />
            <SwitchRow
              label="Sharing available"
              value={scenario.isSharingAvailable}
              onChange={(isSharingAvailable) => onChange({ isSharingAvailable })}
            />
          </Card>
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: 48 },
});
