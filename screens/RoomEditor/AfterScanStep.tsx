import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CounterTile } from '@/components/cards/CounterTile';
import { PieceTile } from '@/components/cards/PieceTile';
import { Section } from '@/components/common/Section';
import { TextButton } from '@/components/common/TextButton';
import { SPACING } from '@/components/theme';
import { UNDETECTABLE_PIECE_IDS } from '@/data/catalogue/likelyPieces';
import { getPieces } from '@/domain/catalogue/getPieces';
import { useBoxCounter, usePieceCounter } from '@/hooks/useRoomCounters';
import type { Piece } from '@/types/item';
import type { RoomReference } from '@/types/job';

const UNDETECTABLE_PIECES = getPieces(UNDETECTABLE_PIECE_IDS);

/** Leaves part of a tile in view at the edge of a phone, which shows that the line scrolls. */
const TILE_WIDTH = 102;

interface AfterScanStepProps {
  reference: RoomReference;
  onDone(): void;
}

/** Offers what a scan cannot detect. Nothing is added without a tap. */
export function AfterScanStep({ reference, onDone }: AfterScanStepProps): ReactNode {
  const { estimatedCount, ...boxCounter } = useBoxCounter(reference);
  const tileStyle = { width: TILE_WIDTH * Math.max(1, useWindowDimensions().fontScale) };

  return (
    <Section
      title="Add what a scan cannot see"
      action={<TextButton label="Hide" onPress={onDone} />}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.line}
        contentContainerStyle={styles.tiles}
      >
        <View style={tileStyle}>
          <CounterTile
            name="Boxes"
            icon="package-variant-closed"
            caption={`About ${estimatedCount}`}
            {...boxCounter}
          />
        </View>
        {UNDETECTABLE_PIECES.map((piece) => (
          <View key={piece.id} style={tileStyle}>
            <RoomPieceTile reference={reference} piece={piece} />
          </View>
        ))}
      </ScrollView>
    </Section>
  );
}

function RoomPieceTile({
  reference,
  piece,
}: {
  reference: RoomReference;
  piece: Piece;
}): ReactNode {
  return <PieceTile piece={piece} {...usePieceCounter(reference, piece)} />;
}

const styles = StyleSheet.create({
  line: { marginHorizontal: -SPACING.lg },
  tiles: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
