import type { IconName } from './icon';
import type { ItemCategory, Piece } from './item';

/**
 * One line of the built-in catalogue. Sizes are as loaded: a bed dismantled, a television boxed.
 */
export type PieceRow = readonly [
  id: string,
  name: string,
  category: ItemCategory,
  icon: IconName,
  lengthCm: number,
  widthCm: number,
  heightCm: number,
  ...synonyms: string[],
];

/** A built-in piece. The user's own entries are plain `Piece` values. */
export interface CataloguePiece extends Piece {
  icon: IconName;
  synonyms: string[];
}
