import { HANDLING_FLAGS } from '@/data/itemLabels';
import { BOX_COUNT_FIELDS, BOX_LABELS } from '@/domain/inventory/boxes';
import { calculateItemVolume } from '@/domain/inventory/volume';
import type { QuotedRoom } from '@/types/quote';
import { BOX_SIZES, type BoxSizes } from '@/types/room';
import type { Formatter } from '@/utils/createFormatter';

import { normalizeText } from './normalizeText';

/** A larger quantity gets a blank for a count, since its tick boxes would fill the page. */
const MAX_TICK_COUNT = 40;

/** Every key is always present: Mustache looks a missing key up in the enclosing view. */
export interface RowView {
  name: string;
  handling: string;
  note: string;
  size: string;
  qty: number;
  volume: string;
  /** One element per tick box. */
  ticks: true[];
}

export interface InventoryOptions {
  boxSizes: BoxSizes;
  formatter: Formatter;
  /** Prints tick boxes in place of the volume of each row. */
  hasTicks: boolean;
}

/** Returns the rows of a room's table: its included items, then its boxes. */
export function buildRowViews(room: QuotedRoom, options: InventoryOptions): RowView[] {
  const { boxSizes, formatter, hasTicks } = options;

  function describeAmount(
    qty: number,
    volumeM3: number,
  ): Pick<RowView, 'qty' | 'volume' | 'ticks'> {
    const tickCount = hasTicks && qty <= MAX_TICK_COUNT ? qty : 0;
    return { qty, volume: formatter.formatVolume(volumeM3), ticks: Array(tickCount).fill(true) };
  }

  const itemRows = room.items
    .filter((item) => item.included)
    .map((item) => ({
      name: item.name,
      handling: (item.handling ?? []).map((flag) => HANDLING_FLAGS[flag].label).join(' · '),
      note: normalizeText(item.note ?? ''),
      size: formatter.formatDimensions(item),
      ...describeAmount(item.qty, calculateItemVolume(item)),
    }));

  const boxRows = BOX_SIZES.map((size) => {
    const boxCount = room[BOX_COUNT_FIELDS[size]];
    const amount = describeAmount(boxCount, boxCount * boxSizes[size]);
    return { name: BOX_LABELS[size], handling: '', note: '', size: '', ...amount };
  });

  return [...itemRows, ...boxRows.filter((row) => row.qty > 0)];
}
