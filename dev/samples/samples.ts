import type { PieceId } from '@/data/catalogue';
import type { Item } from '@/types/item';
import type { JobDetails } from '@/types/job';
import type { RoomType } from '@/types/room';

export type SampleItem = [pieceId: PieceId, qty?: number, fields?: Pick<Item, 'handling' | 'note'>];

export interface Sample {
  details: Partial<JobDetails>;
  moveDayOffset: number;
  /** Starts the job with the fake scanner's living room. */
  hasScan?: boolean;
  /** The first rooms are ticked off on the checklist. */
  loadedRoomCount?: number;
  rooms: [type: RoomType, items: SampleItem[]][];
}

/**
 * Oldest first. The people and addresses are fictional, and the phone numbers are reserved ones.
 */
// prettier-ignore
export const SAMPLES: Sample[] = [
  {
    details: {
      customerName: 'Tom Reilly', status: 'done', distanceKm: 4, originFloor: 3, originLift: true,
      originAddress: 'Flat 12, Mill Court, Penryn', destAddress: '7 Chapel Lane, Falmouth',
    },
    moveDayOffset: -6,
    loadedRoomCount: 1,
    rooms: [['bedroom', [['sofa-bed'], ['desk'], ['office-chair'], ['small-tv'], ['bicycle']]]],
  },
  {
    details: {
      customerName: 'Brightside Design Ltd', email: 'office@example.com', distanceKm: 18,
      originAddress: 'Unit 4, Wharf Studios, Truro', destAddress: '22 Fore Street, Redruth',
      originFloor: 1, destFloor: 2, destLift: true,
      extraCharges: [{ id: 'weekend', label: 'Weekend', qty: 1, unitPrice: 150 }],
    },
    moveDayOffset: 26,
    rooms: [
      ['office', [['desk', 20], ['office-chair', 20], ['monitor', 24, { handling: ['fragile'] }],
        ['filing-cabinet', 4], ['meeting-table', 1, { handling: ['dismantle'] }], ['crate', 40]]],
      ['kitchen', [['small-fridge'], ['microwave'], ['coffee-machine']]],
    ],
  },
  {
    details: {
      customerName: 'Okafor family', phone: '07700 900456', status: 'accepted', distanceKm: 62,
      originAddress: '31 Beacon Terrace, Camborne', destAddress: '9 Priory Gardens, Bodmin',
      destFloor: 1, packing: true, discountPct: 5,
      crewNotes: 'Park in the lane behind the house. The piano goes out by the garden door.',
      extraCharges: [{ id: 'piano', label: 'Piano', qty: 1, unitPrice: 350 }],
    },
    moveDayOffset: 0,
    loadedRoomCount: 1,
    rooms: [
      ['hall', [['console-table'], ['coat-stand'], ['mirror', 1, { handling: ['fragile'] }]]],
      ['livingRoom', [['sofa-3-seat'], ['armchair', 2], ['side-table', 2], ['large-tv'], ['large-rug'],
        ['upright-piano', 1, { handling: ['heavy', 'fragile'], note: 'Keep upright. Three people.' }]]],
      ['kitchen', [['fridge-freezer'], ['washing-machine'], ['kitchen-table'], ['dining-chair', 4]]],
      ['bedroom', [['king-bed', 1, { handling: ['dismantle'] }], ['bedside-table', 2],
        ['wardrobe-3-door', 1, { handling: ['dismantle', 'heavy'] }], ['large-drawers']]],
      ['bedroom', [['bunk-bed'], ['child-desk'], ['toy-chest'], ['wardrobe-1-door']]],
      ['garage', [['bicycle', 3], ['lawn-mower'], ['toolbox', 2], ['step-ladder']]],
    ],
  },
  {
    details: {
      customerName: 'Lena Hartmann', phone: '07700 900123', email: 'lena@example.com',
      originAddress: '14 Quay Road, Falmouth', destAddress: '3 Orchard Way, Truro',
      originFloor: 2, distanceKm: 19,
    },
    moveDayOffset: 12,
    hasScan: true,
    rooms: [
      ['bedroom', [['double-bed'], ['wardrobe-2-door'], ['bedside-table', 2], ['small-drawers']]],
      ['kitchen', [['fridge-freezer'], ['microwave'], ['bar-stool', 2]]],
    ],
  },
];
