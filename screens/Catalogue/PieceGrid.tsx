import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PieceTile } from '@/components/cards/PieceTile';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { TextButton } from '@/components/common/TextButton';
import { CONTENT_COLUMN, MAX_CONTENT_WIDTH, MAX_FONT_SCALE, SPACING } from '@/components/theme';
import { usePieceCounter } from '@/hooks/useRoomCounters';
import { useAppDispatch } from '@/hooks/useStore';
import { deleteCustomPiece } from '@/redux/thunks/pieces';
import type { Piece } from '@/types/item';
import type { RoomReference } from '@/types/job';

/** Fits the longest word of a built-in name at the default text size. */
const MIN_COLUMN_WIDTH = 104;

/** The list would otherwise scroll to keep an earlier search result in view. */
const POSITION_OPTIONS = { disabled: true };

interface PieceGridProps {
  reference: RoomReference;
  pieces: Piece[];
  /** True when every piece is the user's own entry. */
  canDelete: boolean;
  onAddCustom(): void;
}

export function PieceGrid({
  reference,
  pieces,
  canDelete,
  onAddCustom,
}: PieceGridProps): ReactNode {
  const dispatch = useAppDispatch();
  const listRef = useRef<FlashListRef<Piece>>(null);
  const [pieceToDelete, setPieceToDelete] = useState<Piece | null>(null);
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = MIN_COLUMN_WIDTH * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const columnCount = Math.min(
    5,
    Math.max(2, Math.floor(Math.min(width, MAX_CONTENT_WIDTH) / columnWidth)),
  );

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [pieces]);

  return (
    <View style={styles.grid}>
      <FlashList
        ref={listRef}
        data={pieces}
        numColumns={columnCount}
        keyExtractor={(piece) => piece.id}
        renderItem={({ item }) => (
          <GridCell
            reference={reference}
            piece={item}
            onDelete={canDelete ? setPieceToDelete : undefined}
          />
        )}
        ListFooterComponent={
          <View style={styles.footer}>
            <TextButton label="Add a custom item" icon="ruler" onPress={onAddCustom} />
          </View>
        }
        maintainVisibleContentPosition={POSITION_OPTIONS}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
      {pieceToDelete && (
        <ConfirmDialog
          isDestructive
          icon="trash-can-outline"
          title="Delete from your catalogue?"
          message={`${pieceToDelete.name} stays in any room that has it.`}
          confirmLabel="Delete"
          onConfirm={() => {
            dispatch(deleteCustomPiece(pieceToDelete.id));
            setPieceToDelete(null);
          }}
          onCancel={() => setPieceToDelete(null)}
        />
      )}
    </View>
  );
}

interface GridCellProps {
  reference: RoomReference;
  piece: Piece;
  onDelete?(piece: Piece): void;
}

const GridCell = memo(function GridCell({ reference, piece, onDelete }: GridCellProps): ReactNode {
  const counter = usePieceCounter(reference, piece);
  return (
    <View style={styles.cell}>
      <PieceTile piece={piece} {...counter} onDelete={onDelete && (() => onDelete(piece))} />
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { ...CONTENT_COLUMN, flex: 1, paddingHorizontal: SPACING.md },
  cell: { flexGrow: 1, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
  footer: { paddingBottom: SPACING.sm },
});
