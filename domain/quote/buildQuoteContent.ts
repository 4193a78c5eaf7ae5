import * as z from 'zod/mini';

import { DEFAULT_BOX_SIZES } from '@/data/defaults';
import { BOX_COUNT_FIELDS } from '@/domain/inventory/boxes';
import { handlingFlagSchema, type Item } from '@/types/item';
import type { Job } from '@/types/job';
import type { Price } from '@/types/price';
import {
  quoteContentSchema,
  quotedRoomSchema,
  type QuoteContent,
  type QuotedRoom,
} from '@/types/quote';
import { BOX_SIZES, type BoxSizes, type Room } from '@/types/room';
import type { Settings } from '@/types/settings';

interface QuoteSources {
  job: Job;
  /**
   * The job's rooms from `buildQuotedRoom`. They are passed in so that a caller can memoize them.
   */
  rooms: QuotedRoom[];
  settings: Settings;
  boxSizes: BoxSizes;
  taxPct: number;
  price: Price;
}

/**
 * Returns `value` as storage would return it: a deep copy with only the fields of `schema`, and
 * without `undefined` or -0. Content therefore equals its stored snapshot after a restart.
 */
function copyAsStored<Value>(schema: z.ZodMiniType<Value>, value: Value): Value {
  return z.parse(schema, JSON.parse(JSON.stringify(value)));
}

/** Gives one representation to handling flags and notes that print alike. */
function normalizeItem(item: Item): Item {
  const handling = handlingFlagSchema.options.filter((flag) => item.handling?.includes(flag));
  return {
    ...item,
    handling: handling.length > 0 ? handling : undefined,
    note: item.note?.trim() || undefined,
  };
}

/** Resets the sizes that no room uses. They are not printed, so editing one changes no quote. */
function normalizeBoxSizes(boxSizes: BoxSizes, rooms: QuotedRoom[]): BoxSizes {
  const usedSizes = { ...DEFAULT_BOX_SIZES };
  for (const size of BOX_SIZES) {
    if (rooms.some((room) => room[BOX_COUNT_FIELDS[size]] > 0)) usedSizes[size] = boxSizes[size];
  }
  return usedSizes;
}

export function buildQuotedRoom(room: Room): QuotedRoom {
  return copyAsStored(quotedRoomSchema, { ...room, items: room.items.map(normalizeItem) });
}

/** Returns everything that a quote prints. The result shares no object with the job or settings. */
export function buildQuoteContent({ job, rooms, boxSizes, ...rest }: QuoteSources): QuoteContent {
  const content = copyAsStored(quoteContentSchema, {
    ...rest,
    job: z.parse(quoteContentSchema.shape.job, job),
    rooms: [],
    boxSizes: normalizeBoxSizes(boxSizes, rooms),
  });
  return { ...content, rooms };
}
