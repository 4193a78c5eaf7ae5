import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { QuoteReference, RoomReference } from './job';
import type { RoomType } from './room';

export type UpgradeReason = 'jobLimit' | 'logo' | 'rateCards';

export type RouteParameters = {
  Jobs: undefined;
  JobEditor: { jobId: string; intent?: 'create' | 'enterName' | 'enterDistance' };
  JobDetail: { jobId: string };
  Charges: { jobId: string };
  Checklist: { jobId: string };

  Scan: { jobId: string; roomType: RoomType };
  RoomEditor: RoomReference & { isNewScan?: boolean };
  RoomDetails: RoomReference;
  Catalogue: RoomReference;
  /** Without `itemId`, the screen adds a custom item. */
  ItemEditor: RoomReference & { itemId?: string; initialName?: string };

  QuotePreview: QuoteReference;
  Signature: QuoteReference;
  DocumentPreview: { jobId: string; document: 'crewSheet' | 'storageInventory' };

  Settings: undefined;
  CompanySettings: undefined;
  QuoteSettings: { intent: 'enterTax' } | undefined;
  QuoteNumber: undefined;
  Currency: undefined;
  BoxSizes: undefined;
  Vehicles: undefined;
  /** An id that is not in the list adds an entry. */
  VehicleEditor: { vehicleId: string };
  SavedCharges: undefined;
  /** An id that is not in the list adds an entry. */
  SavedChargeEditor: { chargeId: string };
  RateCards: undefined;
  RateCardEditor: { rateCardId: string; isNew?: boolean };
  Upgrade: { reason?: UpgradeReason } | undefined;
  Legal: { page: 'terms' | 'privacy' };

  Backup: undefined;
  Restore: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

export type Navigation = NativeStackNavigationProp<RouteParameters>;
