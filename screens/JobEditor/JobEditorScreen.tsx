import type { ReactNode } from 'react';

import { Card } from '@/components/common/Card';
import { FormScreen } from '@/components/common/FormScreen';
import { Section } from '@/components/common/Section';
import { NumberField } from '@/components/fields/NumberField';
import { SwitchRow } from '@/components/fields/Switch';
import { TextField } from '@/components/fields/TextField';
import { isBlankJob } from '@/domain/job/isBlankJob';
import { useFocusedAction } from '@/hooks/useFocusedAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectJob } from '@/redux/selectors/jobs';
import { selectSaveStatus } from '@/redux/selectors/storage';
import { updateJobDetails } from '@/redux/thunks/jobDetails';
import type { JobDetails } from '@/types/job';
import { MAX_LENGTHS, RANGES } from '@/types/limits';
import type { ScreenProps } from '@/types/navigation';

import { AddressFields } from './AddressFields';
import { CustomerFields } from './CustomerFields';
import { MoveDateField } from './MoveDateField';
import { RateCardField } from './RateCardField';

export function JobEditorScreen({ navigation, route }: ScreenProps<'JobEditor'>): ReactNode {
  const { jobId, intent } = route.params;
  const dispatch = useAppDispatch();
  const job = useAppSelector((state) => selectJob(state, jobId));
  const hasSaveFailed = useAppSelector((state) => selectSaveStatus(state) === 'failed');
  const isNew = intent === 'create';

  const finishEditing = useFocusedAction(() => {
    if (isNew) navigation.replace('JobDetail', { jobId });
    else navigation.goBack();
  });

  if (!job) return null;

  const saveStatus = hasSaveFailed ? 'Not saved' : 'Saved';

  function changeJob(changes: Partial<JobDetails>): boolean {
    return dispatch(updateJobDetails(jobId, changes));
  }

  return (
    <FormScreen
      title={isNew ? 'New job' : 'Edit job'}
      subtitle={isBlankJob(job) ? 'Saves as you type' : saveStatus}
      onBack={navigation.goBack}
      onDone={finishEditing}
    >
      <CustomerFields
        job={job}
        onChange={changeJob}
        shouldFocusName={isNew || intent === 'enterName'}
        isNameRequested={intent === 'enterName'}
      />
      <Section title="Move">
        <Card>
          <NumberField
            label="Distance"
            measure="distance"
            value={job.distanceKm}
            range={RANGES.distanceKm}
            decimalCount={2}
            autoFocus={intent === 'enterDistance'}
            onChange={(distanceKm) => changeJob({ distanceKm })}
            onClear={() => changeJob({ distanceKm: 0 })}
          />
          <MoveDateField date={job.moveDate} onChange={(moveDate) => changeJob({ moveDate })} />
          <SwitchRow
            label="Packing service"
            hint="Your crew packs the boxes"
            value={job.packing}
            onChange={(packing) => changeJob({ packing })}
          />
        </Card>
      </Section>
      <AddressFields end="origin" job={job} onChange={changeJob} />
      <AddressFields end="dest" job={job} onChange={changeJob} />
      <Section title="Quote">
        <Card>
          <RateCardField
            rateCardId={job.rateCardId}
            onChange={(rateCardId) => changeJob({ rateCardId })}
          />
          <NumberField
            label="Valid for"
            suffix={job.validityDays === 1 ? 'day' : 'days'}
            value={job.validityDays}
            range={RANGES.validityDays}
            decimalCount={0}
            onChange={(validityDays) => changeJob({ validityDays })}
          />
        </Card>
      </Section>
      <Section title="Notes">
        <Card>
          <TextField
            label="Notes for the customer"
            hint="Printed on the quote and the crew sheet."
            value={job.customerNotes}
            maxLength={MAX_LENGTHS.notes}
            multiline
            onChange={(customerNotes) => changeJob({ customerNotes })}
          />
          <TextField
            label="Notes for the crew"
            hint="Never printed on the quote."
            value={job.crewNotes}
            maxLength={MAX_LENGTHS.notes}
            multiline
            onChange={(crewNotes) => changeJob({ crewNotes })}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
