import { BLANK_JOB_DETAILS, DEFAULT_SETTINGS, EXAMPLE_RATE_CARD } from '@/data/defaults';
import type { Entitlement } from '@/types/billing';
import type { Item } from '@/types/item';
import type { Job } from '@/types/job';
import type { RateCard } from '@/types/price';
import type { Room } from '@/types/room';
import type { Settings } from '@/types/settings';

/** Returns the UTC timestamp of `localTime`, so that its calendar date is the same in every zone. */
export function toTimestamp(localTime: string) {
  return new Date(localTime).toISOString();
}

export const TEST_NOW = toTimestamp('2027-01-11T10:00');

export const LIFETIME_ENTITLEMENT: Entitlement = {
  isPro: true,
  product: 'lifetime',
  expiresAt: null,
  lastCheckedAt: TEST_NOW,
};

let idCount = 0;

function createId(prefix: string) {
  idCount += 1;
  return `${prefix}-${String(idCount).padStart(8, '0')}`;
}

/** Returns a unique, deterministic id in the format of a UUID. */
export function createUuid() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** Returns an item of exactly 1 m³. */
export function buildItem(overrides: Partial<Item> = {}): Item {
  return {
    id: createId('item'),
    name: 'Sofa',
    category: 'sofa',
    lengthCm: 200,
    widthCm: 100,
    heightCm: 50,
    qty: 1,
    included: true,
    detected: false,
    ...overrides,
  };
}

export function buildRoom(overrides: Partial<Room> = {}): Room {
  return {
    id: createId('room'),
    name: 'Living room',
    type: 'livingRoom',
    source: 'manual',
    floorAreaM2: null,
    ceilingHeightM: null,
    isPartialScan: false,
    floorPlan: null,
    boxesSmall: 0,
    boxesMedium: 0,
    boxesLarge: 0,
    items: [],
    ...overrides,
  };
}

/** Returns a job whose id sorts after earlier built jobs, and before any job that the app creates. */
export function buildJob(overrides: Partial<Job> = {}): Job {
  return {
    ...BLANK_JOB_DETAILS,
    id: createId('0'),
    customerName: 'Lena Hartmann',
    rateCardId: EXAMPLE_RATE_CARD.id,
    createdAt: TEST_NOW,
    updatedAt: TEST_NOW,
    versionVector: {},
    rooms: [],
    ticks: {},
    quotes: [],
    dismissedFindingIds: [],
    ...overrides,
  };
}

/** Returns a confirmed default card that charges 30 per m³ and nothing else. */
export function buildRateCard(overrides: Partial<RateCard> = {}): RateCard {
  return {
    ...EXAMPLE_RATE_CARD,
    pricePerM3: 30,
    minimumCharge: 0,
    perKm: 0,
    stairCarryPerFloorPerM3: 0,
    packingPerM3: 0,
    taxPct: 0,
    isExample: false,
    ...overrides,
  };
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...DEFAULT_SETTINGS, ...overrides };
}
