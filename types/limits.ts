/** Inclusive bounds of a numeric value. */
export interface NumberRange {
  min: number;
  max: number;
}

/** Bounds of every numeric input, in stored (metric) units. Schemas and form fields share them. */
export const RANGES = {
  dimensionCm: { min: 1, max: 1000 },
  qty: { min: 1, max: 999 },
  boxCount: { min: 0, max: 999 },
  boxVolumeM3: { min: 0.001, max: 2 },
  floor: { min: -5, max: 100 },
  floorAreaM2: { min: 0.1, max: 10_000 },
  ceilingHeightM: { min: 0.5, max: 30 },
  distanceKm: { min: 0, max: 40_000 },
  validityDays: { min: 1, max: 365 },
  percent: { min: 0, max: 100 },
  money: { min: 0, max: 100_000_000 },
  chargeQty: { min: 0.01, max: 9999 },
  quoteNumber: { min: 1, max: 999_999_999 },
  vehicleVolumeM3: { min: 0.5, max: 200 },
  payloadKg: { min: 50, max: 50_000 },
} as const satisfies Record<string, NumberRange>;

/** The highest number that is issued. Its successor must fit in `settings.nextQuoteNumber`. */
export const MAX_QUOTE_NUMBER = RANGES.quoteNumber.max - 1;

/** Maximum text lengths, in UTF-16 code units. */
export const MAX_LENGTHS = {
  name: 100,
  address: 300,
  itemNote: 300,
  notes: 5000,
} as const;

export const JOB_LIMITS = {
  roomCount: 100,
  itemRowCount: 1500,
  pieceCount: 10_000,
  extraChargeCount: 50,
  /** Checked when a revision is issued. A restore may merge more. */
  revisionCount: 100,
  /** UTF-8 size of the job document without its ticks and quote summaries. */
  sizeBytes: 750_000,
} as const;

/** UTF-8 size of any stored document. Some Android devices cannot read a row over 1 MiB. */
export const MAX_DOCUMENT_BYTES = 1_040_000;

export const SETTINGS_LIMITS = {
  rateCardCount: 100,
  vehicleCount: 30,
  savedChargeCount: 100,
  customPieceCount: 500,
  recentPieceCount: 24,
} as const;

export const RATE_DECIMAL_COUNT = 4;
