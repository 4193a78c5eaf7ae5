import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressCard } from '@/components/cards/ProgressCard';
import { AppText } from '@/components/common/AppText';
import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { useFormatter } from '@/components/format/useFormatter';
import { useAppSelector } from '@/hooks/useStore';
import { selectJobCount } from '@/redux/selectors/jobs';
import { selectRateCards, selectSettings } from '@/redux/selectors/tables';
import type { ScreenProps } from '@/types/navigation';
import { formatCount } from '@/utils/formatCount';

import { useBackupExport } from './useBackupExport';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactNode {
  const { formatTimestamp } = useFormatter();
  const { lastBackupAt } = useAppSelector(selectSettings);
  const jobCount = useAppSelector(selectJobCount);
  const rateCardCount = useAppSelector(selectRateCards).length;
  const { exportBackup, isExporting, progress, omissionsText } = useBackupExport();

  // This screen is where the user learns what the file leaves out.
  usePreventRemove(progress !== null, () => {});

  return (
    <Screen>
      <ScreenHeader title="Backup and restore" onBack={navigation.goBack}>
        <View accessible>
          <AppText variant="caption" color="onHeaderSecondary">
            Last backup
          </AppText>
          <AppText variant="display" color="onHeader">
            {lastBackupAt ? formatTimestamp(lastBackupAt, 'medium') : 'Never'}
          </AppText>
        </View>
      </ScreenHeader>
      <ScreenBody>
        {progress && <ProgressCard title="Making your backup" progress={progress} />}
        {omissionsText && !progress && (
          <Notice
            tone="danger"
            title={`This backup leaves out ${omissionsText}`}
            message="This device could not read that data. Keep your earlier backups."
          />
        )}
        <Section title="From a file">
          <RowGroup>
            <ListRow
              icon="backup-restore"
              title="Restore a backup"
              subtitle="Or import a job that was sent to you"
              onPress={() => !isExporting && navigation.navigate('Restore')}
            />
          </RowGroup>
        </Section>
        <Section
          title="In your backup"
          footnote="Your jobs are only on this device, so keep the file somewhere else. Anyone who has it can read your customers’ details. Pro is restored through the store."
        >
          <RowGroup>
            <ListRow
              icon="truck-outline"
              title={formatCount(jobCount, 'job')}
              subtitle="Rooms, checklists, quotes and signatures"
            />
            <ListRow
              icon="tag-outline"
              title={formatCount(rateCardCount, 'rate card')}
              subtitle="With box volumes, charges and vehicles"
            />
            <ListRow
              icon="office-building-outline"
              title="Settings"
              subtitle="Company details, logo and terms"
            />
          </RowGroup>
        </Section>
      </ScreenBody>
      <BottomBar>
        <Button
          label="Save backup"
          shortLabel="Save"
          variant="secondary"
          isDisabled={isExporting}
          onPress={() => exportBackup('save')}
          fillsRow
        />
        <Button
          label="Share backup"
          shortLabel="Share"
          icon="export-variant"
          isDisabled={isExporting}
          onPress={() => exportBackup('share')}
          fillsRow
        />
      </BottomBar>
    </Screen>
  );
}
