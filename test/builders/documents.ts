import { DEFAULT_BOX_SIZES } from '@/data/defaults';
import { renderCrewSheetHtml } from '@/domain/documents/renderCrewSheetHtml';
import { renderQuoteHtml } from '@/domain/documents/renderQuoteHtml';
import { renderStorageInventoryHtml } from '@/domain/documents/renderStorageInventoryHtml';
import type { Job } from '@/types/job';
import { JOB_LIMITS, MAX_LENGTHS } from '@/types/limits';
import type { RateCard } from '@/types/price';
import { createFormatter } from '@/utils/createFormatter';

import { buildItem, buildJob, buildRoom, buildSettings } from '.';
import { buildIssuedQuote, buildNumberedRooms } from './quotes';

export const FREE_BRANDING = { logoBase64: null, hasFooterLine: true };

const LONG_WORD = 'W'.repeat(MAX_LENGTHS.name);
const THREE_LINE_ADDRESS = 'Flat 2\n14 Quay Road\nFalmouth';
export const UNUSUAL_NAMES = [
  'Smith & Sons',
  'TV <55"',
  '</td><script>',
  '{{total}} $& </head>',
  'Piano 🎹',
  'خزانة',
  '王家的衣柜',
  LONG_WORD,
];

/** Returns the HTML of each of the three documents of `job`. */
export function renderDocuments(job: Job, settings = buildSettings(), rateCard?: RateCard) {
  const { snapshot } = buildIssuedQuote(job, settings, rateCard);
  const input = {
    job,
    settings,
    boxSizes: DEFAULT_BOX_SIZES,
    formatter: createFormatter({ ...settings, languageTag: snapshot.languageTag }),
    branding: FREE_BRANDING,
    today: snapshot.issuedOn,
  };
  return {
    quote: renderQuoteHtml(snapshot, null, FREE_BRANDING),
    crewSheet: renderCrewSheetHtml(input),
    storageInventory: renderStorageInventoryHtml(input),
  };
}

/** Returns a job and settings with markup, other scripts or an unbreakable word in every text. */
export function buildUnusualTextCase() {
  const allNames = UNUSUAL_NAMES.join(' ');
  const items = UNUSUAL_NAMES.flatMap((name) => [
    buildItem({ name, note: name, handling: ['fragile', 'dismantle', 'heavy'] }),
    buildItem({ name, included: false }),
  ]);
  const job = buildJob({
    customerName: LONG_WORD,
    phone: '</td><script>',
    email: LONG_WORD,
    originAddress: THREE_LINE_ADDRESS,
    destAddress: allNames,
    customerNotes: allNames,
    crewNotes: allNames,
    extraCharges: UNUSUAL_NAMES.map((label, index) => ({
      id: `charge-${index}`,
      label,
      qty: 1,
      unitPrice: 10,
    })),
    rooms: [buildRoom({ name: LONG_WORD, floorAreaM2: 20, items }), buildRoom({ name: 'خزانة' })],
  });
  const settings = buildSettings({
    companyName: LONG_WORD,
    companyAddress: THREE_LINE_ADDRESS,
    companyEmail: 'Smith & Sons',
    companyTaxNumber: '</td><script>',
    taxName: LONG_WORD,
    terms: allNames,
    footerNote: allNames,
  });
  return { job, settings };
}

/** Returns a job and settings at the limits for rooms, rows, pieces, charges and notes at once. */
export function buildLimitCase() {
  const notes = 'Lorem ipsum dolor sit amet. '.repeat(200).slice(0, MAX_LENGTHS.notes);
  const { roomCount, itemRowCount, pieceCount, extraChargeCount } = JOB_LIMITS;
  const rooms = buildNumberedRooms(roomCount, itemRowCount / roomCount);
  const job = buildJob({
    rooms: rooms.map((room) => ({ ...room, boxesMedium: (pieceCount - itemRowCount) / roomCount })),
    originAddress: notes.slice(0, MAX_LENGTHS.address),
    destAddress: notes.slice(0, MAX_LENGTHS.address),
    customerNotes: notes,
    crewNotes: notes,
    extraCharges: Array.from({ length: extraChargeCount }, (_, index) => ({
      id: `charge-${index}`,
      label: `Charge ${index + 1}`,
      qty: 9999,
      unitPrice: 100_000_000,
    })),
  });
  return { job, settings: buildSettings({ terms: notes, footerNote: notes }) };
}
