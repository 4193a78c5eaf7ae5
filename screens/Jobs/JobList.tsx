import { FlashList } from '@shopify/flash-list';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';
import { DeleteJobDialog } from '@/components/common/DeleteJobDialog';
import { StateMessage } from '@/components/common/StateMessage';
import { CONTENT_COLUMN, SPACING } from '@/components/theme';
import { JOB_STATUSES } from '@/data/jobStatuses';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectJobCount } from '@/redux/selectors/jobs';
import { selectUnreadableTables } from '@/redux/selectors/storage';
import { selectDefaultRateCard } from '@/redux/selectors/tables';
import { deleteJob } from '@/redux/thunks/jobs';
import { jobStatusSchema, type JobStatus } from '@/types/job';

import { ExampleRatesRow } from './ExampleRatesRow';
import { JobListItem, type JobToDelete } from './JobListItem';
import { UnreadableSettingsNotice } from './UnreadableSettingsNotice';
import { useVisibleJobIds } from './useVisibleJobIds';

/** Lets the last card scroll clear of the floating New job button. */
const FLOATING_BUTTON_CLEARANCE = 84;

interface JobListProps {
  query: string;
  onOpen(jobId: string): void;
}

export const JobList = memo(function JobList({ query, onOpen }: JobListProps): ReactNode {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const jobCount = useAppSelector(selectJobCount);
  const hasNotice = useAppSelector(
    (state) =>
      selectDefaultRateCard(state).isExample ||
      Object.keys(selectUnreadableTables(state)).length > 0,
  );
  const [status, setStatus] = useState<JobStatus | null>(null);
  const [jobToDelete, setJobToDelete] = useState<JobToDelete | null>(null);
  const jobIds = useVisibleJobIds(query, status);

  return (
    <>
      <ChipRow>
        <Chip
          label={`All ${jobCount}`}
          isSelected={status === null}
          onPress={() => setStatus(null)}
        />
        {jobStatusSchema.options.map((option) => (
          <Chip
            key={option}
            label={JOB_STATUSES[option].label}
            isSelected={status === option}
            onPress={() => setStatus(option)}
          />
        ))}
      </ChipRow>
      <FlashList
        data={jobIds}
        keyExtractor={(jobId) => jobId}
        renderItem={({ item }) => (
          <JobListItem jobId={item} onOpen={onOpen} onDelete={setJobToDelete} />
        )}
        // A new job is inserted at the top, where it must be in view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE }}
        ListHeaderComponent={
          hasNotice ? (
            <View style={styles.notices}>
              <UnreadableSettingsNotice />
              <ExampleRatesRow />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <View style={styles.noMatch}>
            <StateMessage
              icon="magnify"
              title="No matching jobs"
              message="Try another name, address or quote number, or choose another status."
            />
          </View>
        }
      />
      {jobToDelete && (
        <DeleteJobDialog
          jobTitle={jobToDelete.title}
          onCancel={() => setJobToDelete(null)}
          onConfirm={() => {
            setJobToDelete(null);
            dispatch(deleteJob(jobToDelete.jobId));
          }}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  notices: { ...CONTENT_COLUMN, gap: SPACING.md, paddingBottom: SPACING.md },
  noMatch: { paddingTop: SPACING.xxl },
});
