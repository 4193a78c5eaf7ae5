import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSegment } from '@/components/common/CardSegment';
import { ListRow, type ListRowProps } from '@/components/common/ListRow';
import { SPACING } from '@/components/theme';

import { SheetFrame } from './SheetFrame';
import { SheetTitle } from './SheetTitle';

/** More rows than a tablet shows, so that the sheet opens at its final height. */
const INITIAL_ROW_COUNT = 20;

export interface Choice extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'isDestructive' | 'isSelected'
> {
  onSelect(): void;
}

interface ChoiceSheetProps {
  title: string;
  choices: Choice[];
  onClose(): void;
}

/** A sheet of actions or options. Selecting one closes the sheet first. */
export function ChoiceSheet({ title, choices, onClose }: ChoiceSheetProps): ReactNode {
  const insets = useSafeAreaInsets();

  function renderChoice({ item, index }: ListRenderItemInfo<Choice>): ReactElement {
    const { onSelect, ...rowProps } = item;

    return (
      <CardSegment isFirst={index === 0} isLast={index === choices.length - 1}>
        <ListRow
          {...rowProps}
          trailing={null}
          onPress={() => {
            onClose();
            onSelect();
          }}
        />
      </CardSegment>
    );
  }

  return (
    <SheetFrame onClose={onClose}>
      <BottomSheetFlatList
        data={choices}
        renderItem={renderChoice}
        initialNumToRender={INITIAL_ROW_COUNT}
        ListHeaderComponent={<SheetTitle title={title} onClose={onClose} />}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  header: { marginBottom: SPACING.md },
});
