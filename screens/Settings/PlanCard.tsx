import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Touchable } from '@/components/common/Touchable';
import { BrandMark } from '@/components/illustrations/BrandMark';
import { createStyles, RADII, SPACING } from '@/components/theme';
import { useAccess } from '@/hooks/useAccess';
import { useAppSelector } from '@/hooks/useStore';
import { selectJobCount } from '@/redux/selectors/jobs';

function describeUsage(jobCount: number, jobLimit: number): string {
  return jobCount > jobLimit
    ? `${jobCount} jobs kept, ${jobLimit} included`
    : `${jobCount} of ${jobLimit} jobs used`;
}

export function PlanCard({ onPress }: { onPress(): void }): ReactNode {
  const styles = useStyles();
  const { isPro, jobLimit } = useAccess();
  const jobCount = useAppSelector(selectJobCount);
  const title = isPro ? 'Roomtally Pro' : 'Free plan';
  const detail = isPro ? 'Unlimited jobs and rate cards' : describeUsage(jobCount, jobLimit);

  return (
    <Touchable aria-label={`${title}, ${detail}`} onPress={() => onPress()} style={styles.card}>
      <View style={styles.row}>
        <BrandMark size={42} />
        <View style={styles.texts}>
          <AppText variant="heading" color="onHeader">
            {title}
          </AppText>
          <AppText variant="caption" color="onHeaderSecondary">
            {detail}
          </AppText>
        </View>
        {!isPro && (
          <AppText variant="strong" color="accentOnHeader">
            Get Pro
          </AppText>
        )}
        <Icon name="chevron-right" color="accentOnHeader" />
      </View>
      {!isPro && (
        <ProgressBar
          variant="header"
          label="Free jobs used"
          fraction={Math.min(jobCount / jobLimit, 1)}
        />
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: 14, gap: SPACING.md, borderRadius: RADII.md, backgroundColor: colors.header },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  texts: { flex: 1, gap: 2, marginLeft: SPACING.sm },
}));
