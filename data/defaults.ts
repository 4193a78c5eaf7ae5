import type { Entitlement } from '@/types/billing';
import type { JobDetails } from '@/types/job';
import type { RateCard } from '@/types/price';
import type { BoxSizes } from '@/types/room';
import type { Settings, Vehicle } from '@/types/settings';

export const DEFAULT_BOX_SIZES: BoxSizes = { small: 0.04, medium: 0.07, large: 0.11 };

export const EXAMPLE_RATE_CARD: RateCard = {
  id: 'standard',
  name: 'Standard',
  pricePerM3: 40,
  minimumCharge: 250,
  perKm: 1.5,
  stairCarryPerFloorPerM3: 3,
  packingPerM3: 15,
  taxPct: 20,
  isDefault: true,
  isExample: true,
};

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  product: null,
  expiresAt: null,
  lastCheckedAt: null,
};

export const BLANK_JOB_DETAILS: Omit<JobDetails, 'rateCardId'> = {
  customerName: '',
  phone: '',
  email: '',
  originAddress: '',
  originFloor: 0,
  originLift: false,
  destAddress: '',
  destFloor: 0,
  destLift: false,
  distanceKm: 0,
  moveDate: null,
  packing: false,
  validityDays: 30,
  status: 'draft',
  customerNotes: '',
  crewNotes: '',
  extraCharges: [],
  discountPct: 0,
};

export const NORTH_AMERICAN_VEHICLES: Vehicle[] = [
  { id: 'truck-10-ft', name: '10 ft truck', grossVolumeM3: 11.4, payloadKg: 1275 },
  { id: 'truck-15-ft', name: '15 ft truck', grossVolumeM3: 21.6, payloadKg: 2895 },
  { id: 'truck-20-ft', name: '20 ft truck', grossVolumeM3: 28.8, payloadKg: 2585 },
  { id: 'truck-26-ft', name: '26 ft truck', grossVolumeM3: 47.6, payloadKg: 4085 },
];

/** A fresh install takes `currency`, `paperSize` and `vehicles` from the device region. */
export const DEFAULT_SETTINGS: Settings = {
  companyName: '',
  companyAddress: '',
  companyPhone: '',
  companyEmail: '',
  companyTaxNumber: '',
  currency: 'EUR',
  unitSystem: 'metric',
  paperSize: 'a4',
  taxName: '',
  priceBasis: 'unstated',
  depositPct: 0,
  terms: '',
  footerNote: '',
  logoFileName: null,
  nextQuoteNumber: 1,
  vehicles: [
    { id: 'long-van', name: 'Long high-roof van', grossVolumeM3: 14.5, payloadKg: 1200 },
    { id: 'luton', name: 'Luton, 3.5 t', grossVolumeM3: 18, payloadKg: 1000 },
    { id: 'truck-7-5-t', name: '7.5 t truck', grossVolumeM3: 34, payloadKg: 3000 },
  ],
  savedCharges: [
    { id: 'piano', label: 'Piano', unitPrice: 350 },
    { id: 'dismantling', label: 'Dismantling', unitPrice: 45 },
    { id: 'parking-permit', label: 'Parking permit', unitPrice: 80 },
    { id: 'long-carry', label: 'Long carry', unitPrice: 60 },
    { id: 'weekend', label: 'Weekend', unitPrice: 150 },
  ],
  customPieces: [],
  recentPieceIds: [],
  lastRoomSource: null,
  hasDepthSensor: false,
  lastBackupAt: null,
};
