import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useAnnouncement } from '@/components/common/useAnnouncement';
import { SPACING, useColors } from '@/components/theme';
import type { Progress } from '@/types/backup';
import { formatCount } from '@/utils/formatCount';

interface ProgressCardProps {
  title: string;
  /** Counts jobs. `totalCount` is 0 until it is known. */
  progress: Progress;
}

export function ProgressCard({ title, progress }: ProgressCardProps): ReactNode {
  const colors = useColors();
  const { doneCount, totalCount } = progress;
  useAnnouncement(title);

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption" color="textSecondary" isNumeric>
            {totalCount > 0
              ? `${doneCount} of ${formatCount(totalCount, 'job')}`
              : 'Keep Roomtally open'}
          </AppText>
        </View>
        <ActivityIndicator aria-hidden color={colors.primary} />
      </View>
      <ProgressBar label={title} fraction={totalCount > 0 ? doneCount / totalCount : 0} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
