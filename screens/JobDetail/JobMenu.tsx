import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { DeleteJobDialog } from '@/components/common/DeleteJobDialog';
import { IconButton } from '@/components/common/IconButton';
import { ChoiceSheet, type Choice } from '@/components/sheets/ChoiceSheet';
import { JOB_STATUSES } from '@/data/jobStatuses';
import { ROOM_TYPES } from '@/data/roomTypes';
import { getJobTitle } from '@/domain/job/describeJob';
import { useAppDispatch } from '@/hooks/useStore';
import { showToast } from '@/redux/slices/toast';
import { duplicateJob } from '@/redux/thunks/jobDetails';
import { deleteJob } from '@/redux/thunks/jobs';
import { duplicateRoom } from '@/redux/thunks/rooms';
import { shareJobFile } from '@/redux/thunks/shareJob';
import type { Job } from '@/types/job';
import type { Navigation } from '@/types/navigation';

import { StatusSheet } from './StatusSheet';

type Overlay = 'menu' | 'status' | 'roomToDuplicate' | 'delete';

/** The header's More button, with the sheets and the dialog that it leads to. */
export function JobMenu({ job }: { job: Job }): ReactNode {
  const { id: jobId } = job;
  const navigation = useNavigation<Navigation>();
  const dispatch = useAppDispatch();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  function openDuplicate(): void {
    const result = dispatch(duplicateJob(jobId));
    if (result.status === 'limitReached') navigation.navigate('Upgrade', { reason: 'jobLimit' });
    if (result.status === 'added') {
      navigation.replace('JobDetail', { jobId: result.jobId });
      dispatch(showToast({ tone: 'success', message: 'Job duplicated. This is the copy.' }));
    }
  }

  function deleteAndLeave(): void {
    closeOverlay();
    navigation.goBack();
    dispatch(deleteJob(jobId));
  }

  const duplicateRoomChoice: Choice = {
    icon: 'floor-plan',
    title: 'Duplicate a room',
    onSelect: () => setOverlay('roomToDuplicate'),
  };
  const choices: Choice[] = [
    {
      icon: JOB_STATUSES[job.status].icon,
      title: 'Change status',
      subtitle: JOB_STATUSES[job.status].label,
      onSelect: () => setOverlay('status'),
    },
    ...(job.rooms.length > 0 ? [duplicateRoomChoice] : []),
    { icon: 'content-copy', title: 'Duplicate job', onSelect: openDuplicate },
    {
      icon: 'share-variant-outline',
      title: 'Send job to the crew',
      subtitle: 'A file for another device, with your prices',
      onSelect: () => dispatch(shareJobFile(jobId)),
    },
    {
      icon: 'trash-can-outline',
      title: 'Delete job',
      isDestructive: true,
      onSelect: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      <IconButton
        variant="header"
        icon="dots-horizontal"
        label="More"
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <ChoiceSheet title={getJobTitle(job)} choices={choices} onClose={closeOverlay} />
      )}
      {overlay === 'status' && <StatusSheet job={job} onClose={closeOverlay} />}
      {overlay === 'roomToDuplicate' && (
        <ChoiceSheet
          title="Duplicate a room"
          onClose={closeOverlay}
          choices={job.rooms.map((room) => ({
            title: room.name,
            icon: ROOM_TYPES[room.type].icon,
            onSelect: () => dispatch(duplicateRoom({ jobId, roomId: room.id })),
          }))}
        />
      )}
      {overlay === 'delete' && (
        <DeleteJobDialog
          jobTitle={getJobTitle(job)}
          onConfirm={deleteAndLeave}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}
