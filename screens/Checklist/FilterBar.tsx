import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { CONTENT_COLUMN, SPACING } from '@/components/theme';
import { useAppSelector } from '@/hooks/useStore';
import { selectLoadedCount, selectPieceCount } from '@/redux/selectors/checklist';

import type { ChecklistFilter } from './useChecklistFilter';

interface FilterBarProps {
  jobId: string;
  filter: ChecklistFilter;
}

export function FilterBar({ jobId, filter }: FilterBarProps): ReactNode {
  const remainingCount = useAppSelector(
    (state) => selectPieceCount(state, jobId) - selectLoadedCount(state, jobId),
  );
  const isSearching = filter.query !== null;

  return (
    <View style={styles.bar}>
      <Chip label="All" isSelected={!filter.hiddenRowIds} onPress={filter.showLoadedRows} />
      <View style={styles.remaining}>
        <Chip
          label={`Still to load ${remainingCount}`}
          isSelected={filter.hiddenRowIds !== null}
          onPress={filter.hideLoadedRows}
        />
      </View>
      <IconButton
        icon={isSearching ? 'close' : 'magnify'}
        label={isSearching ? 'Close search' : 'Search'}
        onPress={() => filter.setQuery(isSearching ? null : '')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...CONTENT_COLUMN, flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.sm },
  remaining: { flex: 1, alignItems: 'flex-start' },
});
