import * as z from 'zod/mini';

import { MAX_LENGTHS, type NumberRange } from './limits';

/** Version of every stored document and of the backup file. */
export const SCHEMA_VERSION = 1;

/** Ids appear in storage keys and directory names, so separators are excluded. */
export const idSchema = z.string().check(z.regex(/^[A-Za-z0-9-]{1,80}$/));

/** A calendar date without a time, as `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();

/** A UTC instant, as `Date.prototype.toISOString` writes it. */
export const timestampSchema = z.iso.datetime();

export const currencyCodeSchema = z.string().check(z.regex(/^[A-Z]{3}$/));

export const nameSchema = z.string().check(z.maxLength(MAX_LENGTHS.name));
export const addressSchema = z.string().check(z.maxLength(MAX_LENGTHS.address));
export const notesSchema = z.string().check(z.maxLength(MAX_LENGTHS.notes));

export const unitSystemSchema = z.enum(['metric', 'imperial']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

export const paperSizeSchema = z.enum(['a4', 'letter']);
export type PaperSize = z.infer<typeof paperSizeSchema>;

export function createNumberSchema({ min, max }: NumberRange): z.ZodMiniNumber<number> {
  return z.number().check(z.gte(min), z.lte(max));
}

export function createIntegerSchema({ min, max }: NumberRange): z.ZodMiniNumberFormat {
  return z.int().check(z.gte(min), z.lte(max));
}
