import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SPACING } from '@/components/theme';
import { useAppSelector } from '@/hooks/useStore';
import { selectLoadedCount, selectPieceCount } from '@/redux/selectors/checklist';

export function ChecklistProgress({ jobId }: { jobId: string }): ReactNode {
  const loadedCount = useAppSelector((state) => selectLoadedCount(state, jobId));
  const pieceCount = useAppSelector((state) => selectPieceCount(state, jobId));

  return (
    <View style={styles.progress}>
      <View style={styles.figures}>
        <AppText
          variant="display"
          color="onHeader"
          isNumeric
          numberOfLines={1}
          style={styles.count}
        >
          {loadedCount}/{pieceCount}
          <AppText variant="input" color="onHeader">
            {' loaded'}
          </AppText>
        </AppText>
        <AppText variant="strong" color="accentOnHeader" isNumeric>
          {Math.floor((loadedCount * 100) / pieceCount)}%
        </AppText>
      </View>
      <ProgressBar variant="header" label="Loaded" fraction={loadedCount / pieceCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
  figures: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  count: { flex: 1 },
});
