import type { ReactNode } from 'react';

import { useFormatter } from '@/components/format/useFormatter';
import { getItemIcon } from '@/domain/catalogue/getItemIcon';
import { calculateItemVolume } from '@/domain/inventory/volume';
import type { Piece } from '@/types/item';

import { CounterTile, type CounterTileProps } from './CounterTile';

interface PieceTileProps extends Omit<CounterTileProps, 'name' | 'icon' | 'caption'> {
  piece: Piece;
}

export function PieceTile({ piece, ...counterProps }: PieceTileProps): ReactNode {
  const { formatVolume } = useFormatter();
  return (
    <CounterTile
      name={piece.name}
      icon={getItemIcon({ ...piece, catalogueId: piece.id })}
      caption={formatVolume(calculateItemVolume({ ...piece, qty: 1 }))}
      {...counterProps}
    />
  );
}
