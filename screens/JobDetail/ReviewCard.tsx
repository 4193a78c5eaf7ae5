import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { TextButton } from '@/components/common/TextButton';
import { useFormatter } from '@/components/format/useFormatter';
import { describeFinding } from '@/domain/review/describeFinding';
import { reviewJob, type Finding } from '@/domain/review/reviewJob';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectJobRateCard } from '@/redux/selectors/price';
import { selectSettings } from '@/redux/selectors/tables';
import { addCharge } from '@/redux/thunks/charges';
import { dismissFinding } from '@/redux/thunks/jobDetails';
import { addBoxEstimate } from '@/redux/thunks/rooms';
import type { Job } from '@/types/job';
import type { Navigation } from '@/types/navigation';
import type { RoomType } from '@/types/room';

interface ReviewCardProps {
  job: Job;
  onAddRoom(roomType: RoomType): void;
}

/** Shows the findings of `reviewJob`, one at a time. */
export function ReviewCard({ job, onAddRoom }: ReviewCardProps): ReactNode {
  const { id: jobId } = job;
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const rateCard = useAppSelector((state) => selectJobRateCard(state, jobId));
  const settings = useAppSelector(selectSettings);
  const [requestedIndex, setRequestedIndex] = useState(0);

  const findings = reviewJob(job, rateCard, settings);
  const index = requestedIndex < findings.length ? requestedIndex : 0;
  const finding = findings[index];
  if (!finding) return null;

  function fixFinding(target: Finding): unknown {
    switch (target.kind) {
      case 'missingCharge':
        return dispatch(addCharge(jobId, target.charge));
      case 'noBoxes':
        return dispatch(addBoxEstimate({ jobId, roomId: target.room.id }));
      case 'noItems':
      case 'partialScan':
        return navigation.navigate('Catalogue', { jobId, roomId: target.room.id });
      case 'uncheckedItems':
        return navigation.navigate('RoomEditor', { jobId, roomId: target.room.id });
      case 'noOuterRooms':
        return onAddRoom('garage');
      case 'noDistance':
        return navigation.navigate('JobEditor', { jobId, intent: 'enterDistance' });
      case 'exampleRates':
        return navigation.navigate('RateCardEditor', { rateCardId: rateCard.id });
      case 'noCompanyName':
        return navigation.navigate('CompanySettings');
    }
  }

  const { title, message, fixLabel } = describeFinding(finding, formatter);

  return (
    <Notice
      title={title}
      message={message}
      actions={
        <>
          {findings.length > 1 && (
            <View style={styles.pager}>
              <TextButton
                label={`Next (${index + 1}/${findings.length})`}
                color="text"
                onPress={() => setRequestedIndex(index + 1)}
              />
            </View>
          )}
          <TextButton
            label="Dismiss"
            color="text"
            onPress={() => dispatch(dismissFinding(jobId, finding.id))}
          />
          <TextButton label={fixLabel} onPress={() => fixFinding(finding)} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ pager: { flexGrow: 1, alignItems: 'flex-start' } });
