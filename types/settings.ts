import * as z from 'zod/mini';

import { pieceSchema } from './item';
import { RANGES } from './limits';
import { moneySchema, percentSchema } from './price';
import {
  addressSchema,
  createIntegerSchema,
  createNumberSchema,
  currencyCodeSchema,
  idSchema,
  nameSchema,
  notesSchema,
  paperSizeSchema,
  timestampSchema,
  unitSystemSchema,
} from './primitives';
import { roomSourceSchema } from './room';

const vehicleSchema = z.object({
  id: idSchema,
  name: nameSchema,
  grossVolumeM3: createNumberSchema(RANGES.vehicleVolumeM3),
  payloadKg: createNumberSchema(RANGES.payloadKg),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

const savedChargeSchema = z.object({ id: idSchema, label: nameSchema, unitPrice: moneySchema });
export type SavedCharge = z.infer<typeof savedChargeSchema>;

/** The settings that a quote prints, and that its snapshot therefore copies. */
export const printedSettingsSchema = z.object({
  companyName: nameSchema,
  companyAddress: addressSchema,
  companyPhone: nameSchema,
  companyEmail: nameSchema,
  companyTaxNumber: nameSchema,
  currency: currencyCodeSchema,
  unitSystem: unitSystemSchema,
  paperSize: paperSizeSchema,
  /** An empty name prints as "Tax". */
  taxName: nameSchema,
  priceBasis: z.enum(['unstated', 'fixed', 'estimate']),
  /** 0 means no deposit. */
  depositPct: percentSchema,
  terms: notesSchema,
  footerNote: notesSchema,
});
export type PrintedSettings = z.infer<typeof printedSettingsSchema>;

export const settingsSchema = z.extend(printedSettingsSchema, {
  /** A file name, never a URI: the iOS container path changes with each app update. */
  logoFileName: z.nullable(z.string().check(z.regex(/^[A-Za-z0-9-]+\.png$/))),
  nextQuoteNumber: createIntegerSchema(RANGES.quoteNumber),
  vehicles: z.array(vehicleSchema),
  savedCharges: z.array(savedChargeSchema),
  customPieces: z.array(pieceSchema),
  /** Most recent first. */
  recentPieceIds: z.array(idSchema),
  lastRoomSource: z.nullable(roomSourceSchema),
  hasDepthSensor: z.boolean(),
  lastBackupAt: z.nullable(timestampSchema),
});
export type Settings = z.infer<typeof settingsSchema>;
