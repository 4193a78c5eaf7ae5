import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Figure } from '@/components/common/Figure';
import { IconButton } from '@/components/common/IconButton';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useFormatter } from '@/components/format/useFormatter';
import { createStyles, RADII, SPACING, useIsNarrow, type ColorName } from '@/components/theme';
import { JOB_STATUSES } from '@/data/jobStatuses';
import { countPieces } from '@/domain/inventory/volume';
import { getJobTitle } from '@/domain/job/describeJob';
import { useAppSelector } from '@/hooks/useStore';
import { selectJobPrice, selectJobVolume } from '@/redux/selectors/price';
import type { Job } from '@/types/job';
import type { Navigation } from '@/types/navigation';

import { JobMenu } from './JobMenu';

export function JobHeader({ job }: { job: Job }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<Navigation>();
  const formatter = useFormatter();
  const volumeM3 = useAppSelector((state) => selectJobVolume(state, job.id));
  const total = useAppSelector((state) => selectJobPrice(state, job.id)?.total ?? 0);
  const facts = [
    job.moveDate && formatter.formatDate(job.moveDate, 'short'),
    job.distanceKm > 0 && formatter.formatDistance(job.distanceKm),
    JOB_STATUSES[job.status].label,
  ];

  return (
    <ScreenHeader
      title={getJobTitle(job)}
      subtitle={facts.filter(Boolean).join(' · ')}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            variant="header"
            icon="pencil-outline"
            label="Edit job"
            onPress={() => navigation.navigate('JobEditor', { jobId: job.id })}
          />
          <JobMenu job={job} />
        </>
      }
    >
      <View style={styles.figures}>
        <HeaderFigure label="Volume" value={formatter.formatTotalVolume(volumeM3)} />
        <HeaderFigure label="Pieces" value={formatter.formatNumber(countPieces(job.rooms))} />
        <HeaderFigure label="Total" value={formatter.formatMoney(total)} color="accentOnHeader" />
      </View>
    </ScreenHeader>
  );
}

interface HeaderFigureProps {
  label: string;
  value: string;
  color?: ColorName;
}

function HeaderFigure({ label, value, color = 'onHeader' }: HeaderFigureProps): ReactNode {
  const styles = useStyles();
  // Without their boxes, the three figures fit one line of a narrow screen.
  const isNarrow = useIsNarrow();

  return (
    <Figure
      accessible
      aria-label={`${label} ${value}`}
      label={label}
      value={value}
      variant="heading"
      labelColor="onHeaderSecondary"
      valueColor={color}
      style={!isNarrow && styles.box}
    />
  );
}

const useStyles = createStyles((colors) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  box: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderColor: colors.headerControlBorder,
    backgroundColor: colors.headerControl,
  },
}));
